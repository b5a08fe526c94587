import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { afterAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { apiClient } from '../../../test/apiClient.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { refreshOverHttp } from '../../../test/signInOverHttp.ts';
import { startProduction } from '../../../test/startProduction.ts';
import { uploadOverHttp } from '../../../test/uploadOverHttp.ts';
import { MAX_FILE_BYTES } from './import/limits.ts';

const EVENTUALLY = { timeout: 50_000 };
const NARROW = { width: 320, height: 568 };
const WIDE = { width: 1280, height: 800 };

const OPERATOR = 'olive@operator.example';
const ADMINISTRATOR = 'amir@borough.example';
const DRIVER = 'zoe@borough.example';
const HR_EXPORT = [
  'Borough Couriers: staff list',
  '',
  'Surname;First name;Line manager e-mail;Work e-mail',
  `Müller;Zoë;${ADMINISTRATOR};${DRIVER}`,
  `Okafor;Sam;${ADMINISTRATOR};sam@borough.example`,
  `Hart;Ellie;${ADMINISTRATOR};ellie.borough.example`,
].join('\r\n');

const production = await startProduction();
const browser = await launchChromium();
afterAll(() => browser.close().then(production.stop));

const operator = await newWindow();
const administrator = await newWindow();

async function newWindow() {
  return (await browser.newContext({ ignoreHTTPSErrors: true, viewport: WIDE })).newPage();
}

/** Waits for the page with this heading, and checks it narrow and dark, then wide and light. */
async function arriveAt(page: Page, heading: string) {
  await page.getByRole('heading', { name: heading, level: 1 }).waitFor();
  await page.waitForLoadState();
  for (const [viewport, colorScheme] of [
    [NARROW, 'dark'],
    [WIDE, 'light'],
  ]) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    // The other mode opens a new tab each time, for the sake of frames, and there are none.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(violations, heading).toEqual([]);
    expect(await page.evaluate('document.documentElement.scrollWidth'), heading).toBe(
      viewport.width,
    );
  }
}

/** Works a link or button with the keyboard. */
async function press(page: Page, name: string, nextHeading: string) {
  const named = { name, exact: true };
  const control = page.getByRole('button', named).or(page.getByRole('link', named));
  await Promise.all([page.waitForEvent('load'), control.press('Enter')]);
  await arriveAt(page, nextHeading);
}

async function signIn(page: Page, email: string, firstHeading: string) {
  await page.goto(`${production.url}/admin`);
  await page.getByLabel('Work e-mail').fill(email);
  await press(page, 'Send code', 'Check your inbox');
  await page.getByLabel('Code').fill(production.mailbox.latestCode(email));
  await press(page, 'Sign in', firstHeading);
}

function chooseFile(page: Page, name: string, buffer: Buffer) {
  return page.getByLabel('CSV file').setInputFiles({ name, buffer, mimeType: 'text/csv' });
}

const subjectsTo = (email: string) => () =>
  production.mailbox.messages.filter(({ to }) => to === email).map(({ subject }) => subject);

describe('a company’s life on the production entry, step by step, with axe on each page', () => {
  let tokens;
  const phone = apiClient(production.url, async () => tokens.access_token);

  test('add-admin makes the first operator, who signs in with an e-mailed code', async () => {
    expect((await production.admin('add-admin', OPERATOR)).exitCode).toBe(0);

    await signIn(operator, OPERATOR, 'Companies');
  });

  test('the session is in a secure cookie that no script can read', async () => {
    expect(await operator.context().cookies()).toMatchObject([
      { name: '__Host-office-session', secure: true, httpOnly: true, sameSite: 'Lax' },
    ]);
  });

  test('the operator registers a company and names its administrator', async () => {
    await press(operator, 'Register a company', 'Register a company');
    await operator.getByLabel('Company name').fill('Borough Couriers');
    await operator.getByLabel('Time zone').selectOption('Europe/London');
    await press(operator, 'Register', 'Administrators');
    await operator.getByLabel('Work e-mail').fill(ADMINISTRATOR);
    await press(operator, 'Add administrator', 'Administrators');

    await expect
      .poll(subjectsTo(ADMINISTRATOR), EVENTUALLY)
      .toEqual(['You administer Borough Couriers on Fleet Driving Analysis']);
  });

  test('the administrator signs in, sends a workbook, and is asked for a CSV', async () => {
    await signIn(administrator, ADMINISTRATOR, 'People');
    await press(administrator, 'Import a CSV', 'Import a CSV');
    await chooseFile(administrator, 'staff.xlsx', Buffer.from('PK\x03\x04'));
    await press(administrator, 'Preview', 'Import a CSV');

    expect(await administrator.getByRole('alert').textContent()).toContain('CSV UTF-8');
  });

  test('a file that is far too large is refused on the same form', async () => {
    await chooseFile(administrator, 'huge.csv', Buffer.alloc(2 * MAX_FILE_BYTES, 'a'));
    await press(administrator, 'Preview', 'Import a CSV');

    expect(await administrator.getByRole('alert').textContent()).toContain('larger than 5 MB');
  });

  test('the preview of HR’s export names its bad line', async () => {
    await chooseFile(administrator, 'staff.csv', Buffer.from(HR_EXPORT, 'latin1'));
    await press(administrator, 'Preview', 'Check the import');

    expect(await administrator.getByRole('row', { name: 'Line 6' }).textContent()).toContain(
      '“ellie.borough.example” is not one e-mail address.',
    );
  });

  test('the import’s invitation arrives over SMTP', async () => {
    await press(administrator, 'Invite 2 people', 'People');

    await expect
      .poll(subjectsTo(DRIVER), EVENTUALLY)
      .toEqual(['Borough Couriers invites you to Fleet Driving Analysis']);
  });

  test('that driver signs in and uploads a drive, which is scored', async () => {
    tokens = await production.signIn(DRIVER);

    const tripId = await uploadOverHttp(phone, SHORT_DRIVE);

    expect((await phone.read('/me')).displayName).toBe('Zoë Müller');
    await expect
      .poll(() => phone.read(`/trips/${tripId}`), EVENTUALLY)
      .toMatchObject({ status: 'scored' });
  });

  test('the administrator invites the person who was left out', async () => {
    await press(administrator, 'Invite a person', 'Invite a person');
    await administrator.getByLabel('Name').fill('Ellie Hart');
    await administrator.getByLabel('Work e-mail').fill('ellie@borough.example');
    await press(administrator, 'Send invitation', 'People');

    await expect.poll(subjectsTo('ellie@borough.example'), EVENTUALLY).toHaveLength(1);
  });

  test('the administrator erases her, and the audit log no longer names her', async () => {
    await press(administrator, 'Ellie Hart', 'Ellie Hart');
    await press(administrator, 'Erase…', 'Erase Ellie Hart?');
    await press(administrator, 'Erase for good', 'People');
    await press(administrator, 'Audit log', 'Audit log');

    expect(await administrator.getByRole('table').textContent()).toContain(
      'Invited an erased person',
    );
  });

  test('suspending the company signs the driver out', async () => {
    await press(operator, 'Settings', 'Settings');
    await press(operator, 'Suspend…', 'Suspend Borough Couriers?');
    await press(operator, 'Suspend company', 'Settings');

    expect((await phone.get('/me')).body.code).toBe('company_suspended');
    expect(await refreshOverHttp(production.url, tokens.refresh_token)).toMatchObject({
      error: 'invalid_grant',
    });
  });

  test('the operator finds the suspension in the lists', async () => {
    await press(operator, 'Companies', 'Companies');
    await press(operator, 'All changes', 'All changes');

    expect(await operator.getByRole('row').nth(1).textContent()).toContain('Suspended the company');
  });

  test('the administrator is told of the suspension, and signs out', async () => {
    await administrator.reload();
    await arriveAt(administrator, 'Your company is suspended');
    await press(administrator, 'Sign out', 'Back office');

    expect(await administrator.context().cookies()).toMatchObject([
      { name: '__Host-office-attempt' },
    ]);
  });

  test('after remove-admin, the operator has no access', async () => {
    expect((await production.admin('remove-admin', OPERATOR)).exitCode).toBe(0);

    await signIn(operator, OPERATOR, 'This address has no access');
  });
});
