import { joinSamples, packChunk, unpackChunk } from '@fleet/domain';
import { expect, test } from 'vitest';
import { aCommute } from './stories/aCommute.ts';
import { aDrive } from './stories/aDrive.ts';
import { packDrive } from './packDrive.ts';

const drive = aDrive().cruise({ kmh: 50, minutes: 12 });
const chunks = packDrive(drive.samples(), drive.period()).map(unpackChunk);

test('a chunk holds five minutes', () => {
  expect(chunks.map((chunk) => chunk.gps.length)).toEqual([300, 300, 120]);
});

test('the chunks together hold every reading once', () => {
  expect(joinSamples(chunks).accel).toEqual(unpackChunk(packChunk(drive.samples())).accel);
});

test('each chunk opens with the screen state and the activity in force', () => {
  const distracted = aDrive()
    .cruise({ kmh: 50, minutes: 1 })
    .unlockPhone({ minutes: 11 })
    .cruise({ kmh: 50, minutes: 5 });

  const openings = packDrive(distracted.samples(), distracted.period())
    .map(unpackChunk)
    .map(({ screen, activity }) => [screen[0].unlocked, activity[0].type]);

  expect(openings).toEqual([false, true, true, false].map((unlocked) => [unlocked, 'driving']));
});

test('an hour at 50 Hz packs into 0.1 MB', () => {
  const hour = aCommute({ minutes: 60, accelHz: 50 });
  const bytes = packDrive(hour.samples(), hour.period()).reduce(
    (sum, chunk) => sum + chunk.length,
    0,
  );

  expect(bytes).toBeLessThan(100_000);
});
