import { standsUnder, type Trip, type TripConditions } from '@fleet/domain';
import { companyRulesOf } from '../../people/companyRulesOf.ts';
import type { Db } from '../../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../../platform/db/withDisputes.ts';

type CoachedTrip = TripConditions &
  Pick<Trip, 'status' | 'startAt' | 'weekStart' | 'distanceKm' | 'events' | 'details'>;

/** Scored trips, oldest first, without the events that the company has since stopped counting. */
export async function readCoachedTrips(
  db: Db,
  userId: string,
  started: { from: string; to: string },
): Promise<CoachedTrip[]> {
  const trips = await db
    .selectFrom('trips')
    .select(['status', 'startAt', 'weekStart', 'distanceKm', 'events', 'details'])
    .select(['isNight', 'isWeekend', 'weather', 'traffic', disputesOfTrip])
    .where((eb) => eb.and({ userId, status: 'scored' }))
    .where((eb) => eb.between('startAt', started.from, started.to))
    .orderBy('startAt')
    .execute();
  const rules = await companyRulesOf(db, userId);
  return trips.map(withDisputes).map((trip) => ({
    ...trip,
    events: trip.events.filter(({ type }) =>
      standsUnder(rules, type, trip.details?.rules ?? rules),
    ),
  }));
}
