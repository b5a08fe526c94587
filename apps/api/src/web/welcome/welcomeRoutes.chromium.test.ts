import jsQR from 'jsqr';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { arriveAt, press, WIDE } from '../../../test/checkPage.ts';
import { startTestBackend } from '../../../test/startTestBackend.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const appLinks = { ios: 'https://store.example/ios', android: 'https://store.example/android' };
const backend = await useTestBackend({ appLinks });
const browser = await launchChromium();
afterAll(() => browser.close());

async function openWelcomePage({ url = backend.url, locale = 'en-GB' } = {}) {
  const context = await browser.newContext({ locale, viewport: WIDE });
  onTestFinished(() => context.close());
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/** Reads a screenshot as a phone's camera would. */
async function scan(page) {
  const png = (await page.getByRole('figure').screenshot()).toString('base64');
  const { pixels, width, height } = await page.evaluate(async (png) => {
    const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(png)]));
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return { pixels: canvas.getImageData(0, 0, width, height).data, width, height };
  }, png);
  return jsQR(pixels, width, height)?.data;
}

test('the page links to both stores', async () => {
  const page = await openWelcomePage();

  await arriveAt(page, 'Get the Fleet Driving app');

  expect(await page.getByText('for iPhone').getAttribute('href')).toBe(appLinks.ios);
  expect(await page.getByText('for Android').getAttribute('href')).toBe(appLinks.android);
});

test('with no store set, it says whom to ask', async () => {
  const bare = await startTestBackend({ hasWorker: false });
  onTestFinished(bare.stop);

  const page = await openWelcomePage(bare);

  expect(await page.getByRole('main').innerText()).toContain('Ask your company where to get');
});

test('the printed QR code opens this page', async () => {
  const page = await openWelcomePage();

  await page.emulateMedia({ media: 'print' });

  expect(await scan(page)).toBe(`${backend.url}/`);
});

test('it leads to the back office', async () => {
  const page = await openWelcomePage();

  await page.getByRole('link', { name: 'Reports and back office' }).click();

  expect(page.url()).toBe(`${backend.url}/admin/sign-in`);
});

test('a reader who chooses French gets the privacy policy in French too', async () => {
  const page = await openWelcomePage({ locale: 'de-DE' });

  await press(page, 'Français', 'Installez l’application Fleet Driving');
  await page.getByRole('link', { name: 'Politique de confidentialité' }).click();

  expect(await page.locator('h1').innerText()).toBe('Politique de confidentialité');
});
