import { scoreDetailsSchema, scoreSchema } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyseDrive, onRoadsOf } from '../../test/analyseDrive.ts';

const toThePort = aDrive().cruise({ kmh: 50, km: 2 }).stop({ seconds: 10 });

/** Two kilometres at 50 km/h on each side of a crossing, on which these steps are taken. */
function analyseCrossing(aboard, circumstances?) {
  const landed = aboard(toThePort.cruise({ kmh: 70, km: 3 })).stop();
  const drive = landed.cruise({ kmh: 50, km: 2 }).stop();
  const ferry = {
    reason: 'ferry',
    startAt: toThePort.period().endAt,
    endAt: landed.period().endAt,
  };
  return analyseDrive(drive, { leftOut: [ferry], ...circumstances });
}

const calmly = (drive) => drive;
const withNoCrossing = analyseDrive(toThePort.cruise({ kmh: 50, km: 2 }).stop());

test('a stretch that is left out adds no distance', () => {
  expect(analyseCrossing(calmly).distanceKm).toBeCloseTo(withNoCrossing.distanceKm, 1);
});

test('it adds no driving time', () => {
  expect(analyseCrossing(calmly).durationMin).toBeCloseTo(withNoCrossing.durationMin);
});

test.each([
  ['a jolt', (drive) => drive.brake({ g: 0.5 })],
  ['an unlocked phone', (drive) => drive.unlockPhone({ minutes: 2 })],
  ['a call', (drive) => drive.call({ minutes: 2 })],
])('%s within it is no event', (_what, aboard) => {
  expect(analyseCrossing(aboard).events).toEqual([]);
});

test('its speed is no speeding', () => {
  expect(analyseCrossing(calmly, onRoadsOf(50)).events).toEqual([]);
});

test('it does not lower the share of the trip that was measured', () => {
  expect(analyseCrossing(calmly).details.measuredShare).toBeCloseTo(1, 1);
});

test('it is listed with its reason and length', () => {
  expect(analyseCrossing(calmly).details.leftOut).toMatchObject([
    { reason: 'ferry', distanceKm: expect.closeTo(3.2, 1) },
  ]);
});

test('a phone that was unlocked within it costs its time afterwards, and no unlock', () => {
  const [locked] = toThePort.samples().screen;
  const screen = [locked, { ...locked, t: toThePort.period().endAt + 5000, unlocked: true }];

  expect(analyseCrossing(calmly, { screen }).details).toMatchObject({
    unlocks: 0,
    phoneUseMin: expect.closeTo(2.6, 1),
  });
});

test('any stretches, overlapping or covering the trip, give results that can be stored', async () => {
  const drive = aDrive().cruise({ kmh: 50, seconds: 30 }).unlockPhone({ seconds: 10 }).stop();
  const moment = fc.integer({ min: drive.period().startAt, max: drive.period().endAt });
  const stretch = fc.tuple(moment, moment).map((ends) => ({
    reason: 'ferry',
    startAt: Math.min(...ends),
    endAt: Math.max(...ends),
  }));

  await fc.assert(
    fc.property(fc.array(stretch), (leftOut) => {
      const { details, distractionScore, durationMin } = analyseDrive(drive, { leftOut });

      scoreDetailsSchema.parse(details);
      scoreSchema.parse(distractionScore);
      expect(durationMin).toBeGreaterThanOrEqual(0);
    }),
    { examples: [[[{ reason: 'ferry', ...drive.period() }]]] },
  );
});
