import { createReadStream, statSync } from 'node:fs';
import { SingleBar } from 'cli-progress';
import { InvalidArgumentError, type Command } from 'commander';
import { describeRoadImport, importRoads } from '../../context/roadImport/importRoads.ts';
import { regionsInUse, removeRegion } from '../../context/roads/regions.ts';
import type { Db } from '../../platform/db/database.ts';
import { queueRescoring } from '../../trips/scoring/queueRescoring.ts';
import { describeWeatherImport, importWeather } from '../../trips/weather/importWeather.ts';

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

  program
    .command('rescore')
    .description('score again every trip whose sensor data is still kept')
    .action(() =>
      withDatabase(async (db) => {
        console.log(`Trips queued for the workers to score again: ${await queueRescoring(db)}.`);
      }),
    );
}

function existingFile(path: string): string {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) return path;
  throw new InvalidArgumentError('There is no such file.');
}

async function importRoadsShowingProgress(db: Db, file: string, region?: string): Promise<void> {
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% {stage} ({duration_formatted})',
    // In a deployment's log it becomes a line every few seconds.
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  const report = await importRoads(db, file, {
    region,
    onProgress(stage, shareDone) {
      if (bar.isActive) bar.update(shareDone, { stage });
      else bar.start(1, shareDone, { stage });
    },
  }).finally(() => bar.stop());

  console.log(describeRoadImport(report));
  console.log(`${await describeRegions(db)} Run \`rescore\` to apply them to past trips.`);
}

async function removeRoads(db: Db, region: string): Promise<void> {
  if (!(await removeRegion(db, region))) {
    throw new Error(`There is no region "${region}". ${await describeRegions(db)}`);
  }
  console.log(await describeRegions(db));
}

async function describeRegions(db: Db): Promise<string> {
  const names = (await regionsInUse(db)).map(({ name }) => name);
  return `Regions in use: ${names.join(', ') || 'none'}.`;
}
