import { expect, test } from 'vitest';
import { aRoad, eastward, extractOf } from '../../../test/madeUpRoads.ts';
import { metarCsv } from '../../../test/madeUpWeather.ts';
import { runEntry } from '../../../test/runEntry.ts';
import { scratchFile } from '../../../test/scratchFile.ts';
import { useRealContext } from '../../../test/useRealContext.ts';

const { url, addRoads } = await useRealContext();

const ROADS = [aRoad('primary', '50', eastward()), aRoad('primary', null, eastward(200))];

const admin = (...args: string[]) => runEntry('admin', { DATABASE_URL: url }, args).ended;

test('import-roads shows its progress, then the share of road with a limit', async () => {
  const file = scratchFile('city.osm.pbf', extractOf(ROADS));

  const { output } = await admin('import-roads', file, '--region', 'home');

  expect(output).toContain('=] 100%');
  expect(output).toContain('Region "home": 4 km of road, 50% of it with a speed limit.');
});

test('import-weather reports what it loaded', async () => {
  const { output } = await admin('import-weather', scratchFile('metars.csv', metarCsv([{}])));

  expect(output).toContain('Observations: 1.');
});

test('a wrong file fails the command with one line', async () => {
  const file = scratchFile('metars.csv', metarCsv([{}]));

  expect(await admin('import-roads', file)).toEqual({
    exitCode: 1,
    output: `${file}: This is not an OpenStreetMap extract in .osm.pbf format. Nothing was changed.\n`,
  });
});

test('a missing file is named', async () => {
  const { output } = await admin('import-roads', 'nowhere.osm.pbf');

  expect(output).toMatch(/nowhere.osm.pbf.*no such file/);
});

test('remove-roads lists the regions when it is given a wrong name', async () => {
  await addRoads(ROADS, { file: 'city.osm.pbf' });

  const { output } = await admin('remove-roads', 'town');

  expect(output).toContain('There is no region "town". Regions in use: city.');
});
