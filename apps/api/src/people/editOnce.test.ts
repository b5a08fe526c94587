import { randomUUID } from 'node:crypto';
import { EDIT_ID_HEADER } from '@fleet/domain';
import { expect, test } from 'vitest';
import { countStalledQueries } from '../../test/countStalledQueries.ts';
import { anEvent, aVehicleForm } from '../../test/factories.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { withUserLock } from './withUserLock.ts';

const backend = await useTestBackend();
const { db } = backend;

function setAlias(driver, alias, editId) {
  return backend.as(driver).call('PATCH', '/me', { alias }, { [EDIT_ID_HEADER]: editId });
}

async function recordsToEdit(driver) {
  for (let count = 0; count < 5; count++) await backend.addScoredTrip(driver);
  return {
    vehicle: await backend.addVehicle(driver),
    trip: await backend.addScoredTrip(driver, { events: [anEvent()] }),
    tip: (await backend.as(driver).read('/coaching/tips'))[0],
  };
}

test('a copy that arrives after the next edit does not undo it', async () => {
  const [driver, editId] = [await backend.addDriver(), randomUUID().toUpperCase()];
  await setAlias(driver, 'First', editId);
  await setAlias(driver, 'Second', randomUUID());

  await setAlias(driver, 'First', editId);

  expect(await backend.as(driver).read('/me')).toMatchObject({ alias: 'Second' });
});

test('of two copies that stall inside the server, only one is carried out', async () => {
  const [driver, editId] = [await backend.addDriver(), randomUUID()];

  const copies = await withUserLock(db, driver.id, async () => {
    const sent = [setAlias(driver, 'Fox', editId), setAlias(driver, 'Fox', editId)];
    await expect.poll(() => countStalledQueries(db), { timeout: 30_000 }).toBe(2);
    return sent;
  });

  expect((await Promise.all(copies)).map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  ['PATCH', '/me', () => ({ alias: 'Fox' })],
  ['PUT', '/vehicles/:vehicle', () => aVehicleForm()],
  ['PUT', '/vehicles/:vehicle/default'],
  ['DELETE', '/vehicles/:vehicle'],
  ['PUT', '/trips/:trip/vehicle', ({ vehicle }) => ({ vehicleId: vehicle.id })],
  ['PUT', '/trips/:trip/exclusion', () => ({ reason: 'passenger' })],
  ['DELETE', '/trips/:trip/exclusion'],
  ['DELETE', '/trips/:trip/rides'],
  ['POST', '/trips/:trip/retry'],
  [
    'POST',
    '/trips/:trip/disputes',
    ({ trip }) => ({ eventId: trip.events[0].id, reason: 'avoided_hazard' }),
  ],
  ['DELETE', '/trips/:trip'],
  ['PUT', '/coaching/tips/:tip/read'],
])('%s %s tells a copy that it was already applied', async (method, route, bodyFor = () => {}) => {
  const driver = await backend.addDriver();
  const records = await recordsToEdit(driver);
  const path = route.replace(/:(\w+)/, (_match, name) => records[name].id);
  const edit = [method, path, bodyFor(records), { [EDIT_ID_HEADER]: randomUUID() }];
  await backend.as(driver).call(...edit);

  expect((await backend.as(driver).call(...edit)).body.code).toBe('already_applied');
});

test('an edit that was refused can be sent again', async () => {
  const phone = backend.as(await backend.addDriver());
  const [path, headers] = [`/vehicles/${randomUUID()}`, { [EDIT_ID_HEADER]: randomUUID() }];
  const makeDefault = () => phone.call('PUT', `${path}/default`, undefined, headers);
  expect((await makeDefault()).status).toBe(404);

  await phone.put(path, aVehicleForm());

  expect((await makeDefault()).status).toBe(200);
});

test('an id that is no UUID is refused', async () => {
  const { body } = await setAlias(await backend.addDriver(), 'Fox', '7');

  expect(body.code).toBe('invalid_request');
});
