import type { Weather } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant } from './columns.ts';

export interface ContextTables {
  roadRegions: {
    id: Generated<number>;
    name: string;
    formatVersion: number;
    /** `LIMIT_RULES_FINGERPRINT` as it was at the import. */
    limitRules: string;
  };
  /** These never change: importing a region again gives it a new id. */
  roadTiles: {
    tile: number;
    regionId: number;
    pieces: Uint8Array;
  };
  weatherStations: {
    id: string;
    lat: number;
    lon: number;
  };
  weatherObservations: {
    stationId: string;
    observedAt: Instant;
    weather: Exclude<Weather, 'unknown'>;
  };
  /** The files of the data folder, as they were when last loaded. */
  loadedDataFiles: {
    name: string;
    fingerprint: string;
    /** The region that it gave, until that is replaced or removed. */
    regionId: number | null;
  };
}
