import { addDays, unpackChunk } from '@fleet/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { READING_TIME_MS } from '../../apps/mobile/src/runtime/export/DataExports';
import { inDays } from '../../apps/mobile/test/aFleet';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { serverError } from '../../apps/mobile/test/replies';
import { openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../apps/mobile/test/TestPhone';

async function aPhoneWithTrips(...trips) {
  const driver = await backend.addDriver();
  const { id: vehicleId } = await backend.addVehicle(driver, {
    name: 'Zoë’s van',
    plate: 'AB12 CDE',
  });
  for (const trip of trips) await backend.addScoredTrip(driver, { vehicleId, ...trip });
  return aPhoneSignedInAs(driver);
}

async function openExport(phone) {
  const dialogs = await showApp(phone);
  await openTab('Profile');
  await press(/^Export my data/);
  return dialogs;
}

async function askForTripLog(phone, period = 'All trips') {
  const dialogs = await openExport(phone);
  await press(period, 'radio');
  await press('Share trip log');
  return dialogs;
}

async function askForAllData(phone) {
  const dialogs = await openExport(phone);
  await press('Share all my data');
  return dialogs;
}

async function leaveExport() {
  await press('Back');
  await waitFor(() =>
    expect(screen.queryByText('All my data', { includeHiddenElements: true })).toBeNull(),
  );
}

async function sharedFile({ outbox }) {
  await waitFor(() => expect(outbox.shared).toHaveLength(1));
  return outbox.shared[0];
}

const sharedRows = async (phone) =>
  Papa.parse(String((await sharedFile(phone)).bytes), { header: true }).data;
const sharedArchive = async (phone) => unzipSync((await sharedFile(phone)).bytes);

describe('promise: a driver gets a trip log for mileage claims', () => {
  test('a row has local times, the vehicle, both units and whether they drove', async () => {
    const trip = { startAt: '2026-07-01T21:45:00Z', timeZone: 'Europe/Paris', distanceKm: 100 };
    const phone = await aPhoneWithTrips(trip);

    await askForTripLog(phone);

    expect(await sharedRows(phone)).toEqual([
      {
        Date: '2026-07-01',
        Start: '23:45',
        'End date': '2026-07-02',
        End: '00:15',
        'Time zone': 'Europe/Paris',
        Vehicle: 'Zoë’s van',
        Plate: 'AB12 CDE',
        'Distance (km)': '100.00',
        'Distance (miles)': '62.14',
        Drove: 'Yes',
        Purpose: '',
        Note: '',
      },
    ]);
  });

  test('the purpose and the note are its last columns', async () => {
    const phone = await aPhoneWithTrips({ purpose: 'business', note: 'Boiler, "urgent"' });

    await askForTripLog(phone);

    const [row] = await sharedRows(phone);
    expect(Object.entries(row).slice(-2)).toEqual([
      ['Purpose', 'Business'],
      ['Note', 'Boiler, "urgent"'],
    ]);
  });

  test('a passenger’s trip is marked as not driven, and is no business trip', async () => {
    const phone = await aPhoneWithTrips({ excludedReason: 'passenger', purpose: 'business' });

    await askForTripLog(phone);

    expect(await sharedRows(phone)).toMatchObject([{ Drove: 'No (passenger)', Purpose: '' }]);
  });

  test('a drive that two phones recorded is there once', async () => {
    const phone = await aPhoneWithTrips({}, { excludedReason: 'duplicate' });

    await askForTripLog(phone);

    expect(await sharedRows(phone)).toHaveLength(1);
  });

  test('a ride that is marked on two phones is there once', async () => {
    const marked = { excludedReason: 'passenger' };
    const phone = await aPhoneWithTrips(marked, { ...marked, isCopy: true });

    await askForTripLog(phone);

    expect(await sharedRows(phone)).toHaveLength(1);
  });

  test('last month ends at midnight in each trip’s own zone', async () => {
    const startAt = `${addDays(inDays(0).replace(/\d\d$/, '01'), -1)}T20:00:00Z`;
    const phone = await aPhoneWithTrips({ startAt }, { startAt, timeZone: 'Asia/Tokyo' });

    await askForTripLog(phone, 'Last month');

    expect(await sharedRows(phone)).toMatchObject([{ 'Time zone': 'UTC' }]);
  });

  test('offline, it warns, and has the trip that is not sent yet', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();

    const question = await (await askForTripLog(phone)).answer(true);

    expect(question.title).toBe('The log may be incomplete');
    expect(await sharedRows(phone)).toMatchObject([{ Vehicle: 'White van', Drove: 'Yes' }]);
  });

  test('a period with no trips is explained, and no empty file is shared', async () => {
    const phone = await aPhoneWithTrips();

    const { alerts } = await askForTripLog(phone);

    await waitFor(() => expect(alerts).toMatchObject([{ title: 'No trips in this period' }]));
    expect(phone.outbox.shared).toEqual([]);
  });

  test('no share sheet opens once the driver has left the screen', async () => {
    const phone = await aPhoneWithTrips({});
    const slowNetwork = Promise.withResolvers();
    await openExport(phone);
    await press('All trips', 'radio');
    const answered = jest.fn();
    phone.network.meddle(/summaries/, (send) => slowNetwork.promise.then(send).finally(answered));
    await press('Share trip log');

    await leaveExport();
    slowNetwork.resolve();
    await waitFor(() => expect(answered).toHaveBeenCalled());
    await phone.sync();

    expect(phone.outbox.shared).toEqual([]);
  });
});

describe('promise: a driver gets all that is held on them', () => {
  test('the archive has the account, each trip’s route, and its raw samples', async () => {
    const driver = await aDriverReadyToDrive();
    const { id, startAt, routePolyline, speedChart } = await backend.addDrive(
      driver,
      aShortDrive(),
    );
    const phone = await aPhoneSignedInAs(driver);

    await askForAllData(phone);

    const files = await sharedArchive(phone);
    const json = (name) => JSON.parse(strFromU8(files[name]));
    expect(json('account.json').users).toMatchObject([{ email: driver.email }]);
    expect(json(`trips/${startAt.split('T')[0]}_${id}.json`)).toMatchObject({
      routePolyline,
      speedChart,
    });
    expect(unpackChunk(files[`samples/${id}/0.json.gz`]).gps.length).toBeGreaterThan(250);
  });

  test('a trip that cannot be uploaded is in it, with its samples', async () => {
    const { phone, tripId } = await aPhoneWithAnUnsentTrip();
    phone.network.meddle(/chunks/, serverError);
    await phone.goOnline();

    await askForAllData(phone);

    const names = ['trip.json', '0.json.gz', '1.json.gz'];
    expect(Object.keys(await sharedArchive(phone))).toEqual(
      expect.arrayContaining(names.map((name) => `not-sent-yet/${tripId}/${name}`)),
    );
  });

  test('if a page fails, the driver is told and half an archive is neither shared nor kept', async () => {
    const phone = await aPhoneWithTrips({});
    phone.network.meddle(/page=samples/, serverError);

    const { alerts } = await askForAllData(phone);

    await waitFor(() => expect(alerts).toMatchObject([{ title: 'The server has a problem' }]));
    expect(phone.outbox.shared).toEqual([]);
    expect(phone.outbox.files.size).toBe(0);
  });

  test('leaving the screen calls the export off', async () => {
    const phone = await aPhoneWithTrips({});
    const slowNetwork = Promise.withResolvers();
    phone.network.meddle(/page=trips/, (send) => slowNetwork.promise.then(() => send()));
    await askForAllData(phone);
    await waitFor(() => expect(phone.outbox.files.size).toBe(1));

    await leaveExport();
    slowNetwork.resolve();

    await waitFor(() => expect(phone.outbox.files.size).toBe(0));
    expect(phone.outbox.shared).toEqual([]);
  });
});

describe('promise: an export leaves no plain copy on the phone', () => {
  async function aPhoneThatHasShared({ isReadLater }) {
    const phone = await aPhoneWithTrips({});
    phone.outbox.isReadLater = isReadLater;
    await askForAllData(phone);
    await sharedFile(phone);
    await screen.findByRole('button', { name: 'Share all my data' });
    return phone;
  }

  test('the file goes when the share sheet closes', async () => {
    const phone = await aPhoneThatHasShared({ isReadLater: false });

    expect(phone.outbox.files.size).toBe(0);
  });

  test('a file that the other app reads later stays for ten minutes', async () => {
    const phone = await aPhoneThatHasShared({ isReadLater: true });
    expect(phone.outbox.files.size).toBe(1);

    await act(async () => phone.clock.skip(READING_TIME_MS));

    expect(phone.outbox.files.size).toBe(0);
  });

  test('if the app dies first, it goes at the next launch', async () => {
    const phone = await aPhoneWithTrips();

    await phone.relaunch(() => phone.outbox.create('left-behind.zip'));

    expect(phone.outbox.files.size).toBe(0);
  });

  test('signing out removes it at once', async () => {
    const phone = await aPhoneThatHasShared({ isReadLater: true });

    await act(() => phone.runtime.session.signOut());

    expect(phone.outbox.files.size).toBe(0);
  });
});
