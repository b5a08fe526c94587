import type { Position } from '@fleet/domain';
import { find as timeZonesAt } from 'geo-tz';
import { NO_LIMIT, type Law } from './countryLimits.ts';
import {
  highestOf,
  limitsNamed,
  limitsOfKind,
  topLimits,
  type LegalLimits,
} from './legalLimits.ts';
import { highestKmh } from './limitAt.ts';
import {
  exceptionsForCars,
  exceptionsUnder,
  hasMappedLimit,
  implicitLimit,
  implicitValues,
  limitUnder,
  signsMayShowMore,
  type Reading,
  type StandingLimit,
} from './mappedLimits.ts';
import type { Limit, Limits, RoadClass } from './road.ts';
import { isBeingBuilt, type Direction, type Tags } from './tags.ts';

interface Way {
  tags: Tags;
  roadClass: RoadClass;
  position: Position;
  laws: Law[];
  isSignedInMph: boolean;
}

const UNKNOWN: Limit = { kmh: null, source: 'road', exceptions: [] };

/** Each vehicle's limit in one direction: the map's where it gives one, and otherwise the law's. */
export function limitsGoing(direction: Direction, way: Way): Limits {
  const { tags, roadClass, position, laws, isSignedInMph } = way;
  // The tags of a road being built give the limit of the old road or of the works.
  if (isBeingBuilt(tags)) return { isMapped: false, car: UNKNOWN };

  const reading: Reading = {
    tags,
    direction,
    isSignedInMph,
    implicitKmh: (value) => limitsNamed(value, tags, laws)?.car ?? null,
  };
  const named = highestOf(implicitValues(reading).map((value) => limitsNamed(value, tags, laws)));
  const legal = named ?? limitsOfKind(tags, roadClass, laws);
  const top = topLimits(laws);

  const car = {
    ...(limitUnder('maxspeed', reading) ?? implicitLimit(reading) ?? legalCarLimit(legal)),
    exceptions: exceptionsForCars(reading),
  };
  const carKmh = highestKmh(car) ?? 0;
  const isCountryTop = carKmh >= (top?.car ?? NO_LIMIT);
  if (signsMayShowMore(reading) && !isCountryTop) return { isMapped: true, car: UNKNOWN };

  // A sign above the law's figure shows that the road may be of any faster kind.
  const byVehicle = legal && carKmh > legal.unsigned ? top : legal;
  const source = car.kmh === null || car.source === 'highest_legal' ? 'highest_legal' : 'legal';
  const van = ownLimit('maxspeed:goods', reading, { kmh: byVehicle?.van ?? NO_LIMIT, source });
  const truck = ownLimit('maxspeed:hgv', reading, { kmh: byVehicle?.truck ?? NO_LIMIT, source });
  const hasExceptions = [car, van, truck].some((limit) => limit?.exceptions.length);
  const timeZone = hasExceptions ? timeZonesAt(position.lat, position.lon)[0] : undefined;
  return { isMapped: hasMappedLimit(reading), car, van, truck, timeZone };
}

function legalCarLimit(legal: LegalLimits | null): StandingLimit {
  return legal ? { kmh: legal.car, source: legal.isEvident ? 'legal' : 'highest_legal' } : UNKNOWN;
}

/** Undefined where neither the map nor the law has a limit for this kind of vehicle. */
function ownLimit(key: string, reading: Reading, legal: StandingLimit): Limit | undefined {
  const standing = limitUnder(key, reading) ?? legal;
  const exceptions = exceptionsUnder(key, reading);
  return standing.kmh === NO_LIMIT && exceptions.length === 0
    ? undefined
    : { ...standing, exceptions };
}
