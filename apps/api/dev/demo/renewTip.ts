import type { IsoDate } from '@fleet/domain';
import type { Db } from '../../src/platform/db/database.ts';
import { coachDriver } from '../../src/progress/coaching/coachDriver.ts';
import { listTips, markTipRead } from '../../src/progress/coaching/tips.ts';

/** The driver has read last week's tip by the time that the next one comes. */
export async function renewTip(db: Db, userId: string, monday: IsoDate): Promise<void> {
  const now = new Date(monday);
  const latest = (await listTips(db, userId)).at(0);
  if (latest) await markTipRead(db, { userId, id: latest.id }, now);
  await coachDriver(db, userId, now);
}
