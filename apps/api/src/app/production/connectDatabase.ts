import type pg from 'pg';
import type { Logger } from 'pino';
import { type Database, openDatabase, ping } from '../../platform/db/database.ts';
import { SetupError } from '../../platform/SetupError.ts';

/** Opens the database and makes sure that it answers. */
export async function connectDatabase(config: pg.PoolConfig, log: Logger): Promise<Database> {
  const database = openDatabase(config, log);
  await ping(database).catch(({ message, code }: NodeJS.ErrnoException) => {
    const advice = message.includes('does not support SSL')
      ? 'turn on its TLS, or on a private network add ?sslmode=disable to DATABASE_URL'
      : 'start it, or correct DATABASE_URL';
    throw new SetupError(`Cannot use PostgreSQL (${message || code}): ${advice}.`);
  });
  return database;
}
