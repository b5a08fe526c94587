import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANSWERS_TO_JUNK } from '../../../test/junk.ts';
import { useTestDesk } from '../../../test/useTestDesk.ts';
import { officeBrowser } from '../../../test/useTestOffice.ts';

const routes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && url.startsWith('/manager')) routes.push({ method, url });
  });
});

const desk = await useTestDesk();

function visit(browser, { method, url }, fields = {}) {
  const path = url.replace(/:\w+/g, randomUUID());
  return method === 'GET'
    ? browser.get(`${path}?${new URLSearchParams(fields)}`)
    : browser.post(path, fields);
}

test.each(routes)('$method $url sends a driver to the sign-in page', async (route) => {
  const driver = await desk.atDesk(await desk.addDriver());

  expect((await visit(driver, route)).url.pathname).toBe('/admin/sign-in');
});

test('every form is refused when it comes from another site', async () => {
  const headers = { origin: desk.url };
  const browser = officeBrowser(desk, headers);
  await browser.signIn((await desk.addManager()).email);

  headers.origin = 'https://elsewhere.example';

  for (const route of routes.filter(({ method }) => method === 'POST')) {
    expect((await visit(browser, route)).status, route.url).toBe(403);
  }
});

test('markup in a name stays text on every page', async () => {
  const { id: companyId } = await desk.addCompany({ name: '"><marquee>' });
  const manager = await desk.aManager({ companyId });

  const pages = await Promise.all(
    routes.filter(({ url }) => !url.endsWith('.csv')).map((route) => visit(manager, route)),
  );

  expect(pages.map(({ html }) => html).join()).not.toContain('<marquee');
});

test('junk in a field or a query never causes a server error', async () => {
  const manager = await desk.aManager();
  const name = fc.constantFrom('weeks', 'team', 'lang', 'decision', 'text');
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '1e99', '-1', "'"));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...routes),
      fc.dictionary(name, junk),
      async (route, fields) => {
        expect((await visit(manager, route, fields)).status).toBeOneOf(ANSWERS_TO_JUNK);
      },
    ),
  );
});

test.each(['*', 'en_US', 'x', 'fr-FRANCE-1', 'zh-Hant-TW'])(
  'a browser whose language is “%s” gets the report',
  async (language) => {
    expect((await (await desk.aManager({}, language)).get('/manager')).status).toBe(200);
  },
);
