import { daysBetween, type IsoDate } from '@fleet/domain';
import type { TFunction } from 'i18next';
import type { Challenge } from '../../replies';
import type { Tone } from '../../ui/tones';
import { hasWonPrize } from './hasWonPrize';

/** The tag that says where a challenge stands in time, or that its prize waits. */
export function challengeTiming(
  t: TFunction,
  challenge: Challenge,
  today: IsoDate,
): { label: string; tone: Tone } {
  const { status, startDate, endDate, resultsFinal, entry, prizes = [] } = challenge;
  if (hasWonPrize(challenge) && !entry?.prize) {
    return { label: t('challenges.timing.prizeToClaim'), tone: 'accent' };
  }
  if (prizes.some(({ givenAt }) => !givenAt)) {
    return { label: t('challenges.timing.prizeToGive'), tone: 'accent' };
  }
  switch (status) {
    case 'upcoming':
      return {
        label: t('challenges.timing.startsIn', { count: daysBetween(today, startDate) }),
        tone: 'neutral',
      };
    case 'active':
      return {
        label: t('challenges.timing.daysLeft', { count: daysBetween(today, endDate) + 1 }),
        tone: 'accent',
      };
    case 'finished':
      return {
        label: t(`challenges.timing.${resultsFinal ? 'final' : 'provisional'}`),
        tone: 'neutral',
      };
    case 'draft':
    case 'cancelled':
      return { label: t(`challenges.timing.${status}`), tone: 'neutral' };
  }
}
