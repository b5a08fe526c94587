import { secondsBetween } from '../samples/samples.ts';
import type { Position } from './position.ts';

/** A GPS fix that has passed `cleanTrack`. A track holds them in time order, no two at one time. */
export interface TrackPoint extends Position {
  t: number;
  speedMps: number;
  /** False where speed and heading were worked out from positions, which is far rougher. */
  isSpeedMeasured: boolean;
  headingDeg: number | null;
  accuracyM: number | null;
}

/** For a fix that does not state its accuracy: what a phone reaches under an open sky. */
export const USUAL_ACCURACY_M = 5;

const LONGEST_BRIDGED_SEC = 10;

/** Whether place and speed are unknown between two neighbouring points, as in a tunnel. */
export function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return secondsBetween(from, to) > LONGEST_BRIDGED_SEC;
}
