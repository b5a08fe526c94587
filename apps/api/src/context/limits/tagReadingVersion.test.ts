import { join } from 'node:path';
import { seededRandom } from '@fleet/drives';
import { test } from 'vitest';
import { expectKeptResults } from '../../../../../packages/domain/test/expectKeptResults.ts';
import { TAG_READING_VERSION } from './limitRules.ts';
import { ROAD_CLASSES } from './road.ts';
import { roadFromTags } from './roadFromTags.ts';

const PLACES = {
  FR: { lat: 47, lon: 2 },
  DE: { lat: 51, lon: 10 },
  GB: { lat: 52.4, lon: -1.5 },
  US: { lat: 40, lon: -100 },
};

const FIGURES = ['9', '10', '50', '130', '200', '201', '5 mph', '30mph', '62.5 km/h', '80 kph'];
const WORDS = ['none', 'walk', 'signals', '50; 70', '50;fast'];
const IMPLICIT = ['DE:rural', 'FR:urban', 'UK:nsl_single', 'BE-VLG:rural', 'DE:zone:30', 'FR:30'];
const CONDITIONAL = ['30 @ wet', '110 @ (Mo-Fr 06:00-19:00; Sa)', '30 @ (Su; 120 @ dry'];

const VALUES_BY_KEY = {
  highway: [...ROAD_CLASSES.map(({ highway }) => highway).sort(), 'construction', 'footway'],
  construction: ['trunk'],
  area: ['yes'],
  oneway: ['yes', 'true', '1', '-1', 'no', 'reversible'],
  junction: ['roundabout'],
  access: ['private'],
  lit: ['yes', '24/7', 'no'],
  sidewalk: ['both', 'no'],
  ref: ['D 7'],
  lanes: ['3', '4'],
  'lanes:forward': ['1', '2'],
  'lanes:backward': ['2'],
  motorroad: ['yes'],
  expressway: ['yes'],
  dual_carriageway: ['yes'],
  maxspeed: [...FIGURES, ...WORDS, ...IMPLICIT],
  'maxspeed:type': [...IMPLICIT, 'sign'],
  'source:maxspeed': ['FR:rural', 'survey'],
  'zone:maxspeed': ['DE:30'],
  'zone:traffic': ['DE:urban'],
  'maxspeed:forward': ['70'],
  'maxspeed:backward': ['110'],
  'maxspeed:lanes': ['110|90', '|30'],
  'maxspeed:lanes:forward': ['120|80'],
  'maxspeed:hgv': ['60', 'signals'],
  'maxspeed:goods': ['70'],
  'maxspeed:motorcar': ['110'],
  'maxspeed:motor_vehicle': ['110'],
  'maxspeed:conditional': CONDITIONAL,
  'maxspeed:hgv:conditional': CONDITIONAL,
  'maxspeed:forward:conditional': CONDITIONAL,
  'maxspeed:seasonal:summer': ['120'],
  'maxspeed:summer': ['120'],
  'maxspeed:day': ['120'],
  'maxspeed:night': ['120'],
  'maxspeed:variable': ['yes', 'no', 'school_zone'],
  'maxspeed:variable:lanes': ['no|yes'],
  'maxspeed:lanes:variable': ['yes'],
  'maxspeed:variable:max': ['120'],
};
const TAGS = Object.entries(VALUES_BY_KEY).flatMap(([key, values]) =>
  values.map((value) => ({ [key]: value })),
);

/** Each tag by itself, on a street, beside a limit that it may change, and among others in each country. */
function variedWays() {
  const random = seededRandom(1);
  const anyOf = (items) => items[Math.floor(random.between(0, items.length))];
  return TAGS.flatMap((tag) => [
    { country: 'FR', tags: tag },
    { country: 'FR', tags: { highway: 'residential', ...tag } },
    { country: 'DE', tags: { 'source:maxspeed': 'DE:rural', ...tag } },
    ...Object.keys(PLACES).map((country) => ({
      country,
      tags: { maxspeed: anyOf(VALUES_BY_KEY.maxspeed), ...anyOf(TAGS), ...anyOf(TAGS), ...tag },
    })),
  ]);
}

function readingOf({ country, tags }) {
  const road = roadFromTags({ highway: 'primary', ...tags }, PLACES[country]);
  if (!road) return 'no road';
  return [road.roadClass.highway, inWords(road.forward), inWords(road.backward)].join(', ');
}

function inWords(limits) {
  if (!limits) return 'closed';
  const byVehicle = [limits.car, limits.van, limits.truck].map(limitInWords).join('/');
  return `${limits.isMapped ? 'mapped' : 'unmapped'} ${byVehicle}`;
}

function limitInWords(limit) {
  if (!limit) return '-';
  const figure = ({ kmh }) => (kmh === null ? '?' : Number(kmh.toFixed(2)));
  const exceptions = limit.exceptions.map((each) => `${figure(each)} @ ${each.condition}`);
  return [`${figure(limit)} ${limit.source}`, ...exceptions].join('; ');
}

test('the reading of tags changes only with TAG_READING_VERSION', async () => {
  const lines = variedWays().map(
    (way) => `${way.country} ${JSON.stringify(way.tags)}: ${readingOf(way)}`,
  );

  await expectKeptResults(lines, {
    name: 'TAG_READING_VERSION',
    number: TAG_READING_VERSION,
    folder: join(import.meta.dirname, '../../../test/tagReadings'),
  });
});
