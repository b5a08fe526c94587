import { HOUR_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { screen, waitFor, within } from '@testing-library/react-native';
import {
  aDriverReadyToDrive,
  backend,
  expireRoutes,
  tripsOnServer,
} from '../apps/mobile/test/backend';
import { aShortDrive } from '../apps/mobile/test/drives';
import { swipeRow } from '../apps/mobile/test/gestures';
import { ROUTE, SPEEDING } from '../apps/mobile/test/scoredTrips';
import { goOffline, openTab, press, showApp, typeInto } from '../apps/mobile/test/showApp';
import { openNewestTrip, scrollTripsTo, showHome } from '../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

const UNSPOKEN = { includeHiddenElements: true };

function twentyKmWithTwoMediumBrakes() {
  return aDrive({ startAt: Date.now() - HOUR_MS })
    .cruise({ kmh: 80, km: 7 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, km: 7 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, km: 5.9 });
}

test('acceptance 6: two medium harsh brakes over 20 km show two markers and a safety score of 0.0', async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addDrive(driver, twentyKmWithTwoMediumBrakes());
  const mediumBrake = { type: 'harsh_brake', intensity: 'medium' };
  expect(trip).toMatchObject({
    distanceKm: expect.closeTo(20, 0),
    events: [mediumBrake, mediumBrake],
  });
  await showApp(await aPhoneSignedInAs(driver));

  await openNewestTrip();

  expect(await screen.findAllByTestId('map-marker')).toHaveLength(2);
  expect(screen.getByLabelText(/^Safety 0\.0 out of 10/)).toBeOnTheScreen();
});

test('acceptance 7: a trip marked "passenger" is excluded, and the week is worked out without it', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  await phone.drive(aShortDrive({ startAt: Date.now() - 2 * HOUR_MS }));
  await phone.drive(twentyKmWithTwoMediumBrakes());
  await phone.settle();
  await showApp(phone);
  await within(await screen.findByTestId('week-scores')).findByLabelText(/^Safety 2\.6 out of 10/);
  await openNewestTrip();

  await press(/^Not a driver/);
  await press(/^Passenger/, 'radio');
  await phone.settle();
  await press('Back');
  await openTab('Stats');

  expect(await phone.tripStatuses()).toEqual(['scored', 'excluded']);
  const week = within(await screen.findByTestId('picked-week'));
  expect(await week.findByLabelText(/^Safety 10\.0 out of 10/)).toBeOnTheScreen();
  const { weeks } = await backend.as(driver).read('/stats/weekly');
  expect(weeks.at(-1)).toMatchObject({ trips: 1, safetyScore: 10 });
});

test('acceptance 8: deleting default vehicle A makes B the default, and its trips show "Deleted vehicle"', async () => {
  const driver = await backend.addDriver();
  await backend.addVehicle(driver, { name: 'A' });
  await backend.addVehicle(driver, { name: 'B' });
  await backend.addDrive(driver, aShortDrive());
  const dialogs = await showApp(await aPhoneSignedInAs(driver));
  await press(/^Active vehicle/);

  await press(/^Edit A,/);
  await press('Delete vehicle');
  await dialogs.answer(true);

  expect(await screen.findByLabelText(/^B is the default/)).toBeOnTheScreen();
  await press('Back');
  await openNewestTrip();
  expect(await screen.findByText('Deleted vehicle')).toBeOnTheScreen();
});

describe('the list', () => {
  const aRoute = (driver) => backend.addScoredTrip(driver, { routePolyline: ROUTE });

  test('a row keeps its drawing when its route is dropped for room', async () => {
    const { phone } = await showHome(aRoute);

    await phone.db.write(async () => [await phone.db.routes.prepareReplace([])]);

    expect(await screen.findByTestId('route-thumbnail', UNSPOKEN)).toBeOnTheScreen();
  });

  test('the drawing and the speed chart go when retention takes the route', async () => {
    const { driver, phone } = await showHome((user) => backend.addDrive(user, aShortDrive()));
    await screen.findByTestId('route-thumbnail', UNSPOKEN);

    await expireRoutes(driver);
    await phone.sync();

    await waitFor(() => expect(screen.queryByTestId('route-thumbnail', UNSPOKEN)).toBeNull());
    expect(await phone.db.routes.list()).toMatchObject([{ polyline: '', speedChart: null }]);
  });

  test('the week’s scores give way to it, and come back at its top', async () => {
    await showHome(aRoute);

    await scrollTripsTo(100);
    expect(screen.queryByTestId('week-scores')).not.toBeOnTheScreen();
    expect(screen.getByTestId('detection-status')).toBeOnTheScreen();

    await scrollTripsTo(0);
    expect(screen.getByTestId('week-scores')).toBeOnTheScreen();
  });

  test('they stay over a list that would then fit, and so spring back', async () => {
    await showHome(aRoute);

    await scrollTripsTo(100, { listHeight: 950 });

    expect(screen.getByTestId('week-scores')).toBeOnTheScreen();
  });

  test('a swipe deletes a trip once confirmed, offline too', async () => {
    const { driver, phone, dialogs } = await showHome(aRoute);
    const [trip] = await tripsOnServer(driver);
    await goOffline(phone);

    await swipeRow(trip.id, 'left');
    await dialogs.answer(true);
    await screen.findByText(/^No trips yet/);
    await phone.goOnline();

    await waitFor(async () => expect(await tripsOnServer(driver)).toEqual([]));
  });
});

describe('a trip’s vehicle', () => {
  async function openATripOffline(otherVehicle) {
    const app = await showHome(async (driver) => {
      await backend.addDrive(driver, aShortDrive());
      await backend.addVehicle(driver, { name: 'Spare', ...otherVehicle });
    });
    await openNewestTrip();
    await goOffline(app.phone);
    await press(/Change the vehicle/);
    return app;
  }
  const tripScore = () => screen.queryByLabelText(/^Safety 10\.0 out of 10/);

  test('another type hides the old score until the new one is there', async () => {
    const { phone } = await openATripOffline({ type: 'truck' });

    await press('Spare', 'radio');
    await screen.findByText('Being scored again');
    expect(tripScore()).not.toBeOnTheScreen();

    await phone.goOnline();
    await waitFor(() => expect(tripScore()).toBeOnTheScreen());
  });

  test('one of the same type leaves the score', async () => {
    await openATripOffline({ type: 'van' });

    await press('Spare', 'radio');

    await screen.findByRole('button', { name: /^Spare/ });
    expect(tripScore()).toBeOnTheScreen();
  });

  test('one that is added from the trip is given to it', async () => {
    const { driver, phone } = await openATripOffline({});

    await press(/^Add (a )?vehicle/);
    await typeInto('Name', 'Hire car');
    await press('Save');
    await screen.findByRole('button', { name: /^Hire car/ });
    await phone.goOnline();
    await phone.settle();

    const added = (await backend.as(driver).read('/vehicles')).find(
      ({ name }) => name === 'Hire car',
    );
    expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId: added.id, status: 'scored' }]);
  });
});

describe('an event’s figures', () => {
  async function openATripWith(fields) {
    await showHome((driver) => backend.addScoredTrip(driver, fields));
    await openNewestTrip();
  }

  test('on a trip at 0.0, the costs add up to ten', async () => {
    const events = [10.9, 21.8].map((cost) => ({ ...SPEEDING, id: `costs-${cost}`, cost }));

    await openATripWith({ safetyScore: 0, events });

    expect(screen.getByLabelText(/took 3\.3 points/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/took 6\.7 points/)).toBeOnTheScreen();
  });

  test('a call that cost nothing says why, and shows no figure', async () => {
    await openATripWith({ events: [{ ...SPEEDING, type: 'call', intensity: 'high', cost: 0 }] });

    expect(screen.getByText(/already counts as phone use/)).toBeOnTheScreen();
    expect(screen.queryByText(/−0\.0|0\.0 points/)).not.toBeOnTheScreen();
  });

  test('a brief stop has a duration, and one peak', async () => {
    const trace = { speedKmh: [60, 50, 40], forceCentiG: [5, 32, 5] };
    const stop = { type: 'harsh_brake', limitKmh: null, durationSec: 0.3, peakG: 0.325, trace };
    await openATripWith({ events: [{ ...SPEEDING, ...stop }] });

    await press(/^Harsh braking,/);

    expect(await screen.findByLabelText('Duration, 0.3 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peak force, 0.33 g')).toBeOnTheScreen();
    expect(screen.getByText('Braking force, peak 0.33 g')).toBeOnTheScreen();
  });

  test('a trip abroad names its zone in the list, in its heading and on its events', async () => {
    const abroad = {
      startAt: '2027-01-05T11:00:00.000Z',
      timeZone: 'Europe/Paris',
      events: [SPEEDING],
    };
    await showHome((driver) => backend.addScoredTrip(driver, abroad));

    await press(/^12:00 – 12:30 UTC\+1,/);
    await screen.findByText('12:00 – 12:30 UTC+1');
    await press(/^Speeding, 12:05 UTC\+1/);

    expect(await screen.findByLabelText('Time, 12:05 UTC+1')).toBeOnTheScreen();
  });
});
