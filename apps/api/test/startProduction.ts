import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { startMailbox } from '../dev/mailbox/startMailbox.ts';
import { generateSigningKeyText } from '../src/platform/signingKeys.ts';
import { apiClient } from './apiClient.ts';
import { makeCertificate } from './certificate.ts';
import { createTestDatabase } from './createTestDatabase.ts';
import { freePort } from './freePort.ts';
import { runEntry } from './runEntry.ts';
import { authorizeOverHttp, signInOverHttp } from './signInOverHttp.ts';

const SMTP_PASSWORD = 'mail-password';

/**
 * `npm start` and `npm run worker`, started together on an empty database: over https, and with
 * SMTP over TLS. `fetch` trusts the certificate; a browser needs `ignoreHTTPSErrors`.
 */
export async function startProduction(overrides: NodeJS.ProcessEnv = {}) {
  await using started = new AsyncDisposableStack();
  const database = await createTestDatabase({ migrated: false });
  started.defer(database.drop);
  const certificate = await makeCertificate();
  started.defer(certificate.remove);
  setDefaultCACertificates([...getCACertificates(), certificate.cert]);
  const mailbox = await startSecureMailbox(certificate);
  started.defer(mailbox.stop);

  const settings = { ...(await productionSettings(database, certificate, mailbox)), ...overrides };
  const [api, worker] = [runEntry('main', settings), runEntry('worker', settings)];
  started.defer(() => Promise.all([api.stop(), worker.stop()]));
  await Promise.all([api.untilReady(), worker.untilReady()]);

  const running = started.move();
  const url = settings.PUBLIC_URL;
  const signIn = (email: string) => signInOverHttp({ url, mailbox }, email);
  return {
    url,
    settings,
    certificate,
    database,
    db: database.db,
    mailbox,
    api,
    worker,
    authorize: (email: string) => authorizeOverHttp({ url, mailbox }, email),
    signIn,
    async signedInClient(email: string) {
      const { access_token } = await signIn(email);
      return apiClient(url, async () => access_token);
    },
    /** `npm run admin`. It gives the exit code and the output. */
    admin: (...args: string[]) => runEntry('admin', settings, args).ended,
    stop: () => running.disposeAsync(),
  };
}

function startSecureMailbox({ cert, key }) {
  return startMailbox({
    secure: true,
    cert,
    key,
    onAuth({ username, password }, _session, done) {
      done(password === SMTP_PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
  });
}

/** Production asks another machine for TLS by default, which a test server seldom has. */
function withSslMode(databaseUrl: string) {
  const url = new URL(databaseUrl);
  if (!url.searchParams.has('sslmode')) url.searchParams.set('sslmode', 'disable');
  return url.href;
}

async function productionSettings(database, certificate, mailbox) {
  const port = await freePort();
  return {
    DATABASE_URL: withSslMode(database.url),
    DATABASE_POOL_SIZE: '5',
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    HOST: '127.0.0.1',
    PORT: String(port),
    METRICS_PORT: String(await freePort()),
    WORKER_METRICS_PORT: String(await freePort()),
    TLS_CERT_FILE: certificate.certFile,
    TLS_KEY_FILE: certificate.keyFile,
    NODE_EXTRA_CA_CERTS: certificate.certFile,
    SMTP_URL: `smtps://fleet:${SMTP_PASSWORD}@127.0.0.1:${mailbox.port}`,
    MAIL_FROM: 'Fleet <fleet@test.example>',
    SIGNING_KEYS: generateSigningKeyText(),
  };
}
