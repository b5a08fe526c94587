import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';
import { UNITED_STATES } from './countries/unitedStates.ts';
import type { Law } from './countryLimits.ts';

export type Box = [west: number, south: number, east: number, north: number];

type Atlas = Topology<{ states: GeometryCollection<{ name: string }> }>;

const atlas: Atlas = createRequire(import.meta.url)('us-atlas/states-10m.json');
const states = whichPolygon(feature(atlas, atlas.objects.states));

/** The laws of the American states that reach into a box, by the Census Bureau's borders. */
export function stateLawsIn(box: Box): Law[] {
  const names = states.bbox(box).map(({ name }) => name);
  return Object.values(UNITED_STATES).filter(({ name }) => names.includes(name));
}
