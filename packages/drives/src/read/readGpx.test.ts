import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { damaged } from '../../test/damaged.ts';
import { folderWith } from '../../test/folderWith.ts';
import { readDrive } from './readDrive.ts';

const t = Date.parse('2027-01-05T11:00:00Z');
const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="1" lon="1"><time>2020-01-01T00:00:00Z</time></wpt>
  <trk><trkseg>
    <trkpt lat="52.5" lon="-1.5"><time>2027-01-05T11:00:00Z</time><speed>13.5</speed><course>90</course></trkpt>
  </trkseg><trkseg>
    <trkpt lat="52.25" lon="-1.25"><time>2027-01-05T11:00:01Z</time></trkpt>
  </trkseg></trk>
</gpx>`;
const FIXES = [
  { t, lat: 52.5, lon: -1.5, speedMps: 13.5, headingDeg: 90, accuracyM: null },
  { t: t + 1000, lat: 52.25, lon: -1.25, speedMps: null, headingDeg: null, accuracyM: null },
];
const read = (text) => readDrive(join(folderWith({ 'drive.GPX': text }), 'drive.GPX'));

test('the points of every segment are read, and waypoints are not', async () => {
  expect((await read(GPX)).gps).toEqual(FIXES);
});

test.each([
  [
    "the speed in a maker's extension",
    GPX.replace('<speed>13.5</speed>', '<extensions><tpx:speed>13.5</tpx:speed></extensions>'),
  ],
  ['times with no zone', GPX.replaceAll('Z<', '<')],
  ['a byte order mark', `\uFEFF${GPX}`],
])('a track with %s reads the same', async (_form, text) => {
  expect((await read(text)).gps).toEqual(FIXES);
});

test.each([
  [', line 7: time is empty', GPX.replace('<time>2027-01-05T11:00:01Z</time>', '')],
  [', line 5: lat is "north", but must be a number', GPX.replace('52.5', 'north')],
  [', line 8: not well-formed', GPX.replace('</trk>', '</track>')],
  [', line 1: not well-formed', '<a>'.repeat(100_000)],
  [': no track points', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
])('a track that cannot be used is refused: drive.GPX%s', async (message, text) => {
  await expect(read(text)).rejects.toThrow(`drive.GPX${message}`);
});

test('a damaged track gives sound fixes or a refusal that names the file', async () => {
  await fc.assert(
    fc.asyncProperty(damaged(GPX), (text) =>
      read(text).then(
        ({ gps }) => void expect(gps.flatMap(Object.values)).not.toContainEqual(NaN),
        (error) => void expect(error.message).toContain('drive.GPX'),
      ),
    ),
  );
});
