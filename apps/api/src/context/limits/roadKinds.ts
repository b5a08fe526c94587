import type { Law, RoadKind } from './countryLimits.ts';
import { oneWayDirection, type Tags } from './tags.ts';

const STREET_CLASSES = new Set<string | undefined>(['residential', 'living_street']);
const MINOR_CLASSES = new Set([...STREET_CLASSES, 'service', 'track']);
const MOTORWAY_CLASSES = new Set<string | undefined>(['motorway', 'motorway_link']);
const TRUNK_CLASSES = new Set<string | undefined>(['trunk', 'trunk_link']);

/** Any other value of `lit`, such as `24/7` or `automatic`, says when its lamps are on. */
const UNLIT = new Set([undefined, 'no', 'disused', 'unknown']);
const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
const HAS_SIDEWALK = new Set<string | undefined>(['yes', 'both', 'left', 'right', 'separate']);

export const OPEN_ROAD_KINDS: RoadKind[] = [
  'rural',
  'ruralMain',
  'wide',
  'dual',
  'motorroad',
  'motorway',
];

/** What a mapper means by the word in `DE:urban`, `GB:nsl_single` and the like. */
export function kindsNamed(word: string, tags: Tags, law: Law): RoadKind[] {
  switch (word) {
    case 'living_street':
      return ['livingStreet'];
    case 'bicycle_road':
    case 'cyclestreet':
      return ['cycleStreet'];
    case 'urban':
    case 'nsl_restricted':
      return kindsInTown(tags, law);
    case 'rural':
    case 'nsl_single':
      return kindsOutOfTown(tags);
    case 'nsl_dual':
      return ['dual', ...kindsOutOfTown(tags)];
    case 'trunk':
    case 'motorroad':
    case 'expressway':
      return mayBeDual(tags) ? ['dual', 'motorroad'] : ['motorroad'];
    case 'motorway':
      return ['motorway'];
    default:
      return [];
  }
}

/**
 * The kind of road that the tags leave no doubt of. Lamps or a pavement show a built-up area, but
 * only a street is held to its limit: on a town's other roads, signs commonly raise it.
 */
export function evidentKind(tags: Tags, law: Law): RoadKind | undefined {
  const isBuiltUp =
    !UNLIT.has(tags.lit) || SIDEWALK_KEYS.some((key) => HAS_SIDEWALK.has(tags[key]));
  const isStreet = STREET_CLASSES.has(tags.highway) && !mayBeMain(tags);
  if (tags.highway === 'motorway' && law.car.motorway) return 'motorway';
  if (tags.highway === 'living_street' && law.car.livingStreet) return 'livingStreet';
  return isStreet && isBuiltUp && law.car.urban ? 'urban' : undefined;
}

/** The fastest kinds that a road may be, where its kind is not evident. */
export function possibleKinds(tags: Tags): RoadKind[] {
  // Lanes often go unmapped, and signs commonly give a main road the limit of a wide one.
  return mayBeMain(tags) ? ['wide', ...kindsOutOfTown(tags)] : kindsOutOfTown(tags);
}

function kindsInTown(tags: Tags, law: Law): RoadKind[] {
  if (!law.car.urban || MOTORWAY_CLASSES.has(tags.highway)) return kindsOutOfTown(tags);
  return mayBeMain(tags) ? ['urban', 'urbanMain'] : ['urban'];
}

function kindsOutOfTown(tags: Tags): RoadKind[] {
  if (MOTORWAY_CLASSES.has(tags.highway)) return OPEN_ROAD_KINDS;
  if (!mayBeMain(tags)) return ['rural'];
  const kinds: RoadKind[] = ['rural', 'ruralMain'];
  if (mayBeDual(tags)) kinds.push('wide', 'dual');
  if (TRUNK_CLASSES.has(tags.highway) || isExpressway(tags)) kinds.push('motorroad');
  return kinds;
}

function mayBeMain(tags: Tags): boolean {
  return !MINOR_CLASSES.has(tags.highway) || tags.ref !== undefined || isBuiltForSpeed(tags);
}

/** Half of a dual carriageway, perhaps, or a road that the law may treat as one. */
function mayBeDual(tags: Tags): boolean {
  return oneWayDirection(tags) !== null || isBuiltForSpeed(tags);
}

/** An expressway, a dual carriageway, or a road with two lanes in one direction. */
function isBuiltForSpeed(tags: Tags): boolean {
  const most = (key: string): number =>
    Math.max(0, ...(tags[key]?.match(/\d+/g) ?? []).map(Number));
  const lanesOneWay = Math.max(most('lanes') / 2, most('lanes:forward'), most('lanes:backward'));
  return lanesOneWay >= 2 || tags.dual_carriageway === 'yes' || isExpressway(tags);
}

function isExpressway({ motorroad, expressway }: Tags): boolean {
  return motorroad === 'yes' || expressway === 'yes';
}
