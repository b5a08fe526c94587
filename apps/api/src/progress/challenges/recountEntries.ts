import { uploadDeadline, type ChallengeMetric } from '@fleet/domain';
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { meanScore, measuredKm } from '../scoreAggregates.ts';
import { countedTrips } from './countedTrips.ts';

const DISTANCE_KM = sql<number>`trip.distance_km`;

interface Metric {
  /** Null for a trip that lacks what the metric needs. Such a trip is left out. */
  ofTrip: Expression<number | null>;
  weight: Expression<number>;
}

const METRICS: Record<ChallengeMetric, Metric> = {
  safety: { ofTrip: sql`safety_score`, weight: DISTANCE_KM },
  distraction: { ofTrip: sql`distraction_score`, weight: DISTANCE_KM },
  combined: { ofTrip: sql`(safety_score + distraction_score) / 2`, weight: DISTANCE_KM },
  smooth: { ofTrip: sql`100 * smooth_km / nullif(measured_km, 0)`, weight: sql`measured_km` },
};

/** Those that the driver entered, and that are neither cancelled nor final. */
export function unfinalChallengesOf(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'challenges', ChallengeRow> {
  const entered = db
    .selectFrom('challengeEntries')
    .select('challengeId')
    .where('userId', '=', userId);
  return db
    .selectFrom('challenges')
    .selectAll()
    .where('id', 'in', entered)
    .where('state', '=', 'published')
    .where('isFinal', '=', false);
}

export async function recountEntriesOfUser(trx: Db, userId: string): Promise<void> {
  // With the lock, a manager's edit or the freezing comes wholly before this or wholly after it.
  const challenges = await unfinalChallengesOf(trx, userId).forKeyShare().execute();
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
  challenge: ChallengeRow,
): UpdateQueryBuilder<Tables, 'challengeEntries', 'challengeEntries', UpdateResult> {
  const { id, minDistanceKm, maxSetAsideShare } = challenge;
  const columns = sql`score, distance_km, set_aside_share, unmeasured_trips, unmeasured_km`;
  const isQualified = sql`not is_private and score is not null
    and distance_km >= ${minDistanceKm} and set_aside_share <= ${maxSetAsideShare ?? 1}`;
  return trx
    .updateTable('challengeEntries')
    .set(
      sql`(${columns}, qualified)`,
      sql`(select ${columns}, ${isQualified} from ${totalsOfEntry(challenge)} as totals)`,
    )
    .where('challengeId', '=', id);
}

function totalsOfEntry(challenge: ChallengeRow): Expression<unknown> {
  const { ofTrip, weight } = METRICS[challenge.metric];
  const score = sql<number | null>`(case when standing = 'counts' then ${ofTrip} end)`;
  const isUnmeasured = sql`standing = 'counts' and ${score} is null`;
  const setAsideShare = meanScore(sql`(standing = 'set_aside')::integer`, DISTANCE_KM);
  return sql`(
    select
      ${meanScore(score, weight)} as score,
      ${measuredKm(score, DISTANCE_KM)} as distance_km,
      coalesce(${setAsideShare}, 0) as set_aside_share,
      count(*) filter (where ${isUnmeasured}) as unmeasured_trips,
      coalesce(sum(${DISTANCE_KM}) filter (where ${isUnmeasured}), 0) as unmeasured_km
    from ${countedTrips(sql`challenge_entries.user_id`, challenge.id)} as trip
    where standing <> 'ignored' and received_at < ${uploadDeadline(challenge)}
      and start_at >= ${challenge.startsAt} and start_at < ${challenge.endsAt}
  )`;
}
