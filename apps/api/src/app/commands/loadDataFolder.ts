import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { glob } from 'node:fs/promises';
import { join } from 'node:path';
import { describeRoadImport, importRoads } from '../../context/roadImport/importRoads.ts';
import { outdatedRegions } from '../../context/roads/regions.ts';
import type { Db } from '../../platform/db/database.ts';
import { withAdvisoryLock } from '../../platform/db/withAdvisoryLock.ts';
import { describeWeatherImport, importWeather } from '../../trips/weather/importWeather.ts';

const DATA_FOLDER = join(import.meta.dirname, '../../../data');

/** Loads the road and weather files bundled with the backend, but for those already loaded. */
export function loadDataFolder(
  db: Db,
  { folder = DATA_FOLDER, log }: { folder?: string; log: (line: string) => void },
): Promise<void> {
  // Several servers may be deployed at once.
  return withAdvisoryLock(db, 'load data folder', () => loadFiles(db, folder, log));
}

async function loadFiles(db: Db, folder: string, log: (line: string) => void): Promise<void> {
  const names = await Array.fromAsync(glob('*.{pbf,csv,csv.gz}', { cwd: folder }));
  for (const name of names.sort()) {
    const path = join(folder, name);
    const fingerprint = await fingerprintOf(path);
    if (!(await needsLoading(db, name, fingerprint))) continue;

    log(`Loading ${name}`);
    const { summary, regionId } = await load(db, path);
    const file = { name, fingerprint, regionId };
    await db
      .insertInto('loadedDataFiles')
      .values(file)
      .onConflict((conflict) => conflict.column('name').doUpdateSet(file))
      .execute();
    log(summary);
  }
}

async function load(db: Db, path: string): Promise<{ summary: string; regionId: number | null }> {
  if (path.endsWith('.pbf')) {
    const roads = await importRoads(db, path);
    return { summary: describeRoadImport(roads), regionId: roads.regionId };
  }
  const weather = await importWeather(db, path, createReadStream(path));
  return { summary: describeWeatherImport(weather), regionId: null };
}

/** By content, since a deployment gives every file a new date. */
async function fingerprintOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const part of createReadStream(path)) hash.update(part);
  return hash.digest('hex');
}

/** An unchanged file renews only its own region: never one that an operator replaced or removed. */
async function needsLoading(db: Db, name: string, fingerprint: string): Promise<boolean> {
  const loaded = await db
    .selectFrom('loadedDataFiles')
    .select(['fingerprint', 'regionId'])
    .where('name', '=', name)
    .executeTakeFirst();
  if (loaded?.fingerprint !== fingerprint) return true;
  return (await outdatedRegions(db)).some(({ id }) => id === loaded.regionId);
}
