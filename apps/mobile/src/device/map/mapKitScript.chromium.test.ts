// MapKit itself never loads here, so these tests say nothing of how the page draws with it.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { giveTokenScript, MAPKIT_SCRIPT } from './mapKitScript.ts';
import { mapPage, showEventsScript, showRegionScript } from './mapPage.ts';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

const refuse = (route) => route.abort();
const answerWith = (body) => (route) =>
  route.fulfill({
    body,
    contentType: 'text/javascript',
    headers: { 'access-control-allow-origin': '*' },
  });

/** No request leaves the browser: each goes to `answer`. */
async function openPage({ answer = refuse, events = [] } = {}) {
  const page = await browser.newPage();
  await page.route('**', answer);
  await page.evaluate(`
    window.told = [];
    window.ReactNativeWebView = { postMessage: (text) => told.push(JSON.parse(text)) };
  `);
  await page.setContent(mapPage({ polyline: [[52.4, -1.5]], events }, {}, MAPKIT_SCRIPT));
  return page;
}

test.each([
  ['cannot be fetched', refuse],
  ['is a captive portal’s page', answerWith('<h1>Welcome to the depot Wi-Fi</h1>')],
  ['is empty', answerWith('')],
])('the page reports a failure when MapKit’s script %s', async (_fault, answer) => {
  const page = await openPage({ answer });

  expect(await page.evaluate('told')).toContainEqual({ type: 'failed' });
});

test.each([
  ['showEvents', showEventsScript([])],
  ['showRegion', showRegionScript({})],
])('the page reports a failure when a later %s throws', async (name, script) => {
  const page = await openPage();
  await page.evaluate(`told.length = 0; window.${name} = () => null.draw(); true`);

  await page.evaluate(script);

  expect(await page.evaluate('told')).toEqual([{ type: 'failed' }]);
});

test('a request for a token is answered once, with the next token from the app', async () => {
  const page = await openPage();
  await page.evaluate('window.given = []; tokenRequests.push((token) => given.push(token))');

  await page.evaluate(giveTokenScript('the.first.token'));
  await page.evaluate(giveTokenScript('a.later.token'));

  expect(await page.evaluate('given')).toEqual(['the.first.token']);
});

test('markup in a label reaches the page as text', async () => {
  const label = '</script><script>fail()</script>';

  const page = await openPage({ events: [{ label }] });

  expect(await page.evaluate('trip.events[0].label')).toBe(label);
});
