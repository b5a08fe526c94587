import { Q } from '@nozbe/watermelondb';
import type { Unsubscribe } from '../../services';
import { readOpenRound } from '../../data/openRound';
import type { AccountParts } from '../accountParts';
import { createJob, type Job } from '../createJob';
import { syncStatusChanged } from '../state/syncSlice';
import { LONGEST_DELAY_MS, retryDelayMs } from './backoff';
import { hasEditToSend } from './sendEdits';

/**
 * Runs `round` when asked, and again by itself: soon if it failed or a score is still to come,
 * and otherwise now and then.
 */
export function createSyncJob(
  { db, services, store }: AccountParts,
  round: () => Promise<boolean>,
): Job {
  const { clock, monitoring, recorder } = services;
  let unfinishedRounds = 0;
  let cancelNextRound: Unsubscribe | undefined;

  const job = createJob(runRound, (error) => monitoring.report(error, { area: 'sync' }));

  async function runRound(): Promise<void> {
    cancelNextRound?.();
    store.dispatch(syncStatusChanged({ isSyncing: true }));
    let hasWorked = false;
    let isWorkLeft = true;
    let holdsDrives = false;
    try {
      hasWorked = await round();
      if (hasWorked) await noteSync();
      isWorkLeft = !hasWorked || (await isTripOnItsWay()) || (await hasEditToSend(db));
      holdsDrives = (await readOpenRound(db)).length > 0;
    } finally {
      planNextRound({ hasWorked, isWorkLeft });
      store.dispatch(syncStatusChanged({ isSyncing: false, hasFailed: !hasWorked }));
      recorder.reportSyncFinished(isWorkLeft || holdsDrives);
    }
  }

  function noteSync(): Promise<void> {
    store.dispatch(syncStatusChanged({ needsUpdate: false }));
    const now = new Date(clock.now()).toISOString();
    return db.write(() => [db.bookmarks.prepareSave([{ id: 'syncedAt', value: now }])]);
  }

  async function isTripOnItsWay(): Promise<boolean> {
    const isOnItsWay = Q.or(Q.where('upload', 'waiting'), Q.where('status', 'analysing'));
    return (await db.trips.count(isOnItsWay)) > 0;
  }

  function planNextRound({
    hasWorked,
    isWorkLeft,
  }: {
    hasWorked: boolean;
    isWorkLeft: boolean;
  }): void {
    const hasRecovered = hasWorked && store.getState().sync.hasFailed;
    if (hasRecovered || !isWorkLeft) unfinishedRounds = 0;
    if (isWorkLeft) unfinishedRounds += 1;
    const delayMs = isWorkLeft ? retryDelayMs(unfinishedRounds, Math.random()) : LONGEST_DELAY_MS;
    cancelNextRound = clock.after(delayMs, job.run);
  }

  return {
    run: job.run,
    async stop() {
      await job.stop();
      cancelNextRound?.();
    },
  };
}
