import { useTranslation } from 'react-i18next';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { useFormat } from '../../ui/useFormat';
import type { ShownEvent } from './withPointsLost';

/** What an event that counts has cost. One that cost no tenth has a reason in place of a figure. */
export function useCostWords({ type, cost, pointsLost }: ShownEvent): {
  figure?: string;
  sentence: string;
} {
  const { t } = useTranslation();
  const format = useFormat();
  if (pointsLost === null) return { sentence: t('tripDetail.events.noCost.noScore') };
  if (cost === 0 && type === 'call') return { sentence: t('tripDetail.events.noCost.overlap') };
  if (pointsLost === 0) return { sentence: t('tripDetail.events.noCost.tiny') };

  const points = format.number(pointsLost, 1);
  return {
    figure: t('tripDetail.events.cost', { points }),
    sentence: t(`tripDetail.events.costSentence.${scoreLoweredBy(type)}`, { points }),
  };
}
