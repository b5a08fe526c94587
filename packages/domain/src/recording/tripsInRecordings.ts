import { drivesIn, type Recording } from './drivesIn.ts';
import { isLongEnough, joinDrives, type RecordedTrip } from './joinDrives.ts';
import { groupDrives } from './rounds.ts';

/** The trips that the app keeps of a day's recordings, once the last round is over. */
export function tripsInRecordings(recordings: Recording[]): RecordedTrip[] {
  return groupDrives(recordings.flatMap(drivesIn)).map(joinDrives).filter(isLongEnough);
}
