import { fireEvent, render, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { drag, startDrag, swipeRow } from '../../test/gestures';
import { ListRow } from './ListRow';
import { ScreenServicesContext } from './screenServices';
import { SwipeRow } from './SwipeRow';

async function showRow(sides = ['left', 'right']) {
  const [done, felt] = [[], []];
  const services = { haptics: { play: (haptic) => felt.push(haptic) } };
  function row(item) {
    const action = (side) => ({ label: side, icon: Check, onSwipe: () => done.push([item, side]) });
    return (
      <ScreenServicesContext value={services}>
        <SwipeRow itemKey={item} {...Object.fromEntries(sides.map((side) => [side, action(side)]))}>
          {(actions) => <ListRow aria-label={item} title={item} {...actions} />}
        </SwipeRow>
      </ScreenServicesContext>
    );
  }
  await render(row('first'), { wrapper: GestureHandlerRootView });
  return { done, felt, reuseFor: (item) => screen.rerender(row(item)) };
}

test.each([
  ['right', 'left'],
  ['left', 'right'],
])('a swipe to the %s does what lies on the %s, with a tick', async (direction, side) => {
  const { done, felt } = await showRow();

  await swipeRow('first', direction);

  expect(done).toEqual([['first', side]]);
  expect(felt).toEqual(['tick']);
});

test('a swipe uncovers the name of its action', async () => {
  await showRow();

  await startDrag('swipe-first', { translationX: 60 });

  expect(await screen.findByText('left', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a short swipe does nothing', async () => {
  const { done, felt } = await showRow();

  await drag('swipe-first', { translationX: 60 });

  expect([...done, ...felt]).toEqual([]);
});

test('a side with no action does nothing', async () => {
  const { done, felt } = await showRow(['left']);

  await swipeRow('first', 'left');

  expect([...done, ...felt]).toEqual([]);
});

test('a row that is reused under the finger acts on neither item', async () => {
  const { done, reuseFor } = await showRow();
  const lift = await startDrag('swipe-first', { translationX: 200 });

  await reuseFor('second');
  await lift();

  expect(done).toEqual([]);
});

test('a screen reader has the same actions', async () => {
  const { done } = await showRow();
  const row = screen.getByLabelText('first');

  const { name } = row.props.accessibilityActions.find(({ label }) => label === 'right');
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });

  expect(done).toEqual([['first', 'right']]);
});
