import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { totalMs } from '../samples/periods.ts';
import { tripEndSchema } from '../trips/tripRequests.ts';
import { recordings } from './test/recordings.ts';
import { tripsInRecordings } from './tripsInRecordings.ts';

const halt = { kmh: 0, minutes: 0.1 };
const drive = (minutes) => [halt, { kmh: 30, minutes, seen: 'driving' }, halt];
const hop = drive(2);
const drop = (minutes = 5) => ({ kmh: 0, minutes, isAsleep: true });
const toDoorAndBack = (kmh) => [
  { kmh, minutes: 0.5, seen: 'walking' },
  { kmh: -kmh, minutes: 0.5 },
];

const tripsIn = (...legs) => tripsInRecordings(recordings(...legs.flat()));
const kmOf = (trips) => trips.map((trip) => Number(trip.distanceKm.toFixed(1)));

describe('what makes a round', () => {
  test('short hops are one trip', () => {
    expect(kmOf(tripsIn(hop, drop(), hop, drop(), hop))).toEqual([3]);
  });

  test('a lone hop is no trip', () => {
    expect(tripsIn(hop)).toEqual([]);
  });

  test('hops that together are under the minimum are no trip', () => {
    expect(tripsIn(drive(1), drop(), drive(1))).toEqual([]);
  });

  test('a long drive joins an open round', () => {
    expect(kmOf(tripsIn(hop, drop(), drive(10), drop(), hop))).toEqual([7]);
  });

  test('a long drive opens none', () => {
    expect(kmOf(tripsIn(drive(10), drop(), drive(10), drop(), hop))).toEqual([5, 5]);
  });

  test('a move of a few metres opens none', () => {
    expect(tripsIn(drive(0.15), drop(), drive(10))).toMatchObject([{ stops: [] }]);
  });
});

describe('what ends a round', () => {
  test.each([
    [14, [4]],
    [15, [2, 2]],
  ])('a stop of %i minutes leaves trips of %j km', (minutes, km) => {
    expect(kmOf(tripsIn(hop, drop(), hop, drop(minutes), hop, drop(), hop))).toEqual(km);
  });

  test('setting off from another place does', () => {
    const walkAway = { kmh: 5, minutes: 5, seen: 'walking' };

    expect(kmOf(tripsIn(hop, walkAway, drop(1), drive(10)))).toEqual([5]);
  });

  test('another vehicle does', () => {
    const [inVan, next] = recordings(...hop, drop(), ...drive(10));

    expect(kmOf(tripsInRecordings([inVan, { ...next, vehicleId: 'car' }]))).toEqual([5]);
  });

  test('six hours do, and no hop is lost', () => {
    const shift = Array.from({ length: 40 }, () => [...hop, drop(10)]);

    expect(kmOf(tripsIn(...shift))).toEqual([30, 10]);
  });
});

describe('within a round', () => {
  const roundWith = (...legs) => tripsIn(hop, drop(), hop, ...legs, hop)[0];

  test('the stops are not driving time', () => {
    expect(roundWith({ kmh: 0, minutes: 2.5 }).durationMin).toBeCloseTo(6, 0);
  });

  test('a red light is', () => {
    expect(roundWith({ kmh: 0, minutes: 0.8 }).durationMin).toBeCloseTo(7, 0);
  });

  test.each([
    ['walk', 5],
    ['jog', 12],
  ])('the %s to a door is not distance', (_name, kmh) => {
    expect(roundWith(toDoorAndBack(kmh)).distanceKm).toBeCloseTo(3, 1);
  });

  test('creeping in a queue is', () => {
    expect(roundWith({ kmh: 6, minutes: 3 }).distanceKm).toBeCloseTo(3.3, 1);
  });

  test('a hop that is noticed late begins at the van, though the phone was last seen at a door', () => {
    const toDoor = { kmh: -6, minutes: 1, seen: 'walking' };
    const backAndHalfKmOn = { kmh: 9, minutes: 4, isAsleep: true };

    const [round] = tripsIn(hop, toDoor, backAndHalfKmOn, hop.slice(1));

    expect(round.distanceKm).toBeCloseTo(2 + 0.5 * 1.25, 1);
  });
});

test('every trip of any day is one that the server takes, with each moment accounted for', async () => {
  const leg = fc.record({
    kmh: fc.constantFrom(0, 0, 4, 12, 30, 90),
    minutes: fc.constantFrom(0.05, 0.2, 1, 2, 7),
    seen: fc.constantFrom(undefined, 'walking', 'driving'),
    isAsleep: fc.constantFrom(false, false, true),
    fixEverySec: fc.constantFrom(1, 2.7, 20),
  });
  await fc.assert(
    fc.property(fc.array(leg, { minLength: 10, maxLength: 30 }), (legs) => {
      for (const { startAt, endAt, distanceKm, measured, stops, estimatedLegs } of tripsIn(legs)) {
        const end = {
          ...{ chunkCount: 1, timeZone: 'UTC', vehicleId: null, deviceModel: '', deviceOs: '' },
          startAt: new Date(startAt).toISOString(),
          endAt: new Date(endAt).toISOString(),
          distanceKm,
          unmeasured: { stops, estimatedLegs },
        };

        expect(tripEndSchema.safeParse(end).error).toBeUndefined();
        expect(totalMs([...measured, ...stops, ...estimatedLegs])).toBe(endAt - startAt);
      }
    }),
  );
});
