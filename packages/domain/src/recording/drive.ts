import type { Period } from '../samples/samples.ts';
import type { Position } from '../track/position.ts';
import type { TrackPoint } from '../track/trackPoint.ts';

/** Where the recorder last saw the phone before a drive, and when. */
export interface ParkingPlace extends Position {
  t: number;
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
}
