import type { Services } from '../../platform/services.ts';
import { overlaps, type Span } from '../copies/readDrive.ts';
import { scoreNow } from './scoreTrip.ts';

/** Two phones' recordings, with room to spare. It bounds the work of one request. */
const MOST_TRIPS = 4;

/** Scores a driver's waiting trips of this time here and now. One that fails is left to its job. */
export async function scoreWaitingTrips(services: Services, span: Span): Promise<void> {
  const waiting = await services.db
    .selectFrom('trips')
    .selectAll()
    .where(overlaps(span))
    .where('analysisStatus', '=', 'analysing')
    .orderBy('firstRevision')
    .limit(MOST_TRIPS)
    .execute();
  for (const trip of waiting) {
    await scoreNow(services, trip).catch((err: unknown) =>
      services.log.warn({ err, tripId: trip.id }, 'A trip could not be scored ahead of its job'),
    );
  }
}
