import { latestFinalEnd, type ChallengeMetric } from '@fleet/domain';
import { sql, type Expression, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { meanScore, measuredKm } from '../scoreAggregates.ts';

/** Null for a trip that lacks a score which the metric needs. Such a trip does not count. */
const TRIP_SCORES: Record<ChallengeMetric, Expression<number | null>> = {
  safety: sql`trips.safety_score`,
  distraction: sql`trips.distraction_score`,
  combined: sql`((trips.safety_score + trips.distraction_score) / 2)`,
};

/** Leaves alone the challenges that are cancelled or whose results are final. */
export async function recountEntriesOfUser(trx: Db, userId: string, now: Date): Promise<void> {
  const entered = trx
    .selectFrom('challengeEntries')
    .select('challengeId')
    .where('userId', '=', userId);
  const challenges = await trx
    .selectFrom('challenges')
    .selectAll()
    .where('id', 'in', entered)
    .where('state', '=', 'published')
    .where('endsAt', '>', latestFinalEnd(now))
    // A manager's edit then comes wholly before this or wholly after it.
    .forKeyShare()
    .execute();
  for (const challenge of challenges) await recountEntry(trx, challenge, userId);
}

export async function recountEntry(
  trx: Db,
  challenge: ChallengeRow,
  userId: string,
): Promise<void> {
  await recount(trx, challenge).where('userId', '=', userId).execute();
}

export async function recountEntriesOfChallenge(trx: Db, challenge: ChallengeRow): Promise<void> {
  await recount(trx, challenge).execute();
}

function recount(
  trx: Db,
  { id, metric, minDistanceKm, startsAt, endsAt }: ChallengeRow,
): UpdateQueryBuilder<Tables, 'challengeEntries', 'challengeEntries', UpdateResult> {
  const score = meanScore(TRIP_SCORES[metric], sql`trips.distance_km`);
  const distanceKm = measuredKm(TRIP_SCORES[metric], sql`trips.distance_km`);
  const figures = sql`(
    select ${score}, ${distanceKm}, ${score} is not null and ${distanceKm} >= ${minDistanceKm}
    from trips
    where trips.user_id = challenge_entries.user_id
      and trips.status = 'scored'
      and trips.start_at >= ${startsAt} and trips.start_at < ${endsAt}
  )`;
  return trx
    .updateTable('challengeEntries')
    .set(sql`(score, distance_km, qualified)`, figures)
    .where('challengeId', '=', id);
}
