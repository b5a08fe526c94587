import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  ACTIVITY_TYPES,
  type ActivityReading,
  type GpsFix,
  type Samples,
  type ScreenState,
} from '@fleet/domain';
import { DriveFileError, MOST_ROWS } from './driveFile.ts';
import { readAccel, type ReadOptions } from './readAccel.ts';
import { readTable } from './readTable.ts';
import type { Row } from './Row.ts';

export async function readFolder(folder: string, options: ReadOptions): Promise<Samples> {
  const gpsFile = join(folder, 'gps.csv');
  if (!existsSync(gpsFile))
    throw new DriveFileError({ file: gpsFile }, 'no such file, and a drive folder needs one');
  return {
    gps: await readRows(gpsFile, ['t', 'lat', 'lon', 'speed', 'heading', 'accuracy'], toFix),
    accel: await readAccel(join(folder, 'accel.csv'), options),
    screen: await readRows(join(folder, 'screen.csv'), ['t', 'unlocked', 'inCall'], toScreenState),
    activity: await readRows(join(folder, 'activity.csv'), ['t', 'type', 'confidence'], toActivity),
  };
}

async function readRows<Sample>(
  file: string,
  columns: string[],
  toSample: (row: Row) => Sample,
): Promise<Sample[]> {
  const samples: Sample[] = [];
  if (!existsSync(file)) return samples;
  await readTable({ file, columns, mostRows: MOST_ROWS }, (row) => samples.push(toSample(row)));
  return samples;
}

function toFix(row: Row): GpsFix {
  return {
    t: row.time('t'),
    lat: row.numberWithin('lat', -90, 90),
    lon: row.numberWithin('lon', -180, 180),
    speedMps: row.numberOrUnknown('speed'),
    headingDeg: row.numberOrUnknown('heading'),
    accuracyM: row.numberOrUnknown('accuracy'),
  };
}

function toScreenState(row: Row): ScreenState {
  return {
    t: row.time('t'),
    unlocked: row.flagOrUnknown('unlocked'),
    inCall: row.flagOrUnknown('inCall') ?? false,
    audioRoute: 'unknown',
  };
}

function toActivity(row: Row): ActivityReading {
  return {
    t: row.time('t'),
    type: row.choice('type', ACTIVITY_TYPES),
    confidence: row.numberOrUnknown('confidence') ?? 0,
  };
}
