import type { AccountParts } from './accountParts';
import { createJob } from './createJob';
import { queueRecap } from './notifications/queueRecap';
import { showWaitingNotifications } from './notifications/showWaitingNotifications';
import { checkPhone } from './recording/checkPhone';
import { collectRecordings, isEndedTripInJournal } from './recording/collectRecordings';
import { makeRoom } from './recording/makeRoom';
import { steerRecorder } from './recording/steerRecorder';
import { detectionChanged } from './state/detectionSlice';
import { syncStatusChanged } from './state/syncSlice';
import { createSyncJob } from './sync/createSyncJob';
import { exchangeWithServer } from './sync/exchangeWithServer';

interface BackgroundWork {
  sync(): Promise<void>;
  /** Has the recorder look at its settings and permissions again. */
  steer(): Promise<void>;
  stop(): Promise<void>;
}

/** All that the app does by itself for a signed-in driver, and what sets each part off. */
export function startBackgroundWork(account: AccountParts): BackgroundWork {
  const { db, store } = account;
  const { recorder, network, monitoring } = account.services;
  const report = (error: unknown): void => monitoring.report(error, { area: 'recorder' });

  const check = createJob(() => checkPhone(account), report);
  const collect = createJob(() => collectRecordings(account), report);
  const steer = createJob(() => steerRecorder(account), report);
  const notify = createJob(() => showWaitingNotifications(account), report);
  const sync = createSyncJob(account, async () => {
    await Promise.all([collect.run(), check.run()]);
    const hasWorked = await exchangeWithServer(account);
    await makeRoom(account);
    await steer.run();
    if (hasWorked) await queueRecap(account);
    await notify.run();
    return hasWorked && !(await isEndedTripInJournal(account));
  });

  const settings = db.observe([db.profiles, db.vehicles], steer.run).subscribe();
  const recorderEvents = [
    recorder.tripStarted(collect.run),
    recorder.chunkReady(collect.run),
    // Collected at once too, because the sync before this one may be waiting for its timeout.
    recorder.tripEnded(() => collect.run().then(sync.run)),
    recorder.statusChanged((status) => {
      // The cause may be a quick setting, which is switched without leaving the app.
      if (status.problem !== store.getState().detection.recorder.problem) check.run();
      store.dispatch(detectionChanged({ recorder: status }));
      notify.run();
    }),
  ];
  const stopWatchingNetwork = network.onChange((isOnline) => {
    store.dispatch(syncStatusChanged({ isOnline }));
    if (isOnline) sync.run();
  });

  return {
    sync: sync.run,
    steer: steer.run,
    async stop() {
      settings.unsubscribe();
      recorderEvents.forEach((subscription) => subscription.remove());
      stopWatchingNetwork();
      await Promise.all([check, collect, steer, notify, sync].map((job) => job.stop()));
    },
  };
}
