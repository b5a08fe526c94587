import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../test/apiClient.ts';
import { createTestDatabase } from '../test/createTestDatabase.ts';
import { SHORT_DRIVE } from '../test/drives.ts';
import { freePort } from '../test/freePort.ts';
import { httpBrowser } from '../test/httpBrowser.ts';
import { beginSignIn, prepareSignIn } from '../test/signInOverHttp.ts';
import { startDevBackend } from './startDevBackend.ts';

const PREVIEW_URL = 'http://localhost:5173';

const database = await createTestDatabase({ migrated: false });
const port = await freePort();
const options = {
  databaseUrl: database.url,
  host: '127.0.0.1',
  port,
  publicUrl: `http://127.0.0.1:${port}`,
  previewUrl: PREVIEW_URL,
  realContext: false,
};

let backend = await startDevBackend(options);
afterAll(async () => {
  await backend.stop();
  await database.drop();
});

async function signInAsDemoDriver() {
  const attempt = await beginSignIn(backend.url);
  await attempt.enterAddress(backend.demoEmails.driver);
  const [newest] = await (await fetch(backend.mailboxUrl)).json();
  const tokens = await attempt.exchange(await attempt.enterCode(newest.code));
  return apiClient(backend.url, async () => tokens.access_token);
}

async function allowedOrigin(origin: string) {
  const { headers } = await fetch(`${backend.url}/me`, { headers: { origin } });
  return headers.get('access-control-allow-origin');
}

test('the demo driver signs in with the code in the mailbox, and sees a replayed drive', async () => {
  const driver = await signInAsDemoDriver();

  const tripId = await backend.replayDrive(SHORT_DRIVE.samples());

  await expect
    .poll(() => driver.read(`/trips/${tripId}`), { timeout: 45_000 })
    .toMatchObject({ status: 'scored' });
});

test('a drive that is replayed twice counts twice', async () => {
  const driver = await signInAsDemoDriver();

  for (let replays = 0; replays < 2; replays++) {
    const tripId = await backend.replayDrive(SHORT_DRIVE.samples());
    await expect
      .poll(() => driver.read(`/trips/${tripId}`), { timeout: 45_000 })
      .toMatchObject({ status: 'scored', details: { leftOut: [] } });
  }
});

test.each(['administrator', 'operator'])('the demo %s finds the demo company', async (role) => {
  const browser = httpBrowser({ origin: backend.url });
  await browser.submit(`${backend.url}/admin/sign-in`, { email: backend.demoEmails[role] });
  const { code } = (await (await fetch(backend.mailboxUrl)).json()).find((mail) => mail.code);

  const { html } = await browser.submit(`${backend.url}/admin/sign-in/code`, { code });

  expect(html).toContain('Larkfield Deliveries');
});

test('a browser gets the mailbox as a page', async () => {
  await signInAsDemoDriver();

  const { html } = await httpBrowser().open(backend.mailboxUrl);

  expect(html).toMatch(/<article>[^]*Your sign-in code is \d{6}/);
});

test('the preview may read the API’s refusals, and no other site may', async () => {
  expect(await allowedOrigin(PREVIEW_URL)).toBe(PREVIEW_URL);
  expect(await allowedOrigin('https://elsewhere.example')).toBeNull();
});

test('sign-in may return to the preview', async () => {
  const { authorizeUrl } = await prepareSignIn(backend.url, `${PREVIEW_URL}/signed-in.html`);

  expect((await httpBrowser().open(authorizeUrl)).html).toContain('Work e-mail');
});

test('a busy port gets one sentence', async () => {
  await expect(startDevBackend(options)).rejects.toThrow(
    `Port ${port} is in use: stop the program`,
  );
});

test('a database that cannot be used gets one sentence', async () => {
  const databaseUrl = Object.assign(new URL(options.databaseUrl), { username: 'nobody' }).href;

  await expect(startDevBackend({ ...options, databaseUrl })).rejects.toThrow(
    'correct DATABASE_URL',
  );
});

test('a second start keeps the data and the sign-ins', async () => {
  const driver = await signInAsDemoDriver();
  const before = await driver.read('/trips');

  await backend.stop();
  backend = await startDevBackend(options);

  expect(await driver.read('/trips')).toEqual(before);
});
