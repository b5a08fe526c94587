/** @jest-environment-options {"backend": {"hasWorker": false}} */
import { randomUUID } from 'node:crypto';
import { aDrive } from '@fleet/drives';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { showApp } from '../../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const TRUCK = { name: 'Blue truck', type: 'truck', fuel: 'diesel', plate: null };
const PASSENGER = { type: 'excludeTrip', reason: 'passenger' };
const NEXT_DAY = Date.parse('2027-01-06T09:00:00Z');
const LOSS = /The server lost/;

const aHardStop = () =>
  aDrive()
    .cruise({ kmh: 80, minutes: 3 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, minutes: 3 })
    .stop();

async function aDriverWithAPhone() {
  const driver = await aDriverReadyToDrive();
  return { driver, server: backend.as(driver), phone: await aPhoneSignedInAs(driver) };
}

async function record(phone, drive = aShortDrive()) {
  const earlierIds = await phone.db.trips.ids();
  // Scored at once, or the phone would wait some seconds for that.
  const stopScoring = phone.network.meddle(/\/end$/, (send) => send().finally(backend.finishJobs));
  await phone.drive(drive);
  await phone.settle();
  stopScoring();
  return (await phone.db.trips.ids()).find((id) => !earlierIds.includes(id));
}

async function edit(phone, change) {
  await phone.account.edit(change);
  await phone.settle();
}

async function addTruck(phone) {
  const vehicleId = randomUUID();
  await edit(phone, { type: 'saveVehicle', vehicleId, form: TRUCK });
  await edit(phone, { type: 'chooseDefaultVehicle', vehicleId });
  return vehicleId;
}

async function disputeOf(phone, tripId) {
  const [{ id: eventId }] = (await phone.db.routes.find(tripId)).events;
  return { type: 'disputeEvent', tripId, eventId, reason: 'avoided_hazard' };
}

/** One sync notices, the next sends, and those that follow bring the results. */
async function catchUp(...phones) {
  for (const phone of [...phones, ...phones, ...phones]) await phone.settle();
}

function blockPulls(phone) {
  return phone.network.meddle(/^GET \/trips\?/, () => Promise.reject(new TypeError('No signal')));
}

describe('trips', () => {
  test('one that was made after the dump is sent again, and scores the same', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await record(phone, aHardStop());
    const [{ id, vehicleId, safetyScore, distanceKm, routePolyline }] = await tripsOnServer(driver);

    await dump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([
      { id, vehicleId, safetyScore, distanceKm, routePolyline, status: 'scored' },
    ]);
    expect(phone.notifications.shown).toHaveLength(1);
  });

  test('one that the first release sent goes again as this phone’s', async () => {
    const { phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const id = await record(phone);
    await phone.db.write(async () => [
      await phone.db.chunks.prepareUpdate(`${id}.0`, (row) => ({ ...row, sentWith: undefined })),
    ]);

    await dump.restore();
    await catchUp(phone);

    const stored = backend.db.selectFrom('trips').select('deviceOs').where('id', '=', id);
    expect(await stored.execute()).toEqual([{ deviceOs: 'TestOS 1' }]);
  });

  test('only the lost one is sent again', async () => {
    const { phone } = await aDriverWithAPhone();
    await record(phone);
    const dump = await backend.dump();
    const lostId = await record(phone, aShortDrive({ startAt: NEXT_DAY }));
    phone.network.requests.length = 0;

    await dump.restore();
    await catchUp(phone);

    expect(phone.network.requests.filter((request) => request.includes('/chunks'))).toEqual([
      `POST /trips/${lostId}/chunks?seq=0`,
      `POST /trips/${lostId}/chunks?seq=1`,
    ]);
  });

  test('the loss is noticed although another phone has since moved the cursor on', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await record(phone);

    await dump.restore();
    await record(await aPhoneSignedInAs(driver), aShortDrive({ startAt: NEXT_DAY }));
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toHaveLength(2);
    expect(await phone.tripStatuses()).toEqual(['scored', 'scored']);
  });

  test('one that was acknowledged but never pulled does not wait for ever', async () => {
    const { phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const allowPulls = blockPulls(phone);
    await record(phone);

    await dump.restore();
    allowPulls();
    await catchUp(phone);

    expect(await phone.tripStatuses()).toEqual(['scored']);
  });

  test('a phone that must sign in again sends its trip afterwards', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await phone.stayOfflineUntilTokenExpires();
    await phone.goOnline();
    const id = await record(phone);
    await phone.stayOfflineUntilTokenExpires();

    await dump.restore();
    await phone.goOnline();
    expect(phone.state.session).toMatchObject({ phase: 'signed_out', reason: 'session_expired' });
    await phone.signIn(driver);
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ id, status: 'scored' }]);
  });

  test('a second restore is made good like the first, and then a sync is one request', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const id = await record(phone);
    await dump.restore();
    await catchUp(phone);

    await dump.restore();
    await catchUp(phone);
    phone.network.requests.length = 0;
    await phone.sync();

    expect(await tripsOnServer(driver)).toMatchObject([{ id, status: 'scored' }]);
    expect(phone.network.requests).toHaveLength(1);
  });

  test('restoring a newer dump after an older one skips nothing that it brings back', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const olderDump = await backend.dump();
    await backend.addDrive(driver, aShortDrive());
    const newerDump = await backend.dump();
    await olderDump.restore();
    await record(phone, aShortDrive({ startAt: NEXT_DAY }));

    await newerDump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toHaveLength(2);
    expect(await phone.tripStatuses()).toEqual(['scored', 'scored']);
  });
});

describe('trips that this phone cannot send', () => {
  test('they leave the list, and Home says so until the driver dismisses it', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await backend.addDrive(driver, aShortDrive());
    await backend.addDrive(driver, aShortDrive({ startAt: NEXT_DAY }));
    await phone.sync();

    await dump.restore();
    await catchUp(phone);
    await showApp(phone);

    expect(await phone.tripStatuses()).toEqual([]);
    expect(await screen.findByText(/The server lost 2 trips \(5.*6 Jan/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    await waitFor(() => expect(screen.queryByText(LOSS)).toBeNull());
  });

  test('one whose chunks are partly dropped is not sent in part', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const tripId = await record(phone);
    await phone.db.write(() => [phone.db.chunks.prepareRemove([`${tripId}.0`])]);

    await dump.restore();
    await catchUp(phone);
    await showApp(phone);

    expect(await tripsOnServer(driver)).toEqual([]);
    expect(await screen.findByText(/The server lost a trip/)).toBeOnTheScreen();
  });

  test('the notice goes once the phone that recorded the trip has sent it', async () => {
    const { driver, phone: recorder } = await aDriverWithAPhone();
    const phone = await aPhoneSignedInAs(driver);
    const dump = await backend.dump();
    await record(recorder);
    await phone.sync();
    await dump.restore();
    await catchUp(phone);
    await showApp(phone);
    await screen.findByText(LOSS);

    await catchUp(recorder);
    await waitFor(() => phone.sync());

    await waitFor(() => expect(screen.queryByText(LOSS)).toBeNull());
    expect(await phone.tripStatuses()).toEqual(['scored']);
  });
});

describe('vehicles', () => {
  test('a lost trip comes back with its lost vehicle', async () => {
    const { driver, server, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const vehicleId = await addTruck(phone);
    await record(phone);

    await dump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId }]);
    expect(await server.read('/vehicles')).toMatchObject([{}, { ...TRUCK, isDefault: true }]);
  });

  test('a lost vehicle that was deleted since comes back deleted', async () => {
    const { driver, server, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const vehicleId = await addTruck(phone);
    await record(phone);
    await edit(phone, { type: 'deleteVehicle', vehicleId });

    await dump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId }]);
    expect(await server.read('/vehicles')).toMatchObject([{}, { deletedAt: expect.any(String) }]);
  });

  test('a trip made during the outage keeps its lost vehicle', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const vehicleId = await addTruck(phone);
    phone.network.setAirplaneMode(true);
    await record(phone);

    await dump.restore();
    await phone.goOnline();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId }]);
  });

  test('a trip is moved to a lost vehicle by an edit made during the outage', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const tripId = await record(phone);
    const dump = await backend.dump();
    const vehicleId = await addTruck(phone);
    phone.network.setAirplaneMode(true);
    await edit(phone, { type: 'assignVehicle', tripId, vehicleId });

    await dump.restore();
    await phone.goOnline();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId }]);
  });
});

describe('settings', () => {
  const HOURS = { days: [1, 2, 3], startMinute: 8 * 60, endMinute: 17 * 60 };
  const choose = (phone, changes) => edit(phone, { type: 'changeProfile', changes });

  test('privacy choices come back, and the phone never drops them', async () => {
    const { server, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const choices = {
      workingHours: HOURS,
      autoDetect: false,
      leaderboardOptOut: true,
      alias: 'Fox',
    };
    await choose(phone, choices);

    await dump.restore();
    await phone.account.sync();
    expect(await phone.db.profiles.list()).toMatchObject([choices]);
    await catchUp(phone);

    expect(await server.read('/me')).toMatchObject(choices);
    expect(await phone.db.edits.count()).toBe(0);
  });

  test('one chosen elsewhere since the restore stands, beside one that comes back', async () => {
    const { server, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await choose(phone, { autoDetect: false, alias: 'Fox' });

    await dump.restore();
    await phone.account.sync();
    await server.patch('/me', { alias: 'Owl' });
    await catchUp(phone);

    expect(await server.read('/me')).toMatchObject({ autoDetect: false, alias: 'Owl' });
  });

  test('a change made during the outage is laid over the lost working hours', async () => {
    const { server, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await choose(phone, { workingHours: HOURS });
    phone.network.setAirplaneMode(true);
    await edit(phone, { type: 'changeWorkingHours', changes: { days: [1] } });

    await dump.restore();
    await phone.goOnline();
    await catchUp(phone);

    expect((await server.read('/me')).workingHours).toEqual({ ...HOURS, days: [1] });
    expect(await phone.db.refusedEdits.count()).toBe(0);
  });
});

describe('marks', () => {
  test('a lost trip comes back with its mark', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await edit(phone, { ...PASSENGER, tripId: await record(phone) });

    await dump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ excludedReason: 'passenger' }]);
  });

  test('a mark made during the outage waits for its lost trip', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const tripId = await record(phone);
    phone.network.setAirplaneMode(true);
    await edit(phone, { ...PASSENGER, tripId });

    await dump.restore();
    await phone.goOnline();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ excludedReason: 'passenger' }]);
  });

  test('a mark and a vehicle come back although a worker has since scored the trip', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const vehicleId = await addTruck(phone);
    const tripId = await backend.sendDrive(driver, aShortDrive(), {
      vehicleId: (await backend.addVehicle(driver)).id,
    });
    const dump = await backend.dump();
    await phone.settle();
    await edit(phone, { ...PASSENGER, tripId });
    await edit(phone, { type: 'assignVehicle', tripId, vehicleId });

    await dump.restore();
    await backend.finishJobs();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ excludedReason: 'passenger', vehicleId }]);
  });

  test('an undoing that was acknowledged but never pulled comes back', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const tripId = await record(phone);
    await edit(phone, { ...PASSENGER, tripId });
    const dump = await backend.dump();
    const allowPulls = blockPulls(phone);
    await edit(phone, { type: 'includeTrip', tripId });

    await dump.restore();
    allowPulls();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ status: 'scored' }]);
  });

  test('a mark made elsewhere since the restore stands, beside a vehicle that comes back', async () => {
    const { driver, server, phone } = await aDriverWithAPhone();
    const tripId = await record(phone);
    const vehicleId = await addTruck(phone);
    const dump = await backend.dump();
    await edit(phone, { ...PASSENGER, tripId });
    await edit(phone, { type: 'assignVehicle', tripId, vehicleId });

    await dump.restore();
    await server.put(`/trips/${tripId}/exclusion`, { reason: 'other' });
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ excludedReason: 'other', vehicleId }]);
    expect(await phone.db.trips.list()).toMatchObject([{ excludedReason: 'other', vehicleId }]);
  });

  test('of two lost marks the later stands, whichever phone is back first', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const tripId = await record(phone);
    const otherPhone = await aPhoneSignedInAs(driver);
    const dump = await backend.dump();
    await edit(phone, { ...PASSENGER, tripId });
    await edit(otherPhone, { type: 'excludeTrip', reason: 'other', tripId });

    await dump.restore();
    await catchUp(phone);
    await catchUp(otherPhone);

    expect(await tripsOnServer(driver)).toMatchObject([{ excludedReason: 'other' }]);
  });

  test.each([
    ['before', false],
    ['during', true],
  ])('a lost trip comes back with a dispute made %s the outage', async (_when, isOffline) => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const tripId = await record(phone, aHardStop());
    phone.network.setAirplaneMode(isOffline);
    await edit(phone, await disputeOf(phone, tripId));

    await dump.restore();
    await phone.goOnline();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([
      { events: [{ dispute: { reason: 'avoided_hazard', status: 'waiting' } }] },
    ]);
  });
});

describe('a trip that was deleted after the dump stays deleted', () => {
  test('if this phone deleted it, and never pulled again', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const tripId = await record(phone);
    const dump = await backend.dump();
    const allowPulls = blockPulls(phone);
    await edit(phone, { type: 'deleteTrip', tripId });

    await dump.restore();
    allowPulls();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toEqual([]);
  });

  test('if this phone only heard of that, and a worker has since scored it', async () => {
    const { driver, server, phone } = await aDriverWithAPhone();
    const tripId = await backend.sendDrive(driver, aShortDrive());
    const dump = await backend.dump();
    await server.delete(`/trips/${tripId}`);
    await phone.sync();

    await dump.restore();
    await backend.finishJobs();
    await phone.sync();
    expect(await phone.tripStatuses()).toEqual([]);
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toEqual([]);
  });

  test('if a phone that never heard of that sends it again', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const otherPhone = await aPhoneSignedInAs(driver);
    const dump = await backend.dump();
    const tripId = await record(phone);
    await otherPhone.sync();
    await edit(otherPhone, { type: 'deleteTrip', tripId });

    await dump.restore();
    await catchUp(phone, otherPhone);

    expect(await tripsOnServer(driver)).toEqual([]);
    expect(await phone.tripStatuses()).toEqual([]);
  });
});
