import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { glob } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/database.ts';
import { LIMIT_RULES_FINGERPRINT } from './limits/limitRules.ts';
import { describeRoadImport, importRoads } from './roadImport/importRoads.ts';
import { TILE_FORMAT_VERSION } from './roads/tileFormat.ts';
import { describeWeatherImport, importWeather } from './weather/importWeather.ts';

const DATA_FOLDER = join(import.meta.dirname, '../../data');

/** Loads the road and weather files bundled with the backend, but for those already loaded. */
export async function loadDataFolder(
  db: Db,
  { folder = DATA_FOLDER, log }: { folder?: string; log: (line: string) => void },
): Promise<void> {
  const names = await Array.fromAsync(glob('*.{pbf,csv,csv.gz}', { cwd: folder }));
  for (const name of names.sort()) {
    const path = join(folder, name);
    const file = { name, fingerprint: await fingerprintOf(path) };
    if (await isLoaded(db, file)) continue;

    log(`Loading ${name}`);
    log(await load(db, path));
    await db
      .insertInto('loadedDataFiles')
      .values(file)
      .onConflict((conflict) => conflict.column('name').doUpdateSet(file))
      .execute();
  }
}

async function load(db: Db, path: string): Promise<string> {
  return path.endsWith('.pbf')
    ? describeRoadImport(await importRoads(db, path))
    : describeWeatherImport(await importWeather(db, path, createReadStream(path)));
}

/**
 * By content, since a deployment gives every file a new date. A new tile format counts as a change,
 * and so do new rules for limits.
 */
async function fingerprintOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const part of createReadStream(path)) hash.update(part);
  return `${TILE_FORMAT_VERSION}:${LIMIT_RULES_FINGERPRINT}:${hash.digest('hex')}`;
}

async function isLoaded(db: Db, file: { name: string; fingerprint: string }): Promise<boolean> {
  const loaded = await db
    .selectFrom('loadedDataFiles')
    .select('fingerprint')
    .where('name', '=', file.name)
    .executeTakeFirst();
  return loaded?.fingerprint === file.fingerprint;
}
