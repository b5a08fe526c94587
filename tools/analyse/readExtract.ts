import { cutIntoTiles } from '../../apps/api/src/context/roadImport/cutIntoTiles.ts';
import { readRoads } from '../../apps/api/src/context/roadImport/readRoads.ts';
import type { TilePart } from '../../apps/api/src/context/roads/regions.ts';
import {
  RoadNetwork,
  tilesAround,
  type RoadSource,
} from '../../apps/api/src/context/roads/RoadNetwork.ts';
import { RoadTile } from '../../apps/api/src/context/roads/RoadTile.ts';

/** The tiles that an import would store, held in memory. With no file, nothing is mapped. */
export async function readExtract(path: string | undefined): Promise<RoadSource> {
  const batches: TilePart[][] = [];
  if (path)
    for await (const pieces of readRoads(path, () => {})) batches.push(cutIntoTiles(pieces));
  const partsByTile = Map.groupBy(batches.flat(), ({ tile }) => tile);
  return {
    async networkAround(points, radiusM) {
      const tiles = new Map<number, RoadTile>();
      for (const number of tilesAround(points, radiusM)) {
        const parts = partsByTile.get(number)?.map(({ bytes }) => bytes);
        if (parts) tiles.set(number, new RoadTile(Buffer.concat(parts)));
      }
      return new RoadNetwork(tiles);
    },
  };
}
