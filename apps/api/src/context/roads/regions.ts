import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { TILE_FORMAT_VERSION } from './tileFormat.ts';

export function regionsInUse(db: Db): Promise<{ id: number; name: string }[]> {
  return db
    .selectFrom('roadRegions')
    .select(['id', 'name'])
    .where('inUse', '=', true)
    .where('formatVersion', '=', TILE_FORMAT_VERSION)
    .orderBy('id')
    .execute();
}

/**
 * Has `fill` write a new region's tiles out of sight, then puts it in place of any of that name.
 * It is not one transaction, since one that lasted a country's import would hold up vacuuming.
 */
export function replaceRegion(
  db: Db,
  name: string,
  fill: (connection: Db, regionId: number) => Promise<void>,
): Promise<void> {
  return changeRegions(db, async (connection) => {
    const { id } = await connection
      .insertInto('roadRegions')
      .values({ name, formatVersion: TILE_FORMAT_VERSION })
      .returning('id')
      .executeTakeFirstOrThrow();
    await fill(connection, id);
    await connection.transaction().execute(async (transaction) => {
      await retire(transaction, name);
      await transaction
        .updateTable('roadRegions')
        .set({ inUse: true })
        .where('id', '=', id)
        .execute();
    });
  });
}

/** False if there is no such region. */
export function removeRegion(db: Db, name: string): Promise<boolean> {
  return changeRegions(db, (connection) => retire(connection, name));
}

/** One change runs at a time, so any region not in use before or after it is rubbish. */
function changeRegions<Result>(
  db: Db,
  change: (connection: Db) => Promise<Result>,
): Promise<Result> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext('road_regions'))`.execute(connection);
    try {
      await deleteUnused(connection);
      return await change(connection);
    } finally {
      await deleteUnused(connection);
      await sql`select pg_advisory_unlock(hashtext('road_regions'))`.execute(connection);
    }
  });
}

async function retire(db: Db, name: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('roadRegions')
    .set({ inUse: false })
    .where('name', '=', name)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function deleteUnused(db: Db): Promise<void> {
  await db.deleteFrom('roadRegions').where('inUse', '=', false).execute();
}
