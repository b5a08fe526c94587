import { readDrive } from '@fleet/drives/read';
import { kotlinCore, simulate } from '@fleet/recorder/simulator';
import { dayInputs } from './dayInputs.ts';
import { daySummary } from './daySummary.ts';
import { readOptions } from './options.ts';

try {
  const { days, wakeDelaySec } = readOptions(process.argv.slice(2));
  const runs = await Array.fromAsync(days, async (day) => ({
    inputs: dayInputs(await readDrive(day, { accelMeansOnly: true }), wakeDelaySec),
  }));
  kotlinCore.build();
  for (const reports of simulate(kotlinCore, runs))
    console.log(JSON.stringify(daySummary(reports)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
