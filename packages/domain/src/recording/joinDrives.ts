import { byStart, periodsAround, totalMs } from '../samples/periods.ts';
import type { Period } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';
import { estimatedKm, type EstimatedLeg } from '../track/estimatedLeg.ts';
import type { Drive } from './drive.ts';
import { legFromParking } from './legFromParking.ts';

const MIN_TRIP_KM = 1;
const MIN_TRIP_MIN = 3;

/** Each moment of it lies in one of the three lists. */
export interface RecordedTrip extends Period {
  measured: Period[];
  estimatedLegs: EstimatedLeg[];
  stops: Period[];
  distanceKm: number;
  /** Without the stops. */
  durationMin: number;
}

/** One drive, or the drives of a round, as one trip. */
export function joinDrives(drives: Drive[]): RecordedTrip {
  const isRound = drives.length > 1;
  const measured = isRound ? drives.flatMap((drive) => drive.hops) : drives;
  const estimatedLegs = drives.flatMap(
    (drive, index) => legFromParking(index > 0 ? following(drives[index - 1], drive) : drive) ?? [],
  );
  const driving = [...measured, ...estimatedLegs].sort(byStart);
  const whole = { startAt: driving[0].startAt, endAt: driving[driving.length - 1].endAt };

  return {
    ...whole,
    measured: measured.map(({ startAt, endAt }) => ({ startAt, endAt })),
    estimatedLegs,
    stops: periodsAround(driving, whole),
    distanceKm: measured.reduce((sum, part) => sum + part.distanceKm, estimatedKm(estimatedLegs)),
    durationMin: totalMs(driving) / MINUTE_MS,
  };
}

export function isLongEnough({ distanceKm, durationMin }: RecordedTrip): boolean {
  return distanceKm >= MIN_TRIP_KM && durationMin >= MIN_TRIP_MIN;
}

/** The recorder may last have seen the phone at a door. The vehicle stood where it had stopped. */
function following({ to, endAt }: Drive, drive: Drive): Drive {
  return { ...drive, parkedAt: drive.parkedAt && { ...to, t: Math.max(endAt, drive.parkedAt.t) } };
}
