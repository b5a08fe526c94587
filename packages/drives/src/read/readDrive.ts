import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { emptySamples, type Samples } from '@fleet/domain';
import { DriveFileError } from './driveFile.ts';
import type { ReadOptions } from './readAccel.ts';
import { readFolder } from './readFolder.ts';
import { readGpx } from './readGpx.ts';
import { requireSpeedsInMps } from './requireUnits.ts';

/** Reads a drive folder or a GPX file, keeping the order of its rows. */
export async function readDrive(path: string, options: ReadOptions = {}): Promise<Samples> {
  const samples = await readSamples(path, options);
  requireSpeedsInMps(path, samples.gps);
  return samples;
}

async function readSamples(path: string, options: ReadOptions): Promise<Samples> {
  if (!existsSync(path)) throw new DriveFileError({ file: path }, 'no such file or folder');
  if ((await stat(path)).isDirectory()) return readFolder(path, options);
  if (extname(path).toLowerCase() === '.gpx')
    return { ...emptySamples(), gps: await readGpx(path) };
  throw new DriveFileError({ file: path }, 'give the folder that holds gps.csv, or a .gpx file');
}
