import type { Trend } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFigureText } from '../progress/useFigureText';

/** What the chart shows, in a sentence. */
export function TrendHeadline({ trend }: { trend: Trend | null }): ReactNode {
  const [title, detail] = useTrendWords(trend);
  return (
    <Column accessible role="heading">
      <Text variant="title">{title}</Text>
      <Text variant="detail" color="textSoft">
        {detail}
      </Text>
    </Column>
  );
}

function useTrendWords(trend: Trend | null): [title: string, detail: string] {
  const { t } = useTranslation();
  const figureText = useFigureText();
  if (!trend) return [t('stats.headline.early.title'), t('stats.headline.early.detail')];
  const { weeks: count, change } = trend;
  if (!change) return [t('stats.headline.steady'), t('stats.headline.alike', { count })];

  const { figure, before, after } = change;
  const figures = { before: figureText(figure, before), after: figureText(figure, after) };
  return [
    t(`stats.headline.${after > before ? 'up' : 'down'}.${figure}`),
    t('stats.headline.change', { count, name: t(`progress.figure.${figure}`), ...figures }),
  ];
}
