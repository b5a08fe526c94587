import type { Trip } from '@fleet/domain';
import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import { changeTrip, revisionOfEdit } from './changeTrip.ts';
import { readDrive, type Span } from './copies/readDrive.ts';
import { sharedWith } from './copies/recording.ts';
import { readTrip } from './readTrip.ts';

/** What a driver says of a trip for their mileage. Neither changes a score. */
const LABELS = ['purpose', 'note'] as const;
type Label = (typeof LABELS)[number];

export function labelTrip<Name extends Label>(
  db: Db,
  key: TripKey,
  label: Name,
  value: TripRow[Name],
  asOf?: number,
): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    if (asOf !== undefined && asOf <= revisionOf(trip, label)) return trip;
    await store(trx, key, label, value, await revisionOfEdit(trx, key, asOf));
    await shareLabelsWithCopies(trx, trip);
    return readTrip(trx, key);
  });
}

/** Another phone's recording may come to count in place of the one that the driver labelled. */
export async function shareLabelsWithCopies(trx: Db, span: Span): Promise<void> {
  const { trips } = await readDrive(trx, span);
  for (const recording of trips) {
    const { row } = recording;
    const sameDrive = trips
      .filter(
        (other) => (row.isCopy || other.row.isCopy) && sharedWith(recording, [other]).length > 0,
      )
      .map((other) => other.row);
    for (const label of LABELS) {
      const [latest] = [row, ...sameDrive].sort(
        (first, second) => revisionOf(second, label) - revisionOf(first, label),
      );
      const key = { userId: row.userId, tripId: row.id };
      if (latest !== row) await store(trx, key, label, latest[label], revisionOf(latest, label));
    }
  }
}

function revisionOf(trip: TripRow, label: Label): number {
  return trip[`${label}Revision`];
}

function store(
  trx: Db,
  key: TripKey,
  label: Label,
  value: string | null,
  revision: number,
): Promise<void> {
  return changeTrip(trx, key, { [label]: value, [`${label}Revision`]: revision });
}
