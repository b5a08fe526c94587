import { HOUR_MS, MINUTE_MS } from '@fleet/domain';
import { vi } from 'vitest';
import { parseSigningKey } from '../apps/api/src/platform/signingKeys.ts';
import { apiClient } from '../apps/api/test/apiClient.ts';
import { createTestDatabase } from '../apps/api/test/createTestDatabase.ts';
import { addVehicle } from '../apps/api/test/factories.ts';
import { freePort } from '../apps/api/test/freePort.ts';
import { pauseWithLock } from '../apps/api/test/pauseWithLock.ts';
import { addDriver } from '../apps/api/test/people.ts';
import { issueAccessToken } from '../apps/api/test/signInStandIn.ts';
import { startDatabaseRelay } from '../apps/api/test/startDatabaseRelay.ts';
import { startProduction } from '../apps/api/test/startProduction.ts';
import { superviseEntry } from './superviseEntry.ts';

/** Tells the connections of the four processes from those of the run itself. */
const CONNECTION_NAME = 'fleet-under-faults';
const SECOND_WORKERS_NAME = `${CONNECTION_NAME}, second worker`;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two API processes and two workers, from their production entries, on a database of their own. */
export async function startCluster() {
  const database = await createTestDatabase({ migrated: false });
  const relay = await startDatabaseRelay(database.url);
  const production = await startProduction({
    DATABASE_URL: relay.url,
    PGAPPNAME: CONNECTION_NAME,
    METRICS_PORT: '0',
    WORKER_METRICS_PORT: '0',
  });
  const { db, pool } = database;
  const { url, settings } = production;
  const secondPort = String(await freePort());
  const apis = [
    superviseEntry('main', settings, production.api),
    superviseEntry('main', { ...settings, PORT: secondPort }),
  ];
  const workers = [
    superviseEntry('worker', settings, production.worker),
    superviseEntry('worker', { ...settings, PGAPPNAME: SECOND_WORKERS_NAME }),
  ];
  const processes = [...apis, ...workers];

  const signer = { signingKeys: [parseSigningKey(settings.SIGNING_KEYS)], publicUrl: url };
  const tokenFor = (driver, ageMs = 0) =>
    issueAccessToken({ ...signer, now: () => new Date(Date.now() - ageMs) }, driver);

  return {
    url,
    apiUrls: [url, `https://127.0.0.1:${secondPort}`],
    database,
    apis,
    workers,
    authorize: oneAtATime(production.authorize),
    expiredToken: await tokenFor(await addDriver(db), 2 * HOUR_MS),
    as: (driver) => apiClient(url, () => tokenFor(driver)),
    async addDriver() {
      const driver = await addDriver(db);
      await addVehicle(database, driver);
      return driver;
    },
    /** Gives the number that were cut. */
    async cutConnections() {
      const { rowCount } = await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and starts_with(application_name, $1)`,
        [CONNECTION_NAME],
      );
      return rowCount;
    },
    silenceConnections: relay.silence,
    /** Pauses a worker that holds a driver's lock, until PostgreSQL has taken its locks away. */
    async pauseWorker() {
      const worker = { child: workers[1].process(), name: SECOND_WORKERS_NAME };
      async function hasNoTransaction() {
        const { rowCount } = await pool.query(
          `select from pg_stat_activity
           where datname = current_database() and application_name = $1 and xact_start is not null`,
          [worker.name],
        );
        return rowCount === 0;
      }
      await pauseWithLock(db, worker);
      await vi.waitUntil(hasNoTransaction, { timeout: MINUTE_MS, interval: 250 });
      worker.child.kill('SIGCONT');
    },
    crashes: () => processes.flatMap(({ crashes }) => crashes),
    untilReady: () => Promise.all(processes.map((each) => each.untilReady())),
    async stop() {
      await Promise.all(processes.map((each) => each.stop()));
      await production.stop();
      relay.stop();
      await database.drop();
    },
  };
}

/** A person signs in on one phone at a time. Otherwise they could type the other attempt's code. */
function oneAtATime(signIn: (email: string) => Promise<unknown>) {
  const lastAttempts = new Map();
  return (email: string) => {
    const attempt = Promise.allSettled([lastAttempts.get(email)]).then(() => signIn(email));
    lastAttempts.set(email, attempt);
    return attempt;
  };
}
