import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { migrations, schema } from '../../src/data/schema';
import type { Databases } from '../../src/services';

const AUTOSAVE_MS = 200;

const files = await caches.open('databases');

const extraLokiOptions = {
  autosaveInterval: AUTOSAVE_MS,
  // Loki's own storage, on IndexedDB, races with itself and logs an error on each first sign-in.
  adapter: {
    async loadDatabase(name: string, done: (text?: string) => void) {
      const file = await files.match(name);
      done(await file?.text());
    },
    saveDatabase: (name: string, text: string, done: () => void) =>
      files.put(name, new Response(text)).then(done),
    deleteDatabase: (name: string, done: () => void) => files.delete(name).then(() => done()),
  },
};

/** WatermelonDB's adapter for browsers. It does not encrypt. */
export const lokiDatabases: Databases = {
  open: async (userId) => ({
    adapter: new LokiJSAdapter({
      dbName: userId,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
    }),
    sizeInBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
    shrink: async () => undefined,
    // The adapter cannot be told to save, so this waits until it has.
    close: () => new Promise((resolve) => setTimeout(resolve, 2 * AUTOSAVE_MS)),
  }),

  wasUninstalled: async () => false,

  async erase(userId) {
    await files.delete(userId);
  },

  userIds: async () => (await files.keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1)),
};
