import { basename } from 'node:path';
import type { Db } from '../../db/database.ts';
import { DataFileError } from '../DataFileError.ts';
import { gridDistanceM } from '../roads/grid.ts';
import { replaceRegion } from '../roads/regions.ts';
import type { RoadPiece } from '../roads/tileFormat.ts';
import { readRoads, type OnProgress } from './readRoads.ts';
import { TileBatch } from './TileBatch.ts';

/** Ways come in no order of place, so a larger batch means fewer rows a tile, and more memory. */
const BATCH_BYTES = 32 * 1024 * 1024;
const ROWS_AN_INSERT = 1000;

export interface RoadImport {
  region: string;
  roadKm: number;
  /** With a limit for cars in at least one direction. */
  limitedKm: number;
}

/** Loads an .osm.pbf extract as a region, in place of any of that name. */
export async function importRoads(
  db: Db,
  path: string,
  options: { region?: string; onProgress?: OnProgress } = {},
): Promise<RoadImport> {
  const { region = regionNameOf(path), onProgress = () => {} } = options;
  const report = { region, roadKm: 0, limitedKm: 0 };

  await replaceRegion(db, region, async (connection, regionId) => {
    const batch = new TileBatch();
    for await (const pieces of readRoads(path, onProgress)) {
      for (const piece of pieces) {
        batch.add(piece);
        const km = lengthKm(piece);
        report.roadKm += km;
        if (piece.road.forward?.car || piece.road.backward?.car) report.limitedKm += km;
      }
      if (batch.byteCount >= BATCH_BYTES) await store(connection, regionId, batch);
    }
    if (report.roadKm === 0)
      throw new DataFileError(path, 'It holds no roads, or not their nodes.');
    await store(connection, regionId, batch);
  });
  return report;
}

export function describeRoadImport({ region, roadKm, limitedKm }: RoadImport): string {
  const km = Math.round(roadKm).toLocaleString('en');
  const percent = Math.round((100 * limitedKm) / roadKm);
  return `Region "${region}": ${km} km of road, ${percent}% of it with a speed limit.`;
}

/** Downloads of one region are named `france-latest.osm.pbf`, `france-270105.osm.pbf` and so on. */
function regionNameOf(path: string): string {
  return basename(path).replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/i, '');
}

function lengthKm({ points }: RoadPiece): number {
  let metres = 0;
  for (let index = 1; index < points.length; index++) {
    metres += gridDistanceM(points[index - 1], points[index]);
  }
  return metres / 1000;
}

async function store(db: Db, regionId: number, batch: TileBatch): Promise<void> {
  const tiles = batch.take();
  while (tiles.length > 0) {
    const rows = tiles.splice(-ROWS_AN_INSERT).map((tile) => ({ ...tile, regionId }));
    await db.insertInto('roadTiles').values(rows).execute();
  }
}
