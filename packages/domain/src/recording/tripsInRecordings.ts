import type { Drive } from './drive.ts';
import { drivesIn, type Recording } from './drivesIn.ts';
import { isLongEnough, joinDrives, type RecordedTrip } from './joinDrives.ts';
import { placeAfter } from './parkingPlace.ts';
import { groupDrives } from './rounds.ts';

/** The trips that the app keeps of a day's recordings, once the last round is over. */
export function tripsInRecordings(recordings: Recording[]): RecordedTrip[] {
  const drives: Drive[] = [];
  for (const recording of recordings) drives.push(...drivesIn(recording, placeAfter(drives)));
  return groupDrives(drives, Infinity).ended.map(joinDrives).filter(isLongEnough);
}
