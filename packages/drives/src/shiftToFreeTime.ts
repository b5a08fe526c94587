import { overlapOf, SECOND_MS, type Period } from '@fleet/domain';

/**
 * How much later to replay a drive, so that it ends by now, and as late as it can without overlapping
 * a taken period. Whole seconds, so that readings are packed in the same groups and give the same events.
 */
export function shiftToFreeTime(drive: Period, taken: Period[], now: number): number {
  const shiftMs = Math.floor((now - drive.endAt) / SECOND_MS) * SECOND_MS;
  const shifted = { startAt: drive.startAt + shiftMs, endAt: drive.endAt + shiftMs };
  const clash = taken.find((period) => overlapOf(period, shifted));
  return clash ? shiftToFreeTime(drive, taken, clash.startAt) : shiftMs;
}
