import type { TrackPoint } from '@fleet/domain';
import type { RoadNetwork, RoadSource } from '../roads/RoadNetwork.ts';
import { matchRoute } from './matchRoute.ts';
import type { Place } from './placesOn.ts';
import { pointsOf, steadyFixes, type Fix } from './steadyFixes.ts';

/** No search around a fix may be wider. */
export const NETWORK_RADIUS_M = 250;

/** A track laid on the map. Each list has one entry a point. */
export interface MatchedTrack {
  track: TrackPoint[];
  fixes: Fix[];
  /** Null off the mapped roads. */
  places: (Place | null)[];
  network: RoadNetwork;
}

export async function matchTrack(track: TrackPoint[], roads: RoadSource): Promise<MatchedTrack> {
  const fixes = steadyFixes(track);
  const network = await roads.networkAround(pointsOf(fixes), NETWORK_RADIUS_M);
  return { track, fixes, places: matchRoute(fixes, network), network };
}
