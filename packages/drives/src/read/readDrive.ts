import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ACTIVITY_TYPES, type Samples } from '@fleet/domain';
import { parse } from 'csv-parse/sync';

/** Reads a drive folder, keeping the order of its rows. */
export async function readDrive(path: string): Promise<Samples> {
  const [gps, accel, screen, activity] = await Promise.all(
    ['gps', 'accel', 'screen', 'activity'].map((name) => readRows(join(path, `${name}.csv`))),
  );
  const column = (name: string): number[] => accel.map((row) => Number(row[name]));
  return {
    gps: gps.map((row) => ({
      t: Number(row.t),
      lat: Number(row.lat),
      lon: Number(row.lon),
      speedMps: known(row.speed),
      headingDeg: known(row.heading),
      accuracyM: known(row.accuracy),
    })),
    accel: { t: column('t'), x: column('x'), y: column('y'), z: column('z') },
    screen: screen.map((row) => ({
      t: Number(row.t),
      unlocked: known(row.unlocked) === null ? null : row.unlocked === '1',
      inCall: row.inCall === '1',
      audioRoute: 'unknown',
    })),
    activity: activity.map((row) => ({
      t: Number(row.t),
      type: ACTIVITY_TYPES.find((type) => type === row.type) ?? 'unknown',
      confidence: Number(row.confidence),
    })),
  };
}

async function readRows(file: string): Promise<Record<string, string>[]> {
  return existsSync(file)
    ? parse<Record<string, string>>(await readFile(file), { columns: true })
    : [];
}

function known(cell: string): number | null {
  return cell === '' || Number(cell) < 0 ? null : Number(cell);
}
