import { DAY_MS, HOUR_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../apps/mobile/test/backend';
import { aBrake, aTripOfWeek, several, showAppAfter } from '../apps/mobile/test/drivenWeeks';
import { serverError } from '../apps/mobile/test/replies';
import { goOffline, openTab, press, showApp } from '../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

test('acceptance 11: with 3 scored trips, Coaching says that it starts after 5', async () => {
  const driver = await aDriverReadyToDrive();
  for (let count = 0; count < 3; count += 1) await backend.addScoredTrip(driver);
  await backend.finishJobs();
  await showApp(await aPhoneSignedInAs(driver));

  await openTab('Coaching');

  expect(await screen.findByText('Coaching starts after 5 trips.')).toBeOnTheScreen();
});

async function openCoachingAfter(trips, driverFields?) {
  const shown = await showAppAfter(trips, driverFields);
  await openTab('Coaching');
  return shown;
}

/** Five hard stops in 100 km. */
const lastWeeksTrips = (brakeOfTrip = () => aBrake()) =>
  several(5, (index) => aTripOfWeek(1, { events: [brakeOfTrip(index)] }));

describe('the weekly goal', () => {
  const oneStopIn50Km = () => aTripOfWeek(0, { distanceKm: 50, events: [aBrake()] });

  test.each([
    ['km', /At most 4 hard stops per 100 km.*You are at 2\.0.*On track/],
    ['miles', /At most 6 hard stops per 100 miles.*You are at 3\.2.*1 hard stop in 31\.1 mi/],
  ])('comes from the driver’s own weeks, in %s', async (units, words) => {
    await openCoachingAfter([...lastWeeksTrips(), oneStopIn50Km()], { units });

    expect(await screen.findByTestId('goal')).toHaveTextContent(words);
  });

  test('follows each new trip', async () => {
    const { driver, phone } = await openCoachingAfter(lastWeeksTrips());
    await screen.findByText(/It counts from your next trip/);

    await act(() => backend.addScoredTrip(driver, { events: [aBrake()] }).then(() => phone.sync()));

    expect(await screen.findByText('Too many so far')).toBeOnTheScreen();
  });

  test('of a driver with no events is to keep it so', async () => {
    await openCoachingAfter(several(5, () => aTripOfWeek(1)));

    expect(await screen.findByText('Another week with no events')).toBeOnTheScreen();
  });

  test('is reported on in the next tip', async () => {
    const { driver, phone } = await openCoachingAfter([...lastWeeksTrips(), oneStopIn50Km()]);

    await act(async () => {
      await backend.coach(driver, '2027-01-11T03:00:00Z');
      phone.clock.skip(4 * DAY_MS);
      await phone.sync();
    });

    expect(await screen.findByText(/^Goal met, 4 Jan/)).toBeOnTheScreen();
    expect(screen.getByText(/^At most 4 hard stops .*: you had 2\.0/)).toBeOnTheScreen();
  });
});

describe('a tip', () => {
  const AT_ONE_PLACE = /^3 times at the same place/;
  /** Due north from 52° N, 1.5° W. */
  const routePolyline = '_gk|H~}cH_ry@?';
  const threeAtOnePlace = (fields = {}) =>
    lastWeeksTrips((index) => aBrake({ lat: 52 + Math.max(0, index - 2) / 10 })).map((trip) => ({
      ...trip,
      routePolyline,
      ...fields,
    }));

  test('opens the driver’s strongest event, offline too', async () => {
    const { phone } = await openCoachingAfter(
      lastWeeksTrips((index) =>
        aBrake({ lat: 50 + index, ...(index === 3 && { intensity: 'high', peakG: 0.61 }) }),
      ),
    );
    await goOffline(phone);
    const events = within(await screen.findByTestId('tip-events'));
    expect(events.getAllByRole('button')[0]).toHaveTextContent(/High$/);

    await press(/High$/);

    expect(await screen.findAllByText(/0\.61 g/)).not.toEqual([]);
  });

  test('points at a place where its events keep recurring', async () => {
    await openCoachingAfter(threeAtOnePlace());

    await press(AT_ONE_PLACE);

    expect(await screen.findByTestId('map-marker')).toHaveAccessibleName(/^Harsh braking/);
  });

  test.each([{ type: 'deleteTrip' }, { type: 'excludeTrip', reason: 'passenger' }])(
    'forgets the place at once after $type, offline too',
    async (edit) => {
      const { phone, trips } = await openCoachingAfter(threeAtOnePlace());
      await screen.findByText(AT_ONE_PLACE);
      await goOffline(phone);

      await act(() => phone.account.edit({ ...edit, tripId: trips[0].id }));

      await waitFor(() => expect(screen.queryByText(AT_ONE_PLACE)).toBeNull());
    },
  );

  test('forgets the place once its routes are past retention', async () => {
    const receivedAt = '2025-01-01T00:00:00Z';
    const { phone } = await openCoachingAfter(threeAtOnePlace({ receivedAt }));
    await screen.findByText(AT_ONE_PLACE);

    await act(() => backend.runTask('apply_retention').then(() => phone.sync()));

    await waitFor(() => expect(screen.queryByText(AT_ONE_PLACE)).toBeNull());
  });
});

test('no tip is written while a phone’s backlog is still arriving', async () => {
  const driver = await aDriverReadyToDrive();
  for (const trip of several(4, () => aTripOfWeek(1))) await backend.addScoredTrip(driver, trip);
  const phone = await aPhoneSignedInAs(driver);
  const hoursAgo = (hours) =>
    aDrive({ startAt: Date.now() - hours * HOUR_MS }).cruise({ kmh: 70, minutes: 4 });
  phone.network.setAirplaneMode(true);
  await phone.drive(hoursAgo(6).stop());
  await phone.drive(hoursAgo(3).brake({ g: 0.45 }).stop());
  await phone.sync();
  const [last] = (await phone.db.trips.list()).sort((one, other) =>
    other.startAt.localeCompare(one.startAt),
  );
  const mendNetwork = phone.network.meddle(new RegExp(last.id), serverError);

  await phone.goOnline();
  expect(await phone.db.tips.list()).toEqual([]);

  mendNetwork();
  await phone.settle();
  expect(await phone.db.tips.list()).toMatchObject([{ focus: 'braking' }]);
});
