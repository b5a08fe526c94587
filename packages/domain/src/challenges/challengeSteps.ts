import type { ChallengeStatus } from './challenge.ts';

type ChallengeStep = 'join' | 'leave' | 'edit' | 'end' | 'cancel';

/** The server refuses a step in any other status, and the app does not offer it. */
export const STATUSES_ALLOWING: Record<ChallengeStep, ChallengeStatus[]> = {
  join: ['upcoming', 'active'],
  leave: ['upcoming', 'active'],
  edit: ['draft', 'upcoming', 'active'],
  end: ['active'],
  cancel: ['upcoming', 'active'],
};

export function challengeAllows(
  { status }: { status: ChallengeStatus },
  step: ChallengeStep,
): boolean {
  return STATUSES_ALLOWING[step].includes(status);
}
