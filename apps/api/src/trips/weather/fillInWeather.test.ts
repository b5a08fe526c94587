import { expect, test } from 'vitest';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { eraseUser } from '../../account/eraseUser.ts';
import { readTrip } from '../readTrip.ts';
import { fillInWeather } from './fillInWeather.ts';

const backend = await useTestBackend();
const { db } = backend;

async function aTripIn(weather) {
  const driver = await backend.addDriver();
  const trip = await backend.addScoredTrip(driver, { weather });
  return { userId: driver.id, tripId: trip.id };
}

test('a trip that has got its weather meanwhile keeps it', async () => {
  const key = await aTripIn('fog');

  await fillInWeather(db, key, 'snow');

  expect((await readTrip(db, key)).weather).toBe('fog');
});

test('the trip of a driver who was erased meanwhile is passed over', async () => {
  const key = await aTripIn('unknown');
  await eraseUser(db, key.userId, new Date());

  expect(await fillInWeather(db, key, 'snow')).toBe(false);
});
