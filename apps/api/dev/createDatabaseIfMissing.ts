import pg from 'pg';
import type { Logger } from 'pino';
import { connectDatabase } from '../src/app/production/connectDatabase.ts';
import { siblingDatabaseUrl } from './databaseUrl.ts';

export async function createDatabaseIfMissing(url: string, log: Logger): Promise<void> {
  const name = decodeURI(new URL(url).pathname.slice(1));
  const { pool } = await connectDatabase(
    { connectionString: siblingDatabaseUrl(url, 'postgres') },
    log,
  );
  try {
    const found = await pool.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount === 0) await pool.query(`create database ${pg.escapeIdentifier(name)}`);
  } finally {
    await pool.end();
  }
}
