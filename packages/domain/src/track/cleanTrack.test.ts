import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { cleanTrack } from './cleanTrack.ts';
import { fixesDueNorth } from './test/fixesDueNorth.ts';

const fixes = fixesDueNorth({ speedMps: 20, seconds: 60 });
const timesOf = (points) => points.map((point) => point.t);
const elsewhere = { ...fixes[30], lat: 52.03, speedMps: 0, accuracyM: null };

test('good fixes are kept as they are', () => {
  expect(cleanTrack(fixes)).toEqual(fixes.map((fix) => ({ ...fix, isSpeedMeasured: true })));
});

test('fixes are put in time order', () => {
  expect(cleanTrack(fixes.toReversed())).toEqual(cleanTrack(fixes));
});

test('the same fix, again and again, is kept once', () => {
  expect(cleanTrack(Array(100).fill(fixes[0]))).toHaveLength(1);
});

test.each([
  ['a fix worse than 50 m', { ...fixes[30], t: fixes[30].t + 1, accuracyM: 65 }],
  ['a far fix with no stated accuracy', { ...elsewhere, t: fixes[30].t + 500 }],
  ['a first fix from elsewhere', { ...elsewhere, t: fixes[0].t - 1000 }],
  ['an old first fix from within reach', { ...elsewhere, t: fixes[0].t - 5 * MINUTE_MS }],
  ['a fix dated in the future', { ...fixes[30], t: fixes[30].t + DAY_MS }],
  ['a fix dated 1,024 weeks back', { ...fixes[30], t: fixes[30].t - 1024 * 7 * DAY_MS }],
  ['a fix with no time', { ...fixes[30], t: NaN }],
  ['a fix that is not on Earth', { ...fixes[30], t: fixes[30].t + 1, lat: 91 }],
])('%s is dropped', (_fault, fix) => {
  expect(cleanTrack([fix, ...fixes])).toEqual(cleanTrack(fixes));
});

test('three fixes reflected 70 m to the side are dropped', () => {
  const reflected = fixes.slice(30, 33).map((fix) => ({ ...fix, lon: fix.lon + 0.001 }));

  expect(timesOf(cleanTrack(fixes.toSpliced(30, 3, ...reflected)))).toEqual(
    timesOf(fixes.toSpliced(30, 3)),
  );
});

test('a jump that the following fixes confirm is believed', () => {
  const corrected = fixes.map((fix, index) =>
    index < 30 ? fix : { ...fix, lon: fix.lon + 0.002 },
  );

  expect(timesOf(cleanTrack(corrected))).toEqual(timesOf(fixes));
});

test('a heading that is stuck does not cost the track', () => {
  const stuck = fixes.slice(0, 60).map((fix) => ({ ...fix, headingDeg: 180 }));

  expect(timesOf(cleanTrack(stuck))).toEqual(timesOf(stuck));
});

test('fixes after an hour of silence are kept', () => {
  const later = fixes.map((fix) => ({ ...fix, t: fix.t + 60 * MINUTE_MS }));

  expect(timesOf(cleanTrack([...fixes, ...later]))).toEqual(timesOf([...fixes, ...later]));
});

test('one fix a minute still makes a track', () => {
  const sparse = fixesDueNorth({ speedMps: 20, seconds: 600 }).filter(
    (_fix, second) => second % 60 === 0,
  );

  expect(timesOf(cleanTrack(sparse))).toEqual(timesOf(sparse));
});

test.each([null, -1, 0, 5000])(
  'a speed of %s, while positions move, comes from the positions',
  (speedMps) => {
    const track = cleanTrack(fixes.map((fix) => ({ ...fix, speedMps })));

    expect(track).toMatchObject(
      fixes.map(() => ({ speedMps: expect.closeTo(20), isSpeedMeasured: false })),
    );
  },
);

test('a speed of 0 is believed while the position only wanders', () => {
  const wandering = fixesDueNorth({ speedMps: 0, seconds: 20 }).map((fix, index) => ({
    ...fix,
    lat: fix.lat + (index % 3) * 0.000_02,
  }));

  expect(cleanTrack(wandering)).toMatchObject(
    wandering.map(() => ({ speedMps: 0, isSpeedMeasured: true })),
  );
});

test('any fixes give points in time order, each with a possible speed', async () => {
  const anyOr = (min, max) =>
    fc.oneof(
      { arbitrary: fc.double({ min, max }), weight: 9 },
      { arbitrary: fc.double(), weight: 1 },
    );
  const anyFix = fc.record({
    t: fc.oneof(anyOr(0, 60_000), fc.nat(60_000)),
    lat: anyOr(52, 52.001),
    lon: anyOr(0, 0.001),
    speedMps: fc.option(anyOr(0, 30)),
    headingDeg: fc.option(anyOr(0, 360)),
    accuracyM: fc.option(anyOr(0, 60)),
  });

  await fc.assert(
    fc.property(fc.array(anyFix, { maxLength: 40, size: 'max' }), (anyFixes) => {
      const track = cleanTrack(anyFixes);

      expect(track.filter((point, index) => point.t <= track[index - 1]?.t)).toEqual([]);
      expect(track.filter(({ speedMps }) => speedMps >= 0 && speedMps <= 100)).toEqual(track);
    }),
  );
});
