import { challengePeriod } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Observable } from 'rxjs';
import type { LocalDatabase } from '../../../data/LocalDatabase';
import type { TripRow } from '../../../data/rows';
import { tripDate } from '../../../data/tripDate';
import type { Challenge } from '../../../replies';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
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
  const [showsAll, setShowsAll] = useState(false);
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

  const shown = showsAll ? trips : trips.slice(0, ROWS_AT_FIRST);
  return (
    <ListCard>
      {shown.map((trip) => (
        <ListRow
          key={trip.id}
          title={`${format.day(tripDate(trip))} · ${format.distance(trip.distanceKm)}`}
          detail={t(`tripDetail.notMeasured.${trip.lacks}`)}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      ))}
      {shown.length < trips.length && (
        <Button
          label={t('challenges.leaderboard.showAll', { rows: trips.length })}
          variant="plain"
          onPress={() => setShowsAll(true)}
        />
      )}
    </ListCard>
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
