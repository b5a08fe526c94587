import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../Text';
import { useFormat } from '../useFormat';
import { directionOf } from './directionOf';

interface Props {
  score: number | null;
  weekBefore: number | null;
}

/** The change in a weekly score. Nothing, unless both weeks have one. */
export function ScoreTrend({ score, weekBefore }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (score === null || weekBefore === null) return null;

  const direction = directionOf(weekBefore, score, format.score);
  const trend = t(`scores.trend.${direction}`, { before: format.score(weekBefore) });
  return (
    <Text aria-label={t('scores.trend.spoken', { trend })} variant="caption" color="textSoft">
      {trend}
    </Text>
  );
}
