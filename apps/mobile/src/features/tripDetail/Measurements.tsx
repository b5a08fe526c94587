import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreDetails } from '../../replies';
import { ListCard } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';

export function Measurements({ details }: { details: ScoreDetails }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { weightedEventsPer100Km, phoneUseMin, unlocks, measuredShare, knownLimitShare } = details;
  return (
    <Section
      title={t('tripDetail.measurement.title')}
      footnote={t('tripDetail.measurement.credit')}
    >
      <ListCard>
        {weightedEventsPer100Km !== null && (
          <FactRow
            title={t(`scores.weightedEvents.${format.unit}`)}
            value={format.rate(weightedEventsPer100Km)}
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
