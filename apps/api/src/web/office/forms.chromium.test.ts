import { subscribe } from 'node:diagnostics_channel';
import type { Page } from 'playwright-core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { press, WIDE } from '../../../test/checkPage.ts';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { addTeam } from '../../../test/teams.ts';
import { newAddress, useTestOffice } from '../../../test/useTestOffice.ts';

const formRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method === 'POST' && /^\/admin\/(?!sign-)/.test(url)) formRoutes.push(url);
  });
});

const office = await useTestOffice();
const browser = await launchChromium();
afterAll(() => browser.close());
const newContext = () => browser.newContext({ baseURL: office.url, viewport: WIDE });

const operator = await addAdministrator(null);
const operatorsContext = await newContext();
const post = (path, form) =>
  operatorsContext.request.post(path, { form, headers: { origin: office.url } });
await post('/admin/sign-in', { email: operator.email });
await post('/admin/sign-in/code', { code: office.mailbox.latestCode(operator.email) });

function addAdministrator(companyId: string | null) {
  const row = { email: newAddress(), companyId };
  return office.db.insertInto('administrators').values(row).returningAll().executeTakeFirst();
}

async function newTab(path: string, context = operatorsContext) {
  const page = await context.newPage();
  onTestFinished(() => page.close());
  await page.goto(path);
  return page;
}

async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) {
    const field = page.locator(`main :is([method=post] *, [form])[name="${name}"]`).first();
    const type = await field.evaluate((element) => element.type);
    if (type === 'select-one') await field.selectOption(value);
    else if (type === 'radio' || type === 'checkbox') await field.press('Space');
    else if (type !== 'file') await field.fill(value);
    else await field.setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(value) });
  }
}

/** The server gets both requests, and the browser is still waiting for the first answer. */
async function doubleClick(page: Page, name: string) {
  const firstIsAnswered = Promise.withResolvers();
  const holdBack = (route) => route.fetch({ maxRedirects: 0 }).then(firstIsAnswered.resolve);
  await page.route('**', holdBack, { times: 1 });
  await page.evaluate('document.getAnimations().forEach((animation) => animation.finish())');
  await page.getByRole('button', { name }).hover();

  await click(page);
  await firstIsAnswered.promise;
  await Promise.all([page.waitForEvent('load'), click(page)]);
}

async function click({ mouse }: Page) {
  await mouse.down();
  await mouse.up();
}

const AT = '/admin/companies/:companyId';
const PERSON = `${AT}/people/:personId`;
const TEAM = `${AT}/teams/:teamId`;
const SAVED = 'The change is saved.';

const aStaffFile = () => ({ file: `Name,Email\nSam Okafor,${newAddress()}` });

async function previewAFile(page: Page) {
  await fillIn(page, aStaffFile());
  await page.getByRole('button', { name: 'Preview' }).press('Enter');
  await page.getByRole('heading', { name: 'Check the import' }).waitFor();
}

async function aCompanyWithAnAdministrator() {
  const company = await office.addCompany();
  await addAdministrator(company.id);
  return company;
}

async function aCompanyWithADispute() {
  const { manager, dispute } = await aDisputedDrive(office);
  const sent = office.db.updateTable('disputes').where('id', '=', dispute.id);
  await sent.set({ mayGoToAdministrators: true }).execute();
  await office.db.deleteFrom('users').where('id', '=', manager.id).execute();
  return { id: manager.companyId };
}

// The page, what its form adds to that path, the button, what is then said, and what it needs.
// prettier-ignore
const BUTTONS = [
  ['/admin/companies', '', 'Register', 'is registered', { at: '/new', fields: () => ({ name: 'Vale', timeZone: 'Europe/Kyiv', distractionRule: 'any_use' }) }],
  ['/admin/addresses', '', 'Find', 'has this address', { fields: ({ email }) => ({ email }) }],
  ['/admin/addresses/:holderId', '/release', 'Erase and release', 'The address is released'],
  [`${AT}/administrators`, '', 'Add administrator', 'is added', { fields: () => ({ email: newAddress() }) }],
  [`${AT}/administrators`, '/:administratorId/remove', 'Remove', 'is removed', { company: aCompanyWithAnAdministrator }],
  [`${AT}/settings`, '', 'Save settings', SAVED, { fields: () => ({ language: 'fr' }) }],
  [`${AT}/settings/suspend`, '', 'Suspend company', 'The company is suspended'],
  [`${AT}/settings`, '/reactivate', 'Reactivate', 'is active again', { company: () => office.addCompany({ status: 'suspended' }) }],
  [`${AT}/disputes`, '/:disputeId', 'Decide for good', 'was accepted', { company: aCompanyWithADispute, fields: () => ({ decision: 'on' }) }],
  [`${AT}/teams`, '', 'Make team', 'The team is made', { fields: () => ({ name: 'South' }) }],
  [TEAM, '/people', 'Put in this team', 'are in this team', { fields: ({ email }) => ({ addresses: email }) }],
  [`${TEAM}/rename`, '', 'Save name', SAVED, { fields: () => ({ name: 'Leeds' }) }],
  [`${TEAM}/delete`, '', 'Delete team', 'The team is deleted'],
  [`${AT}/import`, '', 'Preview', 'Check the import', { fields: aStaffFile, logged: 0 }],
  [`${AT}/import`, '/preview', 'Update the preview', 'Check the import', { first: previewAFile, logged: 0 }],
  [`${AT}/import`, '/confirm', 'Apply changes', '1 invited', { first: previewAFile }],
  [`${AT}/people`, '', 'Send invitation', 'on its way', { at: '/new', fields: () => ({ displayName: 'Sam', email: newAddress() }) }],
  [`${AT}/people`, '/reminders', 'Remind 1 person', 'reminders are on their way', { person: { onboardedAt: null } }],
  [`${AT}/people`, '/team', 'Move ticked people', 'are in that team', { fields: ({ id }) => ({ [id]: 'on', team: 'North' }) }],
  [PERSON, '/resend', 'Resend invitation', 'on its way', { person: { onboardedAt: null } }],
  [PERSON, '/details', 'Save details', SAVED, { fields: () => ({ displayName: 'Ellie Hart' }) }],
  [PERSON, '/withdraw-address', 'Withdraw new address', 'is withdrawn', { person: { newEmail: newAddress() } }],
  [PERSON, '/role', 'Save role', SAVED, { fields: () => ({ role: 'manager' }) }],
  [PERSON, '/deactivate', 'Deactivate', 'is deactivated'],
  [PERSON, '/reactivate', 'Reactivate', 'can sign in again', { person: { status: 'deactivated' } }],
  [`${PERSON}/erase`, '', 'Erase for good', 'all their data are erased'],
].map(([path, action, button, result, needs]) => ({ route: path + action, path, button, result, ...needs }));

test('the table lists every form of the back office', () => {
  expect(BUTTONS.map(({ route }) => route).toSorted()).toEqual(formRoutes.toSorted());
});

test.each(BUTTONS)('a double click on $button acts once, and says $result', async (row) => {
  const { path, at = '', company = office.addCompany, logged = 1 } = row;
  const { id: companyId } = await company();
  const person = await office.addDriver({ companyId, ...row.person });
  const team = await addTeam(office.db, companyId, 'North');
  const ids = { companyId, personId: person.id, holderId: person.id, teamId: team.id };
  const page = await newTab(path.replace(/:(\w+)/g, (_match, name) => ids[name]) + at);
  await row.first?.(page);
  await fillIn(page, row.fields?.(person) ?? {});
  await office.db.deleteFrom('auditEntries').execute();

  await doubleClick(page, row.button);

  expect((await page.locator('h1, .notice').allInnerTexts()).join()).toContain(row.result);
  expect(await office.db.selectFrom('auditEntries').select('id').execute()).toHaveLength(logged);
});

test('with double clicks, someone signs in, comes to the page that they opened, and signs out', async () => {
  const { email } = await addAdministrator(null);
  const page = await newTab('/admin/audit', await newContext());

  await fillIn(page, { email });
  await doubleClick(page, 'Send code');
  expect(office.mailbox.messages.filter(({ to }) => to === email)).toHaveLength(1);

  await fillIn(page, { code: office.mailbox.latestCode(email) });
  await doubleClick(page, 'Sign in');
  expect(page.url()).toBe(`${office.url}/admin/audit`);

  await doubleClick(page, 'Sign out');
  expect(page.url()).toBe(`${office.url}/admin/sign-in`);
});

test('a button that has only just appeared under the pointer is not pressed', async () => {
  const { id } = await office.addCompany();
  const page = await newTab(`/admin/companies/${id}/settings`);
  const devTools = await operatorsContext.newCDPSession(page);
  await devTools.send('Animation.enable');
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.getByRole('link', { name: 'Suspend…' }).click();
  await page.waitForURL('**/suspend');
  const button = page.getByRole('button', { name: 'Suspend company' });

  await button.click({ force: true });

  expect(await button.isVisible()).toBe(true);
});

test.each([
  ['Save and erase routes', '3'],
  ['Save only the rest', '12'],
])(
  'two sections of Settings are changed, and “%s” keeps routes %s months',
  async (choice, months) => {
    const page = await newTab(`/admin/companies/${(await office.addCompany()).id}/settings`);
    await fillIn(page, { speedingRule: 'off', routeRetentionMonths: '3' });
    await press(page, 'Save settings', 'Erase older routes?');

    await doubleClick(page, choice);

    expect(await page.getByLabel('Speeding').inputValue()).toBe('off');
    expect(await page.getByLabel('Months to keep routes').inputValue()).toBe(months);
  },
);

test('an operator is asked before deactivating their own account', async () => {
  const { id, companyId } = await office.addDriver({ email: operator.email });
  const page = await newTab(`/admin/companies/${companyId}/people/${id}`);

  await press(page, 'Deactivate…', 'Deactivate yourself?');
  await doubleClick(page, 'Deactivate myself');

  expect(await page.getByRole('status').innerText()).toBe('This person is deactivated.');
});
