import type { ScoreDetails } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../strings/useFormat';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { FactRow } from './FactRow';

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
            name={t(`scores.weightedEvents.${format.unit}`)}
            value={format.rate(weightedEventsPer100Km)}
          />
        )}
        {phoneUseMin !== null && (
          <FactRow
            name={t('tripDetail.measurement.phoneUse')}
            value={format.seconds(phoneUseMin * 60)}
          />
        )}
        {unlocks !== null && (
          <FactRow name={t('tripDetail.measurement.unlocks')} value={format.number(unlocks)} />
        )}
        <FactRow
          name={t('tripDetail.measurement.measuredShare')}
          value={format.percent(measuredShare)}
        />
        <FactRow
          name={t('tripDetail.measurement.knownLimitShare')}
          value={format.percent(knownLimitShare)}
        />
      </ListCard>
    </Section>
  );
}
