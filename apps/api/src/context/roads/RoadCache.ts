import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../platform/db/database.ts';
import type { GridPoint } from './grid.ts';
import { regionsInUse } from './regions.ts';
import { RoadNetwork, tilesAround, type RoadSource } from './RoadNetwork.ts';
import { RoadTile } from './RoadTile.ts';

const MAX_HEAP_BYTES = 30e6;
/** As measured once trips have passed every road of a tile. After one trip it takes about a quarter. */
const HEAP_BYTES = { aTile: 3000, aStoredByte: 36 };

/** The stored roads, with the tiles last used kept in memory. */
export class RoadCache implements RoadSource {
  readonly #db: Db;
  /** A key names the regions in use, so after an import the old tiles are never found again. */
  readonly #tiles = new LRUCache<string, { tile: RoadTile | null }>({
    maxSize: MAX_HEAP_BYTES,
    sizeCalculation: ({ tile }) =>
      HEAP_BYTES.aTile + HEAP_BYTES.aStoredByte * (tile?.storedBytes ?? 0),
  });

  constructor(db: Db) {
    this.#db = db;
  }

  async networkAround(points: GridPoint[], radiusM: number): Promise<RoadNetwork> {
    const regionIds = await this.#regionIds();
    const edition = regionIds.join();
    const tiles = new Map<number, RoadTile>();
    const missing: number[] = [];
    for (const number of tilesAround(points, radiusM)) {
      const cached = this.#tiles.get(`${number} ${edition}`);
      if (!cached) missing.push(number);
      else if (cached.tile) tiles.set(number, cached.tile);
    }
    if (missing.length === 0 || regionIds.length === 0) return new RoadNetwork(tiles);

    const read = await readTiles(this.#db, regionIds, missing);
    // An import that ended just now may have deleted the tiles before they were read.
    if ((await this.#regionIds()).join() !== edition) return this.networkAround(points, radiusM);

    for (const number of missing) {
      this.#tiles.set(`${number} ${edition}`, { tile: read.get(number) ?? null });
    }
    return new RoadNetwork(new Map([...tiles, ...read]));
  }

  async #regionIds(): Promise<number[]> {
    return (await regionsInUse(this.#db)).map((region) => region.id);
  }
}

/** Where regions overlap, a tile holds the roads of each. */
async function readTiles(
  db: Db,
  regionIds: number[],
  numbers: number[],
): Promise<Map<number, RoadTile>> {
  const rows = await db
    .selectFrom('roadTiles')
    .select(['tile', sql<Uint8Array>`string_agg(pieces, '')`.as('pieces')])
    .where('regionId', '=', sql<number>`any(${regionIds})`)
    .where('tile', '=', sql<number>`any(${numbers})`)
    .groupBy('tile')
    .execute();
  return new Map(rows.map(({ tile, pieces }) => [tile, new RoadTile(pieces)]));
}
