import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import { LIMIT_RULES_FINGERPRINT } from '../limits/limitRules.ts';
import { READABLE_TILE_FORMATS, TILE_FORMAT_VERSION } from './tileFormat.ts';

/** Some of one tile's roads. An extract is in no order of place, so a tile comes in many parts. */
export interface TilePart {
  tile: number;
  bytes: Uint8Array;
}

/** A newer download has roads on nearly all the same tiles, and another place on few or none. */
const LEAST_SHARE_COVERED = 0.5;

const THIS_VERSION = { formatVersion: TILE_FORMAT_VERSION, limitRules: LIMIT_RULES_FINGERPRINT };

export function regionsInUse(db: Db): Promise<{ id: number; name: string }[]> {
  return db
    .selectFrom('roadRegions')
    .select(['id', 'name'])
    .where('formatVersion', 'in', READABLE_TILE_FORMATS)
    .orderBy('id')
    .execute();
}

/** Those that another version stored. One that differs only in its rules for limits is still in use. */
export function outdatedRegions(db: Db): Promise<{ id: number; name: string }[]> {
  return db
    .selectFrom('roadRegions')
    .select(['id', 'name'])
    .where((eb) => eb.not(eb.and(THIS_VERSION)))
    .orderBy('id')
    .execute();
}

/**
 * Stores a region in place of any of that name, and gives its id. The parts wait in a temporary table,
 * which goes with its connection, so an import that fails or is killed leaves nothing behind.
 */
export function replaceRegion(
  db: Db,
  name: string,
  batches: AsyncIterable<TilePart[]>,
): Promise<number> {
  return db.connection().execute(async (connection) => {
    await sql`create temporary table tile_parts (tile integer, bytes bytea)`.execute(connection);
    try {
      for await (const parts of batches) await addParts(connection, parts);
      return await connection
        .transaction()
        .execute((transaction) => publishParts(transaction, name));
    } finally {
      await sql`drop table tile_parts`.execute(connection);
    }
  });
}

/** False if there is no such region. */
export async function removeRegion(db: Db, name: string): Promise<boolean> {
  const result = await db.deleteFrom('roadRegions').where('name', '=', name).executeTakeFirst();
  return result.numDeletedRows > 0;
}

async function addParts(connection: Db, parts: TilePart[]): Promise<void> {
  const tiles = parts.map((part) => part.tile);
  const bytes = parts.map((part) => part.bytes);
  await sql`
    insert into tile_parts select * from unnest(${tiles}::integer[], ${bytes}::bytea[])
  `.execute(connection);
}

async function publishParts(transaction: Db, name: string): Promise<number> {
  // Makes a second import wait its turn. Readers are not held up.
  await sql`lock table road_regions in exclusive mode`.execute(transaction);
  await refuseAnotherPlace(transaction, name);
  await removeRegion(transaction, name);
  const { id } = await transaction
    .insertInto('roadRegions')
    .values({ name, ...THIS_VERSION })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    insert into road_tiles (region_id, tile, pieces)
    select ${id}, tile, string_agg(bytes, '') from tile_parts group by tile order by tile
  `.execute(transaction);
  return id;
}

/** The state of Georgia and the country are both downloaded as `georgia-latest.osm.pbf`. */
async function refuseAnotherPlace(transaction: Db, name: string): Promise<void> {
  const { rows } = await sql<{ covered: number }>`
    select coalesce(avg((parts.tile is not null)::integer), 1)::float as covered
    from road_tiles
    join road_regions on road_regions.id = region_id
    left join (select distinct tile from tile_parts) as parts using (tile)
    where name = ${name}
  `.execute(transaction);
  const [{ covered }] = rows;
  if (covered >= LEAST_SHARE_COVERED) return;
  throw new Error(
    `This extract covers only ${Math.floor(100 * covered)}% of the region "${name}", so nothing was changed. ` +
      `To keep both, rename the file or give --region. To replace it, first run \`remove-roads ${name}\`.`,
  );
}

export async function describeRegions(db: Db): Promise<string> {
  const names = (await regionsInUse(db)).map(({ name }) => name);
  return `Regions in use: ${names.join(', ') || 'none'}.`;
}
