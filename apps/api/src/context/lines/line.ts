import type { Tags } from '../limits/tags.ts';

/** The ways along which people or vehicles are carried, and nobody drives. */
export const LINES = ['railway', 'railway_tunnel', 'ferry', 'car_train'] as const;
export type Line = (typeof LINES)[number];

/** OpenStreetMap's `railway` values for tracks of their own. A tram shares the street with cars. */
const RAILWAYS = new Set<string | undefined>([
  'rail',
  'subway',
  'light_rail',
  'narrow_gauge',
  'monorail',
]);

/** Null for a way that is no such line, or is out of use. */
export function lineFromTags(tags: Tags): Line | null {
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return null;
  if (tags.route === 'ferry') return 'ferry';
  if (tags.route === 'shuttle_train') return 'car_train';
  if (!RAILWAYS.has(tags.railway)) return null;
  if (tags.service === 'car_shuttle' || tags.motorcar === 'yes') return 'car_train';
  return tags.tunnel && tags.tunnel !== 'no' ? 'railway_tunnel' : 'railway';
}
