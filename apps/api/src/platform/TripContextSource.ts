import type { SpeedLimit, Way } from '@fleet/analysis';
import type { TrackPoint, VehicleType, Weather } from '@fleet/domain';

/** Each list has one entry a point of the track. */
export interface RoadsAlong {
  /** Null where nothing is known of the limit. */
  speedLimits: (SpeedLimit | null)[];
  /** What the phone went along from there to the next point. */
  ways: Way[];
}

/** What the phone's sensors cannot tell about a trip. */
export interface TripContextSource {
  roadsAlong(track: TrackPoint[], vehicleType: VehicleType): Promise<RoadsAlong>;
  /** `t` is Unix milliseconds. */
  weather(place: { t: number; lat: number; lon: number }): Promise<Weather>;
}
