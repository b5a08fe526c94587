import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

const LAST_WEEK = '2026-12-30T10:00:00Z';

async function aDriverWith(...trips) {
  const driver = await backend.addDriver();
  const added = await Promise.all(trips.map((trip) => backend.addScoredTrip(driver, trip)));
  return { phone: backend.as(driver), trips: added };
}

test('weekly stats are twelve weeks that end with this one', async () => {
  const { phone } = await aDriverWith();

  const { weeks } = await phone.read('/stats/weekly');

  expect(weeks).toHaveLength(12);
  expect(weeks.at(-1).weekStart).toBe('2027-01-04');
});

test('a week totals its trips, with scores weighted by distance', async () => {
  const { phone } = await aDriverWith(
    { distanceKm: 30, safetyScore: 10 },
    { distanceKm: 10, safetyScore: 2 },
  );

  const { weeks } = await phone.read('/stats/weekly');

  expect(weeks.at(-1)).toMatchObject({
    trips: 2,
    distanceKm: 40,
    drivingMin: 60,
    safetyScore: 8,
  });
});

test('weekly stats can end with an earlier week', async () => {
  const { phone } = await aDriverWith({ startAt: LAST_WEEK }, {}, {});

  const { weeks, contexts } = await phone.read('/stats/weekly?until=2026-12-28');

  expect(weeks.at(-1)).toMatchObject({ weekStart: '2026-12-28', trips: 1 });
  expect(contexts).toEqual([]);
});

test('an excluded trip leaves the weekly stats', async () => {
  const { phone, trips } = await aDriverWith({ safetyScore: 2 }, { safetyScore: 9 });

  await phone.put(`/trips/${trips[0].id}/exclusion`, { reason: 'passenger' });

  expect((await phone.read('/stats/weekly')).weeks.at(-1)).toMatchObject({
    trips: 1,
    safetyScore: 9,
  });
});

test('a context is shown from its third trip', async () => {
  const { phone } = await aDriverWith(
    { weather: 'rain' },
    { weather: 'rain' },
    { weather: 'rain', isNight: true },
  );

  const { contexts } = await phone.read('/stats/weekly');

  expect(contexts.map(({ context }) => context)).toEqual(['weekday', 'rain']);
});
