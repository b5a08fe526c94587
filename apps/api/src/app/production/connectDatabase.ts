import type pg from 'pg';
import type { Logger } from 'pino';
import { type Database, openDatabase, ping } from '../../platform/db/database.ts';
import { SetupError } from '../../platform/SetupError.ts';

/** Opens the database and makes sure that it answers. */
export async function connectDatabase(config: pg.PoolConfig, log: Logger): Promise<Database> {
  const database = openDatabase(config, log);
  await ping(database).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot use PostgreSQL (${message || code}): ${adviceOn(message)}.`);
  });
  return database;
}

function adviceOn(failure: string): string {
  if (failure.includes('does not support SSL'))
    return 'turn on its TLS, or on a private network add ?sslmode=disable to DATABASE_URL';
  // Unlike psql, pg verifies the certificate under `sslmode=require` too.
  if (failure.includes('certificate'))
    return 'in DATABASE_URL, use a host that its certificate names, and give its authority as ?sslrootcert=FILE';
  return 'start it, or correct DATABASE_URL';
}
