import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SetupError } from '../src/platform/SetupError.ts';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/fleet_dev';

/** Where development and tests find PostgreSQL. Commands run from the repository's root. */
export function devDatabaseUrl(): string {
  const { DATABASE_URL, SIGNING_KEYS } = process.env.DATABASE_URL ? process.env : readDotEnv();
  if (DATABASE_URL && SIGNING_KEYS) {
    throw new SetupError(
      'DATABASE_URL is set beside SIGNING_KEYS, so it names a production server, which ' +
        'development, tests and benchmarks never use. Name another in a shell with no SIGNING_KEYS:\n' +
        `  export DATABASE_URL=${DEFAULT_URL}`,
    );
  }
  return DATABASE_URL || DEFAULT_URL;
}

/** Read and not loaded, so that nothing else in it reaches this process or those that it starts. */
function readDotEnv(): NodeJS.Dict<string> {
  return existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
}

/** Another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}
