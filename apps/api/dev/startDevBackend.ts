import { createServer } from 'node:http';
import { MINUTE_MS, type Samples } from '@fleet/domain';
import cors from 'cors';
import type { FastifyServerOptions } from 'fastify';
import type { Logger } from 'pino';
import { DEFAULT_CHUNK_RETENTION_DAYS } from '../src/account/applyRetention.ts';
import { buildApp } from '../src/app/buildApp.ts';
import { loadDataFolder } from '../src/app/commands/loadDataFolder.ts';
import { startWorker } from '../src/app/jobs/startWorker.ts';
import { missingContextWarnings } from '../src/context/missingContextWarnings.ts';
import { createRealContextSource } from '../src/context/realContextSource.ts';
import { randomSignInCode } from '../src/people/signIn/codes/signInCodes.ts';
import { createLog } from '../src/platform/createLog.ts';
import { type Database, type Db, openDatabase } from '../src/platform/db/database.ts';
import { migrate } from '../src/platform/db/migrate.ts';
import { listen, type ListenAddress } from '../src/platform/http/listen.ts';
import { smtpSender } from '../src/platform/mail/smtpSender.ts';
import type { Services } from '../src/platform/services.ts';
import type { TripContextSource } from '../src/platform/TripContextSource.ts';
import { addDemoAdministrators } from './demo/addDemoAdministrators.ts';
import { DEMO_EMAILS } from './demo/demoPeople.ts';
import { seedDemo } from './demo/seedDemo.ts';
import { sendDemoDrive } from './demo/sendDemoDrive.ts';
import { createDatabaseIfMissing } from './devDatabases.ts';
import { devSigningKey } from './devSigningKey.ts';
import { fixedContextSource } from './fixedContextSource.ts';
import { MAILBOX_PATH, mailboxRoutes } from './mailbox/mailboxRoutes.ts';
import { type Mailbox, startMailbox } from './mailbox/startMailbox.ts';

const SENDER = 'Fleet Driving Analysis <fleet@demo.example>';

export interface DevBackendOptions extends ListenAddress {
  databaseUrl: string;
  publicUrl: string;
  /** The browser preview's page, which must be on localhost. */
  previewUrl: string;
  realContext: boolean;
}

export interface DevBackend {
  url: string;
  mailboxUrl: string;
  demoEmails: typeof DEMO_EMAILS;
  /** Uploads a drive for the demo driver, which the worker then scores. Gives the trip's id. */
  replayDrive: (samples: Samples) => Promise<string>;
  stop: () => Promise<void>;
}

/** The API, the worker and a mailbox in one process, on a database with the demo company. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  // Stops things in reverse order: here if a later step fails, and otherwise in `stop`.
  await using started = new AsyncDisposableStack();
  const log = createLog('warn');

  await createDatabaseIfMissing(options.databaseUrl);
  const database = openDatabase({ connectionString: options.databaseUrl }, log);
  started.defer(() => database.pool.end());
  await migrate(database);

  const mailbox = await startMailbox();
  started.defer(mailbox.stop);

  const services = await devServices(options, { database, mailbox, log });
  const app = await buildApp(services, openToPreview(options.previewUrl));
  started.defer(() => app.close());
  await app.register(mailboxRoutes, { mailbox });
  await listen(app, options, 'choose another port');

  await seedDemo(services);
  await addDemoAdministrators(services.db);
  started.use(await startWorker(services));

  const running = started.move();
  return {
    url: services.publicUrl,
    mailboxUrl: services.publicUrl + MAILBOX_PATH,
    demoEmails: DEMO_EMAILS,
    replayDrive: (samples) => sendDemoDrive(services, samples),
    stop: () => running.disposeAsync(),
  };
}

async function devServices(
  { publicUrl, previewUrl, realContext }: DevBackendOptions,
  { database, mailbox, log }: { database: Database; mailbox: Mailbox; log: Logger },
): Promise<Services> {
  return {
    ...database,
    log,
    now: () => new Date(),
    contextSource: realContext ? await loadRealContext(database.db) : fixedContextSource,
    mapKey: null,
    sendMail: smtpSender({ url: mailbox.smtpUrl, from: SENDER, requireTls: false }),
    invitationsPerMinute: 6000,
    publicUrl: new URL(publicUrl).origin,
    appLinks: { ios: 'https://demo.example/ios', android: 'https://demo.example/android' },
    signingKeys: [devSigningKey()],
    newSignInCode: randomSignInCode,
    extraRedirectUrls: [new URL('signed-in.html', previewUrl).href],
    chunkRetentionDays: DEFAULT_CHUNK_RETENTION_DAYS,
  };
}

async function loadRealContext(db: Db): Promise<TripContextSource> {
  await loadDataFolder(db, { log: console.log });
  for (const warning of await missingContextWarnings(db)) console.warn(warning);
  return createRealContextSource(db);
}

/** CORS sits in front of the app, so that its refusals reach the preview as well. */
function openToPreview(previewUrl: string): FastifyServerOptions {
  const allowPreview = cors({
    origin: [new URL(previewUrl).origin],
    exposedHeaders: ['etag', 'retry-after'],
  });
  return {
    forceCloseConnections: true,
    serverFactory: (answer) =>
      createServer({ keepAliveTimeout: MINUTE_MS }, (request, response) =>
        allowPreview(request, response, () => answer(request, response)),
      ),
  };
}
