import { DAY_MS } from '@fleet/domain';
import type { AccountParts } from '../accountParts';
import { selectVerdict } from '../state/verdict';

/** Tells the server whether recording works: when that changes, and otherwise once a day. */
export async function reportRecordingHealth(account: AccountParts): Promise<void> {
  const { db, api, store, services } = account;
  const { permissions, offReason, recorder } = store.getState().detection;
  const isTooEarlyToTell = permissions === null || offReason === 'not_set_up';
  if (isTooEarlyToTell) return;

  const isHealthy = selectVerdict(store.getState()).fault === undefined;
  // A driver may switch location off in their own time. It is a fault only if it lasts into work.
  if (recorder.pause && !isHealthy) return;

  const report = JSON.stringify({ isHealthy, day: Math.floor(services.clock.now() / DAY_MS) });
  const lastReport = await db.bookmarks.find('healthReport');
  // After a sync on a full disk, the bookmark is behind the server.
  if (report === lastReport?.value && !store.getState().sync.hasFailed) return;

  // If the reply is lost, the server may hold either report, so the next sync must send one.
  try {
    await db.write(() => [db.bookmarks.prepareRemove(['healthReport'])]);
  } finally {
    // A full disk fails that write, and must be reported all the same.
    await api.reportRecordingHealth(isHealthy);
  }
  await db.write(() => [db.bookmarks.prepareSave([{ id: 'healthReport', value: report }])]);
}
