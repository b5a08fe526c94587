import { EVENT_WEIGHTS, type WeeklyStat } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';

interface Props {
  week: WeeklyStat;
  weekBefore: WeeklyStat;
}

export function WeekTotals({ week, weekBefore }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = format.week(week.weekStart);
  // For 100 km whatever the driver's unit, since that is the figure behind the score.
  const rate = (per100Km: number | null): string =>
    per100Km === null ? '—' : format.number(per100Km, 1);
  const eventsDetail =
    weekBefore.weightedEventsPer100Km === null
      ? t('stats.totals.eventsHint')
      : t('stats.totals.eventsBefore', { before: rate(weekBefore.weightedEventsPer100Km) });
  const footnote = t('stats.totals.footnote', {
    low: format.number(EVENT_WEIGHTS.low, 1),
    medium: format.number(EVENT_WEIGHTS.medium),
    high: format.number(EVENT_WEIGHTS.high),
  });

  return (
    <Section title={t('stats.totals.title', { dates })} footnote={footnote}>
      <ListCard>
        <FactRow title={t('stats.totals.distance')} value={format.distance(week.distanceKm)} />
        <FactRow title={t('stats.totals.trips')} value={format.number(week.trips)} />
        <FactRow title={t('stats.totals.drivingTime')} value={format.duration(week.drivingMin)} />
        <FactRow
          title={t(`tripDetail.measurement.rate.${format.unit}`)}
          value={rate(week.weightedEventsPer100Km)}
          detail={eventsDetail}
        />
      </ListCard>
    </Section>
  );
}
