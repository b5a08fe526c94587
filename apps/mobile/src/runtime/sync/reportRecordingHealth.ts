import { DAY_MS } from '@fleet/domain';
import type { AccountParts } from '../accountParts';
import { selectDetectionStatus, type DetectionStatus } from '../state/detectionSlice';

/** Any other pause is the driver's own time, which must look no different from being at work. */
const UNHEALTHY_PAUSES = ['switched_off', 'no_vehicle', 'storage_full', 'starting'] as const;

/** Tells the server whether recording works: when that changes, and otherwise once a day. */
export async function reportRecordingHealth(account: AccountParts): Promise<void> {
  const { db, api, store, services } = account;
  const { permissions, offReason, recorder } = store.getState().detection;
  const isTooEarlyToTell = permissions === null || offReason === 'not_set_up';
  if (isTooEarlyToTell) return;

  const isHealthy = isHealthyStatus(selectDetectionStatus(store.getState()));
  // A driver may switch location off in their own time. It is a fault only if it lasts into work.
  if (recorder.pause && !isHealthy) return;

  const report = JSON.stringify({ isHealthy, day: Math.floor(services.clock.now() / DAY_MS) });
  const lastReport = await db.bookmarks.find('healthReport');
  if (report === lastReport?.value) return;

  // If the reply is lost, the server may hold either report, so the next sync must send one.
  await db.write(() => [db.bookmarks.prepareRemove(['healthReport'])]);
  await api.reportRecordingHealth(isHealthy);
  await db.write(() => [db.bookmarks.prepareSave([{ id: 'healthReport', value: report }])]);
}

function isHealthyStatus(detection: DetectionStatus): boolean {
  if (detection.status !== 'paused') return detection.status !== 'permission_missing';
  return UNHEALTHY_PAUSES.every((reason) => reason !== detection.reason);
}
