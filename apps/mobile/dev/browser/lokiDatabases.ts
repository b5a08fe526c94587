import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { migrations, schema } from '../../src/data/schema';
import type { Databases } from '../../src/runtime/services';

const AUTOSAVE_MS = 200;

/** WatermelonDB's adapter for browsers. It keeps its data in IndexedDB, unencrypted. */
export const lokiDatabases: Databases = {
  open: async (userId) => ({
    adapter: new LokiJSAdapter({
      dbName: userId,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosaveInterval: AUTOSAVE_MS },
    }),
    sizeInBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
    shrink: async () => undefined,
    // The adapter cannot be told to save, so this waits until it has.
    close: () => new Promise((resolve) => setTimeout(resolve, 2 * AUTOSAVE_MS)),
  }),

  async erase(userId) {
    indexedDB.deleteDatabase(userId);
  },
};
