import { aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import { recordings, START } from './test/recordings.ts';
import { tripsInRecordings } from './tripsInRecordings.ts';

const tripsIn = (...legs) => tripsInRecordings(recordings(...legs));
const minutesOf = ({ startAt, endAt }) =>
  [startAt, endAt].map((t) => Math.round((t - START) / MINUTE_MS));

describe('trimming', () => {
  test('the waits before and after the drive are left out', () => {
    const trips = tripsIn({ kmh: 0, minutes: 2 }, { kmh: 30, minutes: 10 }, { kmh: 0, minutes: 3 });

    expect(trips.map(minutesOf)).toEqual([[2, 12]]);
    expect(trips[0].distanceKm).toBeCloseTo(5, 1);
  });

  test('the walks to and from the car are left out', () => {
    const trips = tripsIn({ kmh: 5, minutes: 2 }, { kmh: 30, minutes: 10 }, { kmh: 5, minutes: 4 });

    expect(trips.map(minutesOf)).toEqual([[2, 12]]);
  });

  test('pulling away and the last braking are kept', () => {
    const samples = aDrive()
      .stop({ minutes: 1 })
      .cruise({ kmh: 50, minutes: 5 })
      .stop({ minutes: 3 })
      .samples();
    const moving = samples.gps.filter((fix) => fix.speedMps > 1);

    const [trip] = tripsInRecordings([samples]);

    expect(trip.startAt).toBeLessThan(moving[0].t);
    expect(trip.endAt).toBeGreaterThan(moving.at(-1).t);
  });

  test('a blip of speed while parked does not lengthen the trip', () => {
    const parked = { kmh: 0, minutes: 2 };
    const trips = tripsIn({ kmh: 30, minutes: 10 }, parked, { kmh: 14, minutes: 0.05 }, parked);

    expect(trips.map(minutesOf)).toEqual([[0, 10]]);
  });

  test('a slow last street is kept, though the system calls it cycling', () => {
    const trips = tripsIn(
      { kmh: 50, minutes: 10, seen: 'driving' },
      { kmh: 0, minutes: 1, seen: 'walking' },
      { kmh: 24, minutes: 4, seen: 'cycling' },
    );

    expect(trips.map(minutesOf)).toEqual([[0, 15]]);
  });

  test('a last stretch without GPS is kept when the next fix shows that it was driven', () => {
    const trips = tripsIn(
      { kmh: 30, minutes: 6 },
      { kmh: 30, minutes: 4, hasGps: false },
      { kmh: 0, minutes: 3 },
    );

    expect(trips.map(minutesOf)).toEqual([[0, 10]]);
    expect(trips[0].distanceKm).toBeCloseTo(5, 1);
  });
});

describe('discarding', () => {
  test.each([
    ['a recording with no fix', []],
    ['a phone that never moved', [{ kmh: 0, minutes: 5, seen: 'driving' }]],
    ['a drive of 900 metres', [{ kmh: 13.5, minutes: 4 }]],
    [
      'a drive that only its closing wait takes past three minutes',
      [
        { kmh: 40, minutes: 2.9 },
        { kmh: 0, minutes: 3 },
      ],
    ],
    ['a bicycle ride', [{ kmh: 24, minutes: 20, seen: 'cycling' }]],
    ['a run', [{ kmh: 13, minutes: 20, seen: 'walking' }]],
  ])('%s is no trip', (_name, legs) => {
    expect(tripsIn(...legs)).toEqual([]);
  });

  test.each([
    ['a drive of just over a kilometre and three minutes', [{ kmh: 20, minutes: 3.1 }]],
    [
      '"cycling" that holds 40 km/h',
      [
        { kmh: 24, minutes: 20, seen: 'cycling' },
        { kmh: 40, minutes: 0.5 },
      ],
    ],
    [
      'a slow drive with a moment of "cycling"',
      [
        { kmh: 24, minutes: 1, seen: 'cycling' },
        { kmh: 24, minutes: 9, seen: 'unknown' },
      ],
    ],
    [
      'a slow drive with more "driving" than "cycling"',
      [
        { kmh: 24, minutes: 4, seen: 'cycling' },
        { kmh: 24, minutes: 6, seen: 'driving' },
      ],
    ],
  ])('%s is a trip', (_name, legs) => {
    expect(tripsIn(...legs)).toHaveLength(1);
  });
});

describe('splitting', () => {
  test('a new trip begins after every six hours', () => {
    const trips = tripsIn({ kmh: 80, minutes: 13 * 60, fixEverySec: 4 });

    expect(trips.map(({ startAt }) => (startAt - START) / HOUR_MS)).toEqual([0, 6, 12]);
    expect(trips.map(({ distanceKm }) => Math.round(distanceKm))).toEqual([480, 480, 80]);
  });

  test('a last part of under three minutes is discarded like any short trip', () => {
    expect(tripsIn({ kmh: 80, minutes: 362, fixEverySec: 4 }).map(minutesOf)).toEqual([[0, 360]]);
  });
});

test('every trip of any recording is within the limits, and on whole seconds', async () => {
  const leg = fc.record({
    kmh: fc.nat(130),
    minutes: fc.integer({ min: 1, max: 200 }),
    hasGps: fc.boolean(),
    fixEverySec: fc.constantFrom(7.3, 30),
  });
  await fc.assert(
    fc.property(fc.array(leg, { maxLength: 6 }), (legs) =>
      tripsIn(...legs).every(({ startAt, endAt, distanceKm }) => {
        const isLongEnough = distanceKm >= 1 && endAt - startAt >= 3 * MINUTE_MS;
        const isOnWholeSeconds = startAt % SECOND_MS === 0 && endAt % SECOND_MS === 0;
        return isLongEnough && endAt - startAt <= MAX_TRIP_MS && isOnWholeSeconds;
      }),
    ),
  );
});
