import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import type { Position } from './position.ts';

/** A GPS fix that has passed `cleanTrack`. A track holds them in time order, no two at one time. */
export interface TrackPoint extends Position {
  t: number;
  speedMps: number;
  /** False where speed and heading were worked out from positions, which is far rougher. */
  isSpeedMeasured: boolean;
  headingDeg: number | null;
  accuracyM: number | null;
  /** It may be spoofed, so it counts for distance but gives no event. */
  isDoubted?: boolean;
}

/** A fix that has passed the filters, and has yet to be given its speed. */
export type KeptFix = GpsFix & Pick<TrackPoint, 'isDoubted'>;

/** For a fix that does not state its accuracy: what a phone reaches under an open sky. */
export const USUAL_ACCURACY_M = 5;

/** Satellites do better than this. A worse fix comes from Wi-Fi or a cell tower. */
export const WORST_ACCURACY_M = 50;

/** A receiver that stands reports speeds of up to a walking pace. */
export const WALKING_MPS = 1.5;

const LONGEST_BRIDGED_SEC = 10;

/** Whether place and speed are unknown between two neighbouring points, as in a tunnel. */
export function isGap(from: { t: number }, to: { t: number }): boolean {
  return secondsBetween(from, to) > LONGEST_BRIDGED_SEC;
}
