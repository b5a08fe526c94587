import { challengePeriod } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Observable } from 'rxjs';
import type { LocalDatabase } from '../../../data/LocalDatabase';
import type { TripRow } from '../../../data/rows';
import { tripDate } from '../../../data/tripDate';
import type { Challenge } from '../../../replies';
import { GrowingList } from '../../../ui/GrowingList';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useFormat } from '../../../ui/useFormat';
import { useLocalQuery } from '../../../ui/useLocalQuery';
import { useCompanyTime } from '../useChallenges';

const ROWS_AT_FIRST = 3;

/** The trips that an entry leaves out. The server counts them, and the phone lists those it holds. */
export function UnmeasuredTrips({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unmeasured = challenge.entry?.unmeasured;
  if (!unmeasured?.trips || challenge.status === 'cancelled') return null;
  const distance = format.distance(unmeasured.distanceKm);
  return (
    <Section
      title={t('challenges.unmeasured.title', { count: unmeasured.trips, distance })}
      footnote={t('challenges.unmeasured.why')}
    >
      <TripList challenge={challenge} count={unmeasured.trips} />
    </Section>
  );
}

function TripList({ challenge, count }: { challenge: Challenge; count: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { startsAt, endsAt } = challengePeriod(challenge, useCompanyTime().timeZone);
  const trips = (useLocalQuery(observeScoredTrips, startsAt, endsAt) ?? [])
    .flatMap((trip) => {
      const lacks = lackingScore(challenge.metric, trip);
      return lacks ? { ...trip, lacks } : [];
    })
    // Any beyond the server's count began after a manager ended the challenge early.
    .slice(0, count)
    .reverse();
  if (trips.length === 0) return null;

  return (
    <GrowingList items={trips} shownAtFirst={ROWS_AT_FIRST}>
      {(trip) => (
        <ListRow
          key={trip.id}
          title={`${format.day(tripDate(trip))} · ${format.distance(trip.distanceKm)}`}
          detail={t(`tripDetail.notMeasured.${trip.lacks}`)}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
    </GrowingList>
  );
}

/** Smooth distance is measured wherever safety is. */
function lackingScore(metric: string, trip: TripRow): 'safety' | 'distraction' | null {
  if (metric !== 'distraction' && trip.safetyScore === null) return 'safety';
  const needsDistraction = metric === 'distraction' || metric === 'combined';
  return needsDistraction && trip.distractionScore === null ? 'distraction' : null;
}

function observeScoredTrips(db: LocalDatabase, from: string, to: string): Observable<TripRow[]> {
  const isWithin = Q.and(Q.where('startAt', Q.gte(from)), Q.where('startAt', Q.lt(to)));
  return db.observe([db.trips], () =>
    db.trips.list(isWithin, Q.where('status', 'scored'), Q.sortBy('startAt')),
  );
}
