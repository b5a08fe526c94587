import { rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevBackend } from '../apps/api/dev/startDevBackend.ts';
import { createTestDatabase } from '../apps/api/test/createTestDatabase.ts';
import { freePort } from '../apps/api/test/freePort.ts';
import { startPreview } from '../apps/mobile/dev/startPreview.mts';
import { launchChromium } from '../tools/chromium.ts';

/** The demo company is seeded, and Vite bundles the libraries, before the first screen shows. */
const COLD_START_MS = 300_000;
const host = '127.0.0.1';
const cacheDir = path.join(import.meta.dirname, '../node_modules/.vite-preview-test');

const running = new AsyncDisposableStack();
let browser, previewUrl;

beforeAll(async () => {
  const database = await createTestDatabase();
  running.defer(database.drop);
  const [apiPort, port] = [await freePort(), await freePort()];
  const apiUrl = `http://${host}:${apiPort}`;
  previewUrl = `http://${host}:${port}/`;

  const backend = await startDevBackend({
    host,
    port: apiPort,
    databaseUrl: database.url,
    publicUrl: apiUrl,
    previewUrl,
    realContext: false,
  });
  running.defer(backend.stop);
  // After the server, whose start would time out while Vite keeps the thread busy.
  // With the libraries of an earlier run, a newly imported one fails the first load.
  await rm(cacheDir, { recursive: true, force: true });
  const preview = await startPreview({ host, port, apiUrl, cacheDir });
  running.defer(preview.stop);
  browser = running.use(await launchChromium());
}, COLD_START_MS);

afterAll(() => running.disposeAsync());

async function aPreviewPage() {
  const page = await browser.newPage({ baseURL: previewUrl, locale: 'en-GB' });
  page.setDefaultTimeout(COLD_START_MS / 2);
  return page;
}

async function signInWithMailedCode(page, address) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.frameLocator('iframe').getByRole('button', { name: 'Sign in' }).click(),
  ]);
  await popup.getByLabel('Work e-mail').fill(address);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await popup.getByLabel('Code').fill(await page.getByLabel('Mailbox').locator('code').innerText());
  await popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

test(
  'in the preview, a driver signs in, replays a drive and opens it scored',
  { timeout: COLD_START_MS },
  async () => {
    const page = await aPreviewPage();
    const app = page.frameLocator('iframe');
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await page.goto('/');
    await signInWithMailedCode(page, 'driver@demo.example');
    await app.getByText('Idle').waitFor();
    await page.getByRole('button', { name: 'One of each event' }).click();
    await app.getByRole('button', { name: 'Your trip is scored' }).dispatchEvent('click');
    await app.getByTestId('route-sketch').waitFor();
    await app.getByRole('button', { name: /^Harsh braking,/ }).click();

    expect(await app.getByRole('dialog').innerText()).toMatch(/Harsh braking.*Intensity\s+Medium/s);
    expect(errors).toEqual([]);
  },
);

test(
  'the preview is still in airplane mode after a restart',
  { timeout: COLD_START_MS },
  async () => {
    const page = await aPreviewPage();
    await page.goto('/');
    await page.getByLabel('Airplane mode').check();

    await page.reload();

    expect(await page.getByLabel('Airplane mode').isChecked()).toBe(true);
  },
);
