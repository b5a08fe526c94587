import { writeFile } from 'node:fs/promises';
import { account } from './account.ts';
import { analyseDrive, type AnalysedDrive } from './analyseDrive.ts';
import { readOptions, USAGE, type Options } from './options.ts';
import { plot } from './plot.ts';
import { readExtract } from './readExtract.ts';

try {
  const options = readOptions(process.argv.slice(2));
  if (options.wantsHelp) console.log(USAGE);
  else await explainEach(options);
} catch (error) {
  fail(error);
}

async function explainEach(options: Options): Promise<void> {
  const map = await readExtract(options.mapFile);
  for (const path of options.drives) {
    await analyseDrive(path, map, options)
      .then((drive) => explain(drive, options))
      .catch(fail);
  }
}

async function explain(drive: AnalysedDrive, options: Options): Promise<void> {
  if (options.plotFile) await writeFile(options.plotFile, plot(drive));

  const { startAt, endAt } = drive.input.period;
  const { analysis, transitReason } = drive;
  const trip = { startAt: new Date(startAt), endAt: new Date(endAt), ...analysis, transitReason };
  console.log(options.wantsJson ? JSON.stringify(trip) : account(drive));
}

function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
