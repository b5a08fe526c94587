import { distanceWeightedMean } from '@fleet/domain';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase.ts';
import { meanScore } from './scoreAggregates.ts';

const aTrip = fc.record({
  score: fc.option(fc.nat(1000).map((hundredths) => hundredths / 100)),
  distanceKm: fc.nat(500_000).map((metres) => metres / 1000),
});

test('the mean in SQL agrees with the mean on the phone', async () => {
  const { db, drop } = await createTestDatabase();
  onTestFinished(drop);

  await fc.assert(
    fc.asyncProperty(fc.array(aTrip), async (trips) => {
      const { rows } = await sql`
        select ${meanScore(sql`score`, sql`"distanceKm"`)} as mean
        from json_to_recordset(${JSON.stringify(trips)}) as trips (score float8, "distanceKm" float8)
      `.execute(db);
      const mean = distanceWeightedMean(trips, (trip) => trip.score);
      expect(rows).toEqual([{ mean: mean && expect.closeTo(mean, 5) }]);
    }),
  );
});
