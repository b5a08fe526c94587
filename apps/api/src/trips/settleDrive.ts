import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../platform/db/database.ts';
import type { TripRow } from '../platform/db/tables/trips.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { changeTrip } from './changeTrip.ts';
import { divideDrive, type Verdict } from './copies/divideDrive.ts';
import { readDrive, type Drive, type Span } from './copies/readDrive.ts';
import { eraseTrip } from './eraseTrip.ts';
import { holdDeletedCopy } from './holdDrive.ts';
import { shareLabelsWithCopies } from './labelTrip.ts';
import { queueScoring } from './scoring/queueScoring.ts';

/**
 * Decides anew what each recording of a trip's drive counts for. It runs under the user's lock,
 * whenever one of them has changed. Gives the trips that it changed, to be recounted.
 */
export async function settleDrive(trx: Db, trip: Span, now: Date): Promise<TripRow[]> {
  const drive = await readDrive(trx, trip);
  const { trips, deleted } = drive;
  const verdicts = divideDrive([...deleted, ...trips]);

  const changed: TripRow[] = [];
  for (const recording of trips) {
    const verdict = verdicts[recording.id];
    if (verdict.kind === 'deleted') await holdDeletedCopy(trx, recording.row, drive, now);
    if (await carryOut(trx, recording, verdict)) changed.push(recording.row);
  }
  if (trips.length > 1) await shareLabelsWithCopies(trx, trip);
  if (changed.some(({ status }) => status === 'scored')) {
    await withdrawUnreadTip(trx, trip.userId, now);
  }
  return changed;
}

/** False if the trip was so already. */
async function carryOut(
  trx: Db,
  { row, canCount }: Drive['trips'][number],
  verdict: Verdict,
): Promise<boolean> {
  const key = { userId: row.userId, tripId: row.id };
  if (verdict.kind === 'deleted') {
    await eraseTrip(trx, key);
    return true;
  }

  const standing = standingOf(row, verdict);
  const leftOut = verdict.kind === 'original' && canCount ? verdict.leftOut : row.leftToCopies;
  if (!isDeepStrictEqual(leftOut, row.leftToCopies)) {
    // Its scores are for other stretches, so it counts for nothing until it has new ones.
    const leftToCopies = JSON.stringify(leftOut);
    await changeTrip(trx, key, { ...standing, leftToCopies, analysisStatus: 'analysing' });
    await queueScoring(trx, key);
    return true;
  }
  if (isDeepStrictEqual(row, { ...row, ...standing })) return false;
  await changeTrip(trx, key, standing);
  return true;
}

/** A ride that the analysis found is set aside, unless the driver has said otherwise. */
function standingOf(
  { choice, foundTransit }: TripRow,
  { kind, excludedReason }: Exclude<Verdict, { kind: 'deleted' }>,
): Pick<TripRow, 'excludedReason' | 'transitReason' | 'isCopy'> {
  const isCopy = kind === 'copy';
  const transitReason = isCopy || choice ? null : foundTransit;
  return { excludedReason: transitReason ? 'transit' : excludedReason, transitReason, isCopy };
}
