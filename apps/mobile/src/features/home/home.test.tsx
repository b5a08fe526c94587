import { DAY_MS, localDate, MAX_VEHICLES, mondayOf } from '@fleet/domain';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { serverError } from '../../../test/replies';
import { goOffline, press, showApp } from '../../../test/showApp';
import { showHome } from '../../../test/showHome';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

function addTrip(driver, { daysAgo = 0, ...fields }) {
  const startAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return backend.addScoredTrip(driver, { startAt, weekStart: weekOf(startAt), ...fields });
}

const weekOf = (instant) => mondayOf(localDate(Date.parse(instant), 'Europe/London'));
const week = () => within(screen.getByTestId('week-scores'));

test('the header weighs this week’s trips by distance, and leaves last week out', async () => {
  await showHome(async (driver) => {
    await addTrip(driver, { distanceKm: 30, safetyScore: 10 });
    await addTrip(driver, { distanceKm: 10, safetyScore: 4 });
    await addTrip(driver, { daysAgo: 8, safetyScore: 0 });
  });

  expect(await week().findByLabelText('Safety 8.5 out of 10, Good')).toBeOnTheScreen();
});

test('a new week empties the header of an app that stayed open', async () => {
  const { phone } = await showHome((driver) => addTrip(driver, { safetyScore: 6 }));
  await week().findByLabelText(/^Safety 6\.0/);

  phone.clock.skip(8 * DAY_MS);

  expect(await week().findByLabelText('Safety, no score')).toBeOnTheScreen();
});

test('detection that was switched off can be turned on from the header', async () => {
  const { phone } = await showHome();
  await phone.account.edit({ type: 'changeProfile', changes: { autoDetect: false } });
  await screen.findByText('Paused');

  await press('Turn on');

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
});

test('Home is not "Ready to record" while the app is restricted in the background', async () => {
  const { phone } = await showHome();

  phone.recorder.setRestrictions({ background_restricted: true });
  await act(() => phone.sync());

  expect(screen.getByText(/^Background use is restricted/)).toBeOnTheScreen();
  expect(screen.getByTestId('detection-status')).toHaveTextContent('Paused');
});

test('location that is switched off without leaving the app is named', async () => {
  const { phone } = await showHome();

  phone.recorder.setRestrictions({ location_off: true });
  await act(async () => phone.recorder.setPermissionMissing(true));

  expect(await screen.findByText('Location is off for the whole phone.')).toBeOnTheScreen();
});

test('refused wake-ups are named', async () => {
  const { phone } = await showHome();

  await act(async () => phone.recorder.setFailure('wake_up_failed'));

  expect(await screen.findByText(/^The phone refused to watch/)).toBeOnTheScreen();
});

test('an app that is opened on a full disk asks for space, and not for sending', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  await phone.setDiskFull(true);
  phone.recorder.startDetection = () => Promise.reject(new Error('No space left on device'));

  await phone.relaunch();
  await showApp(phone);

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.queryByText('Send now')).toBeNull();
});

test('the detection light leads to the recording’s health', async () => {
  await showHome();

  await press(/^Idle/);

  expect(await screen.findByRole('heading', { name: 'Recording health' })).toBeOnTheScreen();
});

test('Home says when the phone is offline', async () => {
  const { phone } = await showHome();

  await goOffline(phone);

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('Home says when a sync has failed', async () => {
  const { phone } = await showHome();
  phone.network.meddle(/GET \/me\/overview/, serverError);

  await phone.sync();

  expect(await screen.findByText(/^Could not sync/)).toBeOnTheScreen();
});

test('an edit that the server refused is shown until it is dismissed', async () => {
  const { driver, phone } = await showHome();
  for (let count = 1; count < MAX_VEHICLES; count++) await backend.addVehicle(driver);
  const form = { name: 'One too many', type: 'car', fuel: 'petrol', plate: null };
  await phone.account.edit({ type: 'saveVehicle', vehicleId: randomUUID(), form });
  await screen.findByText(/you already have 10/);

  await press('Dismiss');

  await waitFor(() => expect(screen.queryByText(/you already have 10/)).not.toBeOnTheScreen());
});
