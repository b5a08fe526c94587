import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@fleet/domain';
import type { Command } from 'commander';
import type { Db } from '../../platform/db/database.ts';
import { isWorkerRunning } from '../../platform/jobs/isWorkerRunning.ts';
import { countRescorings, queueRescoring } from '../../trips/scoring/queueRescoring.ts';
import { withProgressBar, type ShowProgress } from './progressBar.ts';

export function addRescoreCommand(
  program: Command,
  withDatabase: (work: (db: Db) => Promise<void>) => Promise<void>,
): void {
  program
    .command('rescore')
    .description('score again every trip whose sensor data is still kept')
    .option('--no-wait', 'end once the trips are queued')
    .action((options: { wait: boolean }) => withDatabase((db) => rescore(db, options)));
}

async function rescore(db: Db, { wait }: { wait: boolean }): Promise<void> {
  const queued = await withProgressBar((show) =>
    queueRescoring(db, (shareDone) => show('Queueing trips', shareDone)),
  );
  console.log(`Trips queued for the workers to score again: ${queued}.`);
  if (!wait || queued === 0) return;

  console.log('The workers go on if you press Ctrl-C.');
  console.log(await withProgressBar((show) => followWorkers(db, queued, show)));
}

/** Says how it ended. */
async function followWorkers(db: Db, queued: number, show: ShowProgress): Promise<string> {
  while (await isWorkerRunning(db)) {
    const left = await countRescorings(db);
    show(`Trips left: ${left}`, 1 - left / queued);
    if (left === 0) return 'The workers have finished.';
    await sleep(SECOND_MS);
  }
  return 'No worker is running. The trips stay queued until you start one.';
}
