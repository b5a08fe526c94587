import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aRoad, eastward, ORIGIN, positionOf, trackAlong } from '../../../test/madeUpRoads.ts';
import { useRealContext } from '../../../test/useRealContext.ts';
import { roadFromTags } from '../limits/roadFromTags.ts';
import { cutIntoTiles } from '../roadImport/cutIntoTiles.ts';
import { toGridPoint } from './grid.ts';
import { regionsInUse, removeRegion, replaceRegion } from './regions.ts';

const { db, addRoads, limitsAlong } = await useRealContext();

const TRACK = trackAlong(eastward(), 45);

function addRegion(file: string, maxspeed: string, northM = 0) {
  return addRoads([aRoad('primary', maxspeed, eastward(northM))], { file });
}

/** An import of a road with a limit of 90, during which something happens. */
function importInterruptedBy(name: string, happening: () => Promise<unknown>) {
  const road = roadFromTags({ highway: 'primary', maxspeed: '90' }, ORIGIN);
  const points = eastward().map((spot) => toGridPoint(positionOf(spot)));
  async function* parts() {
    yield cutIntoTiles([{ road, points }]);
    await happening();
  }
  return replaceRegion(db, name, parts());
}

function cutOffTheImport() {
  return sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and query ~ 'into tile_parts'
  `.execute(db);
}

test('regions live side by side', async () => {
  await addRegion('south.osm.pbf', '50');
  await addRegion('north.osm.pbf', '70', 300);

  expect(await limitsAlong(TRACK)).toEqual([50]);
  expect(await limitsAlong(trackAlong(eastward(300), 45))).toEqual([70]);
});

test.each([
  ['50', '70'],
  ['70', '50'],
])(
  'where overlapping regions say %s and %s, speed is held to the higher',
  async (first, second) => {
    await addRegion('city.osm.pbf', first);
    await addRegion('country.osm.pbf', second);

    expect(await limitsAlong(trackAlong(eastward(), 60))).toEqual([70]);
  },
);

test('an extract of another place is refused under a region’s name', async () => {
  const file = 'georgia-latest.osm.pbf';
  await addRegion(file, '50');

  const other = addRoads([aRoad('primary', '70', eastward())], {
    file,
    origin: { lat: 33.7, lon: -84.4 },
  });

  await expect(other).rejects.toThrow('covers only 0% of the region "georgia"');
  expect(await limitsAlong(TRACK)).toEqual([50]);
});

test('a newer download that has lost some roads and gained others replaces its region', async () => {
  const roadsAt = (maxspeed, ...northsM) =>
    northsM.map((northM) => aRoad('primary', maxspeed, eastward(northM)));
  await addRoads(roadsAt('50', 0, 3000, 6000), { file: 'france-270105.osm.pbf' });

  await addRoads(roadsAt('30', 0, 3000, 9000, 12_000, 15_000), { file: 'france-latest.osm.pbf' });

  expect(await limitsAlong(TRACK)).toEqual([30]);
});

test('a source that has cached a region notices its next import', async () => {
  await addRegion('city.osm.pbf', '70');
  await limitsAlong(TRACK);

  await addRegion('city.osm.pbf', '50');

  expect(await limitsAlong(TRACK)).toEqual([50]);
});

test('a removed region is no longer used', async () => {
  await addRegion('city.osm.pbf', '50');
  await limitsAlong(TRACK);

  await removeRegion(db, 'city');

  expect(await limitsAlong(TRACK)).toEqual(['unknown']);
});

test('a region is not used while it is being imported', async () => {
  await importInterruptedBy('city', async () => {
    expect(await limitsAlong(TRACK)).toEqual(['unknown']);
  });

  expect(await limitsAlong(TRACK)).toEqual([90]);
});

test('an import that dies leaves the old region in use', async () => {
  await addRegion('city.osm.pbf', '50');

  await expect(importInterruptedBy('city', cutOffTheImport)).rejects.toThrow();

  expect(await limitsAlong(trackAlong(eastward(), 80))).toEqual([50]);
});

test('two imports of one region at once leave one region', async () => {
  await Promise.all([addRegion('city.osm.pbf', '50'), addRegion('city.osm.pbf', '50')]);

  expect(await regionsInUse(db)).toMatchObject([{ name: 'city' }]);
});

test('a region stored in another format is not used', async () => {
  await addRegion('city.osm.pbf', '50');

  await db.updateTable('roadRegions').set({ formatVersion: 0 }).execute();

  expect(await limitsAlong(TRACK)).toEqual(['unknown']);
});

test('a region stored in format 2 stays in use', async () => {
  await addRegion('city.osm.pbf', '50');

  await db.updateTable('roadRegions').set({ formatVersion: 2 }).execute();

  expect(await limitsAlong(TRACK)).toEqual([50]);
});

test('a region whose limits were worked out by other rules stays in use', async () => {
  await addRegion('city.osm.pbf', '50');
  await db.updateTable('roadRegions').set({ limitRules: 'older' }).execute();

  expect(await limitsAlong(TRACK)).toEqual([50]);
});
