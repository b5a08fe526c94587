/** A GPS fix that has passed `cleanTrack`. A track holds them in time order, no two at one time. */
export interface TrackPoint {
  t: number;
  lat: number;
  lon: number;
  speedMps: number;
  /** False where the speed was worked out from positions, which is ten times rougher. */
  isSpeedMeasured: boolean;
  headingDeg: number | null;
  accuracyM: number | null;
}

export interface Position {
  lat: number;
  lon: number;
}
