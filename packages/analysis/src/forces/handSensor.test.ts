import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyseDrive, eventsOf, withSatNav } from '../../test/analyseDrive.ts';

const HANDS_ONLY = { rules: { distractionRule: 'hands_only' } };

const typeAMessage = (drive) => drive.holdPhone({ seconds: 20 });

test.each([
  ['a calm drive', (drive) => drive],
  ['an emergency stop', (drive) => drive.brake({ g: 0.8 })],
  [
    'an emergency stop in a tunnel',
    (drive) =>
      drive.tunnel((dark) =>
        dark.cruise({ kmh: 70, seconds: 20 }).brake({ g: 0.8 }).cruise({ kmh: 70, seconds: 30 }),
      ),
  ],
  ['a long, hard bend', (drive) => drive.turn({ g: 0.6, seconds: 12 })],
  ['a pothole', (drive) => drive.pothole()],
  ['a steep hill', (drive) => drive.slope({ percent: 25 }, { seconds: 40 })],
  ['a move to another mount', (drive) => drive.pickUpPhone({ seconds: 3 })],
  ['a minute on the floor', (drive) => drive.dropPhone({ minutes: 1 })],
  ['being caught as it slips', (drive) => drive.holdPhone({ seconds: 4 })],
])('a sat-nav costs nothing through %s', (_story, steps) => {
  expect(analyseDrive(withSatNav(steps), HANDS_ONLY).distractionScore).toBe(10);
});

test.each([15, 22])('a mount that sags by %d° for a minute costs nothing', (sagDeg) => {
  const phoneAngle = { yawDeg: 0, pitchDeg: 60, rollDeg: 0 };
  const sagged = { ...phoneAngle, pitchDeg: 60 - sagDeg };
  const drive = withSatNav((cruising) => cruising.sagMount(sagged, { minutes: 1 }), { phoneAngle });

  expect(analyseDrive(drive, HANDS_ONLY).distractionScore).toBe(10);
});

test('taking the sat-nav in the hand costs most of that time, and no more', () => {
  const drive = withSatNav((cruising) => cruising.pickUpPhone({ seconds: 30 }));

  const { phoneUseMin } = analyseDrive(drive, HANDS_ONLY).details;

  expect(phoneUseMin).toBeGreaterThan(0.3);
  expect(phoneUseMin).toBeLessThanOrEqual(0.5);
});

test.each([9, 30, 80])(
  'typing with a steady hand for %s s costs nearly all that time',
  (seconds) => {
    const drive = withSatNav((cruising) => cruising.holdPhone({ seconds }));

    const [{ durationSec }] = analyseDrive(drive, HANDS_ONLY).events;

    expect(durationSec).toBeGreaterThan(seconds - 2);
    expect(durationSec).toBeLessThanOrEqual(seconds);
  },
);

test('typing in a tunnel is found', () => {
  const drive = withSatNav((cruising) => cruising.tunnel(typeAMessage));

  expect(eventsOf(drive, HANDS_ONLY)).toEqual(['medium phone_handling']);
});

test('typing is found though the mount rattles', () => {
  const drive = withSatNav(typeAMessage, { vibrationG: 0.2 });

  expect(eventsOf(drive, HANDS_ONLY)).toEqual(['medium phone_handling']);
});

test('typing is found on a phone that otherwise lies flat', () => {
  const drive = withSatNav(typeAMessage, { phoneAngle: { yawDeg: 40, pitchDeg: 0, rollDeg: 0 } });

  expect(eventsOf(drive, HANDS_ONLY)).toEqual(['medium phone_handling']);
});

test('a harsh brake does not cut a message in two', () => {
  const drive = withSatNav((cruising) =>
    cruising.holdPhone((typing) =>
      typing.cruise({ kmh: 70, seconds: 10 }).brake({ g: 0.45 }).cruise({ kmh: 40, seconds: 10 }),
    ),
  );

  expect(eventsOf(drive, HANDS_ONLY)).toEqual(['medium phone_handling', 'medium harsh_brake']);
});

test('no driving passes for a hand, at any angle of the mount', async () => {
  const degrees = fc.integer({ min: -180, max: 180 });
  const angles = fc.record({ yawDeg: degrees, pitchDeg: degrees, rollDeg: degrees });
  const forces = fc.double({ min: 0.1, max: 0.7, noNaN: true });
  const slopes = fc.integer({ min: -20, max: 20 });

  await fc.assert(
    fc.property(angles, forces, slopes, (phoneAngle, g, percent) => {
      const onTheHill = (drive) =>
        drive.cruise({ kmh: 70, seconds: 15 }).turn({ g, seconds: 10 }).brake({ g });
      const drive = withSatNav((cruising) => cruising.slope({ percent }, onTheHill), {
        phoneAngle,
      });

      expect(analyseDrive(drive, HANDS_ONLY).distractionScore).toBe(10);
    }),
    { numRuns: 20 },
  );
});
