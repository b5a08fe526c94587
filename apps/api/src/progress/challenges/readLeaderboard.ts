import {
  LEADERBOARD_ROWS,
  leaderboardName,
  PODIUM_PLACES,
  type Challenge,
  type ChallengeStanding,
  type Language,
  type Leaderboard,
  type LeaderboardRow,
} from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { UserRow } from '../../platform/db/tables/people.ts';
import { readChallenge, type Caller } from './readChallenges.ts';

/** After the ranked entries come the others, nearest to qualifying first. */
const POSITION = sql<number>`row_number() over (order by rank, distance_km desc, driver_number)`;

const NAMING = ['displayName', 'alias', 'leaderboardOptOut'] as const;

type Entrant = Required<ChallengeStanding> &
  Pick<UserRow, (typeof NAMING)[number]> & { userId: string; driverNumber: number };

export async function readLeaderboard(
  db: Db,
  caller: Caller,
  challengeId: string,
  language: Language,
): Promise<Leaderboard> {
  const { participants } = await readChallenge(db, caller, challengeId);
  const entrants = await readLeadersAndMe(db, challengeId, caller);
  return { rows: entrants.map((entrant) => toRow(entrant, caller, language)), participants };
}

/** For a challenge that the caller is known to see. */
export async function readPodium(
  db: Db,
  caller: Caller,
  { id, resultsFinal }: Challenge,
  language: Language,
): Promise<Required<LeaderboardRow>[]> {
  const leaders = await (resultsFinal
    ? readFinalLeaders(db, id)
    : readLeadersAndMe(db, id, caller));
  return leaders
    .filter(({ rank }) => rank !== null && rank <= PODIUM_PLACES)
    .map((entrant) => toRow(entrant, caller, language));
}

function readLeadersAndMe(db: Db, challengeId: string, { user }: Caller): Promise<Entrant[]> {
  const standings = db
    .selectFrom('challengeStandings')
    .selectAll()
    .select(POSITION.as('position'))
    .where('challengeId', '=', challengeId);
  return db
    .selectFrom(standings.as('standing'))
    .innerJoin('users', 'users.id', 'standing.userId')
    .selectAll('standing')
    .select(NAMING)
    .where((eb) => eb('position', '<=', LEADERBOARD_ROWS).or('userId', '=', user.id))
    .orderBy('position')
    .execute();
}

/** Their ranks are stored, so an index gives the first few without reading the rest. */
function readFinalLeaders(db: Db, challengeId: string): Promise<Entrant[]> {
  return db
    .selectFrom('challengeEntries as entry')
    .innerJoin('users', 'users.id', 'entry.userId')
    .selectAll('entry')
    .select(NAMING)
    .where('challengeId', '=', challengeId)
    .where('qualified', '=', true)
    .orderBy('score', 'desc')
    .orderBy('distanceKm', 'desc')
    .limit(LEADERBOARD_ROWS)
    .execute();
}

function toRow(entrant: Entrant, { user }: Caller, language: Language): Required<LeaderboardRow> {
  const { userId, rank, qualified, score, distanceKm, setAsideShare } = entrant;
  const name = leaderboardName(entrant, language);
  return { name, isMe: userId === user.id, rank, qualified, score, distanceKm, setAsideShare };
}
