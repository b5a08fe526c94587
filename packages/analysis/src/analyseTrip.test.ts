import {
  DAY_MS,
  drivingEventSchema,
  emptySamples,
  joinSamples,
  packChunk,
  scoreDetailsSchema,
  scoreSchema,
  sliceSamples,
  unpackChunk,
  STANDARD_RULES,
} from '@fleet/domain';
import { aCommute, aDrive, shiftSamples, turnPhone } from '@fleet/drives';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyseDrive, eventsOf, midDrive, onRoadsOf } from '../test/analyseDrive.ts';
import { analyseTrip } from './analyseTrip.ts';

const drive = midDrive(
  (cruising) =>
    cruising
      .brake({ g: 0.45 })
      .cruise({ kmh: 30, seconds: 20 })
      .accelerate({ g: 0.35 })
      .unlockPhone((unlocked) => unlocked.pickUpPhone({ seconds: 20 }))
      .cruise({ kmh: 70, minutes: 1 })
      .tunnel((inside) => inside.turn({ g: 0.6, seconds: 3 }))
      .call({ seconds: 70 }),
  { accelHz: 50 },
);
const EVENTS = [
  'medium harsh_brake',
  'low harsh_accel',
  'medium phone_handling',
  'high harsh_turn',
  'high call',
];
const samples = drive.samples();
const { startAt, endAt } = drive.period();

test('events come in time order', () => {
  expect(eventsOf(drive)).toEqual(EVENTS);
});

test('turning the phone changes no event', async () => {
  const { events } = analyseDrive(drive);
  const degrees = fc.integer({ min: -180, max: 180 });

  await fc.assert(
    fc.property(fc.record({ yawDeg: degrees, pitchDeg: degrees, rollDeg: degrees }), (angle) => {
      expect(analyseDrive(drive, { accel: turnPhone(samples.accel, angle) }).events).toEqual(
        events,
      );
    }),
    { numRuns: 25 },
  );
});

describe('where the chunks are cut', () => {
  const cuts = fc.array(fc.integer({ min: startAt, max: endAt }), { maxLength: 30, size: 'max' });

  function uploadedWithCutsAt(times) {
    const edges = [startAt, ...times.toSorted(), endAt];
    const periods = edges.slice(1).map((edge, index) => ({ startAt: edges[index], endAt: edge }));
    return joinSamples(
      periods.map((period) => unpackChunk(packChunk(sliceSamples(samples, period)))),
    );
  }

  test('changes nothing at all between two tenths of a second', async () => {
    const uncut = analyseDrive(drive, uploadedWithCutsAt([]));

    await fc.assert(
      fc.property(cuts, (times) => {
        expect(analyseDrive(drive, uploadedWithCutsAt(times.map((t) => t - (t % 100))))).toEqual(
          uncut,
        );
      }),
      { numRuns: 15 },
    );
  });

  test('changes no event within a tenth of a second, whose mean it splits in two', async () => {
    await fc.assert(
      fc.property(cuts, (times) => {
        expect(eventsOf(drive, uploadedWithCutsAt(times))).toEqual(EVENTS);
      }),
      { numRuns: 15 },
    );
  });
});

describe('distance, route and events are unchanged by', () => {
  const fix = samples.gps[60];
  const elsewhere = { ...fix, lat: fix.lat + 0.015, speedMps: 0 };

  test.each([
    ['a cell-tower fix far away', [{ ...elsewhere, t: fix.t + 400, accuracyM: 1400 }]],
    ['a far fix that claims to be accurate', [{ ...elsewhere, t: fix.t + 400 }]],
    ['an old first fix from elsewhere', [{ ...elsewhere, t: startAt - 200_000 }]],
    ['a fix dated in the future', [{ ...fix, t: fix.t + DAY_MS }]],
    ['a fix dated 1,024 weeks back', [{ ...fix, t: fix.t - 1024 * 7 * DAY_MS }]],
    ['every fix arriving twice', samples.gps],
  ])('%s', (_fault, faulty) => {
    expect(analyseDrive(drive, { gps: [...faulty, ...samples.gps] })).toEqual(analyseDrive(drive));
  });

  test('whole drives before and after the period', () => {
    const threeDays = joinSamples([
      shiftSamples(samples, -DAY_MS),
      samples,
      shiftSamples(samples, DAY_MS),
    ]);

    expect(analyseDrive(drive, threeDays)).toEqual(analyseDrive(drive));
  });
});

test('six hours of careful driving give no event', () => {
  const style = { brakes: 0, accelerations: 0, turns: 0, speedings: 0, unlocks: 0, calls: 0 };

  expect(analyseDrive(aCommute({ minutes: 358, style }))).toMatchObject({
    events: [],
    safetyScore: 10,
  });
});

test('a screen that flickers ten times a second lists no more than 2,000 events', () => {
  const screen = Array.from({ length: 5000 }, (_state, index) => ({
    ...samples.screen[0],
    t: startAt + index * 100,
    unlocked: index % 2 === 1,
  }));

  expect(analyseDrive(drive, { screen }).events).toHaveLength(2000);
});

test('a trip with no samples is not measured', () => {
  expect(analyseDrive(drive, emptySamples())).toMatchObject({
    distanceKm: 0,
    routePolyline: '',
    safetyScore: null,
    distractionScore: null,
    details: { measuredShare: 0 },
  });
});

test.each([-1, DAY_MS + 1, NaN])('a period of %s ms is refused', (durationMs) => {
  const period = { startAt, endAt: startAt + durationMs };

  expect(() =>
    analyseTrip({
      samples,
      track: [],
      speedLimits: [],
      period,
      timeZone: 'UTC',
      rules: STANDARD_RULES,
      vehicleType: 'car',
      deviceOs: 'Android 16',
    }),
  ).toThrow(RangeError);
});

test('no damage to the samples gives NaN or a score outside 0 to 10', async () => {
  const short = aDrive()
    .cruise({ kmh: 70, seconds: 40 })
    .unlockPhone({ seconds: 5 })
    .brake({ g: 0.5 })
    .stop();
  const damage = fc.record({
    fixField: fc.constantFrom('t', 'lat', 'lon', 'speedMps', 'headingDeg', 'accuracyM'),
    axis: fc.constantFrom('t', 'x', 'y', 'z'),
    first: fc.nat(50),
    count: fc.nat(50),
    value: fc.oneof(
      fc.double(),
      fc.integer({ min: -200, max: 200 }),
      fc.integer({ min: startAt, max: startAt + 60_000 }),
    ),
  });

  await fc.assert(
    fc.property(fc.array(damage, { maxLength: 4 }), (damages) => {
      const { gps, accel, screen } = short.samples();
      for (const { fixField, axis, first, count, value } of damages) {
        for (const fix of gps.slice(first, first + count)) fix[fixField] = value;
        accel[axis].fill(value, first * 10, (first + count) * 10);
        screen[first % screen.length].t = value;
      }
      const analysis = analyseDrive(short, { gps, accel, screen, ...onRoadsOf(50) });

      scoreDetailsSchema.parse(analysis.details);
      scoreSchema.array().parse([analysis.safetyScore, analysis.distractionScore]);
      drivingEventSchema.omit({ id: true, dispute: true }).array().parse(analysis.events);
      expect(analysis.distanceKm).toBeLessThan(10);
    }),
    { numRuns: 500 },
  );
});
