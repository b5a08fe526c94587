import { MAX_VEHICLES } from '@fleet/domain';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aDriverReadyToDrive, backend, tripsOnServer } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { captivePortal, lostReply, serverError } from '../../../test/replies';
import { SPEEDING } from '../../../test/scoredTrips';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';
import { readProfile } from '../../data/overview';

function addVehicle(name, vehicleId = randomUUID()) {
  return {
    type: 'saveVehicle',
    vehicleId,
    form: { name, type: 'car', fuel: 'electric', plate: null },
  };
}

test('an edit made offline shows at once', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  phone.network.setAirplaneMode(true);

  await phone.account.edit({ type: 'changeProfile', changes: { alias: 'Night Owl' } });

  expect((await readProfile(phone.db)).alias).toBe('Night Owl');
});

test('edits made offline outlive a relaunch, and reach the server in order', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  phone.network.setAirplaneMode(true);
  await phone.account.edit({ type: 'changeProfile', changes: { alias: 'First' } });
  await phone.account.edit({ type: 'changeProfile', changes: { alias: 'Second' } });

  await phone.relaunch();
  await phone.goOnline();

  expect((await backend.as(driver).read('/me')).alias).toBe('Second');
});

test('a reply that was on its way does not undo a newer edit', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  await backend.as(driver).patch('/me', { alias: 'From the other phone' });
  phone.network.meddle(/PATCH/, captivePortal);
  const mend = phone.network.meddle(/overview/, async (send) => {
    mend();
    await phone.account.edit({ type: 'changeProfile', changes: { autoDetect: false } });
    return send();
  });

  await phone.sync();

  expect(await readProfile(phone.db)).toMatchObject({
    alias: 'From the other phone',
    autoDetect: false,
  });
});

test('a request that arrives late does not undo a newer edit', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  let sendLate;
  const mend = phone.network.meddle(/PATCH/, (send) => {
    mend();
    sendLate = send;
    return serverError();
  });
  await phone.account.edit({ type: 'changeProfile', changes: { leaderboardOptOut: false } });
  await phone.account.edit({ type: 'changeProfile', changes: { leaderboardOptOut: true } });
  await phone.settle();

  await sendLate();

  expect((await backend.as(driver).read('/me')).leaderboardOptOut).toBe(true);
});

test('a trip in a vehicle that was added offline arrives with that vehicle', async () => {
  const driver = await backend.addDriver();
  const phone = await aPhoneSignedInAs(driver);
  phone.network.setAirplaneMode(true);
  const vehicleId = randomUUID();
  await phone.account.edit(addVehicle('New car', vehicleId));
  await phone.sync();
  await phone.drive(aShortDrive());

  await phone.goOnline();

  expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId }]);
});

test('a trip is given to a new vehicle only once the server has that vehicle', async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addScoredTrip(driver);
  const phone = await aPhoneSignedInAs(driver);
  const mend = phone.network.meddle(/PUT \/vehicles/, serverError);
  const vehicleId = randomUUID();
  await phone.account.edit(addVehicle('New car', vehicleId));
  await phone.account.edit({ type: 'assignVehicle', tripId: trip.id, vehicleId });
  await phone.sync();

  mend();
  await phone.sync();

  expect(await tripsOnServer(driver)).toMatchObject([{ vehicleId }]);
});

test('a route that is fetched again keeps a dispute that is still queued', async () => {
  const driver = await aDriverReadyToDrive();
  const { id: tripId } = await backend.addScoredTrip(driver, { events: [SPEEDING] });
  const phone = await aPhoneSignedInAs(driver);
  phone.network.meddle(/disputes/, serverError);
  const dispute = { eventId: SPEEDING.id, reason: 'wrong_limit' };
  await phone.account.edit({ type: 'disputeEvent', tripId, ...dispute });
  await phone.sync();

  await phone.account.pullRoute(tripId);

  const { events } = await phone.db.routes.find(tripId);
  expect(events).toMatchObject([{ dispute: { status: 'waiting' } }]);
});

test('a trip marked "passenger" before its upload is excluded on the server', async () => {
  const { driver, phone, tripId } = await aPhoneWithAnUnsentTrip();
  await phone.account.edit({ type: 'excludeTrip', tripId, reason: 'passenger' });

  await phone.goOnline();

  expect(await tripsOnServer(driver)).toMatchObject([{ status: 'excluded' }]);
});

test('a trip deleted before its upload never leaves the phone', async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  await phone.account.edit({ type: 'deleteTrip', tripId });

  await phone.goOnline();

  expect(phone.network.requests).not.toContainEqual(expect.stringContaining('chunks'));
  expect(await phone.db.chunks.count()).toBe(0);
});

test('a trip deleted before its upload takes another phone’s copy with it', async () => {
  const { driver, phone, tripId } = await aPhoneWithAnUnsentTrip();
  await backend.addDrive(driver, aShortDrive());
  await phone.account.edit({ type: 'deleteTrip', tripId });

  await phone.goOnline();

  expect(await tripsOnServer(driver)).toEqual([]);
});

test('a trip deleted during its upload leaves no chunk on the server', async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  phone.network.meddle(/seq=0/, async (send) => {
    await phone.account.edit({ type: 'deleteTrip', tripId });
    return send();
  });

  await phone.goOnline();

  const chunks = backend.db.selectFrom('tripChunks').select('seq').where('tripId', '=', tripId);
  expect(await chunks.execute()).toEqual([]);
  expect(await phone.tripStatuses()).toEqual([]);
});

test('a deletion that must wait for the trip’s new scores is sent again', async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addScoredTrip(driver);
  const phone = await aPhoneSignedInAs(driver);
  const mend = phone.network.meddle(/DELETE/, () =>
    Response.json({ code: 'not_scored_yet', message: 'Try again soon' }, { status: 503 }),
  );
  await phone.account.edit({ type: 'deleteTrip', tripId: trip.id });
  await phone.sync();
  expect(await tripsOnServer(driver)).toHaveLength(1);

  mend();
  await phone.sync();

  expect(await tripsOnServer(driver)).toEqual([]);
});

test('a vehicle past the limit is taken back, and the driver is told', async () => {
  const driver = await backend.addDriver();
  const phone = await aPhoneSignedInAs(driver);
  phone.network.setAirplaneMode(true);
  await phone.account.edit(addVehicle('One too many'));
  await Promise.all(Array.from({ length: MAX_VEHICLES }, () => backend.addVehicle(driver)));

  await phone.goOnline();

  expect(await phone.db.vehicles.count()).toBe(MAX_VEHICLES);
  expect(await phone.db.refusedEdits.list()).toMatchObject([{ errorCode: 'vehicle_limit' }]);
});

test("a refused change to a trip gives way to the server's version", async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addScoredTrip(driver);
  const phone = await aPhoneSignedInAs(driver);

  await phone.account.edit({ type: 'assignVehicle', tripId: trip.id, vehicleId: randomUUID() });
  await phone.sync();

  expect((await phone.db.trips.find(trip.id)).vehicleId).toBeNull();
});

test('a driver does not join a challenge before their opt-out has reached the server', async () => {
  const manager = await backend.addManager();
  const { id } = await backend.addChallenge(manager);
  const phone = await aPhoneSignedInAs(await backend.addDriver({ companyId: manager.companyId }));
  phone.network.meddle(/PATCH/, serverError);
  await phone.account.edit({ type: 'changeProfile', changes: { leaderboardOptOut: true } });

  await expect(phone.account.challenges.join(id)).rejects.toThrow('opt-out');

  expect((await backend.as(manager).read(`/challenges/${id}/leaderboard`)).rows).toEqual([]);
});

test('a reply that was on its way does not undo joining a challenge', async () => {
  const manager = await backend.addManager();
  const phone = await aPhoneSignedInAs(await backend.addDriver({ companyId: manager.companyId }));
  const { id } = await backend.addChallenge(manager);
  const mend = phone.network.meddle(/overview/, async (send) => {
    mend();
    const replyBeforeJoining = await send();
    await phone.account.challenges.join(id);
    return replyBeforeJoining;
  });

  await phone.sync();

  await waitFor(async () => expect((await phone.db.challenges.find(id)).entry).not.toBeNull());
});

test('a change to a trip whose reply was lost does not fetch every trip again', async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addScoredTrip(driver);
  const phone = await aPhoneSignedInAs(driver);
  phone.network.requests.length = 0;
  const mend = phone.network.meddle(/exclusion/, lostReply);
  await phone.account.edit({ type: 'excludeTrip', tripId: trip.id, reason: 'passenger' });
  await phone.sync();

  mend();
  await phone.sync();

  expect(phone.network.requests).not.toContain('GET /trips');
});
