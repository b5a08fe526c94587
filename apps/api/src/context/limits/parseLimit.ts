import { mph, NO_LIMIT, WALKING_PACE_KMH } from './countryLimits.ts';
import { COUNTRY_TABLE, implicitValuesOf } from './countryTable.ts';

/** A tenth of a lower limit is less than GPS can measure, and a higher one is a mapper's slip. */
const USABLE_KMH = { min: 10, max: 200 };

const FIGURE = /^(?<figure>\d+(?:\.\d+)?) ?(?<unit>mph|km\/h|kmh|kph)?$/;
/** `DE:zone30`, `DE:zone:30` and `DE:30`. */
const ZONE_PREFIX = /^[a-z]{2}(?:-[a-z]+)?:(?:zone:?)?(?=\d)/;
/** Many countries give a dual carriageway a higher default than these, and Germany gives it none. */
const SINGLE_CARRIAGEWAY_DEFAULT = /:(?:rural|nsl_single)$/;

const NAMED_LIMITS = new Map<string, number | null>([
  ['none', NO_LIMIT],
  ['walk', WALKING_PACE_KMH],
  ...Object.keys(COUNTRY_TABLE)
    .flatMap(implicitValuesOf)
    .map(([name, kmh]): [string, number | null] => [name.toLowerCase(), kmh]),
]);

/** What a limit's value leaves unsaid. */
export interface RoadSetting {
  isSignedInMph: boolean;
  /** Half of a dual carriageway, perhaps, or a road that the law may treat as one. */
  mayBeDual: boolean;
}

/** Reads an OpenStreetMap `maxspeed` value, in km/h. A list, or one value a lane, gives its highest. */
export function parseLimit(value: string, setting: RoadSetting): number | null {
  return highestLimit(partsOfLimit(value).map((part) => parseOneLimit(part, setting)));
}

export function partsOfLimit(value: string): string[] {
  return value.split(/[;|]/).map((part) => part.trim().toLowerCase());
}

/** An unknown limit could be the highest, so it makes the answer unknown. */
export function highestLimit(limits: (number | null)[]): number | null {
  return limits.every((limit) => limit !== null) ? Math.max(...limits) : null;
}

function parseOneLimit(value: string, { isSignedInMph, mayBeDual }: RoadSetting): number | null {
  if (mayBeDual && SINGLE_CARRIAGEWAY_DEFAULT.test(value)) return null;

  const parts = FIGURE.exec(value.replace(ZONE_PREFIX, ''))?.groups;
  if (!parts) return NAMED_LIMITS.get(value.replace(/^uk:/, 'gb:')) ?? null;

  // A bare figure means km/h, but where signs are in mph the mapper has forgotten the unit.
  const isMph = parts.unit ? parts.unit === 'mph' : isSignedInMph;
  const kmh = isMph ? mph(Number(parts.figure)) : Number(parts.figure);
  return kmh >= USABLE_KMH.min && kmh <= USABLE_KMH.max ? kmh : null;
}
