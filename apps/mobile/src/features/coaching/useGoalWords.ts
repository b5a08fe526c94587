import { goalStanding, type Goal, type GoalStanding } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

interface GoalWords extends GoalStanding {
  /** "At most 6 hard stops per 100 km". */
  aim: string;
  /** "3 hard stops in 75.0 km". */
  tally: string;
}

export function useGoalWords(goal: Goal): GoalWords {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = goalStanding(goal, format.unit);
  const type = goal.eventType ?? 'any';
  const events = (count: number): string =>
    t(`progress.events.${type}`, {
      count,
      figure: format.number(count, Number.isInteger(count) ? 0 : 1),
    });
  return {
    ...standing,
    aim:
      type === 'any'
        ? t('coaching.goal.none')
        : t(`coaching.goal.atMost.${format.unit}`, { events: events(standing.most) }),
    tally: t('coaching.goal.tally', {
      events: events(goal.events),
      distance: format.distance(goal.distanceKm),
    }),
  };
}
