import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { totalMs } from '../samples/periods.ts';
import { isWithin } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';
import { tripEndSchema } from '../trips/tripRequests.ts';
import { drivesIn } from './drivesIn.ts';
import { groupDrives } from './rounds.ts';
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
const times = (count, ...legs) => Array.from({ length: count }, () => legs.flat()).flat();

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

  test('hops from door to door are one trip, however short', () => {
    expect(kmOf(tripsIn(times(40, drive(0.15), drop())))).toEqual([3]);
  });
});

describe('within one recording', () => {
  const doorstep = [
    { kmh: 5, minutes: 0.75, seen: 'walking' },
    { kmh: -5, minutes: 0.75 },
  ];
  const standstill = (minutes, seen = 'still') => ({ kmh: 0, minutes, seen });
  const round = times(20, drive(1), doorstep);

  test('a slow round is kept, though its driver walks for longer than they drive', () => {
    expect(kmOf(tripsIn(round))).toEqual([10]);
  });

  test('so is the drive from the depot', () => {
    expect(kmOf(tripsIn(drive(8), round))).toEqual([14]);
  });

  test.each([
    ['by bicycle', { kmh: 24, minutes: 1, seen: 'cycling' }],
    ['at a run', { kmh: 12, minutes: 1, seen: 'walking' }],
  ])('a round %s is no trip', (_name, ride) => {
    expect(tripsIn(times(20, halt, ride, halt, doorstep))).toEqual([]);
  });

  test.each([
    ['on foot', doorstep],
    ['from the seat', standstill(2.5)],
  ])('drops made %s are not driving time', (_name, stop) => {
    const [trip] = tripsIn(times(10, drive(1), stop));

    expect(trip.stops).toHaveLength(9);
    expect(trip.durationMin).toBeCloseTo(10, 0);
  });

  test('no fix of a walk is kept, though it begins the moment the van halts', () => {
    const [recording] = recordings(...times(5, { kmh: 30, minutes: 1, seen: 'driving' }, doorstep));

    const [{ measured }] = tripsInRecordings([recording]);

    const kept = recording.gps.filter(({ t }) => measured.some((period) => isWithin(period, t)));
    expect(kept.filter(({ speedMps }) => speedMps < 2)).toEqual([]);
  });

  test('the round stays open for the next recording', () => {
    expect(kmOf(tripsIn(round, drop(), hop))).toEqual([11]);
  });

  test.each([
    ['a long red light soon after setting off', [drive(1), standstill(2.5), drive(10)]],
    ['red lights at every junction', [times(8, drive(1), standstill(1.5)), drive(1)]],
    ['"walking" at a red light', [drive(1), standstill(1, 'walking'), drive(10)]],
    ['a jam', [drive(5), times(8, standstill(2.5), drive(0.3)), drive(5)]],
  ])('an ordinary trip with %s has no stops', (_name, legs) => {
    expect(tripsIn(...legs)).toMatchObject([{ stops: [] }]);
  });
});

describe('what ends a round', () => {
  test.each([
    [14, [4]],
    [15, [2, 2]],
  ])('a stop of %i minutes leaves trips of %j km', (minutes, km) => {
    expect(kmOf(tripsIn(hop, drop(), hop, drop(minutes), hop, drop(), hop))).toEqual(km);
  });

  test('it is still open when a phone wakes late after a stop of 14 minutes', () => {
    const stopAndLateStart = { kmh: 3.75, minutes: 16, isAsleep: true };
    const [first, late] = recordings(...hop, stopAndLateStart, ...hop.slice(1));

    expect(groupDrives(drivesIn(first), late.gps[0].t).open).toHaveLength(1);
    expect(tripsInRecordings([first, late])).toMatchObject([{ measured: { length: 2 } }]);
  });

  test('it is over once no wake-up can be that late', () => {
    const drives = drivesIn(recordings(...hop)[0]);

    expect(groupDrives(drives, drives[0].endAt + 21 * MINUTE_MS).ended).toEqual([drives]);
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
