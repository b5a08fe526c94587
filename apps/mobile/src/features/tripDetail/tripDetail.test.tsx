import { fireEvent, screen } from '@testing-library/react-native';
import { backend, tripsOnServer } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { detailsWith, ROUTE, SPEEDING } from '../../../test/scoredTrips';
import { FailingMap, goOffline, goOnline, press } from '../../../test/showApp';
import { openNewestTrip, showHome } from '../../../test/showHome';

const details = detailsWith({ weightedEventsPer100Km: 12.5 });

const withEvents = (events) => (driver) =>
  backend.addScoredTrip(driver, {
    details,
    events,
    safetyScore: 5,
    routePolyline: ROUTE,
  });

async function openTripWith(events, screenServices?) {
  const app = await showHome(withEvents(events), screenServices);
  await openNewestTrip();
  return app;
}

test('a marker tells its event’s type, time, speed, limit and intensity', async () => {
  await openTripWith([SPEEDING]);

  await fireEvent.press(screen.getByLabelText('Speeding at 11:05'));

  expect(await screen.findByRole('heading', { name: 'Speeding' })).toBeOnTheScreen();
  for (const fact of [
    'Time, 11:05',
    'Speed, 62 km/h',
    'Speed limit, 50 km/h',
    'Intensity, Medium',
  ]) {
    expect(screen.getByLabelText(fact)).toBeOnTheScreen();
  }
});

test.each([
  ['legal', /62\skm\/h, legal limit 50\./, /^Legal limit, 50/],
  ['highest_legal', /legal limit 50 at most/, /^Highest legal limit, 50/],
])('an event says that its limit was the %s one', async (limitSource, row, fact) => {
  await openTripWith([{ ...SPEEDING, limitSource }]);

  await press(row);

  expect(await screen.findByLabelText(fact)).toBeOnTheScreen();
});

test('a trace tells the limit, and what was not measured', async () => {
  await openTripWith([SPEEDING]);

  await press(/^Speeding,/);

  expect(await screen.findByLabelText(/^Speed, from .* Limit 50/)).toBeOnTheScreen();
  expect(screen.getByText('Force: not measured.')).toBeOnTheScreen();
});

test('the list says what each event cost', async () => {
  await openTripWith([SPEEDING]);

  expect(
    screen.getByLabelText(/^Speeding.*took 5\.0 points off this trip’s safety/),
  ).toBeOnTheScreen();
});

test('an event with no position is listed, and has no marker', async () => {
  await openTripWith([{ ...SPEEDING, lat: null, lon: null }]);

  expect(screen.getByText('Speeding')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-marker')).not.toBeOnTheScreen();
});

test('a long list of events can be shown whole', async () => {
  await openTripWith([...'abcdefghi'].map((id) => ({ ...SPEEDING, id })));

  await press('Show 3 more');

  expect(screen.getAllByText('Speeding')).toHaveLength(9);
});

test('a map that fails leaves the event list', async () => {
  await openTripWith([SPEEDING], { TripMap: FailingMap });

  expect(await screen.findByText('The map could not be loaded.')).toBeOnTheScreen();
  expect(screen.getByText('Speeding')).toBeOnTheScreen();
});

test('a sub-score that was not measured gives the reason, and no number', async () => {
  await openTripWith([]);

  expect(
    screen.getByLabelText(/^Phone use, no score\. The phone did not report/),
  ).toBeOnTheScreen();
});

test('weighted events are shown past the point where the score stops', async () => {
  await openTripWith([]);

  await press('Behind the scores');

  expect(await screen.findByLabelText(/^Points lost per 100 km, 12\.5/)).toBeOnTheScreen();
});

test('a trip can be given to another vehicle', async () => {
  const { driver, phone } = await openTripWith([]);
  const car = await backend.addVehicle(driver, { name: 'Pool car' });
  await phone.sync();

  await press(/Change the vehicle/);
  await press('Pool car', 'radio');
  await screen.findByRole('button', { name: /^Pool car/ });
  await phone.sync();

  expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId: car.id }]);
});

test('"not a driver" can be undone', async () => {
  await openTripWith([SPEEDING]);
  await press(/^Not a driver/);
  await press('Public transport', 'radio');
  await screen.findByText(/does not count in your scores/);

  await press('I was driving');

  expect(await screen.findByTestId('map-marker')).toBeOnTheScreen();
});

test('a trip that was set aside says why, and the driver can have it counted', async () => {
  const ride = { excludedReason: 'transit', transitReason: 'train' };
  const { driver, phone } = await showHome((user) => backend.addScoredTrip(user, ride));
  await press(/Not a driver/);
  await screen.findByText(/it followed a railway/);

  await press('I was driving');
  await screen.findByText('Sub-scores');
  await phone.sync();

  expect(await tripsOnServer(driver)).toMatchObject([{ status: 'scored', transitReason: null }]);
});

test('a stretch that does not count is listed with its reason', async () => {
  const ferry = {
    reason: 'ferry',
    startAt: '2027-01-05T11:05:00.000Z',
    endAt: '2027-01-05T11:35:00.000Z',
    distanceKm: 18,
  };
  await showHome((driver) =>
    backend.addScoredTrip(driver, { details: { ...details, leftOut: [ferry] } }),
  );

  await openNewestTrip();

  expect(screen.getByLabelText(/^On a ferry, 18.*km, 11:05.*11:35/)).toBeOnTheScreen();
});

test('the driver can say, offline too, that they drove a stretch that was left out', async () => {
  const { driver, phone, dialogs } = await showHome(async (user) => {
    const { id, startAt, endAt } = await backend.addDrive(user, aShortDrive());
    const leftOut = [{ reason: 'train', startAt, endAt, distanceKm: 4 }];
    await backend.db
      .updateTable('trips')
      .set({ details: JSON.stringify({ ...details, leftOut }) })
      .where('id', '=', id)
      .execute();
  });
  await openNewestTrip();
  await goOffline(phone);

  await press('I was driving');
  await dialogs.answer(true);
  await screen.findByText(/scores will be here in a moment/);
  await goOnline(phone);
  await phone.sync();
  await backend.finishJobs();

  expect(await tripsOnServer(driver)).toMatchObject([
    { status: 'scored', details: { leftOut: [] } },
  ]);
});

test('a drive that two phones recorded is not called "not a driver"', async () => {
  await showHome((driver) => backend.addScoredTrip(driver, { excludedReason: 'duplicate' }));

  await press(/Recorded twice/);

  expect(await screen.findByRole('button', { name: 'Count this one instead' })).toBeOnTheScreen();
});

test('the question before a deletion says what becomes of other recordings', async () => {
  const { dialogs } = await openTripWith([]);

  await press('Delete trip');

  expect((await dialogs.answer(false)).message).toMatch(
    /copy is erased too.*longer recording stays/,
  );
});

test('deleting the trip returns to the list', async () => {
  const { dialogs } = await openTripWith([]);

  await press('Delete trip');
  await dialogs.answer(true);

  expect(await screen.findByText(/^No trips yet/)).toBeOnTheScreen();
});

test('a route that was dropped for room comes back once there is a network', async () => {
  const { phone } = await showHome(withEvents([SPEEDING]));
  await phone.db.write(async () => [await phone.db.routes.prepareReplace([])]);
  await goOffline(phone);
  await openNewestTrip();
  await screen.findByText(/Go online to see them/);

  await goOnline(phone);

  expect(await screen.findByTestId('map-marker')).toBeOnTheScreen();
});

test('an open trip gets its map as soon as it is scored', async () => {
  const { phone } = await showHome();
  await goOffline(phone);
  await phone.drive(aShortDrive());
  await openNewestTrip();
  await screen.findByText('Waiting to be sent');

  await phone.goOnline();

  expect(await screen.findByTestId('trip-map')).toBeOnTheScreen();
});
