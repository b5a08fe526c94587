import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { serverError } from '../../../test/replies';
import { press, showApp } from '../../../test/showApp';
import { scrollTripsTo, showHome } from '../../../test/showHome';
import { aPhoneSignedInAs, TestPhone } from '../../../test/TestPhone';
import { recordingRow } from '../../runtime/recording/recordedRows';

const NO_TRIPS = 'No trips yet — drive at least 5 minutes with the app installed.';

const refusal = () => Response.json({ code: 'invalid_chunk', message: 'No' }, { status: 400 });

test('a driver with no trips is told how to get one', async () => {
  await showHome();

  expect(await screen.findByText(NO_TRIPS)).toBeOnTheScreen();
});

test('trips that could not be fetched are not called "no trips"', async () => {
  const phone = new TestPhone();
  phone.network.meddle(/GET \/trips/, serverError);
  await phone.signIn(await aDriverReadyToDrive());

  await showApp(phone);

  expect(await screen.findByText('Your trips are not on this phone yet')).toBeOnTheScreen();
});

test('a row is one sentence, with its times in the trip’s own zone', async () => {
  const trip = {
    startAt: '2026-06-02T06:10:00.000Z',
    timeZone: 'Europe/Paris',
    safetyScore: 7.25,
    distractionScore: null,
  };
  await showHome((driver) => backend.addScoredTrip(driver, trip));

  expect(await screen.findByTestId('trip-row')).toHaveAccessibleName(
    '08:10 – 08:40 UTC+2, 20.0 km, 30 min, Safety 7.3 out of 10, Fair, Distraction, no score, 100% smooth, Synced',
  );
});

test('a trip in a zone that this phone does not know is shown in UTC', async () => {
  await showHome(async (driver) => {
    const { id } = await backend.addScoredTrip(driver, { startAt: '2026-06-02T06:10:00.000Z' });
    await backend.db
      .updateTable('trips')
      .set('timeZone', 'Europe/Newtown')
      .where('id', '=', id)
      .execute();
  });

  expect(await screen.findByTestId('trip-row')).toHaveAccessibleName(/^06:10/);
});

const listedDays = () => screen.getAllByRole('heading').map(({ props }) => props.children);

test('each day’s trips follow one heading', async () => {
  await showHome(async (driver) => {
    for (const time of ['02T08', '02T17', '03T08'])
      await backend.addScoredTrip(driver, { startAt: `2026-06-${time}:00:00.000Z` });
  });
  await screen.findAllByTestId('trip-row');

  expect(listedDays()).toEqual([expect.stringMatching(/3\sJun/), expect.stringMatching(/2\sJun/)]);
});

test('a trip belongs to the day of its own time zone', async () => {
  const trip = { startAt: '2026-06-02T22:30:00.000Z', timeZone: 'Europe/Paris' };
  await showHome((driver) => backend.addScoredTrip(driver, trip));

  expect(await screen.findByRole('heading', { name: /3 Jun/ })).toBeOnTheScreen();
});

test('pulling the list down brings new trips', async () => {
  const { driver } = await showHome(backend.addScoredTrip);
  const list = await screen.findByTestId('trip-list');
  await backend.addScoredTrip(driver);

  await list.props.refreshControl.props.onRefresh();

  await waitFor(() => expect(screen.getAllByTestId('trip-row')).toHaveLength(2));
});

test('scrolling down reaches trips beyond those that were read at first', async () => {
  await showHome(async (driver) => {
    await backend.addScoredTrip(driver, { startAt: '2026-06-02T06:10:00.000Z', distanceKm: 77 });
    for (let count = 0; count < 60; count++) await backend.addScoredTrip(driver);
  });
  await screen.findAllByTestId('trip-row');

  await scrollTripsTo(4300);

  expect(await screen.findByLabelText(/77\.0 km/)).toBeOnTheScreen();
});

async function aPhoneWithTrips(count) {
  const driver = await aDriverReadyToDrive();
  await backend.addScoredTrip(driver, { startAt: '2026-06-02T06:10:00.000Z' });
  const phone = await aPhoneSignedInAs(driver);
  const [trip] = await phone.db.trips.list();
  const trips = Array.from({ length: count }, (_trip, index) => ({ ...trip, id: `trip-${index}` }));
  await phone.db.write(() => [phone.db.trips.prepareSave(trips)]);
  return phone;
}

test('opening the list reads few of 5,000 trips', async () => {
  const phone = await aPhoneWithTrips(5000);
  phone.storage.disk.rowsRead = 0;

  await showApp(phone);
  await screen.findAllByTestId('trip-row');

  expect(phone.storage.disk.rowsRead).toBeLessThan(200);
});

test('back at its top, a change no longer reads all the trips that were scrolled past', async () => {
  const phone = await aPhoneWithTrips(400);
  const { db, storage } = phone;
  await showApp(phone);
  storage.disk.rowsRead = 0;
  await waitFor(async () => {
    await scrollTripsTo(16_000);
    expect(storage.disk.rowsRead).toBeGreaterThan(700);
  });
  await scrollTripsTo(0);
  storage.disk.rowsRead = 0;

  const newest = { startAt: '2026-06-03T06:10:00.000Z', distanceKm: 77 };
  await db.write(async () => [
    await db.trips.prepareUpdate('trip-0', (trip) => ({ ...trip, ...newest })),
  ]);
  await screen.findByLabelText(/77\.0 km/);

  expect(storage.disk.rowsRead).toBeLessThan(400);
});

test('a long press deletes a trip, once confirmed', async () => {
  const { dialogs } = await showHome(backend.addScoredTrip);

  await userEvent.longPress(await screen.findByTestId('trip-row'));
  await dialogs.answer(true);

  expect(await screen.findByText(NO_TRIPS)).toBeOnTheScreen();
});

test('a deletion that is not confirmed keeps the trip', async () => {
  const { phone, dialogs } = await showHome(backend.addScoredTrip);

  await userEvent.longPress(await screen.findByTestId('trip-row'));
  await dialogs.answer(false);
  await phone.sync();

  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('a failed trip can be retried', async () => {
  const { phone } = await showHome();
  const stopRefusing = phone.network.meddle(/chunks/, refusal);
  await phone.drive(aShortDrive());
  await screen.findByText('This trip could not be sent or scored.');
  stopRefusing();

  await press('Try again');
  await phone.settle();

  expect(await screen.findByRole('button', { name: /Safety 10\.0/ })).toBeOnTheScreen();
});

test('a trip that is being recorded cannot be opened or deleted', async () => {
  const { phone } = await showHome();
  const trip = recordingRow({ tripId: 'in-progress', startAt: Date.now(), timeZone: 'UTC' });

  await phone.db.write(() => [phone.db.trips.prepareSave([trip])]);

  expect(await screen.findByText('Recording this trip')).toBeOnTheScreen();
  expect(screen.queryByTestId('trip-row')).not.toBeOnTheScreen();
});
