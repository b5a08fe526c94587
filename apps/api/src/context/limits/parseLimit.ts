import { KM_PER_MILE } from '@fleet/domain';
import {
  COUNTRY_LIMITS,
  NO_LIMIT,
  REGIONAL_IMPLICIT_LIMITS,
  WALKING_PACE_KMH,
} from './countryLimits.ts';

/** A tenth of a lower limit is less than GPS can measure, and a higher one is a mapper's slip. */
const USABLE_KMH = { min: 10, max: 200 };

const FIGURE = /^(?<figure>\d+(?:\.\d+)?) ?(?<unit>mph|km\/h|kmh|kph)?$/;
/** `DE:zone30`, `DE:zone:30` and `DE:30`. */
const ZONE_PREFIX = /^[a-z]{2}(?:-[a-z]+)?:(?:zone:?)?(?=\d)/;

const NAMED_LIMITS = namedLimits();

/** What a limit's value leaves unsaid. */
export interface RoadSetting {
  isSignedInMph: boolean;
  /** Half of a dual carriageway, perhaps, or a road with two lanes each way. */
  mayBeDual: boolean;
}

/** Reads an OpenStreetMap `maxspeed` value, in km/h. A list, or one value a lane, gives its highest. */
export function parseLimit(value: string, setting: RoadSetting): number | null {
  const parts = value.toLowerCase().split(/[;|]/);
  return highestLimit(parts.map((part) => parseOneLimit(part.trim(), setting)));
}

/** An unknown limit could be the highest, so it makes the answer unknown. */
export function highestLimit(limits: (number | null)[]): number | null {
  return limits.every((limit) => limit !== null) ? Math.max(...limits) : null;
}

function parseOneLimit(value: string, { isSignedInMph, mayBeDual }: RoadSetting): number | null {
  // Many countries give such roads a higher default, and Germany gives them none.
  if (mayBeDual && value.endsWith(':rural')) return null;

  const parts = FIGURE.exec(value.replace(ZONE_PREFIX, ''))?.groups;
  if (!parts) return NAMED_LIMITS.get(value.replace(/^uk:/, 'gb:')) ?? null;

  // A bare figure means km/h, but where signs are in mph the mapper has forgotten the unit.
  const isMph = parts.unit ? parts.unit === 'mph' : isSignedInMph;
  const kmh = Number(parts.figure) * (isMph ? KM_PER_MILE : 1);
  return kmh >= USABLE_KMH.min && kmh <= USABLE_KMH.max ? kmh : null;
}

function namedLimits(): Map<string, number> {
  const named: Record<string, number> = {
    none: NO_LIMIT,
    walk: WALKING_PACE_KMH,
    ...REGIONAL_IMPLICIT_LIMITS,
  };
  for (const [country, { implicit }] of Object.entries(COUNTRY_LIMITS)) {
    for (const [kind, kmh] of Object.entries(implicit)) named[`${country}:${kind}`] = kmh;
  }
  return new Map(Object.entries(named).map(([name, kmh]) => [name.toLowerCase(), kmh]));
}
