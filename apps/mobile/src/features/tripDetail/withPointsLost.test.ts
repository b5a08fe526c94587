import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EVENT_TYPES, INTENSITIES } from '@fleet/domain';
import * as fc from 'fast-check';
import '../../../../../tools/seedPropertyTests';
import { rateTrip } from '../../../../../packages/analysis/src/scores/rateTrip';
import { formatScore } from '../../strings/formatScore';
import { SCORE_NAMES, scoreLoweredBy } from '../../ui/score/scoreNames';
import { withPointsLost } from './withPointsLost';

const anEvent = fc.record({
  type: fc.constantFrom(...EVENT_TYPES),
  intensity: fc.constantFrom(...INTENSITIES),
  stretchKm: fc.constant([0, 0]),
  phoneUse: fc.record({
    unlocks: fc.nat(2),
    spans: fc.tuple(fc.nat(600), fc.nat(900)).map(([start, steps]) => [[start, start + steps + 1]]),
  }),
  dispute: fc.constantFrom(null, null, { status: 'accepted' }),
});
const aRatedTrip = fc
  .tuple(
    fc.array(anEvent, { maxLength: 40 }),
    fc.integer({ min: 1, max: 700 }),
    fc.integer({ min: 3, max: 360 }),
  )
  .map(([events, distanceKm, durationMin]) =>
    rateTrip(events, { distanceKm, durationMin, isMeasured: () => true }),
  );

function expectPointsToAddUp(trip) {
  const events = withPointsLost(trip, trip.events);
  for (const name of SCORE_NAMES.filter((score) => trip[`${score}Score`] !== null)) {
    const shownScore = Number(formatScore(trip[`${name}Score`], 'en'));
    const causes = events.filter(({ type }) => scoreLoweredBy(type) === name);
    expect(causes.reduce((sum, event) => sum + event.pointsLost, shownScore)).toBeCloseTo(10, 6);
  }
}

test('the points shown and the score shown always make ten', async () => {
  await fc.assert(fc.property(aRatedTrip, expectPointsToAddUp), { numRuns: 300 });
});

test('they make ten on the trips that the first release stored', () => {
  const file = join(__dirname, '../../../../../fixtures/release-1/phone/rows.json');
  const { trips, routes } = JSON.parse(readFileSync(file, 'utf8'));
  const eventful = routes.filter(({ events }) => events.length > 0);

  expect(eventful).not.toEqual([]);
  for (const { id, events } of eventful) {
    expectPointsToAddUp({ ...trips.find((trip) => trip.id === id), events });
  }
});

test('a costlier event never shows fewer points, and one that cost nothing shows none', async () => {
  await fc.assert(
    fc.property(aRatedTrip, (trip) => {
      const faults = withPointsLost(trip, trip.events).filter(
        ({ type }) => scoreLoweredBy(type) === 'safety',
      );

      const isOutdone = (event) =>
        faults.some(({ cost, pointsLost }) => cost < event.cost && pointsLost > event.pointsLost);
      expect(faults.filter(isOutdone)).toEqual([]);
      expect(faults.filter(({ cost, pointsLost }) => cost === 0 && pointsLost > 0)).toEqual([]);
    }),
  );
});

test('an event is not blamed for what one of an unknown kind cost', () => {
  const events = [
    { type: 'speeding', cost: 1 },
    { type: 'unknown', cost: 3 },
  ];

  const shown = withPointsLost({ safetyScore: 6, distractionScore: 10 }, events);

  expect(shown.map(({ pointsLost }) => pointsLost)).toEqual([1, 3]);
});
