import path from 'node:path';
import { expect, test } from 'vitest';
import { startDevBackend } from '../apps/api/dev/startDevBackend.ts';
import { createTestDatabase } from '../apps/api/test/createTestDatabase.ts';
import { freePort } from '../apps/api/test/freePort.ts';
import { startPreview } from '../apps/mobile/dev/startPreview.mts';
import { launchChromium } from '../tools/chromium.ts';

/** The demo company is seeded, and Vite bundles the libraries, before the first screen shows. */
const COLD_START_MS = 300_000;
const host = '127.0.0.1';
const cacheDir = path.join(import.meta.dirname, '../node_modules/.vite-preview-test');

async function aPreviewPage(running: AsyncDisposableStack) {
  const database = await createTestDatabase();
  running.defer(database.drop);
  const [apiPort, port] = [await freePort(), await freePort()];
  const [apiUrl, previewUrl] = [`http://${host}:${apiPort}`, `http://${host}:${port}/`];

  const preview = await startPreview({ host, port, apiUrl, cacheDir });
  running.defer(preview.stop);
  const backend = await startDevBackend({
    host,
    port: apiPort,
    databaseUrl: database.url,
    publicUrl: apiUrl,
    previewUrl,
    realContext: false,
  });
  running.defer(backend.stop);

  const page = await running
    .use(await launchChromium())
    .newPage({ baseURL: previewUrl, locale: 'en-GB' });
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
    await using running = new AsyncDisposableStack();
    const page = await aPreviewPage(running);
    const app = page.frameLocator('iframe');
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await page.goto('/');
    await signInWithMailedCode(page, 'driver@demo.example');
    await app.getByText('Idle').waitFor();
    await page.getByRole('button', { name: 'One of each event' }).click();
    await app.getByRole('button', { name: 'Your trip is scored' }).dispatchEvent('click');
    await app.getByTestId('route-sketch').getByRole('button', { name: 'Harsh braking' }).click();

    expect(await app.getByRole('dialog').innerText()).toMatch(/Harsh braking.*Intensity\s+Medium/s);
    expect(errors).toEqual([]);
  },
);
