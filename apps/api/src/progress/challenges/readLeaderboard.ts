import { LEADERBOARD_ROWS, leaderboardName, type Language, type Leaderboard } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import { readChallenge, type Caller } from './readChallenges.ts';

/** After the ranked entries come the others, nearest to qualifying first. */
const POSITION = sql<number>`row_number() over (order by rank, distance_km desc, driver_number)`;

export async function readLeaderboard(
  db: Db,
  caller: Caller,
  challengeId: string,
  language: Language,
): Promise<Leaderboard> {
  const { participants } = await readChallenge(db, caller, challengeId);
  const standings = db
    .selectFrom('challengeStandings')
    .selectAll()
    .select(POSITION.as('position'))
    .where('challengeId', '=', challengeId);
  const shown = await db
    .selectFrom(standings.as('standing'))
    .innerJoin('users', 'users.id', 'standing.userId')
    .selectAll('standing')
    .select(['displayName', 'alias', 'leaderboardOptOut'])
    .where((eb) => eb('position', '<=', LEADERBOARD_ROWS).or('userId', '=', caller.user.id))
    .orderBy('position')
    .execute();

  const rows = shown.map(({ score, distanceKm, rank, qualified, ...driver }) => ({
    score,
    distanceKm,
    rank,
    qualified,
    name: leaderboardName(driver, language),
    isMe: driver.userId === caller.user.id,
  }));
  return { rows, participants };
}
