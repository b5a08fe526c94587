import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../certificate.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { SHORT_DRIVE } from '../drives.ts';
import { freePort } from '../freePort.ts';
import { addDriver } from '../people.ts';
import { runEntry } from '../runEntry.ts';
import { startProduction } from '../startProduction.ts';
import { uploadOverHttp } from '../uploadOverHttp.ts';
import { startProgram } from './startProgram.ts';

/** An empty database behind PgBouncer, which gives each transaction another connection. */
async function aPooledDatabase() {
  const { db, url, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  const { cert, key, certFile, remove } = await makeCertificate();
  onTestFinished(remove);

  const { host, port, user, password, database } = new pg.Client(url);
  const listenPort = await freePort();
  const ini = `[databases]
    fleet = host=${host} port=${port} user=${user} password=${password} dbname=${database}
    [pgbouncer]
    ${process.getuid() === 0 ? 'user = nobody' : ''}
    listen_addr = 127.0.0.1
    listen_port = ${listenPort}
    unix_socket_dir =
    auth_type = any
    pool_mode = transaction
    default_pool_size = 8
    server_round_robin = 1
    client_tls_sslmode = allow
    client_tls_cert_file = cert
    client_tls_key_file = key
  `;
  const files = { ini, cert, key };
  onTestFinished(await startProgram(['pgbouncer', 'ini'], { files, readyText: 'process up' }));

  const pooledUrl = `postgres://fleet@127.0.0.1:${listenPort}/fleet`;
  await openServerConnections(pooledUrl, 7);
  return { db, pooledUrl, certFile };
}

async function openServerConnections(connectionString: string, count: number) {
  const clients = Array.from({ length: count }, () => new pg.Client(connectionString));
  for (const client of clients) await client.connect().then(() => client.query('begin'));
  for (const client of clients) await client.query('commit').then(() => client.end());
}

function migrate(DATABASE_URL: string) {
  const command = runEntry('admin', { DATABASE_URL }, ['migrate']);
  onTestFinished(command.kill);
  return command.ended;
}

async function locksLeftIn(db) {
  const { rows } = await sql`
    select objid from pg_locks join pg_database on pg_database.oid = database
    where locktype = 'advisory' and datname = current_database()`.execute(db);
  return rows;
}

test('migrating leaves no lock behind', async () => {
  const { db, pooledUrl } = await aPooledDatabase();

  expect(await migrate(pooledUrl)).toMatchObject({ exitCode: 0 });
  expect(await locksLeftIn(db)).toEqual([]);
});

test('a migration that fails says why, and leaves no lock behind', async () => {
  const { db, pooledUrl } = await aPooledDatabase();
  await sql`create table vehicles ()`.execute(db);

  expect((await migrate(pooledUrl)).output).toContain('"vehicles" already exists');
  expect(await locksLeftIn(db)).toEqual([]);
});

test('an API and a worker that start together sign a driver in and score a trip', async () => {
  const { db, pooledUrl } = await aPooledDatabase();
  const production = await startProduction({ DATABASE_URL: pooledUrl });
  onTestFinished(production.stop);
  const phone = await production.signedInClient((await addDriver(db)).email);

  const tripId = await uploadOverHttp(phone, SHORT_DRIVE);

  await expect.poll(() => phone.read(`/trips/${tripId}`)).toMatchObject({ status: 'scored' });
});

test('`sslmode=require` refuses an unknown authority, and says how to name it', async () => {
  const { pooledUrl } = await aPooledDatabase();

  expect(await migrate(`${pooledUrl}?sslmode=require`)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('sslrootcert=FILE'),
  });
});

test('`sslrootcert` names a private authority', async () => {
  const { pooledUrl, certFile } = await aPooledDatabase();

  expect(await migrate(`${pooledUrl}?sslrootcert=${certFile}`)).toEqual({
    exitCode: 0,
    output: 'The database is up to date.\n',
  });
});
