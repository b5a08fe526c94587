import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { folderWith } from '../../../../../packages/drives/test/folderWith.ts';
import { aRoad, eastward, extractOf, ORIGIN, trackAlong } from '../../../test/madeUpRoads.ts';
import { A_REPORT, metarCsv } from '../../../test/madeUpWeather.ts';
import { useRealContext } from '../../../test/useRealContext.ts';
import { removeRegion } from '../../context/roads/regions.ts';
import { loadDataFolder } from './loadDataFolder.ts';

const { db, addRoads, limitsAlong, source } = await useRealContext();

const TRACK = trackAlong(eastward(), 45);
const cityWith = (maxspeed: string) => extractOf([aRoad('primary', maxspeed, eastward())]);

/** Each deployment has a new folder. Gives what was logged. */
async function deploy(files: Record<string, string | Buffer>) {
  const lines: string[] = [];
  await loadDataFolder(db, { folder: folderWith(files), log: (line) => lines.push(line) });
  return lines;
}

function changeRulesForLimits() {
  return db.updateTable('roadRegions').set({ limitRules: 'older' }).execute();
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
  await changeRulesForLimits();

  expect(await deploy({ 'city.osm.pbf': cityWith('50') })).toContain('Loading city.osm.pbf');
});

test("new rules do not put a bundled file in place of an operator's newer roads", async () => {
  await deploy({ 'city.osm.pbf': cityWith('50') });
  await addRoads([aRoad('primary', '90', eastward())], { file: 'city-latest.osm.pbf' });
  await changeRulesForLimits();

  await deploy({ 'city.osm.pbf': cityWith('50') });

  expect(await limitsAlong(TRACK)).toEqual([90]);
});

test('a region that an operator removed does not come back', async () => {
  await deploy({ 'city.osm.pbf': cityWith('50') });
  await changeRulesForLimits();
  await removeRegion(db, 'city');

  expect(await deploy({ 'city.osm.pbf': cityWith('50') })).toEqual([]);
});

test('two deployments at once load a file once', async () => {
  const files = { 'city.osm.pbf': cityWith('50') };

  const logs = await Promise.all([deploy(files), deploy(files)]);

  expect(logs.flat().filter((line) => line.startsWith('Loading'))).toHaveLength(1);
});

test('a bad file is not remembered as loaded', async () => {
  await deploy({ 'city.osm.pbf': 'rubbish' }).catch(() => {});

  await expect(deploy({ 'city.osm.pbf': 'rubbish' })).rejects.toThrow('city.osm.pbf');
});
