import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

test('pages give each trip once, even where many began at the same moment', async () => {
  const driver = await backend.addDriver();
  const trips = await Array.fromAsync({ length: 60 }, () => backend.addScoredTrip(driver));

  const first = await backend.as(driver).read('/trips/history');
  const second = await backend.as(driver).read(`/trips/history?before=${first.next}`);

  const idsOf = (list) => list.map(({ id }) => id).sort();
  expect(idsOf([...first.trips, ...second.trips])).toEqual(idsOf(trips));
  expect(second.next).toBeNull();
});

test('a page’s cursor leads to what changed after it', async () => {
  const driver = await backend.addDriver();
  await backend.addScoredTrip(driver);
  const { cursor } = await backend.as(driver).read('/trips/history');

  const { id } = await backend.addScoredTrip(driver);

  expect((await backend.as(driver).read(`/trips?since=${cursor}`)).trips).toMatchObject([{ id }]);
});

test('summaries cover a range, newest first, and hold no place', async () => {
  const driver = await backend.addDriver();
  const days = [1, 2, 3, 4].map((day) => `2026-06-0${day}T09:00:00.000Z`);
  for (const startAt of days) await backend.addScoredTrip(driver, { startAt });

  const { trips } = await backend
    .as(driver)
    .read(`/trips/summaries?from=${days[1]}&before=${days[3]}`);

  expect(trips.map(({ startAt }) => startAt)).toEqual([days[2], days[1]]);
  expect(Object.keys(trips[0]).join()).not.toMatch(/routePolyline|events|waypoints|midpoint/);
});
