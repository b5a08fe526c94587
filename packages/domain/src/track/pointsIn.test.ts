import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin } from '../samples/samples.ts';
import { pointsIn } from './pointsIn.ts';

test('halving finds just the points that lie within a period', async () => {
  const anyTimes = fc.subarray([1, 2, 3, 4, 5, 6, 7, 8]);
  const anyPeriod = fc.record({ startAt: fc.nat(9), endAt: fc.nat(9) });

  await fc.assert(
    fc.property(anyTimes, anyPeriod, (times, period) => {
      const track = times.map((t) => ({ t }));

      expect(pointsIn(track, period)).toEqual(track.filter(({ t }) => isWithin(period, t)));
    }),
  );
});
