import { challengeAllows } from '@fleet/domain';
import type { TFunction } from 'i18next';
import type { NotificationRow } from '../../data/rows';
import type { Challenge } from '../../replies';

type News =
  | 'opened'
  | 'started'
  | 'finished'
  | 'resultsFinal'
  | 'cancelled'
  | 'changed'
  | 'newScoringRules'
  | 'won'
  | 'prizeClaimed';

export function challengeNotifications(
  t: TFunction,
  before: Challenge[],
  after: Challenge[],
): NotificationRow[] {
  return after.flatMap((challenge) => {
    const news = newsOf(
      before.find(({ id }) => id === challenge.id),
      challenge,
    );
    if (!news) return [];
    return {
      id: challenge.id,
      channel: 'challenges',
      title: t(`notifications.challenge.${news}`),
      body: challenge.title,
      target: { challengeId: challenge.id },
    };
  });
}

function newsOf(before: Challenge | undefined, after: Challenge): News | null {
  if (!before || before.status === 'draft') {
    return challengeAllows(after, 'join') && after.isForMe !== false ? 'opened' : null;
  }
  if ((after.prizes?.length ?? 0) > (before.prizes?.length ?? 0)) return 'prizeClaimed';
  if (!after.entry) return null;
  if (after.status === 'finished' && after.resultsFinal && !before.resultsFinal)
    return after.entry.rank === 1 ? 'won' : 'resultsFinal';
  if (after.status === before.status) return changeOf(before, after);
  if (after.status === 'active') return 'started';
  return after.status === 'finished' || after.status === 'cancelled' ? after.status : null;
}

function changeOf({ changes: known = {} }: Challenge, { changes = {} }: Challenge): News | null {
  const fresh = Object.keys(changes).filter((change) => changes[change] !== known[change]);
  if (fresh.includes('scoringRules')) return 'newScoringRules';
  return fresh.length > 0 ? 'changed' : null;
}
