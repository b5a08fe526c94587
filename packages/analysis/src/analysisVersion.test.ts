import { hash } from 'node:crypto';
import { join } from 'node:path';
import { EVENT_TYPES, INTENSITIES } from '@fleet/domain';
import { aCommute, seededRandom } from '@fleet/drives';
import { expect, test } from 'vitest';
import { expectKeptResults } from '../../domain/test/expectKeptResults.ts';
import { analyseDrive, onRoadsOf } from '../test/analyseDrive.ts';
import { anEventfulDrive, SENSOR_FAULTS } from '../test/variedDrives.ts';
import { ANALYSIS_VERSION } from './analyseTrip.ts';

const RULES = [
  { distractionRule: 'any_use', speedingRule: 'scored' },
  { distractionRule: 'hands_only', speedingRule: 'scored' },
  { distractionRule: 'hands_only', speedingRule: 'off' },
];
const LIMITS = [
  { kmh: 50, source: 'road' },
  { kmh: 60, source: 'road' },
  { kmh: 80, source: 'road' },
  { kmh: 90, source: 'highest_legal' },
  null,
  { kmh: 100, source: 'road' },
  { kmh: Infinity, source: 'road' },
];
const FIXES_PER_ROAD = 100;

const trips = Object.keys(SENSOR_FAULTS)
  .flatMap((fault) => RULES.map((rules) => ({ fault, rules })))
  .map(({ fault, rules }, seed) => {
    const drive = anEventfulDrive(seed);
    const spoilt = SENSOR_FAULTS[fault](drive.samples(), seededRandom(seed));
    const limitAt = (_point, index) =>
      LIMITS[(seed + Math.floor(index / FIXES_PER_ROAD)) % LIMITS.length];
    return {
      name: `Drive ${seed}, with ${fault}`,
      ...analyseDrive(drive, { ...spoilt, rules, limitAt }),
    };
  });

/** Scores stop at zero, which only a drive with few incidents stays above. */
const calmTrips = [1, 2, 3].map((seed) => ({
  name: `Commute ${seed}`,
  ...analyseDrive(aCommute({ seed }), onRoadsOf(90)),
}));

/** Rounded, since machines differ in the last digits of a sine. */
function valuesOf(result) {
  if (typeof result === 'number') return String(Number(result.toFixed(4)));
  if (typeof result !== 'object' || result === null) return String(result);
  return Object.values(result).map(valuesOf).join(' ');
}

const digest = (result) => hash('sha256', valuesOf(result)).slice(0, 6);

test('results change only with ANALYSIS_VERSION', async () => {
  const lines = [...trips, ...calmTrips].flatMap(
    ({ name, events, routePolyline, speedChart, ...trip }) => [
      `${name}: ${valuesOf(trip)} route ${digest(routePolyline)} speeds ${digest(speedChart)}`,
      ...events.map(({ trace, ...event }) => `  ${valuesOf(event)} trace ${digest(trace)}`),
    ],
  );

  await expectKeptResults(lines, {
    name: 'ANALYSIS_VERSION',
    number: ANALYSIS_VERSION,
    folder: join(import.meta.dirname, '../test/results'),
  });
});

test.each(EVENT_TYPES)('the kept results hold %s at every intensity', (type) => {
  const events = trips.flatMap((trip) => trip.events).filter((event) => event.type === type);

  expect(new Set(events.map((event) => event.intensity))).toEqual(new Set(INTENSITIES));
});
