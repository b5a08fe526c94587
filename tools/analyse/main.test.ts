import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { aRoad, extractOf } from '../../apps/api/test/madeUpRoads.ts';
import { scratchFile } from '../../apps/api/test/scratchFile.ts';
import { folderWith } from '../../packages/drives/test/folderWith.ts';

const { gps } = aDrive({ startAt: Date.parse('2027-01-05T11:00:00Z'), hasBends: false })
  .cruise({ kmh: 72, minutes: 2 })
  .brake({ g: 0.45, seconds: 3 })
  .cruise({ kmh: 72, minutes: 2 })
  .tunnel({ minutes: 1 })
  .cruise({ kmh: 72, minutes: 5 })
  .samples();

function folderOf(fixes, otherFiles = {}) {
  const rows = fixes.map((fix) => [
    fix.t,
    fix.lat,
    fix.lon,
    fix.speedMps,
    fix.headingDeg,
    fix.accuracyM,
  ]);
  return folderWith({
    'gps.csv': ['t,lat,lon,speed,heading,accuracy', ...rows].join('\n'),
    ...otherFiles,
  });
}

function analyse(...args) {
  return spawnSync(process.execPath, [join(import.meta.dirname, 'main.ts'), ...args], {
    encoding: 'utf8',
  });
}

test('--json prints one line a drive', () => {
  const { stdout } = analyse('--json', folderOf(gps), folderOf(gps.slice(0, 100)));

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { distanceKm: expect.closeTo(11.8, 1), events: [{ type: 'harsh_brake', intensity: 'medium' }] },
    { events: [], safetyScore: 10 },
  ]);
});

test('the account gives each event its time, speed, peak and cost', () => {
  const { stdout } = analyse('--time-zone', 'Europe/Paris', folderOf(gps));

  expect(stdout).toMatch(
    /12:02:01 +Harsh braking +medium +6\d km\/h +0\.4\d+ g +[\d.]+ s +8\.5 points/,
  );
});

test('the account gives the smooth distance', () => {
  expect(analyse(folderOf(gps)).stdout).toMatch(/Smooth distance: 91\.\d%, or 10\.8 of 11\.8 km/);
});

test('the account says what was not measured', () => {
  const { stdout } = analyse(folderOf(gps));

  expect(stdout).toMatch(
    /Not measured\n +Harsh driving, for 10\.\d%.*\n +11:04:0\d to 11:05:0\d\n +Speeding.*\n +Distraction/,
  );
});

const spoofed = gps.map((fix, second) =>
  second < 30 || (second >= 300 && second < 480) ? { ...fix, lat: fix.lat + 1 } : fix,
);

test('the account explains the fixes that it left out, also at the start', () => {
  expect(analyse(folderOf(spoofed)).stdout).toContain(
    'Left out\n' +
      '  11:00:00 to 11:00:29: 30 GPS fixes, where the vehicle could not have been\n' +
      '  11:05:58 to 11:08:59: 182 GPS fixes, where the vehicle could not have been\n',
  );
});

test('the account lists driving that may be spoofed as not measured', () => {
  expect(analyse(folderOf(spoofed)).stdout).toMatch(/for 100\.0%.*\n +11:00:30 to 11:10:0\d\n/);
});

test.each([
  ['ferry', { route: 'ferry' }, 3000, /11:0.* to 11:.*: 7\.\d km on a ferry/],
  ['railway', { railway: 'rail' }, 0, /The whole trip: on a train/],
])('--map explains what followed a %s', (_line, tags, fromM, explanation) => {
  const northEast = (...metres) => metres.map((each) => [each, each]);
  const ways = [
    aRoad('primary', null, northEast(-100, fromM)),
    { tags, spots: northEast(fromM, 9000) },
  ];
  const map = scratchFile('map.osm.pbf', extractOf(ways, gps[0]));

  expect(analyse('--map', map, folderOf(gps)).stdout).toMatch(explanation);
});

test('--limit judges speeding', () => {
  expect(analyse('--limit', '50', folderOf(gps)).stdout).toMatch(
    /Speeding +high +72 km\/h +limit 50/,
  );
});

test('--plot marks the events', () => {
  const folder = folderOf(gps);
  analyse('--plot', join(folder, 'plot.svg'), folder);
  const svg = readFileSync(join(folder, 'plot.svg'), 'utf8');

  expect(svg).toContain('<title>11:02:01, Harsh braking, medium');
  expect(svg).not.toContain('NaN');
});

test("a fix dated 1,024 weeks back does not change the trip's date", () => {
  const misdated = { ...gps[0], t: gps[0].t - 1024 * 7 * 86_400_000 };

  expect(JSON.parse(analyse('--json', folderOf([misdated, ...gps])).stdout).startAt).toBe(
    '2027-01-05T11:00:00.000Z',
  );
});

test('a drive that cannot be used gets one line, and the next is still explained', () => {
  const broken = folderOf([{ ...gps[0], lat: 'north' }]);

  expect(analyse(broken, folderOf(gps))).toMatchObject({
    status: 1,
    stderr: `${join(broken, 'gps.csv')}, line 2: lat is "north", but must be a number\n`,
    stdout: expect.stringContaining('Harsh braking'),
  });
});

test('a drive of more than eight hours is refused', () => {
  const evening = gps.map((fix) => ({ ...fix, t: fix.t + 9 * HOUR_MS }));

  expect(analyse(folderOf([...gps, ...evening])).stderr).toContain('the limit of 8 hours');
});

test('with no drive it shows how it is used', () => {
  expect(analyse()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});

test('--no-speeding says why speeding has no score', () => {
  const { stdout } = analyse('--limit', '50', '--no-speeding', folderOf(gps));

  expect(stdout).toContain('Speeding: switched off');
});

test('--hands-only says that it needs an accelerometer', () => {
  const folder = folderOf(gps, { 'screen.csv': `t,unlocked,inCall\n${gps[0].t},true,false` });

  expect(analyse('--hands-only', folder).stdout).toContain('Distraction: only an accelerometer');
});

test('--iphone takes the late lock off the time unlocked', () => {
  const states = [`${gps[0].t},0,0`, `${gps[30].t},1,0`, `${gps[60].t},0,0`];
  const folder = folderOf(gps, { 'screen.csv': ['t,unlocked,inCall', ...states].join('\n') });

  expect(analyse('--iphone', folder).stdout).toContain('0.3 min of phone use');
});

test('--motorcycle finds a bend that the leaning phone did not feel', () => {
  const ride = aDrive({ leans: true }).cruise({ kmh: 70, minutes: 1 }).turn({ g: 0.4, seconds: 4 });
  const { gps: fixes, accel } = ride.stop().samples();
  const readings = accel.t.map((t, row) => [t, accel.x[row], accel.y[row], accel.z[row]]);
  const folder = folderOf(fixes, { 'accel.csv': ['t,x,y,z', ...readings].join('\n') });

  const { events } = JSON.parse(analyse('--json', '--motorcycle', folder).stdout);

  expect(events).toMatchObject([{ type: 'harsh_turn' }]);
});
