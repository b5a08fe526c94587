import { afterAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../tools/chromium.ts';
import { startTestBackend } from '../../apps/api/test/startTestBackend.ts';
import { mapLibreScript } from '../../apps/mobile/src/device/map/mapLibreScript.ts';
import {
  mapPage,
  showEventsScript,
  showRegionScript,
} from '../../apps/mobile/src/device/map/mapPage.ts';

const STYLE_URL = 'https://tiles.example/style.json';
const street = {
  type: 'LineString',
  coordinates: [
    [-1.6, 52.4],
    [-1.5, 52.5],
  ],
};
const STYLE = {
  version: 8,
  sources: { streets: { type: 'geojson', data: street, attribution: '© Made-up streets' } },
  layers: [
    {
      id: 'streets',
      type: 'line',
      source: 'streets',
      paint: { 'line-color': '#0f0', 'line-width': 9 },
    },
  ],
};

/** It runs north-west, with its event halfway. */
const polyline = [
  [52.4, -1.5],
  [52.5, -1.6],
];
const region = { lat: 52.45, lon: -1.55, latSpan: 0.14, lonSpan: 0.14 };
const brake = {
  id: 'brake-1',
  type: 'harsh_brake',
  lat: 52.45,
  lon: -1.55,
  label: 'Harsh braking',
};
const marker = { color: 'red', glyphColor: 'white', glyphText: '▼' };
const look = {
  lines: {
    measured: { color: '#00f', width: 5 },
    estimated: { color: '#0ff', width: 5, dashes: [5, 10] },
    speeding: { color: '#f0f', width: 8 },
  },
  markers: { start: marker, finish: marker, pile: marker, harsh_brake: marker },
};

const backend = await startTestBackend({ hasWorker: false, mapStyleUrl: STYLE_URL });
const source = await backend.as(await backend.addDriver()).read('/maps/source');
const browser = await launchChromium();
afterAll(() => browser.close().then(backend.stop));

/** Only the API is reached: the page and the style are answered here, and all else is refused. */
async function openMap({ events = [brake], unreachable = '', kinds = ['measured'] } = {}) {
  const page = await browser.newPage({ viewport: { width: 360, height: 300 } });
  onTestFinished(() => page.close());
  const body = mapPage(
    { polyline, lines: kinds.map((kind) => ({ points: polyline, kind })), events, region },
    look,
    mapLibreScript(source),
  );
  await page.route(
    ({ origin }) => origin !== source.origin,
    (route) => route.abort(),
  );
  await page.route(`${source.origin}/`, (route) =>
    route.fulfill({ body, contentType: 'text/html' }),
  );
  await page.route(STYLE_URL, (route) => route.fulfill({ json: STYLE }));
  if (unreachable) await page.route(`**/${unreachable}`, (route) => route.abort());
  await page.addInitScript(`
    window.told = [];
    window.ReactNativeWebView = { postMessage: (text) => told.push(JSON.parse(text)) };
  `);
  await page.goto(source.origin);
  await page.waitForFunction('told.length > 0');
  return page;
}

/** The colours on screen, as in "0,0,255". */
async function coloursOn(page) {
  return page.evaluate(
    async (png) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(png)]));
      const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      const { data } = canvas.getImageData(0, 0, picture.width, picture.height);
      const colours = new Set();
      for (let at = 0; at < data.length; at += 4) colours.add(data.subarray(at, at + 3).join());
      return [...colours];
    },
    [...(await page.screenshot())],
  );
}

test('the page is ready once the library has come from the API and the style has loaded', async () => {
  const page = await openMap();

  expect(await page.evaluate('told')).toEqual([{ type: 'ready' }]);
});

test('the style’s streets and the route are both painted', async () => {
  const page = await openMap();

  await expect
    .poll(() => coloursOn(page), { timeout: 30_000 })
    .toEqual(expect.arrayContaining(['0,255,0', '0,0,255']));
});

test.each([
  ['estimated', '0,255,255'],
  ['speeding', '255,0,255'],
])('a line that is %s is painted over the route in its own style', async (kind, colour) => {
  const page = await openMap({ kinds: ['measured', kind] });

  await expect.poll(() => coloursOn(page), { timeout: 30_000 }).toContain(colour);
});

test('the app can put a pile, with its count, in place of the markers', async () => {
  const page = await openMap();

  await page.evaluate(showEventsScript([{ ...brake, count: 3 }]));

  expect(await page.locator('button.marker').allTextContents()).toEqual(['3']);
});

test('the chosen event is marked', async () => {
  const page = await openMap();

  await page.evaluate(showEventsScript([{ ...brake, isChosen: true }]));

  expect(await page.locator('[aria-current=true]').getAttribute('aria-label')).toBe(brake.label);
});

test('the page moves to a new region, and tells how much is then in view', async () => {
  const page = await openMap();

  await page.evaluate(showRegionScript({ ...region, latSpan: 0.001, lonSpan: 0.01 }));

  await expect
    .poll(() => page.evaluate('told.at(-1)'), { timeout: 30_000 })
    .toMatchObject({
      type: 'moved',
      view: { lon: expect.closeTo(region.lon, 4), lonSpan: expect.closeTo(0.01, 4) },
    });
});

test('the map opens on its region, so that an event halfway along is in the middle', async () => {
  const page = await openMap();

  const { x, y, width, height } = await page
    .getByRole('button', { name: brake.label })
    .boundingBox();

  expect([x + width / 2, y + height / 2]).toEqual([expect.closeTo(180, 0), expect.closeTo(150, 0)]);
});

test('a tapped marker is reported by its event’s id', async () => {
  const page = await openMap();

  await page.getByRole('button', { name: brake.label }).click();

  expect(await page.evaluate('told.at(-1)')).toEqual({ type: 'selected', eventId: 'brake-1' });
});

test('the style’s credit is shown', async () => {
  const page = await openMap();

  expect(await page.getByText('© Made-up streets').isVisible()).toBe(true);
});

test.each(['maplibre-gl.mjs', 'maplibre-gl.css', 'style.json'])(
  'the map fails without %s',
  async (unreachable) => {
    const page = await openMap({ unreachable });

    expect(await page.evaluate('told[0]')).toEqual({ type: 'failed' });
  },
);

test('markup in a label stays text', async () => {
  const label = '</script><script>fail()</script>';

  const page = await openMap({ events: [{ ...brake, label }] });

  expect(await page.getByRole('button', { name: label }).count()).toBe(1);
});
