import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { giveTokenScript, MAPKIT_SCRIPT, MAPKIT_URL } from './mapKitScript.ts';
import { mapPage } from './mapPage.ts';

/** Served in place of Apple's script. It takes any call, and keeps the arguments under its name. */
const CALL_RECORDER = `
  window.calls = {};
  function recorder(name) {
    function record(args) {
      (calls[name] ??= []).push(args);
      return recorder(name);
    }
    return new Proxy(function () {}, {
      get: (_target, member) => recorder(member),
      apply: (_target, _self, args) => record(args),
      construct: (_target, args) => record(args),
    });
  }
  window.mapkit = recorder('mapkit');
  window.emit = (type, event) => calls.addEventListener.find(([name]) => name === type)[1](event);
`;

const brake = {
  id: 'brake-1',
  type: 'harsh_brake',
  lat: 52.45,
  lon: -1.55,
  label: 'Harsh braking',
};
const look = { isDark: false, markers: { harsh_brake: { color: 'red' } } };

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

/** No request leaves the browser: MapKit's address gets `script`, and any other is refused. */
async function openMap({ script = CALL_RECORDER, events = [brake] } = {}) {
  const page = await browser.newPage();
  await page.route('**', (route) =>
    script !== null && route.request().url() === MAPKIT_URL
      ? route.fulfill({
          body: script,
          contentType: 'text/javascript',
          headers: { 'access-control-allow-origin': '*' },
        })
      : route.abort(),
  );
  await page.evaluate(`
    window.told = [];
    window.ReactNativeWebView = { postMessage: (text) => told.push(JSON.parse(text)) };
  `);
  await page.setContent(
    mapPage(
      {
        polyline: [
          [52.4, -1.5],
          [52.5, -1.6],
        ],
        events,
      },
      look,
      MAPKIT_SCRIPT,
    ),
  );
  return page;
}

test('the route and the events reach the map, latitude first', async () => {
  const page = await openMap();

  expect(await page.evaluate('calls.Coordinate')).toEqual([
    [52.4, -1.5],
    [52.5, -1.6],
    [52.45, -1.55],
  ]);
});

test('the page asks the app for a token, and passes it on', async () => {
  const page = await openMap();

  await page.evaluate('calls.init[0][0].authorizationCallback((token) => (window.given = token))');
  await page.evaluate(giveTokenScript('a.signed.token'));

  expect(await page.evaluate('told')).toEqual([{ type: 'tokenNeeded' }]);
  expect(await page.evaluate('given')).toBe('a.signed.token');
});

test('the page is ready once MapKit has accepted the token', async () => {
  const page = await openMap();

  await page.evaluate('emit("configuration-change", { status: "Initialized" })');

  expect(await page.evaluate('told')).toEqual([{ type: 'ready' }]);
});

test('a tapped marker is reported by its event’s id', async () => {
  const page = await openMap();

  await page.evaluate('emit("select", { annotation: calls.MarkerAnnotation.at(-1)[1] })');

  expect(await page.evaluate('told')).toEqual([{ type: 'selected', eventId: 'brake-1' }]);
});

test('a tap on the start of the route is not reported', async () => {
  const page = await openMap();

  await page.evaluate('emit("select", { annotation: {} })');

  expect(await page.evaluate('told')).toEqual([]);
});

test('a refused token is a failure', async () => {
  const page = await openMap();

  await page.evaluate('emit("error", { status: "Unauthorized" })');

  expect(await page.evaluate('told')).toEqual([{ type: 'failed' }]);
});

test.each([
  ['cannot be fetched', null],
  ['is a captive portal’s page', '<h1>Welcome to the depot Wi-Fi</h1>'],
  ['is empty', ''],
])('a script that %s is a failure', async (_fault, script) => {
  const page = await openMap({ script });

  expect(await page.evaluate('told')).toContainEqual({ type: 'failed' });
});

test('markup in a label stays text', async () => {
  const label = '</script><script>fail()</script>';

  const page = await openMap({ events: [{ ...brake, label }] });

  expect(await page.evaluate('calls.MarkerAnnotation.at(-1)[1].accessibilityLabel')).toBe(label);
});
