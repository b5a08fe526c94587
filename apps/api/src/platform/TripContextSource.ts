import type { SpeedLimit } from '@fleet/analysis';
import type { TrackPoint, VehicleType, Weather } from '@fleet/domain';

/** What the phone's sensors cannot tell about a trip. */
export interface TripContextSource {
  /** One entry a point of the track: null where nothing is known of the limit. */
  speedLimits(track: TrackPoint[], vehicleType: VehicleType): Promise<(SpeedLimit | null)[]>;
  /** `t` is Unix milliseconds. */
  weather(place: { t: number; lat: number; lon: number }): Promise<Weather>;
}
