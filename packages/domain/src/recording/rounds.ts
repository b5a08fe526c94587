import { MINUTE_MS } from '../time/units.ts';
import { metresBetween } from '../track/position.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import type { Drive } from './drive.ts';
import { isLongEnough, joinDrives } from './joinDrives.ts';

const ROUND_ENDING_STOP_MS = 15 * MINUTE_MS;
/** Less is a move within the yard, or the wander of a parked phone. */
const SHORTEST_HOP_KM = 0.1;
/** The geofence's 150 m, and a fix's error. */
const SAME_PLACE_M = 200;

/**
 * Takes drives in time order, and puts those together that make one trip. A drive that is too short
 * to be a trip opens a round, which all that follows joins. Any other drive stands alone.
 */
export function groupDrives<Item extends Drive>(drives: Item[]): Item[][] {
  const groups: Item[][] = [];
  for (const drive of drives) {
    const group = groups.at(-1);
    if (group && joinsRound(group, drive)) group.push(drive);
    else groups.push([drive]);
  }
  return groups;
}

/** Whether the group is a round that a drive setting off at this moment could still join. */
export function isRoundOpen(group: Drive[], moment: number): boolean {
  const opening = joinDrives(group.slice(0, 1));
  const isRound = opening.distanceKm >= SHORTEST_HOP_KM && !isLongEnough(opening);
  return isRound && moment - group[group.length - 1].endAt < ROUND_ENDING_STOP_MS;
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
