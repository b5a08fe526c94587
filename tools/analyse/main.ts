import { writeFile } from 'node:fs/promises';
import { account } from './account.ts';
import { analyseDrive } from './analyseDrive.ts';
import { readOptions, USAGE, type Options } from './options.ts';
import { plot } from './plot.ts';

try {
  const options = readOptions(process.argv.slice(2));
  if (options.wantsHelp) console.log(USAGE);
  else for (const path of options.drives) await explain(path, options).catch(fail);
} catch (error) {
  fail(error);
}

async function explain(path: string, options: Options): Promise<void> {
  const drive = await analyseDrive(path, options);
  if (options.plotFile) await writeFile(options.plotFile, plot(drive));

  const { startAt, endAt } = drive.input.period;
  const trip = { startAt: new Date(startAt), endAt: new Date(endAt), ...drive.analysis };
  console.log(options.wantsJson ? JSON.stringify(trip) : account(drive));
}

function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
