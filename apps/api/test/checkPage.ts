import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

const NARROW = { width: 320, height: 568 };
export const WIDE = { width: 1280, height: 800 };

/** Waits for the page with this heading, and checks it narrow and dark, then wide and light. */
export async function arriveAt(page: Page, heading: string) {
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
export async function press(page: Page, name: string, nextHeading: string) {
  const named = { name, exact: true };
  const control = page.getByRole('button', named).or(page.getByRole('link', named));
  await Promise.all([page.waitForEvent('load'), control.press('Enter')]);
  await arriveAt(page, nextHeading);
}
