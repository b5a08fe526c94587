import type { SpeedLimit, Way } from '@fleet/analysis';
import type { TrackPoint, VehicleType, Weather } from '@fleet/domain';

/** What the phone's sensors cannot tell about a trip. */
export interface TripContextSource {
  /** One entry a point of the track: null where nothing is known of the limit. */
  speedLimits(track: TrackPoint[], vehicleType: VehicleType): Promise<(SpeedLimit | null)[]>;
  /** One entry a point of the track: what the phone went along from there to the next. */
  ways(track: TrackPoint[]): Promise<Way[]>;
  /** `t` is Unix milliseconds. */
  weather(place: { t: number; lat: number; lon: number }): Promise<Weather>;
}
