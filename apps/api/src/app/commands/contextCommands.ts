import { createReadStream, statSync } from 'node:fs';
import { InvalidArgumentError, type Command } from 'commander';
import { describeRoadImport, importRoads } from '../../context/roadImport/importRoads.ts';
import { describeRegions, removeRegion } from '../../context/roads/regions.ts';
import type { Db } from '../../platform/db/database.ts';
import { describeWeatherImport, importWeather } from '../../trips/weather/importWeather.ts';
import { withProgressBar } from './progressBar.ts';

export function addContextCommands(
  program: Command,
  withDatabase: (work: (db: Db) => Promise<void>) => Promise<void>,
): void {
  program
    .command('import-roads')
    .description('load an OpenStreetMap extract, in place of an earlier one of the same region')
    .argument('<file>', 'an .osm.pbf file', existingFile)
    .option('--region <name>', 'the name of the region (default: from the file’s name)')
    .action((file: string, { region }: { region?: string }) =>
      withDatabase((db) => importRoadsShowingProgress(db, file, region)),
    );

  program
    .command('remove-roads')
    .description('remove a region that was imported')
    .argument('<region>')
    .action((region: string) => withDatabase((db) => removeRoads(db, region)));

  program
    .command('import-weather')
    .description('load weather observations')
    .argument('<file>', 'a NOAA METAR CSV, plain or gzipped', existingFile)
    .action((file: string) =>
      withDatabase(async (db) => {
        console.log(describeWeatherImport(await importWeather(db, file, createReadStream(file))));
      }),
    );
}

function existingFile(path: string): string {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) return path;
  throw new InvalidArgumentError('There is no such file.');
}

async function importRoadsShowingProgress(db: Db, file: string, region?: string): Promise<void> {
  const report = await withProgressBar((onProgress) =>
    importRoads(db, file, { region, onProgress }),
  );
  console.log(describeRoadImport(report));
  console.log(`${await describeRegions(db)} Run \`rescore\` to apply them to past trips.`);
}

async function removeRoads(db: Db, region: string): Promise<void> {
  if (!(await removeRegion(db, region))) {
    throw new Error(`There is no region "${region}". ${await describeRegions(db)}`);
  }
  console.log(await describeRegions(db));
}
