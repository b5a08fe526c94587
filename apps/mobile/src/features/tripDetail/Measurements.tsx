import { BEST_SCORE } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreDetails } from '../../replies';
import { roundScore } from '../../strings/formatScore';
import { ListCard } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';

export function Measurements({ details }: { details: ScoreDetails }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { weightedEventsPer100Km, phoneUseMin, unlocks, measuredShare, knownLimitShare } = details;
  return (
    <Section footnote={t('tripDetail.measurement.credit')}>
      <ListCard>
        {weightedEventsPer100Km !== null && (
          <FactRow
            title={t(`tripDetail.measurement.rate.${format.unit}`)}
            detail={t('tripDetail.measurement.rateExplained')}
            value={format.number(roundedLikeScore(weightedEventsPer100Km), 1)}
          />
        )}
        {phoneUseMin !== null && (
          <FactRow
            title={t('tripDetail.measurement.phoneUse')}
            value={format.seconds(phoneUseMin * 60)}
          />
        )}
        {unlocks !== null && (
          <FactRow title={t('tripDetail.measurement.unlocks')} value={format.number(unlocks)} />
        )}
        <FactRow
          title={t('tripDetail.measurement.measuredShare')}
          value={format.percent(measuredShare)}
        />
        <FactRow
          title={t('tripDetail.measurement.knownLimitShare')}
          value={format.percent(knownLimitShare)}
        />
      </ListCard>
    </Section>
  );
}

/** So that the two make ten: a rate of 1.25 reads 1.2, since its score of 8.75 reads 8.8. */
function roundedLikeScore(rate: number): number {
  return BEST_SCORE - roundScore(BEST_SCORE - rate);
}
