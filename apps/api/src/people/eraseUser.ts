import type { Db } from '../db/database.ts';

/**
 * Erases all that is held on a user and leaves a dated marker, in one statement. The foreign keys
 * settle a race: a write that got in first is erased too, and a later one is refused.
 */
export async function eraseUser(db: Db, userId: string, erasedAt: Date): Promise<void> {
  await db
    .with('erased', (query) => query.deleteFrom('users').where('id', '=', userId).returning('id'))
    .insertInto('erasedUsers')
    .columns(['id', 'erasedAt'])
    .expression((eb) => eb.selectFrom('erased').select(['id', eb.val(erasedAt).as('erasedAt')]))
    .execute();
}
