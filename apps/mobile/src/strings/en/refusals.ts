import type { ChallengeRefusal } from '@fleet/domain';

export const refusals = {
  title: 'That was not done',
  nameTaken: 'Your new name or alias was not saved, because it could be taken for a colleague’s.',
  /** By the `reason` that the server gives. */
  reason: {
    challenge_draft: 'This challenge is still a draft.',
    challenge_upcoming: 'This challenge is published, and has not started yet.',
    challenge_active: 'This challenge is already running.',
    challenge_finished: 'This challenge has already finished.',
    challenge_cancelled: 'This challenge was cancelled.',
    challenge_gone: 'This challenge has finished, was withdrawn, or is now for other teams.',
    challenge_changed:
      'Another manager has changed this challenge. The form now shows their changes with yours. Check it, and save again.',
    challenge_limit:
      'Your company has as many unfinished challenges as it can. End or cancel one, or delete a draft.',
    start_and_metric_fixed: 'This challenge has started, so its start and metric cannot change.',
    start_in_past: 'The start date has already passed in your company’s time zone.',
    end_in_past: 'The end date has already passed in your company’s time zone.',
    end_not_after_start: 'The challenge would not end after it starts.',
    too_many_days: 'The challenge would last too long.',
    team_gone: 'One of the teams has been deleted. Choose the teams again.',
    not_in_team: 'This challenge is for other teams.',
    not_your_teams: 'You can manage only the challenges of your own teams.',
    not_a_winner: 'Only a winner can claim the prize, once the results are final.',
  } satisfies Record<ChallengeRefusal, string>,
} as const;
