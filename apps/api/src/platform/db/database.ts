import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables/Tables.ts';
import { dialectWithTimeouts, poolOptionsFor, type Timeouts } from './timeouts.ts';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** The connections under `db`, which the job runner shares. `pool.end()` closes both. */
  pool: pg.Pool;
}

export function openDatabase(config: pg.PoolConfig, log: Logger, timeouts?: Timeouts): Database {
  const pool = new pg.Pool({
    ...config,
    ...(timeouts && poolOptionsFor(timeouts)),
    types: typeParsers(),
  });
  // An unheard error event ends the process. A connection in use reports to its query as well.
  const logLoss = ({ message }: Error): void => log.warn({ message }, 'Database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  const db = new Kysely<Tables>({
    dialect: timeouts ? dialectWithTimeouts(pool, timeouts) : new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

export async function ping({ pool }: Database): Promise<void> {
  await pool.query('select 1');
}

function typeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  // By default a date becomes midnight in the server's own zone, and a bigint a string.
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  return parsers;
}
