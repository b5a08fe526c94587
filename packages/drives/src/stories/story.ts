import type { AudioRoute, Period, Position } from '@fleet/domain';
import type { PhoneAngle } from './phoneAngle.ts';

export interface DriveOptions {
  /** Unix milliseconds. */
  startAt: number;
  from: Position;
  seed: number;
  headingDeg: number;
  /** Gentle bends, far below any threshold, make the route look like a road. */
  hasBends: boolean;
  /** As a motorcycle does, so that the phone feels a bend as weight and not from the side. */
  leans: boolean;
  phoneAngle: PhoneAngle;
  /** Accelerometer readings a second: a whole number. */
  accelHz: number;
  /** How much the mount shakes each reading. */
  vibrationG: number;
}

/** A force that builds up over `RAMP_SEC`, holds, and fades over `RAMP_SEC`. */
interface Move extends Period {
  alongMps2: number;
  /** Positive to the right. */
  acrossMps2: number;
}

export const RAMP_SEC = 0.5;

/** Something that happens to the road, the signal or the phone while the vehicle drives on. */
export type Incident =
  | { kind: 'tunnel' | 'pothole' | 'handling' | 'unlocked' }
  | { kind: 'away'; angle: PhoneAngle }
  | { kind: 'slope'; percent: number }
  | { kind: 'call'; audioRoute: AudioRoute };

type Spell = Incident & Period;

export interface Story {
  options: DriveOptions;
  /** One after another, with no gaps. */
  moves: Move[];
  spells: Spell[];
  endAt: number;
  endSpeedMps: number;
}

/** From 0 to 1, for something that builds up as its period starts and fades as it ends. */
export function shareBuilt({ startAt, endAt }: Period, t: number, buildsMs: number): number {
  return Math.min(1, Math.min(t - startAt, endAt - t) / buildsMs);
}
