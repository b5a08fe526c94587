import { isKnownLimit } from '@fleet/analysis';
import type { TrackPoint, VehicleType } from '@fleet/domain';
import { afterAll, beforeEach } from 'vitest';
import { createRealContextSource } from '../src/context/realContextSource.ts';
import { importRoads } from '../src/context/roadImport/importRoads.ts';
import { createTestDatabase } from './createTestDatabase.ts';
import { extractOf, ORIGIN, type MadeUpRoad } from './madeUpRoads.ts';
import { scratchFile } from './scratchFile.ts';

/** One real context source for a test file. Each test begins with no roads and no weather. */
export async function useRealContext() {
  const { db, url, drop } = await createTestDatabase();
  const source = createRealContextSource(db);
  afterAll(drop);
  beforeEach(async () => {
    for (const table of ['roadRegions', 'weatherObservations', 'loadedDataFiles'] as const) {
      await db.deleteFrom(table).execute();
    }
  });

  return {
    db,
    url,
    source,
    async addRoads(roads: MadeUpRoad[], { file = 'test.osm.pbf', origin = ORIGIN } = {}) {
      return importRoads(db, scratchFile(file, extractOf(roads, origin)));
    },
    /** The roads' limits that a track meets, in order and without repeats. */
    async limitsAlong(track: TrackPoint[], vehicleType: VehicleType = 'car') {
      return (await source.roadsAlong(track, vehicleType)).speedLimits
        .map((limit) => (limit && isKnownLimit(limit) ? Math.round(limit.kmh) : 'unknown'))
        .filter((limit, index, limits) => limit !== limits[index - 1]);
    },
  };
}
