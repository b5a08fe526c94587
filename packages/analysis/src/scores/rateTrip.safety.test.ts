import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, midDrive, NO_ACCELEROMETER } from '../../test/analyseDrive.ts';

const brakeAndTurnIn = (km) =>
  aDrive()
    .cruise({ kmh: 80, km: km / 2 })
    .turn({ g: 0.4 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, km: km / 2 - 0.1 });
const calmDrive = midDrive((drive) => drive);

test('a low and a medium event in 50 km cost one point and two', () => {
  const { safetyScore, events } = analyseDrive(brakeAndTurnIn(50));

  expect(safetyScore).toBeCloseTo(7, 1);
  expect(events.map((event) => event.cost.toFixed(1))).toEqual(['1.0', '2.0']);
});

test('each sub-score counts its own kind of event', () => {
  expect(analyseDrive(brakeAndTurnIn(50)).details.subScores).toMatchObject({
    harsh_brake: expect.closeTo(8, 1),
    harsh_turn: expect.closeTo(9, 1),
    harsh_accel: 10,
  });
});

test('the event rate goes on where the score stops at zero', () => {
  const { safetyScore, details } = analyseDrive(brakeAndTurnIn(5));

  expect(safetyScore).toBe(0);
  expect(details.weightedEventsPer100Km).toBeCloseTo(30, 0);
});

test('with bare positions and no accelerometer, safety is not measured', () => {
  const gps = calmDrive.samples().gps.map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));

  expect(analyseDrive(calmDrive, { gps, ...NO_ACCELEROMETER })).toMatchObject({
    safetyScore: null,
    details: { measuredShare: 0, weightedEventsPer100Km: null, subScores: { harsh_brake: null } },
  });
});

test('with speeds but no headings, only cornering is not measured', () => {
  const gps = calmDrive.samples().gps.map((fix) => ({ ...fix, headingDeg: null }));
  const { subScores } = analyseDrive(calmDrive, { gps, ...NO_ACCELEROMETER }).details;

  expect(subScores).toMatchObject({ harsh_brake: 10, harsh_turn: null });
});

test('a trip of which less than a quarter was measured gets no safety score', () => {
  const drive = midDrive((cruising) => cruising.tunnel({ minutes: 13 }));

  expect(analyseDrive(drive, NO_ACCELEROMETER).safetyScore).toBeNull();
});

test('standing still earns no safety score', () => {
  expect(analyseDrive(aDrive().stop({ minutes: 10 })).safetyScore).toBeNull();
});
