import { generateKeyPairSync } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { startTestBackend } from '../../../test/startTestBackend.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

async function aServerWith(settings = {}) {
  const server = await startTestBackend({ hasWorker: false, ...settings });
  onTestFinished(server.stop);
  return server;
}

const readPage = async ({ url }) => (await httpBrowser().open(`${url}/privacy`)).html;

test.each([
  ['en-GB', '', 'Privacy policy'],
  ['fr-CA', '', 'Politique de confidentialité'],
  ['en-GB', '?lang=fr', 'Politique de confidentialité'],
  ['fr-FR', '?lang=xx', 'Politique de confidentialité'],
])('with no sign-in, a browser in %s reads /privacy%s as "%s"', async (languages, query, title) => {
  const browser = httpBrowser({ 'accept-language': languages });

  const page = await browser.open(`${backend.url}/privacy${query}`);

  expect(page.html).toContain(`<h1>${title}</h1>`);
});

test('it gives this server’s period for raw readings', async () => {
  const server = await aServerWith({ chunkRetentionDays: 1 });

  expect(await readPage(server)).toContain('kept for 1 day after');
});

test('it gives each period that a company here keeps routes for', async () => {
  const server = await aServerWith();
  for (const routeRetentionMonths of [24, 6, 24]) await server.addCompany({ routeRetentionMonths });

  expect(await readPage(server)).toContain('has chosen: 6 months or 24 months.');
});

test('it names the map service, and keeps its key secret', async () => {
  const server = await aServerWith({ mapStyleUrl: 'https://maps.example/style.json?key=hush' });

  const html = await readPage(server);

  expect(html).toContain('the map service at maps.example on Android');
  expect(html).not.toContain('hush');
});

test('with a MapKit key, it names Apple for Android too', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const server = await aServerWith({
    mapKey: { teamId: 'T', keyId: 'K', privateKey, origin: backend.url },
  });

  expect(await readPage(server)).toContain('Apple, on Android too');
});

test('with no map, it names no provider for Android', async () => {
  expect(await readPage(backend)).toContain('Android shows no map');
});
