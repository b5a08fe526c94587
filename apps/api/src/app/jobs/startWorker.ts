import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@fleet/domain';
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { ping } from '../../platform/db/database.ts';
import type { Services } from '../../platform/services.ts';
import { SCHEDULE, TASKS } from './tasks.ts';

/** Scoring keeps the thread busy, so more jobs at once would only wait. Add processes instead. */
const JOBS_AT_ONCE = 3;

/** Runs jobs and the schedule until `stop()`. It holds one of the pool's connections throughout. */
export function startWorker(services: Services): Promise<Runner> {
  return run({
    ...runnerOptions(services),
    concurrency: JOBS_AT_ONCE,
    parsedCronItems: parseCronItems(SCHEDULE),
  });
}

/** Runs jobs one after another until none is due. */
export function runDueJobs(services: Services): Promise<void> {
  return runOnce(runnerOptions(services));
}

function runnerOptions(services: Services): RunnerOptions {
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(TASKS)) {
    taskList[name] = (payload, helpers) =>
      task(services, payload, helpers).catch(async (error) => {
        await untilDatabaseAnswers(services, helpers.abortSignal);
        throw error;
      });
  }
  const logger = new Logger((scope) => (level, message) => {
    services.log[level === 'warning' ? 'warn' : level](scope, message);
  });
  return {
    pgPool: services.pool,
    taskList,
    logger,
    noHandleSignals: true,
    // Behind a pooler, the next query may go to a connection that has not prepared them.
    noPreparedStatements: true,
  };
}

/** The runner tries only once to put a failed job back, so the failure waits out any outage. */
async function untilDatabaseAnswers(services: Services, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted) {
    try {
      return await ping(services);
    } catch {
      await sleep(SECOND_MS);
    }
  }
}
