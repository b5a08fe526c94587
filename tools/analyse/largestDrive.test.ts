import { spawnSync } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS, METRES_PER_DEGREE, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { folderWith } from '../../packages/drives/test/folderWith.ts';
import { CAPPED_MEMORY, MEMORY_CAP_MB, peakMemoryMb } from '../memoryCap.ts';

const START = Date.parse('2027-01-05T08:00:00Z');
const SPEED_MPS = 20;
const ROWS_A_WRITE = 10_000;

/** Spreads the rows over eight hours. */
function appendRows(file, count, cellsAt) {
  for (let first = 0; first < count; first += ROWS_A_WRITE) {
    const rows = Array.from({ length: ROWS_A_WRITE }, (_row, index) => {
      const ms = Math.floor(((first + index) * 8 * HOUR_MS) / count);
      return `${START + ms},${cellsAt(ms / SECOND_MS)}\n`;
    });
    appendFileSync(file, rows.join(''));
  }
}

function aDriveAtEveryLimit() {
  const folder = folderWith({
    'gps.csv': 't,lat,lon,speed,heading,accuracy\n',
    'accel.csv': 't,x,y,z\n',
    'screen.csv': 't,unlocked,inCall\n',
    'activity.csv': 't,type,confidence\n',
  });
  const fixAt = (seconds) => `${(seconds * SPEED_MPS) / METRES_PER_DEGREE},0,${SPEED_MPS},0,5`;
  appendRows(join(folder, 'gps.csv'), 100_000, fixAt);
  appendRows(join(folder, 'accel.csv'), 5_000_000, () => '.1,.1,9.8');
  appendRows(join(folder, 'screen.csv'), 100_000, () => '0,0');
  appendRows(join(folder, 'activity.csv'), 100_000, () => 'driving,90');
  return folder;
}

test('the largest drive is explained within the memory cap', { timeout: 5 * MINUTE_MS }, () => {
  // Through npm, since its script limits the space in which Node lets garbage pile up.
  const { stdout, stderr } = spawnSync(
    'npm',
    ['run', '-s', 'analyse', '--', aDriveAtEveryLimit()],
    { env: { ...process.env, ...CAPPED_MEMORY }, encoding: 'utf8' },
  );

  expect(stdout).toContain('576.0 km in 480 min');
  expect(peakMemoryMb(stderr)).toBeLessThan(MEMORY_CAP_MB);
});
