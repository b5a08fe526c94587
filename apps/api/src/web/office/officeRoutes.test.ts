import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { STANDARD_RULES } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANSWERS_TO_JUNK } from '../../../test/junk.ts';
import { addTeam } from '../../../test/teams.ts';
import { newAddress, officeBrowser, useTestOffice } from '../../../test/useTestOffice.ts';
import { packFile } from './import/packedFile.ts';

const CALLERS = ['nobody', 'manager', 'otherAdministrator', 'administrator', 'operator'];

// Where each caller ends up: outside the back office, or on a page with this status.
const OUT = 'out';
const SIGNED_IN = [OUT, OUT, 200, 200, 200];
const COMPANY = [OUT, OUT, 404, 200, 200];
const OPERATORS = [OUT, OUT, 403, 403, 200];
const OPERATORS_IN_COMPANY = [OUT, OUT, 404, 403, 200];

const DETAILS = { name: 'Borough Couriers', timeZone: 'Europe/Paris' };
const PREVIEW = {
  packedFile: packFile(Buffer.from('Email\nsam@acme.example')),
  'column:email': '0',
};
const AT = '/admin/companies/:companyId';

const ACCESS = [
  ['GET /admin', SIGNED_IN],
  ['GET /admin/', SIGNED_IN],
  ['GET /admin/*', [OUT, OUT, 404, 404, 404]],
  ['GET /admin/sign-in', SIGNED_IN],
  ['POST /admin/sign-in', [200, OUT, 200, 200, 200], () => ({ email: newAddress() })],
  ['GET /admin/sign-in/code', SIGNED_IN],
  ['POST /admin/sign-in/code', SIGNED_IN, () => ({ code: '123456' })],
  ['GET /admin/no-access', [200, 200, 200, 200, 200]],
  ['POST /admin/sign-out', [OUT, OUT, OUT, OUT, OUT]],
  ['GET /admin/addresses', OPERATORS],
  ['POST /admin/addresses', OPERATORS, () => ({ email: newAddress() })],
  ['GET /admin/addresses/:holderId', OPERATORS],
  ['POST /admin/addresses/:holderId/release', OPERATORS],
  ['GET /admin/audit', OPERATORS],
  ['GET /admin/companies', OPERATORS],
  ['GET /admin/companies/new', OPERATORS],
  ['POST /admin/companies', OPERATORS, () => ({ ...DETAILS, ...STANDARD_RULES })],
  [`GET ${AT}/people`, COMPANY],
  [`GET ${AT}/people/new`, COMPANY],
  [
    `POST ${AT}/people`,
    COMPANY,
    () => ({ email: newAddress(), displayName: 'Sam', role: 'driver' }),
  ],
  [`GET ${AT}/people/:personId`, COMPANY],
  [
    `POST ${AT}/people/:personId/details`,
    COMPANY,
    () => ({ email: newAddress(), displayName: 'Sam', employeeNumber: '', language: 'fr' }),
  ],
  [`POST ${AT}/people/:personId/withdraw-address`, COMPANY],
  [`POST ${AT}/people/:personId/role`, COMPANY, () => ({ role: 'manager' })],
  [`POST ${AT}/people/:personId/resend`, COMPANY],
  [`GET ${AT}/people/:personId/deactivate`, COMPANY],
  [`POST ${AT}/people/:personId/deactivate`, COMPANY],
  [`POST ${AT}/people/:personId/reactivate`, COMPANY],
  [`GET ${AT}/people/:personId/erase`, COMPANY],
  [`POST ${AT}/people/:personId/erase`, COMPANY],
  [`POST ${AT}/people/team`, COMPANY, () => ({ team: 'none' })],
  [`POST ${AT}/people/reminders`, COMPANY],
  [`GET ${AT}/teams`, COMPANY],
  [`POST ${AT}/teams`, COMPANY, () => ({ name: randomUUID() })],
  [`GET ${AT}/teams/:teamId`, COMPANY],
  [`POST ${AT}/teams/:teamId/people`, COMPANY, () => ({ addresses: newAddress() })],
  [`GET ${AT}/teams/:teamId/rename`, COMPANY],
  [`POST ${AT}/teams/:teamId/rename`, COMPANY, () => ({ name: randomUUID() })],
  [`GET ${AT}/teams/:teamId/delete`, COMPANY],
  [`POST ${AT}/teams/:teamId/delete`, COMPANY],
  [`GET ${AT}/import`, COMPANY],
  [`POST ${AT}/import`, COMPANY, () => ({ file: 'Email\nsam@acme.example' })],
  [`POST ${AT}/import/preview`, COMPANY, () => PREVIEW],
  [`POST ${AT}/import/confirm`, [OUT, OUT, 404, 409, 409], () => PREVIEW],
  [`GET ${AT}/administrators`, COMPANY],
  [`POST ${AT}/administrators`, OPERATORS_IN_COMPANY, () => ({ email: newAddress() })],
  [`POST ${AT}/administrators/:administratorId/remove`, OPERATORS_IN_COMPANY],
  [`GET ${AT}/settings`, COMPANY],
  [
    `POST ${AT}/settings`,
    COMPANY,
    () => ({ ...DETAILS, ...STANDARD_RULES, routeRetentionMonths: '6' }),
  ],
  [`GET ${AT}/settings/suspend`, OPERATORS_IN_COMPANY],
  [`POST ${AT}/settings/suspend`, OPERATORS_IN_COMPANY],
  [`POST ${AT}/settings/reactivate`, OPERATORS_IN_COMPANY],
  [`GET ${AT}/audit`, COMPANY],
  [`GET ${AT}/disputes`, COMPANY],
  [`POST ${AT}/disputes/:disputeId`, [OUT, OUT, 404, 404, 404], () => ({ decision: 'accepted' })],
].map(([route, outcomes, fields = () => ({})]) => ({ route, outcomes, fields }));

const servedRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && url.startsWith('/admin')) servedRoutes.push(`${method} ${url}`);
  });
});

const office = await useTestOffice();

function visit(browser, route, ids, fields) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/(?<=\/):(\w+)/g, (_match, name) => ids[name]);
  if (method === 'GET') return browser.get(path);
  return 'file' in fields ? browser.upload(path, fields.file) : browser.post(path, fields);
}

async function idsIn({ companyId, admin }) {
  const { id: personId } = await office.addDriver({ companyId });
  const { id: teamId } = await addTeam(office.db, companyId, personId);
  return { companyId, personId, holderId: personId, teamId, administratorId: admin.id };
}

test('the table lists every route of the back office', () => {
  const listed = ACCESS.map(({ route }) => route);

  expect(listed.toSorted()).toEqual(servedRoutes.toSorted());
});

test.each(ACCESS)(
  '$route lets in only those who may use it',
  async ({ route, outcomes, fields }) => {
    const company = await office.aCompany();
    const manager = await office.addManager({ companyId: company.companyId });
    const authorization = `Bearer ${await office.accessToken(manager)}`;
    const browsers = {
      nobody: officeBrowser(office),
      manager: officeBrowser(office, { origin: office.url, authorization }),
      otherAdministrator: (await office.aCompany()).admin,
      administrator: company.admin,
      operator: await office.anOperator(),
    };
    await browsers.manager.signIn(manager.email);

    const seen = [];
    for (const caller of CALLERS) {
      const page = await visit(browsers[caller], route, await idsIn(company), fields());
      seen.push(['/admin/sign-in', '/manager'].includes(page.url.pathname) ? OUT : page.status);
    }

    expect(seen).toEqual(outcomes);
  },
);

test('another company’s person is not found under one’s own company', async () => {
  const { admin, companyId } = await office.aCompany();
  const { id: personId } = await office.addDriver();

  for (const { route, fields } of ACCESS.filter(({ route }) => route.includes(':personId'))) {
    expect((await visit(admin, route, { companyId, personId }, fields())).status, route).toBe(404);
  }
});

test.each([
  ['another site', { origin: 'https://elsewhere.example', 'sec-fetch-site': 'cross-site' }],
  ['a sibling subdomain', { origin: 'null', 'sec-fetch-site': 'same-site' }],
  ['a browser that does not say where', {}],
])('every form is refused when it comes from %s', async (_source, foreignHeaders) => {
  const headers = { origin: office.url };
  const browser = officeBrowser(office, headers);
  await browser.signIn((await office.anOperator()).email);
  const ids = await idsIn(await office.aCompany());

  delete headers.origin;
  Object.assign(headers, foreignHeaders);

  for (const { route, fields } of ACCESS.filter(({ route }) => route.startsWith('POST'))) {
    expect((await visit(browser, route, ids, fields())).status, route).toBe(403);
  }
});

async function everyPageAbout(company, person) {
  const operator = await office.anOperator();
  const team = await addTeam(office.db, company.id, company.name);
  const ids = { companyId: company.id, personId: person.id, holderId: person.id, teamId: team.id };
  const routes = ACCESS.map(({ route }) => route).filter((route) => route.startsWith('GET'));
  return Promise.all(routes.map((route) => visit(operator, route, ids)));
}

test('every page forbids scripts and framing', async () => {
  const company = await office.addCompany();
  const pages = await everyPageAbout(company, await office.addDriver({ companyId: company.id }));

  for (const { headers } of pages) {
    expect(headers.get('content-security-policy')).toMatch(
      /default-src 'none'.*frame-ancestors 'none'/,
    );
  }
});

test('markup in a name stays text on every page', async () => {
  const name = '"><marquee>';
  const company = await office.addCompany({ name });
  const person = await office.addDriver({ companyId: company.id, displayName: name });

  const html = (await everyPageAbout(company, person)).map((page) => page.html).join();

  expect(html).toContain('&quot;&gt;&lt;marquee&gt;');
  expect(html).not.toContain('<marquee');
});

test('no page shows a trip, a vehicle or an alias', async () => {
  const company = await office.addCompany();
  const driver = await office.addDriver({ companyId: company.id, alias: 'Night Owl' });
  await office.addVehicle(driver, { plate: 'ZQ70 ZEN' });
  const trip = await office.addScoredTrip(driver, { distanceKm: 737.3 });

  const html = (await everyPageAbout(company, driver)).map((page) => page.html).join();

  expect(html).not.toMatch(new RegExp(`Night Owl|ZQ70|737\\.3|${trip.id}`));
});

test('junk in a field, a query or an id never causes a server error', async () => {
  const operator = await office.anOperator();
  const company = await office.aCompany();
  const junk = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '1e99', '-1', '%', "'"),
  );

  for (const { route, fields } of ACCESS.filter(({ route }) => !route.includes('/sign-'))) {
    const ids = await idsIn(company);
    const target = fc.constantFrom('search', 'page', 'done', 'personId', ...Object.keys(fields()));
    const survives = fc.asyncProperty(target, junk, async (name, value) => {
      const query = route.startsWith('GET') ? `?${new URLSearchParams({ [name]: value })}` : '';
      const spoiltIds = { ...ids, [name]: `x${encodeURIComponent(value)}` };
      const page = await visit(operator, route + query, spoiltIds, { ...fields(), [name]: value });
      expect(page.status, route).toBeOneOf(ANSWERS_TO_JUNK);
      expect(page.url.pathname, route).not.toBe('/admin/sign-in');
    });
    await fc.assert(survives, { numRuns: 15 });
  }
});
