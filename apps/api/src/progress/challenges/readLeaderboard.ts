import {
  LEADERBOARD_ROWS,
  leaderboardName,
  type Language,
  type Leaderboard,
  type LeaderboardRow,
} from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import { readChallenge, type Caller } from './readChallenges.ts';

/** After the ranked entries come the others, nearest to qualifying first. */
const POSITION = sql<number>`row_number() over (
  order by rank, case when is_rank_only then 0 else distance_km end desc, driver_number
)`;

const HIDDEN_FIGURES = { score: null, distanceKm: 0 };

export async function readLeaderboard(
  db: Db,
  caller: Caller,
  challengeId: string,
  language: Language,
): Promise<Leaderboard> {
  const { participants } = await readChallenge(db, caller, challengeId);
  return { rows: await readLeaderboardRows(db, caller, challengeId, language), participants };
}

/** For a challenge that the caller is known to see. */
export async function readLeaderboardRows(
  db: Db,
  caller: Caller,
  challengeId: string,
  language: Language,
): Promise<Required<LeaderboardRow>[]> {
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

  return shown.map((entry) => {
    const { rank, qualified, setAsideShare, isRankOnly } = entry;
    const isMe = entry.userId === caller.user.id;
    const { score, distanceKm } = isRankOnly && !isMe ? HIDDEN_FIGURES : entry;
    const name = leaderboardName(entry, language);
    return { name, isMe, rank, qualified, score, distanceKm, setAsideShare, isRankOnly };
  });
}
