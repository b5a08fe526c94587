import type { ChallengeStatus } from './challenge.ts';
import type { ChallengeDateProblem } from './challengeForm.ts';

/** The `reason` in the server's refusal of a step. */
export type ChallengeRefusal =
  | `challenge_${ChallengeStatus | 'gone' | 'changed' | 'limit'}`
  | ChallengeDateProblem['code']
  | 'start_and_metric_fixed'
  | 'team_gone'
  | 'not_in_team'
  | 'not_your_teams'
  | 'not_a_winner';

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
