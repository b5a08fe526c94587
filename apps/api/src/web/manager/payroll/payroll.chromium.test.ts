import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { afterAll, expect, test } from 'vitest';
import { launchChromium } from '../../../../../../tools/chromium.ts';
import { aClaimant } from '../../../../test/claimant.ts';
import { useTestBackend } from '../../../../test/useTestBackend.ts';

const backend = await useTestBackend();
const browser = await launchChromium();
afterAll(() => browser.close());

test('a manager downloads a month from a narrow page that passes axe', async () => {
  const { email, companyId } = await backend.addManager();
  const driver = await aClaimant(backend, { companyId, displayName: 'Zoë' });
  await driver.submit({ correctionKm: 12, reason: 'Flat battery' });
  const context = await browser.newContext({
    baseURL: backend.url,
    viewport: { width: 320, height: 568 },
  });
  const page = await context.newPage();
  await page.goto('/manager');
  await page.locator('[name=email]').fill(email);
  await page.keyboard.press('Enter');
  await page.locator('[name=code]').waitFor();
  await page.locator('[name=code]').fill(backend.mailbox.latestCode(email));
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Mileage' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download CSV for December 2026' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('mileage-2026-12.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff"Month".*"Zoë"/s);
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});
