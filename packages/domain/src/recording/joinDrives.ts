import { byStart, periodsAround, totalMs } from '../samples/periods.ts';
import type { Period } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';
import { estimatedKm, quickestMs, straightKm, type EstimatedLeg } from '../track/estimatedLeg.ts';
import { totalKm, type Drive } from './drive.ts';
import { legFromParking } from './legFromParking.ts';
import { meetsMinimum } from './tripMinimum.ts';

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
  const isRound = drives.length > 1 || drives[0].holdsRound;
  const measured = isRound ? drives.flatMap((drive) => drive.hops) : drives;
  const estimatedLegs = drives.flatMap((drive) => legFromParking(drive) ?? []);
  const driving = [...measured, ...estimatedLegs].sort(byStart);
  const whole = { startAt: driving[0].startAt, endAt: driving[driving.length - 1].endAt };

  return {
    ...whole,
    measured: measured.map(({ startAt, endAt }) => ({ startAt, endAt })),
    estimatedLegs,
    stops: periodsAround(driving, whole),
    distanceKm: totalKm(measured) + estimatedKm(estimatedLegs),
    durationMin: totalMs(driving) / MINUTE_MS,
  };
}

/** An estimated leg counts only for the least that it can have been, so that no guess makes a trip. */
export function isLongEnough({ distanceKm, measured, estimatedLegs }: RecordedTrip): boolean {
  const measuredKm = distanceKm - estimatedKm(estimatedLegs);
  return meetsMinimum(
    measuredKm + straightKm(estimatedLegs),
    totalMs(measured) + quickestMs(estimatedLegs),
  );
}
