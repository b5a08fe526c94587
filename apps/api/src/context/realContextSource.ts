import type { Position, TrackPoint, VehicleType, Weather } from '@fleet/domain';
import type { Db } from '../platform/db/database.ts';
import type { RoadsAlong, TripContextSource } from '../platform/TripContextSource.ts';
import { limitAt } from './limits/limitAt.ts';
import { governingEdges } from './matching/governingEdges.ts';
import { matchTrack } from './matching/matchTrack.ts';
import { RoadCache } from './roads/RoadCache.ts';
import { waysAlong } from './ways/waysAlong.ts';
import { nearestWeather } from './weather/nearestWeather.ts';

/** Answers from our own database, so no position goes to a third party. Make one a process. */
export function createRealContextSource(db: Db): TripContextSource {
  const roads = new RoadCache(db);
  return {
    roadsAlong: (track, vehicleType) => roadsAlong(roads, track, vehicleType),
    weather: (place) => weatherAt(db, place),
  };
}

async function roadsAlong(
  roads: RoadCache,
  track: TrackPoint[],
  vehicleType: VehicleType,
): Promise<RoadsAlong> {
  const vehicle = vehicleType === 'motorcycle' ? 'car' : vehicleType;
  const matched = await matchTrack(track, roads);
  const edges = governingEdges(matched, vehicle);
  return {
    speedLimits: edges.map((edge, index) => limitAt(track[index], edge?.limits, vehicle)),
    ways: await waysAlong(matched, roads),
  };
}

async function weatherAt(db: Db, { t, lat, lon }: Position & { t: number }): Promise<Weather> {
  const nearest = nearestWeather({ at: new Date(t), lat, lon });
  const { weather } = await db.selectNoFrom(nearest.as('weather')).executeTakeFirstOrThrow();
  return weather ?? 'unknown';
}
