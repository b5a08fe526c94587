import type { CoachingFocus } from '@fleet/domain';

// The names under which a closed week stores its sums, besides `all` and those of the contexts.

export const DAYS_AROUND_CHALLENGE = 14;

export const CHALLENGE_PHASES = ['before', 'during', 'after'] as const;
export type ChallengePhase = (typeof CHALLENGE_PHASES)[number];

export function challengeTopic(challengeId: string, phase: ChallengePhase): string {
  return `${phase} challenge ${challengeId}`;
}

export function tipTopic(focus: CoachingFocus, phase: 'before' | 'after'): string {
  return `${phase} ${focus} tip`;
}
