/** @jest-environment-options {"backend": {"hasWorker": false}} */
import { randomUUID } from 'node:crypto';
import { backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import {
  aDriverWithAPhone,
  aHardStop,
  blockPulls,
  catchUp,
  edit,
  record,
} from '../../apps/mobile/test/restoring';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const TRUCK = { name: 'Blue truck', type: 'truck', fuel: 'diesel', plate: null };
const PASSENGER = { type: 'excludeTrip', reason: 'passenger' };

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
