import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive } from '../../test/analyseDrive.ts';

const hourEndingInUnlockedCall = aDrive()
  .cruise({ kmh: 60, minutes: 58 })
  .call((talking) => talking.unlockPhone({ seconds: 30 }).cruise({ kmh: 60, seconds: 30 }))
  .cruise({ kmh: 60, minutes: 1 });

test('a minute of use and an unlock in an hour cost two and a half points', () => {
  expect(analyseDrive(hourEndingInUnlockedCall).distractionScore).toBe(7.5);
});

test('the costs of the events add up to the points lost', () => {
  expect(analyseDrive(hourEndingInUnlockedCall).events).toMatchObject([
    { type: 'phone_handling', cost: 1.5 },
    { type: 'call', cost: 1 },
  ]);
});

test('each sub-score counts all the time of its own kind', () => {
  const { subScores } = analyseDrive(hourEndingInUnlockedCall).details;

  expect(subScores).toMatchObject({ phone_handling: 8.5, call: 8 });
});

test('with no known lock state only calls are measured', () => {
  const screen = hourEndingInUnlockedCall
    .samples()
    .screen.map((state) => ({ ...state, unlocked: null }));

  expect(analyseDrive(hourEndingInUnlockedCall, { screen })).toMatchObject({
    distractionScore: null,
    details: { phoneUseMin: null, unlocks: null, subScores: { phone_handling: null, call: 8 } },
  });
});

test('with no speed, distraction is not measured', () => {
  expect(analyseDrive(hourEndingInUnlockedCall, { gps: [] }).distractionScore).toBeNull();
});
