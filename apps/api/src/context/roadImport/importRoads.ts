import { basename } from 'node:path';
import type { Db } from '../../platform/db/database.ts';
import { DataFileError } from '../DataFileError.ts';
import { hasKnownLimit } from '../limits/road.ts';
import { gridDistanceM } from '../roads/grid.ts';
import { replaceRegion, type TilePart } from '../roads/regions.ts';
import type { Piece } from '../roads/tileFormat.ts';
import { cutIntoTiles } from './cutIntoTiles.ts';
import { readRoads, type OnProgress } from './readRoads.ts';

const NO_ROADS = 'It holds no roads, or not their nodes.';

interface RoadImport {
  region: string;
  regionId: number;
  roadKm: number;
  /** With a known limit, be it mapped or legal. */
  limitedKm: number;
  /** Railways, ferry routes and car trains. */
  lineKm: number;
}

/** Loads an .osm.pbf extract as a region, in place of any of that name. */
export async function importRoads(
  db: Db,
  path: string,
  options: { region?: string; onProgress?: OnProgress } = {},
): Promise<RoadImport> {
  const { region = regionNameOf(path), onProgress = () => {} } = options;
  const report = { region, roadKm: 0, limitedKm: 0, lineKm: 0 };

  async function* tileParts(): AsyncGenerator<TilePart[]> {
    for await (const pieces of readRoads(path, onProgress)) {
      for (const piece of pieces) {
        const km = lengthKm(piece);
        if ('line' in piece) {
          report.lineKm += km;
          continue;
        }
        report.roadKm += km;
        if (hasKnownLimit(piece.road)) report.limitedKm += km;
      }
      yield cutIntoTiles(pieces);
    }
    if (report.roadKm + report.lineKm === 0) throw new DataFileError(path, NO_ROADS);
  }

  const regionId = await replaceRegion(db, region, tileParts());
  return { ...report, regionId };
}

export function describeRoadImport({ region, roadKm, limitedKm, lineKm }: RoadImport): string {
  const whole = (km: number): string => Math.round(km).toLocaleString('en');
  const percent = roadKm > 0 ? Math.round((100 * limitedKm) / roadKm) : 0;
  return (
    `Region "${region}": ${whole(roadKm)} km of road, ${percent}% of it with a speed limit. ` +
    `Railways and ferry routes: ${whole(lineKm)} km.`
  );
}

/** Downloads of one region are named `france-latest.osm.pbf`, `france-270105.osm.pbf` and so on. */
function regionNameOf(path: string): string {
  return basename(path).replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/i, '');
}

function lengthKm({ points }: Piece): number {
  let metres = 0;
  for (let index = 1; index < points.length; index++) {
    metres += gridDistanceM(points[index - 1], points[index]);
  }
  return metres / 1000;
}
