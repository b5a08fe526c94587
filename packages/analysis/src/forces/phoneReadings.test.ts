import { sliceSamples } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneReadings } from './phoneReadings.ts';

test('readings outside the period count for nothing, even in its first tenth of a second', async () => {
  const drive = aDrive({ accelHz: 50 }).cruise({ kmh: 20, seconds: 5 });
  const samples = drive.samples();
  const { startAt, endAt } = drive.period();

  await fc.assert(
    fc.property(fc.nat(1000), fc.nat(1000), (lateMs, earlyMs) => {
      const period = { startAt: startAt + lateMs, endAt: endAt - earlyMs };
      const within = sliceSamples(samples, period);

      expect(phoneReadings(samples.accel, period)).toEqual(phoneReadings(within.accel, period));
    }),
  );
});
