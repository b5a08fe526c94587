import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptySamples } from '../samples/samples.ts';
import { packChunk } from './packChunk.ts';
import { unpackChunk } from './unpackChunk.ts';

const t = Date.parse('2027-01-05T11:00:00Z');
const fix = { t, lat: -33.86785, lon: 151.20732, speedMps: 13.57, headingDeg: 271.3, accuracyM: 4 };
const uploaded = (samples) => unpackChunk(packChunk({ ...emptySamples(), ...samples }));

test('every kind of sample comes back as it went in', () => {
  const samples = {
    gps: [fix, { ...fix, t: t + 1000, speedMps: 0 }],
    accel: { t: [t + 50, t + 150], x: [0.1, -0.1], y: [-2.5, 0], z: [9.8, 9.7] },
    screen: [{ t, unlocked: true, inCall: true, audioRoute: 'hands_free' }],
    activity: [{ t, type: 'driving', confidence: 70 }],
  };

  expect(uploaded(samples)).toEqual(samples);
});

test('unknown values stay unknown', () => {
  const gps = [{ ...fix, speedMps: null, headingDeg: null, accuracyM: null }];
  const screen = [{ t, unlocked: null, inCall: false, audioRoute: 'unknown' }];

  expect(uploaded({ gps, screen })).toMatchObject({ gps, screen });
});

test('the readings of each tenth of a second are packed as their mean', () => {
  const accel = {
    t: [t, t + 40, t + 80, t + 120],
    x: [1, 2, 6, 5],
    y: [0, 0, 0, 0],
    z: [9, 9, 9, 8],
  };

  expect(uploaded({ accel }).accel).toEqual({
    t: [t + 50, t + 150],
    x: [3, 5],
    y: [0, 0],
    z: [9, 8],
  });
});

test('packing what was unpacked gives the same bytes', () => {
  const accel = { t: [t + 3, t + 27], x: [0.123, 0.456], y: [-1.234, -1.567], z: [9.876, 9.543] };
  const packed = packChunk({ ...emptySamples(), gps: [{ ...fix, lat: 52.123_456_789 }], accel });

  expect(packChunk(unpackChunk(packed))).toEqual(packed);
});

test('whatever a faulty sensor reports, the rest of its chunk is accepted', async () => {
  const value = fc.double();
  const faultyFix = fc.record({
    lat: value,
    lon: value,
    speedMps: value,
    headingDeg: value,
    accuracyM: value,
  });

  await fc.assert(
    fc.property(faultyFix, value, (faulty, x) => {
      const { gps } = uploaded({
        gps: [{ ...faulty, t: t - 1000 }, fix],
        accel: { t: [t], x: [x], y: [0], z: [9.8] },
      });

      expect(gps.at(-1)).toEqual(fix);
    }),
  );
});
