import { SECOND_MS } from '../time/units.ts';

/** What a phone senses during a trip. Every `t` is Unix milliseconds; `null` means unknown. */
export interface Samples {
  gps: GpsFix[];
  accel: AccelSeries;
  screen: ScreenState[];
  activity: ActivityReading[];
}

export interface GpsFix {
  t: number;
  lat: number;
  lon: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/**
 * Metres per second squared on the phone's axes, gravity included, with Android's signs.
 * Held as columns because a long trip has over a million readings.
 */
export interface AccelSeries {
  t: number[];
  x: number[];
  y: number[];
  z: number[];
}

/** Standard gravity. */
export const MPS2_PER_G = 9.80665;

export type AudioRoute = 'unknown' | 'earpiece' | 'speaker' | 'hands_free';

export const ACTIVITY_TYPES = ['unknown', 'still', 'walking', 'cycling', 'driving'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** Holds from `t` until the next state. */
export interface ScreenState {
  t: number;
  unlocked: boolean | null;
  inCall: boolean;
  audioRoute: AudioRoute;
}

/** Holds from `t` until the next reading. */
export interface ActivityReading {
  t: number;
  type: ActivityType;
  /** 0 to 100. */
  confidence: number;
}

/** From `startAt` up to, but not including, `endAt`, in Unix milliseconds. */
export interface Period {
  startAt: number;
  endAt: number;
}

export function emptySamples(): Samples {
  return { gps: [], accel: { t: [], x: [], y: [], z: [] }, screen: [], activity: [] };
}

export function isWithin({ startAt, endAt }: Period, t: number): boolean {
  return t >= startAt && t < endAt;
}

export function byTime(first: { t: number }, second: { t: number }): number {
  return first.t - second.t;
}

export function secondsBetween(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / SECOND_MS;
}
