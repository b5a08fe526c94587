import type { Challenge } from '../../../replies';
import { isOpenToJoin } from '../isOpenToJoin';

const GROUP_NAMES = ['drafts', 'open', 'active', 'upcoming', 'finished'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

/** The groups that hold any challenge, from the top of the screen down. */
export function groupChallenges(
  challenges: Challenge[],
): { name: GroupName; challenges: Challenge[] }[] {
  return GROUP_NAMES.map((name) => ({
    name,
    challenges: challenges
      .filter((challenge) => groupOf(challenge) === name)
      .sort(name === 'finished' ? latestEndFirst : earliestStartFirst),
  })).filter((group) => group.challenges.length > 0);
}

function groupOf(challenge: Challenge): GroupName {
  const { status } = challenge;
  if (status === 'draft') return 'drafts';
  if (status === 'cancelled') return 'finished';
  return isOpenToJoin(challenge) ? 'open' : status;
}

function earliestStartFirst(first: Challenge, second: Challenge): number {
  return Date.parse(first.startDate) - Date.parse(second.startDate);
}

function latestEndFirst(first: Challenge, second: Challenge): number {
  return Date.parse(second.endDate) - Date.parse(first.endDate);
}
