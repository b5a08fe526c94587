import { readFile } from 'node:fs/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { arriveAt, press, WIDE } from '../../../test/checkPage.ts';
import { aClaimant } from '../../../test/claimant.ts';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { addHelpRequest } from '../../../test/helpRequests.ts';
import { aReportedFleet } from '../../../test/reportedFleet.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { aWonChallenge } from '../../../test/wonChallenge.ts';

const backend = await useTestBackend();
const fleet = await aReportedFleet(backend);
const browser = await launchChromium();
afterAll(() => browser.close());

async function signedInWindow({ email }, options = {}) {
  const context = await browser.newContext({
    baseURL: backend.url,
    viewport: WIDE,
    locale: 'en-GB',
    ...options,
  });
  onTestFinished(() => context.close());
  const page = await context.newPage();
  await page.goto('/manager');
  await page.getByLabel(/e-mail/i).fill(email);
  await page.keyboard.press('Enter');
  await page.waitForURL('**/code');
  await page.getByLabel('Code').fill(backend.mailbox.latestCode(email));
  await page.keyboard.press('Enter');
  await page.waitForURL('/manager');
  return page;
}

async function download(page, linkName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: linkName }).click(),
  ]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('a manager reads the month’s report, and then one team’s', async () => {
  const page = await signedInWindow(fleet.manager, { locale: 'fr-FR' });

  await press(page, '4 semaines', 'Rapport de sécurité');
  await page.getByRole('combobox', { name: 'Équipe' }).selectOption('=South');
  await press(page, 'Afficher', 'Rapport de sécurité · =South');

  expect(await page.getByRole('main').innerText()).toContain('passant de 5,0 à 6,0');
});

test('the charts’ figures open as a table', async () => {
  const page = await signedInWindow(fleet.manager);

  await page.getByText('Week by week', { exact: true }).press('Enter');

  await arriveAt(page, 'Safety report');
  expect(await page.getByRole('row', { name: '28 Dec 2026' }).innerText()).toContain('7.5');
});

test('the CSV is saved with the mark that tells Excel it is UTF-8', async () => {
  const page = await signedInWindow(fleet.manager);

  expect((await download(page, 'Download CSV')).text).toMatch(/^\ufeff"Safety report"/);
});

test('a manager downloads a month’s mileage', async () => {
  const manager = await backend.addManager();
  const driver = await aClaimant(backend, { companyId: manager.companyId, displayName: 'Zoë' });
  await driver.submit({ correctionKm: 12, reason: 'Flat battery' });
  const page = await signedInWindow(manager);

  await press(page, 'Mileage', 'Business mileage');

  expect(await download(page, 'Download CSV for December 2026')).toEqual({
    name: 'mileage-2026-12.csv',
    text: expect.stringMatching(/^\ufeff"Month".*"Zoë"/s),
  });
});

test('a printed report has dark ink even in dark mode, and neither controls nor claimants', async () => {
  const { manager } = await aWonChallenge(backend, await backend.addManager());
  const page = await signedInWindow(manager, { colorScheme: 'dark' });

  await page.emulateMedia({ media: 'print' });

  expect(await page.evaluate('getComputedStyle(document.body).color')).toBe('rgb(18, 22, 28)');
  expect(await page.innerText('body')).not.toMatch(/Sign out|Download|Sam Okafor/);
});

test('a manager marks a prize as given', async () => {
  const { manager } = await aWonChallenge(backend, await backend.addManager());
  const page = await signedInWindow(manager);

  await press(page, 'Mark as given', 'Safety report');

  expect(await page.getByRole('article').innerText()).toContain('Given to Sam Okafor');
});

test('a manager decides a dispute', async () => {
  const page = await signedInWindow((await aDisputedDrive(backend)).manager);

  await press(page, '1 dispute to decide', 'Disputes');
  await page.getByLabel('Accept').check();
  await press(page, 'Decide for good', 'Disputes');

  expect(await page.getByRole('status').innerText()).toContain('The dispute was accepted');
});

test('a manager answers a driver who asked for help', async () => {
  const manager = await backend.addManager();
  const driver = await backend.addDriver({ companyId: manager.companyId });
  await addHelpRequest(backend.db, driver, '2027-01-04');
  const page = await signedInWindow(manager);

  await press(page, '1 request for help', 'Drivers who asked for help');
  await page.getByRole('link', { name: driver.displayName }).click();
  await page.getByLabel('Your note').fill('Ride with me on Friday.');
  await press(page, 'Send note', driver.displayName);

  expect(await page.getByRole('listitem').innerText()).toContain('Ride with me on Friday.');
});

test('a manager chooses the weekly e-mail', async () => {
  const page = await signedInWindow(await fleet.addManager());

  await page.getByRole('link', { name: 'Weekly e-mail' }).click();
  await page.waitForURL('/manager/weekly-mail');
  await press(page, 'Send it in English', 'Weekly e-mail');

  expect(await page.getByRole('main').innerText()).toContain('It is on, in English');
});
