import { aCommute } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  analyseDrive,
  eventsOf,
  midDrive,
  NO_ACCELEROMETER,
  withSatNav,
} from '../../test/analyseDrive.ts';

const HANDS_ONLY = { rules: { distractionRule: 'hands_only' } };
const WITHOUT_ACCELEROMETER = { ...HANDS_ONLY, ...NO_ACCELEROMETER };

test('a sat-nav in its mount scores 0 under the standard rule', () => {
  expect(analyseDrive(withSatNav()).distractionScore).toBe(0);
});

test('each time in the hand is an event of its own', () => {
  const drive = withSatNav((cruising) =>
    cruising
      .pickUpPhone({ seconds: 20 })
      .cruise({ kmh: 70, minutes: 1 })
      .pickUpPhone({ seconds: 20 }),
  );

  expect(eventsOf(drive, HANDS_ONLY)).toEqual(['medium phone_handling', 'medium phone_handling']);
});

test('a phone in the hand at a red light costs nothing', () => {
  const drive = withSatNav((cruising) => cruising.stop().pickUpPhone({ seconds: 20 }));

  expect(eventsOf(drive, HANDS_ONLY)).toEqual([]);
});

test('a locked phone that moves costs nothing', () => {
  expect(
    eventsOf(
      midDrive((drive) => drive.pickUpPhone({ seconds: 20 })),
      HANDS_ONLY,
    ),
  ).toEqual([]);
});

test('an unlock in the mount counts, but not the time after it', () => {
  const drive = midDrive((cruising) => cruising.unlockPhone({ minutes: 5 }));

  expect(analyseDrive(drive, HANDS_ONLY).details).toMatchObject({
    unlocks: 1,
    phoneUseMin: expect.closeTo(0),
  });
});

test.each([
  ['hands_free', []],
  ['speaker', []],
  ['unknown', []],
  ['earpiece', ['medium call']],
])('a call by the %s route on a still phone gives %j', (route, events) => {
  expect(
    eventsOf(
      midDrive((drive) => drive.call({ seconds: 30 }, route)),
      HANDS_ONLY,
    ),
  ).toEqual(events);
});

test.each([
  ['hands_free', []],
  ['speaker', ['medium call']],
])('a call by the %s route on a locked phone that moves gives %j', (route, events) => {
  const drive = midDrive((cruising) =>
    cruising.call((calling) => calling.pickUpPhone({ seconds: 30 }), route),
  );

  expect(eventsOf(drive, HANDS_ONLY)).toEqual(events);
});

test('with no accelerometer, a phone unlocked on the move is not measured', () => {
  expect(analyseDrive(withSatNav(), WITHOUT_ACCELEROMETER).distractionScore).toBeNull();
});

test('an unlock takes no points from a score that is not measured', () => {
  const drive = midDrive((cruising) => cruising.unlockPhone({ seconds: 30 }));

  expect(analyseDrive(drive, WITHOUT_ACCELEROMETER).events).toMatchObject([{ cost: 0 }]);
});

test('with no accelerometer, a phone unlocked only at a red light still scores 10', () => {
  const drive = midDrive((cruising) => cruising.stop().unlockPhone({ seconds: 30 }));

  expect(analyseDrive(drive, WITHOUT_ACCELEROMETER).distractionScore).toBe(10);
});

test('with no accelerometer, a call on the speaker leaves calls not measured', () => {
  const drive = midDrive((cruising) => cruising.call({ seconds: 30 }, 'speaker'));

  expect(analyseDrive(drive, WITHOUT_ACCELEROMETER).details.subScores.call).toBeNull();
});

test('no drive scores lower under hands only than under the standard rule', async () => {
  await fc.assert(
    fc.property(fc.nat(), (seed) => {
      const drive = aCommute({ seed, minutes: 10, style: 'distracted' });

      expect(analyseDrive(drive, HANDS_ONLY).distractionScore).toBeGreaterThanOrEqual(
        analyseDrive(drive).distractionScore,
      );
    }),
    { numRuns: 10 },
  );
});
