import type { Page } from 'playwright-core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { apiClient } from '../../../test/apiClient.ts';
import { arriveAt, press, WIDE } from '../../../test/checkPage.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { addCompany, addDriver } from '../../../test/people.ts';
import { refreshOverHttp } from '../../../test/signInOverHttp.ts';
import { startProduction } from '../../../test/startProduction.ts';
import { anUntidyExport } from '../../../test/untidyExport.ts';
import { uploadOverHttp } from '../../../test/uploadOverHttp.ts';
import { newAddress } from '../../../test/useTestOffice.ts';
import { MAX_FILE_BYTES } from './import/limits.ts';

const EVENTUALLY = { timeout: 50_000 };

const production = await startProduction({ ANDROID_APP_URL: 'https://store.example/fleet' });
const browser = await launchChromium();
afterAll(() => browser.close().then(production.stop));

async function newWindow() {
  const context = await browser.newContext({
    baseURL: production.url,
    ignoreHTTPSErrors: true,
    viewport: WIDE,
  });
  onTestFinished(() => context.close());
  return context.newPage();
}

/** A new administrator of this company, or with `null` an operator, on their first page. */
async function signedInWindow(companyId: string | null) {
  const email = newAddress();
  await production.db.insertInto('administrators').values({ email, companyId }).execute();
  const page = await newWindow();
  const post = (path, form) =>
    page.request.post(path, { form, headers: { origin: production.url } });
  await post('/admin/sign-in', { email });
  await post('/admin/sign-in/code', { code: production.mailbox.latestCode(email) });
  await page.goto('/admin');
  return page;
}

async function anAdministrator() {
  const { id: companyId } = await addCompany(production.db, { name: 'Borough Couriers' });
  return { companyId, page: await signedInWindow(companyId) };
}

async function signIn(page: Page, email: string, firstHeading: string) {
  await page.goto('/admin');
  await page.getByLabel('Work e-mail').fill(email);
  await press(page, 'Send code', 'Check your inbox');
  await page.getByLabel('Code').fill(production.mailbox.latestCode(email));
  await press(page, 'Sign in', firstHeading);
}

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  await press(page, 'Import a CSV', 'Import a CSV');
  await page.getByLabel('CSV file').setInputFiles({ name, buffer, mimeType: 'text/csv' });
}

async function preview(page: Page, file: Buffer) {
  await chooseFile(page, 'staff.csv', file);
  await press(page, 'Preview', 'Check the import');
}

/** An operator registers it and names its administrator, whose window this gives. */
async function registerCompany(name: string) {
  const page = await signedInWindow(null);
  const email = newAddress();
  await press(page, 'Register a company', 'Register a company');
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('Time zone').selectOption('Europe/London');
  await page.getByLabel('Distraction rule').selectOption('Hands only');
  await press(page, 'Register', 'Administrators');
  await page.getByLabel('Work e-mail').fill(email);
  await press(page, 'Add administrator', 'Administrators');

  const welcome = await mailAbout(`You administer ${name} on Fleet Driving Analysis`);
  const theirPage = await newWindow();
  await signIn(theirPage, welcome.to, 'People');
  return theirPage;
}

/** Opens an invitation's first link, and signs in with the address that it says to give. */
async function followAnInvitation(company: string) {
  const { text } = await mailAbout(`${company} invites you to Fleet Driving Analysis`);
  const page = await newWindow();
  await page.goto(text.match(/https:\S+/)[0]);
  await page.getByRole('link', { name: 'Get it for Android' }).waitFor();
  return production.signedInClient(text.match(/give this address: (\S+)\. /)[1]);
}

function mailAbout(subject: string) {
  return vi.waitUntil(
    () => production.mailbox.messages.find((mail) => mail.subject === subject),
    EVENTUALLY,
  );
}

/** Gives the operator's window. */
async function suspend(companyId: string) {
  const page = await signedInWindow(null);
  await page.goto(`/admin/companies/${companyId}/people`);
  await press(page, 'Settings', 'Settings');
  await press(page, 'Suspend…', 'Suspend Borough Couriers?');
  await press(page, 'Suspend company', 'Settings');
  return page;
}

const subjectsTo = (email: string) => () =>
  production.mailbox.messages.filter(({ to }) => to === email).map(({ subject }) => subject);

test('add-admin makes an operator, who signs in with an e-mailed code', async () => {
  const email = newAddress();
  expect((await production.admin('add-admin', email)).exitCode).toBe(0);

  await signIn(await newWindow(), email, 'Companies');
});

test('after remove-admin, the operator has no access', async () => {
  const email = newAddress();
  await production.db.insertInto('administrators').values({ email, companyId: null }).execute();
  expect((await production.admin('remove-admin', email)).exitCode).toBe(0);

  await signIn(await newWindow(), email, 'This address has no access');
});

test('the session is in a secure cookie that no script can read', async () => {
  const page = await signedInWindow(null);

  expect(await page.context().cookies()).toMatchObject([
    { name: '__Host-office-session', secure: true, httpOnly: true, sameSite: 'Lax' },
  ]);
});

test('a new company imports 300 people, one of them drives, and next month’s file is applied', async () => {
  const page = await registerCompany('Harbour Haulage');
  // The rest of its invitations would use up the other tests' share of the mail.
  onTestFinished(() => production.db.deleteFrom('invitations').execute());

  await preview(page, anUntidyExport('January'));
  await page.getByLabel('Depot manager').check();
  await press(page, 'Invite 300 people', 'People');

  const phone = await followAnInvitation('Harbour Haulage');
  const tripId = await uploadOverHttp(phone, SHORT_DRIVE);
  await expect
    .poll(() => phone.read(`/trips/${tripId}`), EVENTUALLY)
    .toMatchObject({ status: 'scored' });

  await preview(page, anUntidyExport('February'));
  await page.getByRole('group', { name: 'they have left' }).getByLabel('Deactivate all').check();
  await page.getByRole('group', { name: 'not in the file' }).getByRole('checkbox').last().check();
  await page.getByRole('button', { name: 'Apply changes' }).dblclick();

  expect(await page.getByRole('status').textContent()).toBe(
    'The import is done: 10 invited, 5 updated, 4 deactivated.',
  );
  expect(await page.getByRole('definition').first().textContent()).toBe('306');
});

test.each([
  ['staff.xlsx', 'CSV UTF-8', Buffer.from('PK\x03\x04\x14\0')],
  ['huge.csv', 'larger than 5 MB', Buffer.alloc(2 * MAX_FILE_BYTES, 'a')],
])('%s is refused on the same form, with the words "%s"', async (name, words, content) => {
  const { page } = await anAdministrator();

  await chooseFile(page, name, content);
  await press(page, 'Preview', 'Import a CSV');

  expect(await page.getByRole('alert').textContent()).toContain(words);
});

test('the audit log no longer names a person who was invited and then erased', async () => {
  const { page } = await anAdministrator();
  const email = newAddress();
  await press(page, 'Invite a person', 'Invite a person');
  await page.getByLabel('Name').fill('Ellie Hart');
  await page.getByLabel('Work e-mail').fill(email);
  await press(page, 'Send invitation', 'People');
  await expect.poll(subjectsTo(email), EVENTUALLY).toHaveLength(1);

  await press(page, 'Ellie Hart', 'Ellie Hart');
  await press(page, 'Erase…', 'Erase Ellie Hart?');
  await press(page, 'Erase for good', 'People');
  await press(page, 'Audit log', 'Audit log');

  expect(await page.getByRole('table').textContent()).toContain('Invited an erased person');
});

test('suspending a company signs its drivers out, and is listed among all changes', async () => {
  const { id: companyId } = await addCompany(production.db, { name: 'Borough Couriers' });
  const tokens = await production.signIn((await addDriver(production.db, { companyId })).email);
  const phone = apiClient(production.url, async () => tokens.access_token);

  const page = await suspend(companyId);
  await press(page, 'Companies', 'Companies');
  await press(page, 'All changes', 'All changes');

  expect(await page.getByRole('row').nth(1).textContent()).toContain('Suspended the company');
  expect((await phone.get('/me')).body.code).toBe('company_suspended');
  expect(await refreshOverHttp(production.url, tokens.refresh_token)).toMatchObject({
    error: 'invalid_grant',
  });
});

test('an administrator is told of a suspension, and signs out', async () => {
  const { page, companyId } = await anAdministrator();
  await suspend(companyId);

  await page.reload();
  await arriveAt(page, 'Your company is suspended');
  await press(page, 'Sign out', 'Back office');

  expect(await page.context().cookies()).toMatchObject([{ name: '__Host-office-attempt' }]);
});

test('an administrator makes a team with a double click, fills it, and limits a manager to it', async () => {
  const { page, companyId } = await anAdministrator();
  await addDriver(production.db, { companyId, displayName: 'Ellie Hart' });
  await press(page, 'Teams', 'Teams');
  await page.getByLabel('Team name').fill('North depot');
  await page.getByRole('button', { name: 'Make team' }).dblclick();

  await page.getByRole('link', { name: 'Put them in teams' }).click();
  await page.getByRole('link', { name: 'Tick all on this page' }).click();
  await page.getByRole('link', { name: 'Untick all' }).waitFor();
  await page.getByLabel('Team for the ticked people').selectOption('North depot');
  await page.getByRole('button', { name: 'Move ticked people' }).click();
  await page.getByRole('link', { name: 'Show everyone' }).click();
  await page.getByRole('table').waitFor();
  await arriveAt(page, 'People');
  await page.getByRole('link', { name: 'Ellie Hart' }).click();
  await page.getByLabel('Role').selectOption('Manager');
  await page.getByLabel('Only some teams').check();
  await page.getByRole('checkbox', { name: 'North depot' }).check();
  await press(page, 'Save role and team', 'Ellie Hart');
  await press(page, 'Teams', 'Teams');

  expect(await page.getByRole('cell').allInnerTexts()).toEqual([
    'North depot',
    '1 person',
    'Ellie Hart',
  ]);
  await press(page, 'North depot', 'North depot');
});
