import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { findLastView } from '../../test/findLastView';
import { drag, sheetShift } from '../../test/gestures';
import { TestPhone } from '../../test/TestPhone';
import { RuntimeContext } from '../runtime/hooks';
import { ScreenServicesContext } from './screenServices';
import { Sheet } from './Sheet';
import { SheetExits } from './sheet/SheetExits';
import { TextField } from './TextField';

function NoteSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState('Saved');
  const close = () => setIsOpen(false);
  return (
    isOpen && (
      <Sheet title="Trip" onClose={close}>
        <TextField label="Note" value={note} onChangeText={setNote} onSubmitEditing={close} />
      </Sheet>
    )
  );
}

async function showSheet({ agreesToDiscard = false } = {}) {
  const { runtime } = new TestPhone();
  const confirm = jest.fn(async () => agreesToDiscard);
  await render(
    <RuntimeContext value={runtime}>
      <ScreenServicesContext value={{ dialogs: { confirm }, haptics: { play: () => {} } }}>
        <I18nextProvider i18n={runtime.i18n}>
          <SheetExits>
            <NoteSheet />
          </SheetExits>
        </I18nextProvider>
      </ScreenServicesContext>
    </RuntimeContext>,
  );
  return confirm;
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Note'), text);
const dragAway = () => drag('sheet-header', { translationY: 1000 });
const panel = () => screen.queryByTestId('sheet', { includeHiddenElements: true });

test.each([
  ['a drag', dragAway],
  ['Close', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['Android’s back button', async () => fireEvent(await findLastView('Modal'), 'requestClose')],
])('%s asks before typed text is lost', async (_how, dismiss) => {
  const confirm = await showSheet();
  await type('Changed');

  await dismiss();

  expect(confirm.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Changed');
});

test('typed text can be discarded', async () => {
  await showSheet({ agreesToDiscard: true });
  await type('Changed');

  await dragAway();

  await waitFor(() => expect(panel()).toBeNull());
});

test('text that is back as it was raises no question', async () => {
  const confirm = await showSheet();
  await type('Changed');
  await type('Saved');

  await dragAway();

  expect(confirm).not.toHaveBeenCalled();
});

test('a sheet that its screen takes away slides out too', async () => {
  await showSheet();
  await waitFor(() => expect(sheetShift()).toBe(0));

  await fireEvent(screen.getByLabelText('Note'), 'submitEditing');

  expect(panel()).toBeOnTheScreen();
  await waitFor(() => expect(panel()).toBeNull());
});
