import type { Db } from '../db/database.ts';
import { withUserLock } from '../people/withUserLock.ts';

export async function saveRecordingHealth(
  db: Db,
  userId: string,
  report: { isHealthy: boolean; reportedAt: Date },
): Promise<void> {
  await withUserLock(db, userId, (trx) =>
    trx
      .insertInto('recordingHealth')
      .values({ userId, ...report })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(report))
      .execute(),
  );
}
