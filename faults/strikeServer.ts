import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '@fleet/drives';
import { SCORING_TRIES } from '../apps/api/src/trips/scoring/scoreTrip.ts';
import { pick } from './chance.ts';
import { scoringJobs, skipWaits, untilScored } from './scoringQueue.ts';
import type { Cluster } from './startCluster.ts';
import type { Fault, Tally } from './tally.ts';

const QUICK_FAULTS: Fault[] = [
  'worker killed',
  'database connection cut',
  'API process killed',
  'database connection cut',
];
/** Each lasts until a real timeout, so it strikes in one round only. */
const SLOW_FAULTS: Record<number, Fault> = {
  5: 'worker paused',
  13: 'database connection silenced',
};

export function faultOfRound(round: number): Fault {
  return SLOW_FAULTS[round] ?? QUICK_FAULTS[round % QUICK_FAULTS.length];
}

/** Runs `work`, and strikes once in the middle of it, when trips are arriving and being scored. */
export async function strikeServer(
  { cluster, random, tally }: { cluster: Cluster; random: Random; tally: Tally },
  fault: Fault,
  work: () => Promise<unknown>,
) {
  const { database } = cluster;
  let isWorking = true;

  /** Gives the number of connections or processes that were struck. */
  async function strike() {
    // This one waits for its own moment.
    if (fault === 'worker paused') return cluster.pauseWorker().then(() => 1);

    while (isWorking && !(await scoringJobs(database)).some((job) => job.isHeld)) await sleep(5);
    if (fault === 'database connection cut') return cluster.cutConnections();
    if (fault === 'database connection silenced') return cluster.silenceConnections();
    await pick(random, fault === 'worker killed' ? cluster.workers : cluster.apis).kill();
    return 1;
  }

  await skipWaits(database);
  // A trip whose worker is killed on every try is meant to fail, so its last try is spared.
  await untilScored(database, (job) => job.attempts >= SCORING_TRIES - 1);
  const [struck] = await Promise.all([strike(), work().finally(() => (isWorking = false))]);
  tally[fault] += struck;
}
