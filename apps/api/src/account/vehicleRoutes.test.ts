import { randomUUID } from 'node:crypto';
import { MAX_VEHICLES } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aVehicleForm } from '../../test/factories.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

/** A driver's vehicles, addressed by name. */
async function aGarage(...names: string[]) {
  const driver = await backend.addDriver();
  const phone = backend.as(driver);
  const ids = {};
  const path = (name) => `/vehicles/${(ids[name] ??= randomUUID())}`;
  const save = (name, fields = {}) => phone.put(path(name), aVehicleForm({ name, ...fields }));
  const namesOf = async (isWanted) =>
    (await phone.read('/vehicles')).filter(isWanted).map(({ name }) => name);
  for (const name of names) await save(name);
  return {
    driver,
    ids,
    save,
    delete: (name) => phone.delete(path(name)),
    makeDefault: (name) => phone.put(`${path(name)}/default`),
    inUse: () => namesOf((vehicle) => !vehicle.deletedAt),
    defaults: () => namesOf((vehicle) => vehicle.isDefault),
  };
}

test('the first vehicle becomes the default', async () => {
  const garage = await aGarage('A', 'B');

  expect(await garage.defaults()).toEqual(['A']);
});

test('an edit changes the vehicle and adds none', async () => {
  const garage = await aGarage('A');

  expect((await garage.save('A', { plate: ' AB12 CDE ' })).body).toMatchObject({
    plate: 'AB12 CDE',
    isDefault: true,
  });
  expect(await garage.inUse()).toEqual(['A']);
});

test('a refused form names the field and the fault', async () => {
  const garage = await aGarage();

  expect((await garage.save('A'.repeat(41))).body).toEqual({
    code: 'invalid_request',
    message: 'body/name too_long',
  });
});

test('choosing a default replaces the last one', async () => {
  const garage = await aGarage('A', 'B');

  await garage.makeDefault('B');

  expect(await garage.defaults()).toEqual(['B']);
});

test('deleting the default moves it to the oldest remaining vehicle', async () => {
  const garage = await aGarage('A', 'B', 'C');

  await garage.delete('A');

  expect(await garage.defaults()).toEqual(['B']);
});

test('deleting another vehicle leaves the default', async () => {
  const garage = await aGarage('A', 'B', 'C');
  await garage.makeDefault('C');

  await garage.delete('B');

  expect(await garage.defaults()).toEqual(['C']);
});

test('past trips keep a deleted vehicle', async () => {
  const garage = await aGarage('A');
  const trip = await backend.addScoredTrip(garage.driver, { vehicleId: garage.ids.A });

  await garage.delete('A');

  expect((await backend.as(garage.driver).read(`/trips/${trip.id}`)).vehicleId).toBe(garage.ids.A);
});

test('deleting is safe to repeat', async () => {
  const garage = await aGarage('A');
  await garage.delete('A');

  expect((await garage.delete('A')).status).toBe(200);
});

test('an edit that arrives late does not bring a deleted vehicle back', async () => {
  const garage = await aGarage('A');
  await garage.delete('A');

  await garage.save('A');

  expect(await garage.inUse()).toEqual([]);
});

test('of twelve vehicles sent at once, two are refused', async () => {
  const garage = await aGarage();

  const replies = await Promise.all([...'ABCDEFGHIJKL'].map((name) => garage.save(name)));

  expect(replies.filter(({ body }) => body.code === 'vehicle_limit')).toHaveLength(2);
  expect(await garage.inUse()).toHaveLength(MAX_VEHICLES);
});

test('a deleted vehicle does not count towards the limit', async () => {
  const garage = await aGarage(...'ABCDEFGHIJ');
  await garage.delete('A');

  expect((await garage.save('K')).status).toBe(200);
});

test('whatever arrives at once, exactly one vehicle in use is the default', async () => {
  const aRequest = fc.tuple(
    fc.constantFrom('save', 'delete', 'makeDefault'),
    fc.constantFrom(...'ABC'),
  );

  const holds = fc.asyncProperty(fc.array(aRequest), async (requests) => {
    const garage = await aGarage('A', 'B', 'never deleted');
    await Promise.all(requests.map(([action, name]) => garage[action](name)));
    expect(await garage.defaults()).toEqual([expect.toBeOneOf(await garage.inUse())]);
  });

  await fc.assert(holds, { numRuns: 20 });
});
