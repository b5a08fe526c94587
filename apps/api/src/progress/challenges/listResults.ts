import { PODIUM_PLACES, type Challenge, type Language, type LeaderboardRow } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { listChallenges, type Caller } from './readChallenges.ts';
import { readLeaderboardRows } from './readLeaderboard.ts';

export type ChallengeResult = Required<Challenge> & { podium: Required<LeaderboardRow>[] };

/** The finished challenges that the caller may see, newest first. */
export async function listResults(
  db: Db,
  caller: Caller,
  language: Language,
): Promise<ChallengeResult[]> {
  const finished = (await listChallenges(db, caller)).filter(({ status }) => status === 'finished');
  return Array.fromAsync(finished, async (challenge) => {
    const rows = await readLeaderboardRows(db, caller, challenge.id, language);
    const podium = rows.filter(({ rank }) => rank !== null && rank <= PODIUM_PLACES);
    return { ...challenge, podium };
  });
}
