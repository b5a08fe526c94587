import { expect, test } from 'vitest';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

/** Their phones report at noon on 6 January. The manager has no vehicle. */
async function fiveHealthyDrivers() {
  const manager = await backend.addManager();
  const addDriver = (fields) => backend.addDriver({ companyId: manager.companyId, ...fields });
  for (let count = 0; count < 5; count++) {
    await backend.as(await addDriver()).put('/me/recording-health', { isHealthy: true });
  }
  const read = async () => (await backend.as(manager).read('/fleet/averages')).recording;
  return { manager, addDriver, read };
}

test.each([
  ['just under four days', '2027-01-10T11:59:00Z', 5],
  ['four days', '2027-01-10T12:00:00Z', 0],
])('after a silence of %s (%s), %i phones are healthy', async (_silence, now, healthy) => {
  const { read } = await fiveHealthyDrivers();

  backend.setClock(now);

  expect(await read()).toEqual({ drivers: 5, healthy });
});

test('a driver whose phone has never reported is not healthy', async () => {
  const { addDriver, read } = await fiveHealthyDrivers();

  await addDriver();

  expect(await read()).toEqual({ drivers: 6, healthy: 5 });
});

test.each([{ onboardedAt: null }, { status: 'deactivated' }])(
  'a person with %o is not counted',
  async (fields) => {
    const { addDriver, read } = await fiveHealthyDrivers();

    await addDriver(fields);

    expect(await read()).toEqual({ drivers: 5, healthy: 5 });
  },
);

test('another manager counts once they have a vehicle', async () => {
  const { addDriver, read } = await fiveHealthyDrivers();
  const colleague = await addDriver({ role: 'manager' });
  expect((await read()).drivers).toBe(5);

  await backend.addVehicle(colleague);

  expect((await read()).drivers).toBe(6);
});

test('the manager who looks is not counted', async () => {
  const { manager, read } = await fiveHealthyDrivers();

  await backend.addVehicle(manager);

  expect((await read()).drivers).toBe(5);
});
