import { MINUTE_MS } from '../time/units.ts';
import { LONGEST_LEG_MS } from '../track/estimatedLeg.ts';
import { metresBetween } from '../track/position.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import type { Drive } from './drive.ts';
import { isLongEnough, joinDrives } from './joinDrives.ts';

const ROUND_ENDING_STOP_MS = 15 * MINUTE_MS;
/** The geofence's 150 m, and a fix's error. */
const SAME_PLACE_M = 200;

export interface DriveGroups<Item> {
  ended: Item[][];
  /** The round that a drive still to be recorded could join. Empty if there is none. */
  open: Item[];
}

/**
 * Takes drives in time order, and puts those together that make one trip. A drive that is too short
 * to be a trip opens a round, which all that follows joins. Any other drive stands alone.
 * No further recording begins before `knownUntil`.
 */
export function groupDrives<Item extends Drive>(
  drives: Item[],
  knownUntil: number,
): DriveGroups<Item> {
  const groups: Item[][] = [];
  for (const drive of drives) {
    const group = groups.at(-1);
    if (group && joinsRound(group, drive)) group.push(drive);
    else groups.push([drive]);
  }

  const last = groups.at(-1);
  // The vehicle may be on its way already, with the phone still asleep.
  return last && isRoundOpen(last, knownUntil - LONGEST_LEG_MS)
    ? { ended: groups.slice(0, -1), open: last }
    : { ended: groups, open: [] };
}

function isRoundOpen(group: Drive[], setOffAt: number): boolean {
  const isRound = group[0].holdsRound || !isLongEnough(joinDrives(group.slice(0, 1)));
  return isRound && setOffAt - group[group.length - 1].endAt < ROUND_ENDING_STOP_MS;
}

function joinsRound(round: Drive[], drive: Drive): boolean {
  const last = round[round.length - 1];
  const isFromSamePlace = [drive.from, drive.parkedAt].some(
    (place) => place && metresBetween(last.to, place) <= SAME_PLACE_M,
  );
  return (
    isFromSamePlace &&
    drive.vehicleId === last.vehicleId &&
    drive.startAt >= last.endAt &&
    isRoundOpen(round, joinDrives([drive]).startAt) &&
    drive.endAt - joinDrives(round.slice(0, 1)).startAt <= MAX_TRIP_MS
  );
}
