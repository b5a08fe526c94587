import { isRide, MINUTE_MS, periodOfTrip, totalMs } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import type { ScoreDetails } from '../../replies';
import { ListCard } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { DenyRidesRow } from './DenyRidesRow';

interface Props {
  trip: TripRow;
  details: ScoreDetails;
}

export function LeftOutStretches({ trip, details: { leftOut = [] } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: tripId, status, timeZone } = trip;
  if (leftOut.length === 0) return null;
  const stops = leftOut.filter(({ reason }) => reason === 'stop');
  const stoppedMs = totalMs(stops.map(periodOfTrip));
  return (
    <Section title={t('tripDetail.leftOut.title')} footnote={t('tripDetail.leftOut.footnote')}>
      <ListCard>
        {stops.length > 0 && (
          <FactRow
            title={t('tripDetail.leftOut.stops', { count: stops.length })}
            value={format.duration(stoppedMs / MINUTE_MS)}
          />
        )}
        {leftOut.map(
          ({ reason, startAt, endAt, distanceKm }) =>
            reason !== 'stop' && (
              <FactRow
                key={`${reason} ${startAt}`}
                title={t(`tripDetail.leftOut.reason.${reason}`)}
                detail={format.timeRange({ startAt, endAt, timeZone })}
                value={format.distance(distanceKm)}
              />
            ),
        )}
        {status === 'scored' && leftOut.some(isRide) && <DenyRidesRow tripId={tripId} />}
      </ListCard>
    </Section>
  );
}
