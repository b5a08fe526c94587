import { parseConditional, parseLimit, partsOfLimit, type RoadSetting } from './parseLimit.ts';
import type { Exception, Limit } from './road.ts';
import { hasKeyStarting, IMPLICIT_VALUE, valuesOf, type Direction, type Tags } from './tags.ts';

/** A way's tags, as they are read for one direction. */
export interface Reading extends RoadSetting {
  tags: Tags;
  direction: Direction;
}

export type StandingLimit = Omit<Limit, 'exceptions'>;

/** Where mappers put an implicit value when they give no `maxspeed`. Other words are notes. */
const IMPLICIT_LIMIT_KEYS = ['maxspeed:type', 'source:maxspeed', 'zone:maxspeed', 'zone:traffic'];
/** A figure of one digit, such as the `5 mph` of a car park. */
const CRAWL = /^\d(?!\d)/;

/** These can give a car a higher limit than `maxspeed` does. */
const CAR_LIMIT_KEYS = ['maxspeed:motor_vehicle', 'maxspeed:motorcar', 'maxspeed:variable:max'];
/** The endings of keys whose limit holds at times that the map does not give. */
const AT_TIMES = ['seasonal:summer', 'summer', 'day', 'night'];

const VARIABLE_SIGN_KEYS = [
  'maxspeed:variable',
  'maxspeed:variable:lanes',
  'maxspeed:lanes:variable',
];
/** With these values of those keys, no sign shows more than `maxspeed`. */
const NEVER_RAISED = ['no', 'school_zone'];

/** The limit of the fastest lane, if the map has any under `key`. */
export function limitUnder(key: string, reading: Reading): StandingLimit | undefined {
  const { tags, direction } = reading;
  const usual = tags[`${key}:${direction}`] ?? tags[key];
  const lanes = tags[`${key}:lanes:${direction}`] ?? tags[`${key}:lanes`];
  const byLane = lanes?.split('|') ?? [];
  // A lane that is left empty has the usual limit, and without one its limit is unknown.
  return highestAmong(usual ? [usual, ...byLane.filter(Boolean)] : byLane, reading);
}

export function implicitLimit(reading: Reading): StandingLimit | undefined {
  // A sign overrides the default, and we are not told its figure.
  const isSigned = valuesOf(IMPLICIT_LIMIT_KEYS, reading).includes('sign');
  return isSigned ? { kmh: null, source: 'road' } : highestAmong(implicitValues(reading), reading);
}

export function implicitValues(reading: Reading): string[] {
  const values = valuesOf(['maxspeed', ...IMPLICIT_LIMIT_KEYS], reading);
  return values.filter((value) => IMPLICIT_VALUE.test(value));
}

export function exceptionsUnder(key: string, reading: Reading): Exception[] {
  // Few roads have any, and looking each key up would double the time of an import.
  if (!hasKeyStarting(`${key}:`, reading.tags)) return [];

  const valuesEnding = (ending: string): string[] =>
    valuesOf([key, `${key}:lanes`], reading, `:${ending}`);
  return [
    ...valuesEnding('conditional').flatMap((value) => parseConditional(value, reading)),
    ...AT_TIMES.flatMap((condition) =>
      valuesEnding(condition).map((value) => ({ kmh: parseLimit(value, reading), condition })),
    ),
  ];
}

/** A key in place of a condition is one that we cannot know, so its figure only raises the limit. */
export function exceptionsForCars(reading: Reading): Exception[] {
  const keys = CAR_LIMIT_KEYS.filter((key) => hasKeyStarting(key, reading.tags));
  const forCarsOnly = keys.flatMap((key) => {
    const limit = limitUnder(key, reading);
    const exceptions = exceptionsUnder(key, reading);
    return limit ? [{ kmh: limit.kmh, condition: key }, ...exceptions] : exceptions;
  });
  return [...exceptionsUnder('maxspeed', reading), ...forCarsOnly];
}

export function hasMappedLimit(reading: Reading): boolean {
  const parts = valuesOf(['maxspeed', 'maxspeed:lanes'], reading).flatMap(partsOfLimit);
  return (
    parts.some((part) => !CRAWL.test(part)) ||
    implicitValues(reading).length > 0 ||
    exceptionsForCars(reading).some(({ kmh }) => kmh !== null)
  );
}

/** Under variable signs, `maxspeed` may be just the figure that the mapper saw that day. */
export function signsMayShowMore(reading: Reading): boolean {
  if (valuesOf(['maxspeed:variable:max'], reading).length > 0) return false;
  return valuesOf(VARIABLE_SIGN_KEYS, reading)
    .flatMap((value) => value.split(/[;|]/))
    .some((reason) => !NEVER_RAISED.includes(reason));
}

function highestAmong(values: string[], reading: Reading): StandingLimit | undefined {
  if (values.length === 0) return undefined;
  const isLegal = values.every((value) => reading.implicitKmh(value) !== null);
  return { kmh: parseLimit(values.join(';'), reading), source: isLegal ? 'legal' : 'road' };
}
