import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreBadge } from '../../ui/score/ScoreBadge';
import { Text } from '../../ui/Text';
import { metricName } from './metricName';
import { useCloseFigures } from './useCloseFigures';

interface Props {
  metric: string;
  score: number | null;
  /** The scores of the rows beside it. */
  rivals?: number[];
}

export function MetricBadge(props: Props): ReactNode {
  const { t } = useTranslation();
  const percentage = usePercentage(props);
  if (!percentage) return <ScoreBadge label={metricName(t, props.metric)} score={props.score} />;
  return (
    <Text variant="headline" isTabular>
      {percentage}
    </Text>
  );
}

/** Smooth distance, with a decimal as scores have. Null for any other metric, or no score. */
export function usePercentage({ metric, score, rivals = [] }: Props): string | null {
  const { percent } = useCloseFigures();
  if (metric !== 'smooth' || score === null) return null;
  const [share, ...others] = [score, ...rivals].map((percentage) => percentage / 100);
  return percent(share, others, 1);
}
