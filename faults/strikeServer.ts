import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '@fleet/drives';
import { SCORING_TRIES } from '../apps/api/src/trips/scoring/scoreTrip.ts';
import { pick } from './chance.ts';
import { scoringJobs, skipWaits, untilScored } from './scoringQueue.ts';
import type { Cluster } from './startCluster.ts';
import type { Fault, Tally } from './tally.ts';

export const SERVER_FAULTS: Fault[] = [
  'worker killed',
  'database connection cut',
  'API process killed',
  'database connection cut',
];

/** Runs `work`, and strikes once in the middle of it, when trips are arriving and being scored. */
export async function strikeServer(
  { cluster, random, tally }: { cluster: Cluster; random: Random; tally: Tally },
  fault: Fault,
  work: () => Promise<unknown>,
) {
  const { database } = cluster;
  let isWorking = true;

  async function strike() {
    while (isWorking && !(await scoringJobs(database)).some((job) => job.isHeld)) await sleep(5);
    if (fault === 'database connection cut') {
      tally[fault] += await cluster.cutConnections();
    } else {
      await pick(random, fault === 'worker killed' ? cluster.workers : cluster.apis).kill();
      tally[fault] += 1;
    }
  }

  await skipWaits(database);
  // A trip that is struck on every one of its tries is meant to fail, so its last try is spared.
  await untilScored(database, (job) => job.attempts >= SCORING_TRIES - 1);
  await Promise.all([work().finally(() => (isWorking = false)), strike()]);
}
