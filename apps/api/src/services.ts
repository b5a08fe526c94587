import type { Logger } from 'pino';
import type { TripContextSource } from './context/TripContextSource.ts';
import type { Database } from './db/database.ts';

/** All that the API and the worker take from outside. An entry point hands it in. */
export interface Services extends Database {
  now: () => Date;
  log: Logger;
  contextSource: TripContextSource;
}
