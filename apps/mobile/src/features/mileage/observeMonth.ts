import { daysOfMonth, weeksOfMonth, type MileageClaim, type Month } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { readQueuedEdits } from '../../data/editQueue';
import { readHeldFrom } from '../../data/history';
import type { LocalDatabase } from '../../data/LocalDatabase';
import { readOpenRound } from '../../data/openRound';
import type { EditRow, TripRow } from '../../data/rows';
import type { Vehicle } from '../../replies';
import { inAnyZone } from '../../runtime/fetchTrips';

export interface HeldMonth {
  month: Month;
  /** Those of the month's weeks. */
  trips: TripRow[];
  /** The recordings of a round that may still go on, and so is no trip yet. */
  openRound: TripRow[];
  /** False if the server may have others, because the month is older than what the phone holds. */
  isWhole: boolean;
  tripsCursor?: string;
  queuedEdits: EditRow[];
  vehicles: Vehicle[];
  claim?: MileageClaim;
  lostClaim?: MileageClaim;
}

export function observeMonth(db: LocalDatabase, month: Month): Observable<HeldMonth> {
  const [firstWeek, lastWeek] = weeksOfMonth(month);
  const isOfMonth = (claim: MileageClaim): boolean => claim.month === month;
  const tables = [db.trips, db.edits, db.bookmarks, db.vehicles, db.mileageClaims, db.lostClaims];
  return db.observe(tables, async () => {
    const heldFrom = await readHeldFrom(db);
    return {
      month,
      trips: await db.trips.list(
        Q.where('weekStart', Q.gte(firstWeek)),
        Q.where('weekStart', Q.lte(lastWeek)),
      ),
      openRound: (await readOpenRound(db)).map(({ recording }) => recording),
      isWhole: heldFrom !== null && heldFrom <= inAnyZone(daysOfMonth(month)).from,
      tripsCursor: (await db.bookmarks.find('tripsCursor'))?.value,
      queuedEdits: await readQueuedEdits(db),
      vehicles: await db.vehicles.list(Q.sortBy('createdAt')),
      claim: (await db.mileageClaims.list()).find(isOfMonth),
      lostClaim: (await db.lostClaims.list()).find(isOfMonth),
    };
  });
}
