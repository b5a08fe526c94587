import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { damaged } from '../../test/damaged.ts';
import { folderWith } from '../../test/folderWith.ts';
import { readDrive } from './readDrive.ts';

const t = 1_799_146_800_000;
const GPS = `t,lat,lon,speed,heading,accuracy
1799146801000,52.5,-1.5,13.5,90,4
1799146800000,52.25,-1.25,-1,,5
`;
const FIXES = [
  { t: t + 1000, lat: 52.5, lon: -1.5, speedMps: 13.5, headingDeg: 90, accuracyM: 4 },
  { t, lat: 52.25, lon: -1.25, speedMps: null, headingDeg: null, accuracyM: 5 },
];
const read = (files, options) => readDrive(folderWith({ 'gps.csv': GPS, ...files }), options);

test('fixes keep the order of their rows, and an empty cell or -1 is unknown', async () => {
  expect((await read()).gps).toEqual(FIXES);
});

test('the other three files are read where they exist', async () => {
  const samples = await read({
    'accel.csv': `t,x,y,z\n${t},-1,2e-3,9.8`,
    'screen.csv': `t,unlocked,inCall\n${t},TRUE,0\n${t},-1,1`,
    'activity.csv': `t,type,confidence\n${t},Driving,70`,
  });

  expect(samples).toMatchObject({
    accel: { t: [t], x: [-1], y: [0.002], z: [9.8] },
    screen: [
      { unlocked: true, inCall: false },
      { unlocked: null, inCall: true },
    ],
    activity: [{ t, type: 'driving', confidence: 70 }],
  });
});

test.each([
  ['a byte order mark and Windows line ends', `\uFEFF${GPS.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', GPS.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', GPS.replaceAll(',', '\t')],
  ['capitals and spaces', GPS.toUpperCase().replaceAll(',', ', ')],
  ['quotes', GPS.replaceAll(/[^,\n]+/g, '"$&"')],
  ['a title', `Van 7, "Tuesday"\n\n${GPS}`],
  ['empty rows', GPS.replaceAll('\n', '\n\n,,,,,\n')],
  ['another column', GPS.replaceAll(/^(?=.)/gm, 'note,')],
  ['grouped digits', GPS.replace('1799146800000', '"1,799,146,800,000"')],
  ['a whole time in exponent form', GPS.replace('1799146800000', '1.799146800000E+12')],
  ['a time as Java prints it', GPS.replace('1799146800000', '1.7991468E12')],
  ['a time written out', GPS.replace('1799146800000', '2027-01-05 12:00:00+01:00')],
])('a file with %s reads the same', async (_form, text) => {
  expect((await read({ 'gps.csv': text })).gps).toEqual(FIXES);
});

test.each([
  ['line 1: no header found', ''],
  ['line 1: the header lacks lon', GPS.replace('lon', 'lng')],
  ['line 1: the header has speed twice', GPS.replace('accuracy', 'accuracy,speed')],
  ['line 3: lat is "north", but must be a number', GPS.replace('52.25', 'north')],
  ['line 5: lat is empty', `Title\n\n${GPS.replace('52.25', '')}`],
  ['line 2: lat is "525", but must be from -90 to 90', GPS.replace('52.5', '525')],
  ['line 2: t is "1799146801", but must be Unix milliseconds', GPS.replace('801000', '801')],
  [
    'line 2: t is "1.79915E+12", but must be Unix milliseconds in full',
    GPS.replace('1799146801000', '1.79915E+12'),
  ],
  ['line 2: the header has 6 cells, but this row has 9', GPS.replaceAll('.', ',')],
  ['line 3: the header has 6 cells, but this row has 3', GPS.slice(0, -8)],
])('a file that cannot be used is refused: gps.csv, %s', async (message, text) => {
  await expect(read({ 'gps.csv': text })).rejects.toThrow(`gps.csv, ${message}`);
});

test('accelerometer readings in g are refused', async () => {
  await expect(read({ 'accel.csv': `t,x,y,z\n${t},0,0,1` })).rejects.toThrow(
    'must be in m/s² with gravity included',
  );
});

describe('an accelerometer faster than 10 Hz', () => {
  const ACCEL = `t,x,y,z\n${t},1,0,9\n${t + 40},2,0,10\n${t + 80},6,3,11\n${t + 120},5,0,9`;

  test('keeps every reading', async () => {
    expect((await read({ 'accel.csv': ACCEL })).accel.x).toEqual([1, 2, 6, 5]);
  });

  test('can be read as one mean for each tenth of a second', async () => {
    const { accel } = await read({ 'accel.csv': ACCEL }, { accelMeansOnly: true });

    expect(accel).toEqual({ t: [t, t + 120], x: [3, 5], y: [1, 0], z: [10, 9] });
  });

  test('is refused when its rows are too jumbled for means to save memory', async () => {
    const jumbled = `t,x,y,z\n${`${t},0,0,9\n${t + 100},0,0,9\n`.repeat(450_001)}`;

    await expect(read({ 'accel.csv': jumbled }, { accelMeansOnly: true })).rejects.toThrow(
      'not in time order',
    );
  });
});

test('speeds in km/h are refused', async () => {
  const rows = Array.from({ length: 100 }, (_row, second) => [
    t + second * 1000,
    52 + second * 0.0001,
    0,
    40,
    0,
    5,
  ]);

  await expect(
    read({ 'gps.csv': ['t,lat,lon,speed,heading,accuracy', ...rows].join('\n') }),
  ).rejects.toThrow('must be in m/s');
});

test('a folder with no gps.csv is refused', async () => {
  await expect(readDrive(folderWith({}))).rejects.toThrow('gps.csv: no such file');
});

test('an oversized file is refused unread', async () => {
  const folder = folderWith({ 'gps.csv': GPS });
  truncateSync(join(folder, 'gps.csv'), 301_000_000);

  await expect(readDrive(folder)).rejects.toThrow('gps.csv: larger than the limit of 300 MB');
});

test('a damaged file gives sound fixes or a refusal that names its line', async () => {
  await fc.assert(
    fc.asyncProperty(damaged(GPS), (text) =>
      read({ 'gps.csv': text }).then(
        ({ gps }) => void expect(gps.flatMap(Object.values)).not.toContainEqual(NaN),
        (error) => void expect(error.message).toMatch(/gps\.csv, line \d+: /),
      ),
    ),
  );
});
