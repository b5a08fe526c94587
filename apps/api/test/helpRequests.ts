import { randomUUID } from 'node:crypto';
import type { Db } from '../src/platform/db/database.ts';
import type { UserRow } from '../src/platform/db/tables/people.ts';

/** The driver shares their weeks from the Monday `firstWeek` on. */
export function addHelpRequest(db: Db, user: UserRow, firstWeek: string, stoppedAt?: string) {
  const askedAt = `${firstWeek}T12:00:00.000Z`;
  return db
    .insertInto('helpRequests')
    .values({
      id: randomUUID(),
      userId: user.id,
      tipId: randomUUID(),
      focus: 'braking',
      firstWeek,
      askedAt,
      stoppedAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
