import { expect, test } from 'vitest';
import { cleanTrack } from './cleanTrack.ts';
import { fixesDueNorth } from './test/fixesDueNorth.ts';
import { trackDistanceKm } from './trackDistance.ts';

const tenKm = fixesDueNorth({ speedMps: 20, seconds: 500 });
const kmOf = (fixes) => trackDistanceKm(cleanTrack(fixes));

test('500 seconds at 20 m/s make 10 km', () => {
  expect(kmOf(tenKm)).toBeCloseTo(10);
});

test('a crawl adds up', () => {
  expect(kmOf(fixesDueNorth({ speedMps: 1, seconds: 500 }))).toBeCloseTo(0.5);
});

test('no fixes make no distance', () => {
  expect(kmOf([])).toBe(0);
});

test('a five-minute tunnel is in the distance', () => {
  expect(kmOf(tenKm.toSpliced(100, 300))).toBeCloseTo(10);
});

const tunnelTakingLonger = (seconds) => [
  ...tenKm.slice(0, 101),
  ...tenKm.slice(400).map((fix) => ({ ...fix, t: fix.t + seconds * 1000 })),
];

test('a winding tunnel is as long as its time and speed suggest', () => {
  expect(kmOf(tunnelTakingLonger(25))).toBeCloseTo(10.5);
});

test('a jam in a 6 km tunnel adds a quarter to it at most', () => {
  expect(kmOf(tunnelTakingLonger(3000))).toBeCloseTo(11.5);
});

test('a position that wanders while standing adds nothing', () => {
  const standing = fixesDueNorth({ speedMps: 0, seconds: 600 });

  expect(
    kmOf(standing.map((fix, index) => ({ ...fix, lat: fix.lat + (index % 2) * 0.000_03 }))),
  ).toBe(0);
});

test('a correction of the position by 500 m adds nothing', () => {
  const corrected = tenKm.map((fix, index) => (index < 250 ? fix : { ...fix, lon: -1.4927 }));

  expect(kmOf(corrected)).toBeCloseTo(9.95, 1);
});
