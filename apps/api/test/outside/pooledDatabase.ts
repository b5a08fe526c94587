import pg from 'pg';
import { onTestFinished } from 'vitest';
import { makeCertificate } from '../certificate.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { freePort } from '../freePort.ts';
import { runEntry } from '../runEntry.ts';
import { startProgram } from './startProgram.ts';

/** An empty database behind PgBouncer, which gives each transaction another connection. */
export async function aPooledDatabase() {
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

export function migrate(DATABASE_URL: string) {
  const command = runEntry('admin', { DATABASE_URL }, ['migrate']);
  onTestFinished(command.kill);
  return command.ended;
}
