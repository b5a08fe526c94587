import { mph, NO_LIMIT, WALKING_PACE_KMH } from './countryLimits.ts';
import type { Exception } from './road.ts';

/** A tenth of a lower limit is less than GPS can measure, and a higher one is a mapper's slip. */
const USABLE_KMH = { min: 10, max: 200 };

const FIGURE = /^(?<figure>\d+(?:\.\d+)?) ?(?<unit>mph|km\/h|kmh|kph)?$/;
/** `DE:zone30`, `DE:zone:30` and `DE:30`. */
const ZONE_PREFIX = /^[a-z]{2}(?:-[a-z]+)?:(?:zone:?)?(?=\d)/;
/** One `80 @ wet` or `100 @ (Mo-Fr 06:00-19:00; Sa)` after another. */
const CONDITIONAL = /([^@;]*)@((?:\([^)@]*\)|[^;@(])*)(?:;\s*|$)/gy;

const NAMED_LIMITS = new Map([
  ['none', NO_LIMIT],
  ['walk', WALKING_PACE_KMH],
]);

/** What a limit's value leaves unsaid. */
export interface RoadSetting {
  isSignedInMph: boolean;
  /** What a value such as `DE:rural` comes to on this road. */
  implicitKmh(value: string): number | null;
}

/** Reads an OpenStreetMap `maxspeed` value, in km/h. A list, or one value a lane, gives its highest. */
export function parseLimit(value: string, setting: RoadSetting): number | null {
  return highestLimit(partsOfLimit(value).map((part) => parseOneLimit(part, setting)));
}

/** Reads a `maxspeed:conditional` value. A malformed one could hide any limit, for any time. */
export function parseConditional(value: string, setting: RoadSetting): Exception[] {
  const parts = [...value.matchAll(CONDITIONAL)];
  if (parts.map(([whole]) => whole).join('') !== value) {
    return [{ kmh: parseLimit(value, setting), condition: 'unknown' }];
  }
  return parts.map(([, limit, condition]) => ({
    kmh: parseLimit(limit, setting),
    condition: condition.trim(),
  }));
}

export function partsOfLimit(value: string): string[] {
  return value.split(/[;|]/).map((part) => part.trim().toLowerCase());
}

/** An unknown limit could be the highest, so it makes the answer unknown. */
export function highestLimit(limits: (number | null)[]): number | null {
  return limits.every((limit) => limit !== null) ? Math.max(...limits) : null;
}

function parseOneLimit(value: string, setting: RoadSetting): number | null {
  const parts = FIGURE.exec(value.replace(ZONE_PREFIX, ''))?.groups;
  if (!parts) return NAMED_LIMITS.get(value) ?? setting.implicitKmh(value);

  // A bare figure means km/h, but where signs are in mph the mapper has forgotten the unit.
  const isMph = parts.unit ? parts.unit === 'mph' : setting.isSignedInMph;
  const kmh = isMph ? mph(Number(parts.figure)) : Number(parts.figure);
  return kmh >= USABLE_KMH.min && kmh <= USABLE_KMH.max ? kmh : null;
}
