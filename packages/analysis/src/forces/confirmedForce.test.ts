import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { eventsOf, midDrive, withSlowGps } from '../../test/analyseDrive.ts';

const at = (kmh) => aDrive().cruise({ kmh, minutes: 2 });
const STANDING = { seconds: 20 };

test.each([40, 80, 130])('a dead stop from %s km/h is high', (kmh) => {
  expect(eventsOf(at(kmh).crash().stop(STANDING))).toEqual(['high harsh_brake']);
});

test('a dead stop is high though GPS is slow to follow it', () => {
  const drive = at(80).crash().stop(STANDING);

  expect(eventsOf(drive, withSlowGps(drive))).toEqual(['high harsh_brake']);
});

test.each([
  ['a dead stop', (drive) => drive.crash()],
  ['an emergency stop', (drive) => drive.brake({ g: 1, seconds: 2.3 })],
])('%s that throws the phone to the floor is high, and nothing else', (_story, halt) => {
  const drive = at(80).dropPhone((falling) => halt(falling).stop(STANDING));

  expect(eventsOf(drive)).toEqual(['high harsh_brake']);
});

test('a blow as hard as a crash is no event if the speed stays the same', () => {
  const { accel } = at(80).crash().stop(STANDING).samples();

  expect(eventsOf(at(80).cruise({ kmh: 80, seconds: 20 }), { accel })).toEqual([]);
});

test('a speed that drops to nothing is no event if the phone felt no stop', () => {
  const { accel } = at(80).cruise({ kmh: 80, seconds: 30 }).samples();

  expect(eventsOf(at(80).crash().stop(STANDING), { accel })).toEqual([]);
});

test('a violent swerve is high', () => {
  const drive = midDrive((cruising) =>
    cruising.turn({ g: 0.9, seconds: 1 }).turn({ g: -0.9, seconds: 1 }),
  );

  expect(eventsOf(drive)).toEqual(['high harsh_turn']);
});
