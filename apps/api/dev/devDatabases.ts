import pg from 'pg';
import { SetupError } from '../src/platform/SetupError.ts';
import { siblingDatabaseUrl } from './databaseUrl.ts';

/** The comment on each database that development, a test or a benchmark made. */
const MARK = 'fleet development';

/** Works on the server of `url`, unless `url` names a database that someone else made. */
export async function onDevServer(
  url: string,
  work: (server: pg.Client) => Promise<unknown>,
): Promise<void> {
  const server = new pg.Client(siblingDatabaseUrl(url, 'postgres'));
  await server.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${server.host}:${server.port} (${message || code}): ` +
        'start it, or correct DATABASE_URL.',
    );
  });
  try {
    await refuseUnmarked(server, databaseName(url));
    await work(server);
  } finally {
    await server.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  const name = databaseName(url);
  return onDevServer(url, async (server) => {
    if (!(await findDatabase(server, name))) await createMarkedDatabase(server, name);
  });
}

export async function createMarkedDatabase(
  server: pg.Client,
  name: string,
  template = 'template0',
): Promise<void> {
  await server.query(`create database ${pg.escapeIdentifier(name)} template ${template}`);
  await server.query(markStatement(name));
}

export async function findDatabase(
  server: pg.Client,
  name: string,
): Promise<{ comment: string | null } | undefined> {
  const { rows } = await server.query<{ comment: string | null }>(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [name],
  );
  return rows[0];
}

async function refuseUnmarked(server: pg.Client, name: string): Promise<void> {
  const found = await findDatabase(server, name);
  if (!found || found.comment === MARK) return;
  throw new SetupError(
    `DATABASE_URL names the database "${name}" on ${server.host}, which development did not make. ` +
      'It may hold real data, so nothing on that server was changed.\n' +
      'Set DATABASE_URL to a database that does not exist yet, on a server meant for development.\n' +
      'Or, if it holds only the demo of an earlier version, mark it in psql:\n' +
      `  ${markStatement(name)};`,
  );
}

function markStatement(name: string): string {
  return `comment on database ${pg.escapeIdentifier(name)} is '${MARK}'`;
}

/** Asked of pg, since an address with no name opens the database that is named after the user. */
function databaseName(url: string): string {
  return new pg.Client(url).database ?? '';
}
