import { expect, test } from 'vitest';
import { aRoad, eastward } from '../../test/madeUpRoads.ts';
import { importMetarFile, metarCsv } from '../../test/madeUpWeather.ts';
import { useRealContext } from '../../test/useRealContext.ts';
import { missingContextWarnings } from './missingContextWarnings.ts';

const { db, addRoads } = await useRealContext();

test('a new server says that it has no roads and no weather', async () => {
  expect(await missingContextWarnings(db)).toEqual([
    expect.stringContaining('no road data'),
    expect.stringContaining('no weather data'),
  ]);
});

test('a server with both says nothing', async () => {
  await addRoads([aRoad('primary', '50', eastward())]);
  await importMetarFile(db, metarCsv([{}]));

  expect(await missingContextWarnings(db)).toEqual([]);
});

test('a region stored in another format is named', async () => {
  await addRoads([aRoad('primary', '50', eastward())], { file: 'city.osm.pbf' });
  await db.updateTable('roadRegions').set({ formatVersion: 0 }).execute();

  expect(await missingContextWarnings(db)).toContainEqual(
    expect.stringMatching(/"city".*not in use/),
  );
});

test('a region whose limits were worked out by other rules is named', async () => {
  await addRoads([aRoad('primary', '50', eastward())], { file: 'city.osm.pbf' });
  await db.updateTable('roadRegions').set({ limitRules: 'older' }).execute();

  expect(await missingContextWarnings(db)).toContainEqual(
    expect.stringMatching(/"city".*old limits/),
  );
});
