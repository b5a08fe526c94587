import type { Services } from '../../platform/services.ts';
import { overlaps, type Span } from '../copies/readDrive.ts';
import { scoreNow } from './scoreTrip.ts';

/** Enough for two phones' recordings, each cut once by the other. It bounds a request's work. */
const MOST_SCORINGS = 4;

/** Scores a driver's waiting trips of this time here and now. A failure leaves them to their jobs. */
export async function scoreWaitingTrips(services: Services, span: Span): Promise<void> {
  const waiting = services.db
    .selectFrom('trips')
    .selectAll()
    .where(overlaps(span))
    .where('analysisStatus', '=', 'analysing')
    .orderBy('firstRevision')
    .limit(1);
  try {
    for (let count = 0; count < MOST_SCORINGS; count++) {
      const trip = await waiting.executeTakeFirst();
      if (!trip) return;
      await scoreNow(services, trip);
    }
  } catch (err) {
    services.log.warn({ err }, 'A trip could not be scored ahead of its job');
  }
}
