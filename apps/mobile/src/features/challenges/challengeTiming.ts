import { daysBetween, type IsoDate } from '@fleet/domain';
import type { TFunction } from 'i18next';
import type { Challenge } from '../../replies';
import type { Tone } from '../../ui/tones';

/** The tag that says where a challenge stands in time. */
export function challengeTiming(
  t: TFunction,
  { status, startDate, endDate, resultsFinal }: Challenge,
  today: IsoDate,
): { label: string; tone: Tone } {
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
