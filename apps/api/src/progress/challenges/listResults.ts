import type { Challenge, Language, LeaderboardRow } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { listChallenges, type Caller } from './readChallenges.ts';
import { readPodium } from './readLeaderboard.ts';

export type ChallengeResult = Required<Challenge> & { podium: Required<LeaderboardRow>[] };

/** The latest finished challenges that the caller may see, of any team or of one, newest first. */
export async function listResults(
  db: Db,
  caller: Caller,
  language: Language,
  teamId?: string,
): Promise<ChallengeResult[]> {
  const challenges = await listChallenges(db, caller, teamId);
  const finished = challenges.filter(({ status }) => status === 'finished');
  return Array.fromAsync(finished, async (challenge) => {
    const podium = await readPodium(db, caller, challenge, language);
    return { ...challenge, podium };
  });
}
