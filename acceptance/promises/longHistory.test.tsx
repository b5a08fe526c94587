import { DAY_MS, HOUR_MS, localDate, mondayOf } from '@fleet/domain';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { serverError } from '../../apps/mobile/test/replies';
import {
  goOffline,
  goOnline,
  openTab,
  pickDate,
  press,
  showApp,
} from '../../apps/mobile/test/showApp';
import { scrollTripsTo } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs, TestPhone } from '../../apps/mobile/test/TestPhone';

const WEEK_MS = 7 * DAY_MS;

/** Gives the trips newest first. Their distances are 1 km, 2 km and so on. */
async function aDriverWithTrips(count, apartMs, fields = {}) {
  const driver = await aDriverReadyToDrive();
  const newest = await backend.addScoredTrip(driver, { distanceKm: 1 });
  const { userId, timeZone, chunkCount, deviceModel, deviceOs, durationMin, details } = newest;
  const earlier = Array.from({ length: count - 1 }, (_trip, index) => {
    const moved = (time) => new Date(Date.parse(time) - (index + 1) * apartMs).toISOString();
    return {
      ...{ userId, timeZone, chunkCount, deviceModel, deviceOs, durationMin, details },
      id: randomUUID(),
      revision: count - index,
      startAt: moved(newest.startAt),
      endAt: moved(newest.endAt),
      weekStart: mondayOf(localDate(Date.parse(moved(newest.startAt)), timeZone)),
      analysisStatus: 'scored',
      distanceKm: index + 2,
      safetyScore: 4.2,
      ...fields,
    };
  });
  await backend.db.insertInto('trips').values(earlier).execute();
  return { driver, trips: [newest, ...earlier] };
}

/** A new phone takes one page of fifty, which reaches back far enough. */
async function aPhoneWithSixtyWeeks() {
  const { driver, trips } = await aDriverWithTrips(60, WEEK_MS);
  return { driver, trips, phone: await aPhoneSignedInAs(driver) };
}

/** As the first release left it. Each of the oldest 500 rows takes the room of a hundred trips. */
async function aPhoneFullOfHistory() {
  const { driver, trips } = await aDriverWithTrips(2500, DAY_MS);
  const phone = await aPhoneSignedInAs(driver);
  const row = await phone.db.trips.find(trips[0].id);
  const rows = trips.map(({ id, startAt, endAt, weekStart }, index) => ({
    ...{ ...row, id, startAt, endAt, weekStart },
    padding: index < 2000 ? '' : 'x'.repeat(110_000),
  }));
  await phone.db.write(() => [phone.db.trips.prepareSave(rows)]);
  await phone.sync();
  return { phone, trips };
}

async function scrollToEnd() {
  await screen.findAllByTestId('trip-row');
  await scrollTripsTo(9500);
}

async function openWeekOf({ weekStart }) {
  await openTab('Stats');
  await press(/Choose another week/);
  await pickDate(weekStart);
}

describe('promise: synced history never stops recording', () => {
  test('a phone that is full of sent trips records the next', async () => {
    const { phone } = await aPhoneFullOfHistory();
    phone.network.setAirplaneMode(true);

    await phone.drive(aShortDrive());
    await phone.sync();

    expect(new Set(await phone.tripStatuses())).toContain('pending_upload');
    expect(phone.state.sync.isStorageLow).toBe(false);
  });

  test('a first sync never fills the store', async () => {
    const { driver } = await aDriverWithTrips(450, HOUR_MS, { routePolyline: '?'.repeat(100_000) });
    const phone = new TestPhone();
    const sizes = [];
    phone.network.meddle(/GET \/trips/, async (send) => {
      sizes.push(await phone.db.sizeInBytes());
      return send();
    });

    await phone.signIn(driver);

    expect(await phone.db.trips.count()).toBe(450);
    expect(Math.max(...sizes)).toBeLessThan(31_000_000);
  });

  test('a new phone gets this week in its first page, and leaves the old trips', async () => {
    const { phone, trips } = await aPhoneWithSixtyWeeks();

    expect(new Set(await phone.db.trips.ids())).toEqual(
      new Set(trips.slice(0, 50).map(({ id }) => id)),
    );
    expect(phone.network.requests.filter((request) => request.includes('history'))).toHaveLength(1);
  });

  test('an updated app pulls only the recent trips again, and misses no deletion', async () => {
    const { driver, phone, trips } = await aPhoneWithSixtyWeeks();
    await phone.db.write(() => [phone.db.bookmarks.prepareRemove(['pulledByVersion'])]);
    await backend.as(driver).delete(`/trips/${trips[40].id}`);

    await phone.relaunch();

    expect(await phone.db.trips.find(trips[40].id)).toBeNull();
    expect(await phone.db.trips.count()).toBe(50);
  });

  test('a change to an old trip does not bring it to the phone', async () => {
    const { driver, phone, trips } = await aPhoneWithSixtyWeeks();
    await backend.as(driver).put(`/trips/${trips[55].id}/exclusion`, { reason: 'passenger' });

    await phone.sync();

    expect(await phone.db.trips.find(trips[55].id)).toBeNull();
  });
});

test('promise: a sync with nothing new goes through no table that grows with the history', async () => {
  const { phone } = await aPhoneWithSixtyWeeks();
  await showApp(phone);
  await openTab('Profile');
  await screen.findByRole('button', { name: 'Sign out' });
  const plans = phone.storage.watchQueryPlans();

  await act(() => phone.sync());

  expect(plans).toContainEqual(expect.stringMatching(/^SEARCH trips/));
  expect(plans).not.toContainEqual(expect.stringMatching(/^SCAN (trips|routes|chunks|deletions)$/));
});

describe('promise: old trips are fetched when wanted', () => {
  test('the end of the list says that they need a network, and they come with it', async () => {
    const { phone } = await aPhoneWithSixtyWeeks();
    await showApp(phone);
    await goOffline(phone);
    await scrollToEnd();
    await screen.findByText('Older trips are not on this phone');

    await goOnline(phone);

    expect(await screen.findByLabelText(/60\.0 km/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(/^Older trips/)).toBeNull());
  });

  test('a page that was on its way does not bring back a deleted trip', async () => {
    const { driver, phone, trips } = await aPhoneWithSixtyWeeks();
    const mend = phone.network.meddle(/history/, async (send) => {
      mend();
      const stalePage = await send();
      await backend.as(driver).delete(`/trips/${trips[55].id}`);
      await phone.sync();
      return stalePage;
    });

    await phone.account.pullOlderTrips();

    expect(await phone.db.trips.count()).toBe(59);
  });

  test('an old week shows no figures offline, and its own once online', async () => {
    const { phone, trips } = await aPhoneWithSixtyWeeks();
    await showApp(phone);
    await goOffline(phone);
    await openWeekOf(trips[55]);
    await screen.findByText('Older trips are not on this phone');
    expect(screen.queryAllByText('No trips')).toEqual([]);

    await goOnline(phone);

    await within(screen.getByTestId('picked-week')).findByText('4.2');
    expect(screen.getByRole('button', { name: 'Earlier week' })).toBeEnabled();
  });

  test('the trip log has the trips that were dropped for room', async () => {
    const { phone } = await aPhoneFullOfHistory();

    const { tripCount } = await phone.account.dataExports.readTripLog();

    expect(await phone.db.trips.count()).toBeLessThan(2500);
    expect(tripCount).toBe(2500);
  });

  test('a trip log that would lack old trips is not shared', async () => {
    const { phone } = await aPhoneWithSixtyWeeks();
    phone.network.meddle(/summaries/, serverError);
    const dialogs = await showApp(phone);
    await openTab('Profile');
    await press(/^Export my data/);
    await press('All trips', 'radio');

    await press('Share trip log');
    await act(() => phone.sync());

    await waitFor(() => expect(dialogs.alerts).toHaveLength(1));
    expect(phone.outbox.shared).toEqual([]);
  });
});
