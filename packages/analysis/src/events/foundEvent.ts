import type { DrivingEvent, TrackPoint } from '@fleet/domain';

/** What an event rule finds. Its place and its cost are added afterwards. */
export interface FoundEvent extends Pick<DrivingEvent, 'type' | 'intensity'> {
  /** When it began, in Unix milliseconds. */
  t: number;
  durationSec: number;
  /** The moment of its peak force or speed. */
  peakAt?: number;
  peakG?: number;
  limitKmh?: number;
  limitSource?: DrivingEvent['limitSource'];
  /** Shown in place of the speed at the event's start. */
  peakKmh?: number;
  /** The first and last point of each run over the limit. */
  runs?: [TrackPoint, TrackPoint][];
  phoneUse?: DrivingEvent['phoneUse'];
}

export type CostedEvent = FoundEvent & Pick<DrivingEvent, 'cost' | 'stretchKm'>;
