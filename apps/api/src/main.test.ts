import { execFile } from 'node:child_process';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { siblingDatabaseUrl } from '../dev/databaseUrl.ts';
import { apiClient } from '../test/apiClient.ts';
import { createTestDatabase } from '../test/createTestDatabase.ts';
import { SHORT_DRIVE } from '../test/drives.ts';
import { freePort } from '../test/freePort.ts';
import { addDriver } from '../test/people.ts';
import { runEntry } from '../test/runEntry.ts';
import { prepareSignIn, refreshOverHttp } from '../test/signInOverHttp.ts';
import { startProduction } from '../test/startProduction.ts';
import { uploadOverHttp } from '../test/uploadOverHttp.ts';
import { eraseAtOwnRequest } from './account/eraseUser.ts';

const PATIENTLY = { timeout: 45_000 };
const run = promisify(execFile);

const production = await startProduction();
afterAll(production.stop);
const { url, settings, db } = production;

async function signedInDriver() {
  const { email } = await addDriver(db);
  const tokens = await production.signIn(email);
  return { email, tokens, client: clientWith(tokens, url) };
}

function clientWith({ access_token }, apiUrl: string) {
  return apiClient(apiUrl, async () => access_token);
}

async function uploadAndAwaitScores(client) {
  await uploadOverHttp(client, SHORT_DRIVE);
  return vi.waitUntil(async () => {
    const { trips } = await client.read('/trips');
    return trips[0]?.status === 'scored' && trips;
  }, PATIENTLY);
}

/** One more API process of the same deployment, reached at a port of its own. */
async function startAnotherApi(overrides = {}) {
  const PORT = String(await freePort());
  const api = runEntry('main', { ...settings, PORT, METRICS_PORT: '0', ...overrides });
  onTestFinished(api.stop);
  await api.untilReady();
  return { ...api, url: `https://127.0.0.1:${PORT}` };
}

function monitoring(port: string, path: string) {
  return fetch(`http://127.0.0.1:${port}${path}`);
}

async function metricsAt(port: string) {
  return (await monitoring(port, '/metrics')).text();
}

async function duringDatabaseOutage(work) {
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  const server = new pg.Client(siblingDatabaseUrl(settings.DATABASE_URL, 'postgres'));
  await server.connect();
  try {
    await server.query(`alter database ${name} allow_connections false`);
    await server.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    return await work();
  } finally {
    await server.query(`alter database ${name} allow_connections true`);
    await server.end();
  }
}

test('a driver signs in, uploads a drive and gets its scores', async () => {
  const { client } = await signedInDriver();

  const [trip] = await uploadAndAwaitScores(client);

  expect(trip).toMatchObject({ status: 'scored', events: [{ type: 'harsh_brake' }] });
});

test('a server with no road or weather data says so', () => {
  expect(production.worker.output()).toMatch(/no road data[^]*no weather data/);
});

test('sign-in cookies travel over https only', async () => {
  const { authorizeUrl } = await prepareSignIn(url);

  const { headers } = await fetch(authorizeUrl, { redirect: 'manual' });

  expect(headers.getSetCookie()[0]).toMatch(/samesite=lax; secure; httponly/);
});

test.each(['/metrics', '/dev/mailbox'])('the public port has no %s', async (path) => {
  expect((await fetch(url + path)).status).toBe(404);
});

test('the API’s metrics show requests by route and status', async () => {
  await uploadAndAwaitScores((await signedInDriver()).client);

  expect(await metricsAt(settings.METRICS_PORT)).toContain('route="/trips/:id/end",status="200"');
});

test('the worker’s metrics show the time to score', async () => {
  await uploadAndAwaitScores((await signedInDriver()).client);

  await expect
    .poll(() => metricsAt(settings.WORKER_METRICS_PORT), PATIENTLY)
    .toMatch(/^fleet_time_to_score_seconds_count [1-9]/m);
});

test('the logs hold no token, code, address or coordinate', async () => {
  const { email, tokens, client } = await signedInDriver();
  const [trip] = await uploadAndAwaitScores(client);

  const logs = production.api.output() + production.worker.output();

  const secrets = [...Object.values(tokens), email, String(trip.events[0].lat)];
  expect(secrets.filter((secret) => logs.includes(secret))).toEqual([]);
  expect(logs).not.toMatch(new RegExp(`\\b${production.mailbox.latestCode(email)}\\b`));
});

test('without its database a process is live but not ready', async () => {
  const statuses = await duringDatabaseOutage(async () => ({
    live: (await fetch(`${url}/health/live`)).status,
    ready: (await fetch(`${url}/health/ready`)).status,
    workerReady: (await monitoring(settings.WORKER_METRICS_PORT, '/health/ready')).status,
    metrics: (await monitoring(settings.METRICS_PORT, '/metrics')).status,
  }));

  expect(statuses).toEqual({ live: 200, ready: 503, workerReady: 503, metrics: 200 });
});

test('without its database a refresh is a 500, which signs nobody out', async () => {
  const { tokens } = await signedInDriver();

  const reply = await duringDatabaseOutage(() => refreshOverHttp(url, tokens.refresh_token));

  expect(reply.status).toBe(500);
});

test('API and worker carry on after a database outage', async () => {
  const { client } = await signedInDriver();

  await duringDatabaseOutage(() => client.get('/trips'));

  expect(await uploadAndAwaitScores(client)).toMatchObject([{ status: 'scored' }]);
});

test('after a new key is put first, tokens of the old one still work', async () => {
  const { email, tokens } = await signedInDriver();
  const { output: newKey } = await production.admin('make-key');

  const api = await startAnotherApi({ SIGNING_KEYS: `${newKey},${settings.SIGNING_KEYS}` });

  expect(await clientWith(tokens, api.url).read('/me')).toMatchObject({ email });
});

test('a pg_dump restored into an empty database serves the same trips, with no new sign-in', async () => {
  const { tokens, client } = await signedInDriver();
  const trips = await uploadAndAwaitScores(client);
  const empty = await createTestDatabase({ migrated: false });
  onTestFinished(empty.drop);
  const DATABASE_URL = siblingDatabaseUrl(settings.DATABASE_URL, new URL(empty.url).pathname);
  const dump = join(dirname(settings.TLS_CERT_FILE), 'fleet.dump');

  await run('pg_dump', ['--format=custom', `--file=${dump}`, settings.DATABASE_URL]);
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${DATABASE_URL}`, dump]);

  const restored = await startAnotherApi({ DATABASE_URL });
  const renewed = await refreshOverHttp(restored.url, tokens.refresh_token);
  expect((await clientWith(renewed, restored.url).read('/trips')).trips).toEqual(trips);
});

test('an erasure that a crash kept out of the log is logged at the next start', async () => {
  const driver = await addDriver(db);
  await eraseAtOwnRequest(db, driver, new Date());
  onTestFinished(() => db.deleteFrom('erasedUsers').execute());

  const api = await startAnotherApi();

  expect(api.output()).toContain(`access-change:erased-by-self:0:${driver.id}`);
});

test('a busy port gets one sentence', async () => {
  const ended = await runEntry('main', { ...settings, LOG_LEVEL: 'error' }).ended;

  expect(ended).toEqual({
    exitCode: 1,
    output: `Port ${settings.PORT} is in use: stop the program that has it, or change HOST or PORT.\n`,
  });
});

test('a database that cannot be used gets one sentence', async () => {
  const DATABASE_URL = siblingDatabaseUrl(settings.DATABASE_URL, 'fleet_absent');

  const ended = await runEntry('worker', { ...settings, DATABASE_URL }).ended;

  expect(ended.output).toMatch(/^Cannot use PostgreSQL \(.*fleet_absent.*correct DATABASE_URL.\n$/);
});

test('`admin migrate` can be run again', async () => {
  expect(await production.admin('migrate')).toEqual({
    exitCode: 0,
    output: expect.stringContaining('The database is up to date.'),
  });
});
