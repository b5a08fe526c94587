import type { Generated } from 'kysely';
import type { Instant } from '../db/columns.ts';
import type { ObservedWeather } from './weather/metarWeather.ts';

export interface ContextTables {
  roadRegions: {
    id: Generated<number>;
    name: string;
    formatVersion: number;
    /** False while it is being imported, and again once it is replaced or removed. */
    inUse: Generated<boolean>;
  };
  /** A large region has several rows a tile. The rows of a region in use never change. */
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
    weather: ObservedWeather;
  };
  /** The files of the data folder, as they were when last loaded. */
  loadedDataFiles: {
    name: string;
    fingerprint: string;
  };
}
