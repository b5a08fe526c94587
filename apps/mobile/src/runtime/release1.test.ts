/** @jest-environment-options {"backend": {"release": "release-1", "hasWorker": false}} */
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import keystore from '../../../../fixtures/release-1/phone/keystore.json';
import rows from '../../../../fixtures/release-1/phone/rows.json';
import { people, trips } from '../../../../fixtures/release-1/server/names.json';
import layout from '../../../../fixtures/release-2/phoneDatabase.json';
import { backend } from '../../test/backend';
import { aPhoneSignedInAs, TestPhone } from '../../test/TestPhone';
import { readVersion } from '../data/sqlite/migrate';

const FILES = join(__dirname, '../../../../fixtures/release-1/phone/files');

const server = backend.as(people.zoe);
const queued = (type) => rows.edits.find(({ edit }) => edit.type === type).edit;

/** Today's app, launched offline on the files and the keystore that the first release left. */
async function anUpdatedPhone() {
  // The stored access token was signed by another server.
  const accessToken = await backend.accessToken(people.zoe);
  const tokens = JSON.stringify({ ...JSON.parse(keystore.tokens), accessToken });
  const phone = new TestPhone();
  await phone.relaunch(async () => {
    phone.network.setAirplaneMode(true);
    cpSync(FILES, phone.folder, { recursive: true });
    for (const [name, value] of Object.entries({ ...keystore, tokens })) {
      await phone.secrets.set(name, value);
    }
  });
  return phone;
}

async function layoutOf({ storage, secrets }) {
  const key = await secrets.get(`database-key-${people.zoe.id}`);
  const file = storage.sqlCipher.open(`fleet-${people.zoe.id}.db`, `x'${key}'`);
  const parts = await file.all(
    `select part.name, group_concat(field.name, ' ' order by field.name) as columns
     from sqlite_schema part, pragma_table_info(part.name) field group by part.name`,
    [],
  );
  const indexes = await file.all(
    `select name from sqlite_schema
     where type = 'index' and sql is not null and name not glob '*__status' order by name`,
    [],
  );
  return {
    version: await readVersion(file).finally(file.close),
    tables: Object.fromEntries(parts.map(({ name, columns }) => [name, columns])),
    indexes: indexes.map(({ name }) => name),
  };
}

test('the driver is still signed in', async () => {
  const phone = await anUpdatedPhone();

  expect(phone.state.session).toEqual({ phase: 'signed_in', userId: people.zoe.id });
});

test.each([
  ['an updated', anUpdatedPhone],
  ['a new', () => aPhoneSignedInAs(people.zoe)],
])('%s phone’s database has the columns and indexes of its version', async (_name, aPhone) => {
  expect(await layoutOf(await aPhone())).toEqual(layout);
});

test('the app finds every value that the first release stored', async () => {
  const phone = await anUpdatedPhone();

  for (const [table, released] of Object.entries(rows)) {
    const found = await Promise.all(released.map(({ id }) => phone.db[table].find(id)));
    expect({ [table]: found }).toMatchObject({ [table]: released });
  }
});

test('the trip that the first release had not sent is sent and scored', async () => {
  const unsent = rows.trips.find(({ upload }) => upload === 'waiting');
  const phone = await anUpdatedPhone();

  await phone.goOnline();

  expect(await server.read(`/trips/${unsent.id}`)).toMatchObject({
    status: 'scored',
    startAt: unsent.startAt,
    vehicleId: unsent.vehicleId,
    distanceKm: expect.closeTo(unsent.distanceKm, 1),
    events: [{ type: 'harsh_brake' }],
  });
});

test('a trip that the first release waits for in vain since a restore is told as lost', async () => {
  await backend.db.deleteFrom('trips').where('id', '=', trips.queued).execute();
  const phone = await anUpdatedPhone();

  await phone.goOnline();

  expect(await phone.db.trips.find(trips.queued)).toBeNull();
  expect(await phone.db.lostTrips.ids()).toEqual([trips.queued]);
});

test('the edits to the account that the first release had queued reach the server', async () => {
  const { vehicleId, form } = queued('saveVehicle');
  const phone = await anUpdatedPhone();

  await phone.goOnline();

  const { profile, vehicles, tips } = await server.read('/me/overview');
  const withId = (list, id) => list.find((item) => item.id === id);
  expect(profile).toMatchObject(queued('changeProfile').changes);
  expect(withId(vehicles, vehicleId)).toMatchObject({ ...form, isDefault: true });
  expect(withId(vehicles, queued('deleteVehicle').vehicleId).deletedAt).toEqual(expect.any(String));
  expect(withId(tips, queued('markTipRead').tipId).readAt).toEqual(expect.any(String));
});

test('the edits to trips that the first release had queued reach the server', async () => {
  const { eventId, reason } = queued('disputeEvent');
  const phone = await anUpdatedPhone();

  await phone.goOnline();

  expect(await server.read(`/trips/${trips.withoutChunks}`)).toMatchObject({
    vehicleId: queued('assignVehicle').vehicleId,
    excludedReason: queued('excludeTrip').reason,
  });
  expect((await server.read(`/trips/${queued('includeTrip').tripId}`)).status).toBe('scored');
  expect((await server.read(`/trips/${trips.disputed}`)).events).toContainEqual(
    expect.objectContaining({
      id: eventId,
      dispute: expect.objectContaining({ reason, status: 'waiting' }),
    }),
  );
  expect((await server.read('/trips')).trips.map(({ id }) => id)).not.toContain(
    queued('deleteTrip').tripId,
  );
});
