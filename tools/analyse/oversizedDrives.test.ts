import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { hugeScratchFile, scratchFile } from '../../apps/api/test/scratchFile.ts';
import { CAPPED_MEMORY, MEMORY_CAP_MB, peakMemoryMb } from '../memoryCap.ts';

const HEADER = 't,lat,lon,speed,heading,accuracy\n';
const START = 1_799_146_800_000;
const ROW = `${START},52.5,-1.5,10,90,5\n`;
const POINT = `<trkpt lat="52.5" lon="-1.5"><time>${START}</time></trkpt>`;

function analyseWithLittleMemory(file) {
  const drive = file.endsWith('.gpx') ? file : dirname(file);
  const args = [join(import.meta.dirname, 'main.ts'), drive];
  return spawnSync(process.execPath, args, {
    env: CAPPED_MEMORY,
    encoding: 'utf8',
    timeout: 50_000,
  }).stderr;
}

test.each(['gps.csv', 'drive.gpx'])('a %s of two gigabytes is refused', async (name) => {
  const output = analyseWithLittleMemory(await hugeScratchFile(name));

  expect(output).toContain('larger than the limit');
  expect(peakMemoryMb(output)).toBeLessThan(MEMORY_CAP_MB);
});

test.each([
  ['gps.csv', 'too many rows', () => HEADER + ROW.repeat(100_001), /more than the limit/],
  ['gps.csv', 'one endless cell', () => HEADER + '9'.repeat(80e6), /line 2/],
  ['gps.csv', 'endless empty cells', () => HEADER + ','.repeat(80e6), /line 2/],
  ['drive.gpx', 'too many points', () => `<gpx>${POINT.repeat(100_001)}`, /more than the limit/],
  ['drive.gpx', 'endless nesting', () => '<a>'.repeat(9e6), /not well-formed/],
  ['drive.gpx', 'one endless value', () => `<gpx creator="${'a'.repeat(29e6)}`, /not well-formed/],
])('a %s with %s is refused', async (name, _fault, content, cause) => {
  const output = analyseWithLittleMemory(scratchFile(name, content()));

  expect(output).toMatch(cause);
  expect(peakMemoryMb(output)).toBeLessThan(MEMORY_CAP_MB);
});
