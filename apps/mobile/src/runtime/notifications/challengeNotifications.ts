import type { TFunction } from 'i18next';
import type { NotificationRow } from '../../data/rows';
import type { Challenge } from '../../replies';

type News = 'opened' | 'started' | 'finished' | 'resultsFinal' | 'cancelled';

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
    return after.status === 'upcoming' || after.status === 'active' ? 'opened' : null;
  }
  if (!after.entry) return null;
  if (after.status === 'finished' && after.resultsFinal && !before.resultsFinal)
    return 'resultsFinal';
  if (after.status === before.status) return null;
  if (after.status === 'active') return 'started';
  return after.status === 'finished' || after.status === 'cancelled' ? after.status : null;
}
