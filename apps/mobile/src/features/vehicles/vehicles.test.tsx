import { MAX_VEHICLES } from '@fleet/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../../../test/backend';
import { goOffline, goOnline, press, showApp, typeInto } from '../../../test/showApp';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

async function openVehicles(names) {
  const driver = await backend.addDriver();
  for (const name of names) await backend.addVehicle(driver, { name });
  const phone = await aPhoneSignedInAs(driver);
  const dialogs = await showApp(phone);
  await press(/^Active vehicle|^Add a vehicle/);
  const expectOnServer = (vehicles) =>
    waitFor(async () => expect(await backend.as(driver).read('/vehicles')).toMatchObject(vehicles));
  return { phone, dialogs, expectOnServer };
}

async function addVehicle(name) {
  await press('Add vehicle');
  await typeInto('Name', name);
  await press('Save');
}

async function askToDelete(name) {
  await press(new RegExp(`^Edit ${name},`));
  await press('Delete vehicle');
}

test('a driver with no vehicle is told that detection stays off', async () => {
  await openVehicles([]);

  expect(
    await screen.findByText('Detection stays off until a vehicle is saved.'),
  ).toBeOnTheScreen();
});

test('the first vehicle leads on to Home, with detection on', async () => {
  await openVehicles([]);

  await addVehicle('Work van');
  await press('Done');

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
});

test('the driver of a car-derived van is told which type to choose', async () => {
  await openVehicles([]);

  await press('Add vehicle');

  expect(await screen.findByText(/car-derived van .* choose Car/)).toBeOnTheScreen();
});

test('every field of a new vehicle reaches the server', async () => {
  const { expectOnServer } = await openVehicles([]);

  await press('Add vehicle');
  await typeInto('Name', ' Big one ');
  await press('Truck', 'radio');
  await press('Electric', 'radio');
  await typeInto('Plate', 'AB12 CDE');
  await press('Save');

  await expectOnServer([{ name: 'Big one', type: 'truck', fuel: 'electric', plate: 'AB12 CDE' }]);
});

test('an edit changes the vehicle and adds no other', async () => {
  const { expectOnServer } = await openVehicles(['A']);

  await press(/^Edit A,/);
  await typeInto('Name', 'Old faithful');
  await press('Save');

  await expectOnServer([{ name: 'Old faithful', type: 'van', plate: null }]);
});

test('a vehicle added offline shows at once, and is sent later', async () => {
  const { phone, expectOnServer } = await openVehicles(['A']);
  await goOffline(phone);

  await addVehicle('B');
  expect(await screen.findByRole('button', { name: /^Edit B,/ })).toBeOnTheScreen();

  await goOnline(phone);
  await expectOnServer([{ name: 'A' }, { name: 'B' }]);
});

test.each([
  ['a blank name', '   ', 'Fill this in.'],
  ['a name of invisible characters', '\u200B\u3164', 'Fill this in.'],
  ['a name of 41 characters', 'x'.repeat(41), 'Use at most 40 characters.'],
  ['a pasted line break', 'Work\nvan', 'Remove line breaks and hidden characters.'],
])('%s is refused beside its field', async (_case, name, message) => {
  await openVehicles([]);

  await addVehicle(name);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('typed text stays when the driver chooses to keep editing', async () => {
  const { dialogs } = await openVehicles([]);
  await press('Add vehicle');
  await typeInto('Name', 'Half a na');

  await press('Back');
  await dialogs.answer(false);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a na');
});

test('a save that fails is shown, and loses nothing', async () => {
  const { phone, dialogs } = await openVehicles([]);
  phone.storage.disk.isFull = true;

  await addVehicle('Work van');

  await waitFor(() => expect(dialogs.alerts).toHaveLength(1));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work van');
});

test('another vehicle can be made the default', async () => {
  await openVehicles(['A', 'B']);

  await press('Set as default: B');
  await press('Back');

  expect(await screen.findByRole('button', { name: /^Active vehicle.*B/ })).toBeOnTheScreen();
});

test('a deleted vehicle leaves the list', async () => {
  const { dialogs } = await openVehicles(['A', 'B']);

  await askToDelete('B');
  await dialogs.answer(true);

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Edit / })).toHaveLength(1));
});

test('deleting the default names the vehicle that takes over', async () => {
  const { dialogs } = await openVehicles(['A', 'B', 'C']);

  await askToDelete('A');

  expect((await dialogs.answer(false)).message).toContain('B becomes the default.');
});

test('deleting the last vehicle warns that detection pauses', async () => {
  const { dialogs } = await openVehicles(['A']);

  await askToDelete('A');

  expect((await dialogs.answer(false)).message).toContain('detection pauses');
});

test('an eleventh vehicle cannot be added, and the screen says why', async () => {
  await openVehicles(Array.from({ length: MAX_VEHICLES }, (_van, index) => `Van ${index}`));

  expect(await screen.findByRole('button', { name: 'Add vehicle' })).toBeDisabled();
  expect(screen.getByText(/up to 10 vehicles/)).toBeOnTheScreen();
});
