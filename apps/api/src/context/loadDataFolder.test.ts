import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aRoad, eastward, extractOf, ORIGIN, trackAlong } from '../../test/madeUpRoads.ts';
import { A_REPORT, metarCsv } from '../../test/madeUpWeather.ts';
import { folderWith } from '../../../../packages/drives/test/folderWith.ts';
import { useRealContext } from '../../test/useRealContext.ts';
import { LIMIT_RULES_FINGERPRINT } from './limits/limitRules.ts';
import { loadDataFolder } from './loadDataFolder.ts';

const { db, limitsAlong, source } = await useRealContext();

const TRACK = trackAlong(eastward(), 45);
const cityWith = (maxspeed: string) => extractOf([aRoad('primary', maxspeed, eastward())]);

/** Each deployment has a new folder. Gives what was logged. */
async function deploy(files: Record<string, string | Buffer>) {
  const lines: string[] = [];
  await loadDataFolder(db, { folder: folderWith(files), log: (line) => lines.push(line) });
  return lines;
}

test('bundled roads are loaded', async () => {
  await deploy({ 'city.osm.pbf': cityWith('50') });

  expect(await limitsAlong(TRACK)).toEqual([50]);
});

test('bundled weather is loaded', async () => {
  await deploy({ 'metars.cache.csv.gz': gzipSync(metarCsv([{}])) });

  expect(await source.weather({ t: Date.parse(A_REPORT.observation_time), ...ORIGIN })).toBe(
    'rain',
  );
});

test('other files are left alone', async () => {
  expect(await deploy({ 'README.md': 'Put files here.' })).toEqual([]);
});

test('an unchanged file is not loaded again', async () => {
  await deploy({ 'city.osm.pbf': cityWith('50') });

  expect(await deploy({ 'city.osm.pbf': cityWith('50') })).toEqual([]);
});

test('a changed file is loaded again', async () => {
  await deploy({ 'city.osm.pbf': cityWith('70') });
  await deploy({ 'city.osm.pbf': cityWith('50') });

  expect(await limitsAlong(TRACK)).toEqual([50]);
});

test('an unchanged file is loaded again once the rules for limits have changed', async () => {
  await deploy({ 'city.osm.pbf': cityWith('50') });
  const underOlderRules = sql<string>`replace(fingerprint, ${LIMIT_RULES_FINGERPRINT}, 'older')`;
  await db.updateTable('loadedDataFiles').set({ fingerprint: underOlderRules }).execute();

  expect(await deploy({ 'city.osm.pbf': cityWith('50') })).toContain('Loading city.osm.pbf');
});

test('a bad file is not remembered as loaded', async () => {
  await deploy({ 'city.osm.pbf': 'rubbish' }).catch(() => {});

  await expect(deploy({ 'city.osm.pbf': 'rubbish' })).rejects.toThrow('city.osm.pbf');
});
