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

/** 360 km/h: above any road vehicle, and a high-speed train. */
export const TOP_SPEED_MPS = 100;

/** For a fix that does not state its accuracy: what a phone reaches under an open sky. */
export const USUAL_ACCURACY_M = 5;
