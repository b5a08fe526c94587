import type { Db } from '../../platform/db/database.ts';

export async function saveRecordingHealth(
  db: Db,
  userId: string,
  report: { isHealthy: boolean; reportedAt: Date },
): Promise<void> {
  await db
    .insertInto('recordingHealth')
    .values({ userId, ...report })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(report))
    .execute();
}
