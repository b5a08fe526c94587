import type { ChallengeRefusal, ErrorCode } from '@fleet/domain';
import { ApiError } from '../../platform/http/ApiError.ts';

/** The app words the cause from its `reason`. */
export function refusal(code: ErrorCode, reason: ChallengeRefusal, message: string): ApiError {
  return new ApiError(code, message, { reason });
}

export const challengeNotFound = (): ApiError =>
  refusal('not_found', 'challenge_gone', 'Challenge not found');

export const notYourTeams = (): ApiError =>
  refusal('forbidden', 'not_your_teams', 'You can manage only the challenges of your own teams');
