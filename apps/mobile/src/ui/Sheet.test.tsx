import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { setReducedMotion } from '../../test/accessibility';
import { findLastView } from '../../test/findLastView';
import { drag, sheetShift, startDrag } from '../../test/gestures';
import { TestPhone } from '../../test/TestPhone';
import { ReducedMotion } from './ReducedMotion';
import { ScreenServicesContext } from './screenServices';
import { Sheet } from './Sheet';
import { SheetChoice } from './sheet/closers';

const options = [{ value: 'miles', label: 'Miles' }];

function UnitSheet({ onChange }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <Sheet title="Units" onClose={() => setIsOpen(false)}>
        <SheetChoice options={options} value={null} onChange={onChange} />
      </Sheet>
    )
  );
}

/** Gives a list that grows with each choice that the sheet passes on. */
async function showSheet({ reducesMotion = true } = {}) {
  const choices = [];
  await render(
    <ScreenServicesContext value={{ haptics: { play: () => {} } }}>
      <I18nextProvider i18n={new TestPhone().runtime.i18n}>
        <ReducedMotion />
        <UnitSheet onChange={(choice) => choices.push(choice)} />
      </I18nextProvider>
    </ScreenServicesContext>,
  );
  await setReducedMotion(reducesMotion);
  await waitFor(() => expect(sheetShift()).toBe(0));
  return choices;
}

const sheetCloses = () => waitFor(() => expect(screen.queryByTestId('sheet')).toBeNull());
const choose = () => fireEvent.press(screen.getByRole('radio'));

test.each(['sheet-header', 'sheet-body'])('a sheet can be dragged away by its %s', async (part) => {
  await showSheet();

  await drag(part, { translationY: 1000 });

  await sheetCloses();
});

test('a sheet can be flicked away', async () => {
  await showSheet();

  await drag('sheet-header', { translationY: 80, velocityY: 4000 });

  await sheetCloses();
});

test('a sheet follows a short drag, and springs back', async () => {
  await showSheet();

  const lift = await startDrag('sheet-header', { translationY: 80 });
  await waitFor(() => expect(sheetShift()).toBeCloseTo(80));

  await lift();
  await waitFor(() => expect(sheetShift()).toBe(0));
});

test('a sheet stays while a drag scrolls it back to its top', async () => {
  await showSheet();
  await userEvent.scrollTo(screen.getByTestId('sheet-body'), { y: 100 });

  await drag('sheet-body', { translationY: 1000 });

  expect(screen.getByTestId('sheet')).toBeOnTheScreen();
});

test('a sheet closes on Android’s back button', async () => {
  await showSheet();

  await fireEvent(await findLastView('Modal'), 'requestClose');

  await sheetCloses();
});

test('a sheet goes at once under reduced motion', async () => {
  await showSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('a sheet slides away with its choice marked', async () => {
  await showSheet({ reducesMotion: false });

  await choose();

  expect(screen.getByRole('radio')).toBeChecked();
  await sheetCloses();
});

test('a choice counts even if Back is pressed while its sheet slides away', async () => {
  const choices = await showSheet({ reducesMotion: false });
  const modal = await findLastView('Modal');

  await choose();
  await fireEvent(modal, 'requestClose');
  await sheetCloses();

  expect(choices).toEqual(['miles']);
});
