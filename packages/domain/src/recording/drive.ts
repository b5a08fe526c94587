import type { Period } from '../samples/samples.ts';
import type { Position } from '../track/position.ts';
import type { TrackPoint } from '../track/trackPoint.ts';

/** Where the vehicle stood before a drive, and when it was last known to. */
export interface ParkingPlace extends Position {
  t: number;
}

/** The recorder's last fix before a recording. The phone may have left the vehicle by then. */
export interface LastFix extends ParkingPlace {
  /** 0 unless the driver was on foot. */
  speedMps: number;
}

export interface Stretch extends Period {
  from: TrackPoint;
  to: TrackPoint;
  distanceKm: number;
}

/** All that the rules need to know of a recording, from the vehicle's first movement to its last. */
export interface Drive extends Stretch {
  vehicleId: string | null;
  parkedAt?: ParkingPlace;
  /** The recording's first fix. */
  wokeAt: Position;
  /** What counts of the drive if it is part of a round. */
  hops: Stretch[];
  /** It is a round by itself, whose drops were too brief to end the recording. */
  holdsRound: boolean;
}

export function totalKm(stretches: Stretch[]): number {
  return stretches.reduce((sum, { distanceKm }) => sum + distanceKm, 0);
}
