import { DAY_MS, localDate, MAX_VEHICLES, mondayOf } from '@fleet/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { backend } from '../../../test/backend';
import { serverError } from '../../../test/replies';
import { goOffline, press } from '../../../test/showApp';
import { showHome } from '../../../test/showHome';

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
