import type { Limits } from './road.ts';
import { highestLimit, parseLimit, partsOfLimit, type RoadSetting } from './parseLimit.ts';
import {
  isBeingBuilt,
  mentions,
  valuesOf,
  withDirection,
  type Direction,
  type Tags,
} from './tags.ts';

type Setting = RoadSetting & { countryTopKmh: number };

/** Where mappers put an implicit value such as `DE:urban` when they give no `maxspeed`. */
const IMPLICIT_LIMIT_KEYS = ['maxspeed:type', 'source:maxspeed', 'zone:maxspeed'];
/** Those keys also hold words such as "survey", which say nothing of the figure. */
const IMPLICIT_VALUE = /^[a-z]{2}(?:-[a-z]+)?:/i;
/** A figure of one digit, such as the `5 mph` of a car park. */
const CRAWL = /^\d(?!\d)/;
/**
 * The `@ (Mo-Fr 06:00-19:00; Sa)` or `@ wet` after each value of a conditional limit. A malformed
 * one could hide another value, so it is left in, which makes the limit unknown.
 */
const CONDITION = /@(?:\([^)@]*\)|[^;@(])*(?=;|$)/g;

/** These can give a car a higher limit than `maxspeed` does. */
const CAR_LIMIT_KEYS = ['maxspeed:motorcar', 'maxspeed:motor_vehicle', 'maxspeed:variable:max'];
/** The endings of keys whose limit holds only at times. */
const AT_TIMES = ['conditional', 'seasonal:summer', 'summer', 'day', 'night'];

const VARIABLE_SIGN_KEYS = [
  'maxspeed:variable',
  'maxspeed:variable:lanes',
  'maxspeed:lanes:variable',
];
/** With these values of those keys, no sign shows more than `maxspeed`. */
const NEVER_RAISED = ['no', 'school_zone'];

const UNMAPPED: Limits = { isMapped: false, car: null, truck: null };
const IN_DOUBT: Limits = { isMapped: true, car: null, truck: null };

export function limitsGoing(direction: Direction, tags: Tags, setting: Setting): Limits {
  // The tags of a road being built give the limit of the old road or of the works.
  if (!mentions('maxspeed', tags) || isBeingBuilt(tags)) return UNMAPPED;

  /** The limit under `key` at its highest: at any time, in any weather, in any lane. */
  function limitUnder(key: string, otherwise: number | null): number | null {
    const valueOf = (kind: string): string | undefined =>
      tags[`${kind}:${direction}`] ?? tags[kind];
    const read = (value: string | undefined, absent: number | null): number | null =>
      value ? parseLimit(value, setting) : absent;

    const usual = read(valueOf(key), otherwise);
    const byLane = (valueOf(`${key}:lanes`) ?? '').split('|').map((lane) => read(lane, usual));
    const standing = usual === null ? byLane : [usual, ...byLane];
    const atTimes = valuesAtTimes(key, direction, tags).map((value) => parseLimit(value, setting));
    return highestLimit([...standing, ...atTimes]);
  }

  const general = limitUnder('maxspeed', implicitLimit(direction, tags, setting));
  const forCars = CAR_LIMIT_KEYS.filter((key) => mentions(key, tags));
  const car = highestLimit([general, ...forCars.map((key) => limitUnder(key, general))]);
  const isCountryTop = car !== null && car >= setting.countryTopKmh;
  if (signsMayShowMore(direction, tags) && !isCountryTop) return IN_DOUBT;
  const isMapped = car !== null || hasMappedLimit(direction, tags);
  return { isMapped, car, truck: limitUnder('maxspeed:hgv', car) };
}

/** The values under `key` that hold only at times, without their conditions. */
function valuesAtTimes(key: string, direction: Direction, tags: Tags): string[] {
  return withDirection([key, `${key}:lanes`], direction)
    .flatMap((kind) => AT_TIMES.flatMap((ending) => tags[`${kind}:${ending}`] ?? []))
    .map((value) => value.replace(CONDITION, ''));
}

function hasMappedLimit(direction: Direction, tags: Tags): boolean {
  const values = ['maxspeed', ...CAR_LIMIT_KEYS].flatMap((key) => [
    ...valuesOf([key, `${key}:lanes`], direction, tags),
    ...valuesAtTimes(key, direction, tags),
  ]);
  return (
    values.flatMap(partsOfLimit).some((part) => !CRAWL.test(part)) ||
    valuesOf(IMPLICIT_LIMIT_KEYS, direction, tags).some((value) => IMPLICIT_VALUE.test(value))
  );
}

/** Under variable signs, `maxspeed` may be just the figure that the mapper saw that day. */
function signsMayShowMore(direction: Direction, tags: Tags): boolean {
  if (valuesOf(['maxspeed:variable:max'], direction, tags).length > 0) return false;
  return valuesOf(VARIABLE_SIGN_KEYS, direction, tags)
    .flatMap((value) => value.split(/[;|]/))
    .some((reason) => !NEVER_RAISED.includes(reason));
}

function implicitLimit(direction: Direction, tags: Tags, setting: RoadSetting): number | null {
  const values = valuesOf(IMPLICIT_LIMIT_KEYS, direction, tags);
  // A sign overrides the default, and we are not told its figure.
  if (values.includes('sign')) return null;
  const limits = values
    .filter((value) => IMPLICIT_VALUE.test(value))
    .map((value) => parseLimit(value, setting));
  return limits.length > 0 ? highestLimit(limits) : null;
}
