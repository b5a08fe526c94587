import { existsSync } from 'node:fs';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/fleet_dev';

/** Where development and tests find PostgreSQL. Commands run from the repository's root. */
export function devDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env.DATABASE_URL ?? DEFAULT_URL;
}

/** Another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}
