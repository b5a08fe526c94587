import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { backend } from '../../test/backend';
import { aShortDrive } from '../../test/drives';
import { drag, startDrag } from '../../test/gestures';
import { press, typeInto } from '../../test/showApp';
import { openNewestTrip, showHome } from '../../test/showHome';

const swipeFromEdge = (translationX) => drag('edge-swipe', { translationX });

test('tapping "Your trip is scored" opens that trip', async () => {
  const { phone } = await showHome();
  await phone.drive(aShortDrive());
  await phone.settle();

  phone.notifications.tap(phone.notifications.shown[0]);

  expect(await screen.findByTestId('trip-map')).toBeOnTheScreen();
});

test('tapping the news of a challenge opens that challenge', async () => {
  const { driver, phone } = await showHome();
  const manager = await backend.addManager({ companyId: driver.companyId });
  await backend.addChallenge(manager, { title: 'Gentle January' });
  await phone.sync();

  phone.notifications.tap(phone.notifications.shown[0]);

  expect(await screen.findByText('Gentle January')).toBeOnTheScreen();
});

test('the notification of a trip that has since been deleted says so', async () => {
  const { phone } = await showHome();

  phone.notifications.tap({ target: { tripId: 'deleted' } });

  expect(await screen.findByText('This trip is no longer here')).toBeOnTheScreen();
});

test('a covered screen stays mounted, and is hidden from screen readers', async () => {
  await showHome(backend.addScoredTrip);

  await openNewestTrip();

  expect(screen.queryByTestId('trip-row')).not.toBeOnTheScreen();
  expect(screen.getByTestId('trip-row', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a swipe from the edge goes back', async () => {
  await showHome(backend.addScoredTrip);
  await openNewestTrip();

  await swipeFromEdge(600);

  expect(await screen.findByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
});

test('the screen below moves with a swipe from the edge', async () => {
  const { width } = Dimensions.get('window');
  const shifts = () =>
    screen
      .getAllByTestId('stack-layer', { includeHiddenElements: true })
      .map((layer) => getAnimatedStyle(layer).transform[0].translateX / width);
  await showHome();
  await press(/^Active vehicle/);
  await waitFor(() => expect(shifts()).toEqual([-0.3, 0]));

  await startDrag('edge-swipe', { translationX: width / 2 });

  await waitFor(() => expect(shifts()).toEqual([-0.15, 0.5]));
});

test('a swipe from the edge asks before typed text is lost', async () => {
  const { dialogs } = await showHome();
  await press(/^Active vehicle/);
  await press(/^Add/);
  await typeInto('Name', 'Red van');

  await swipeFromEdge(600);
  await dialogs.answer(false);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Red van');
});

test('an action that fails is shown and reported', async () => {
  const { phone, dialogs } = await showHome(backend.addScoredTrip);
  await openNewestTrip();
  phone.storage.disk.isFull = true;

  await press('Delete trip');
  await dialogs.answer(true);

  await waitFor(() => expect(dialogs.alerts).toMatchObject([{ title: 'That did not work' }]));
  expect(phone.faults).toMatchObject([{ area: 'screen' }]);
});

test('a screen that crashes is reported, and the app carries on', async () => {
  const quietLog = jest.spyOn(console, 'error').mockImplementation();
  const { phone } = await showHome(backend.addScoredTrip);
  const [trip] = await phone.db.trips.list();

  await phone.db.write(() => [phone.db.trips.prepareSave([{ ...trip, timeZone: 'Nowhere' }])]);

  expect(await screen.findByText('This screen could not be shown')).toBeOnTheScreen();
  expect(phone.faults).toMatchObject([{ area: 'screen' }]);
  quietLog.mockRestore();
});
