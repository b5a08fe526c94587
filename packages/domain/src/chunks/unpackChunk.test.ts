import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeChunk, InvalidChunkError, parseChunk } from './unpackChunk.ts';

const chunk = {
  version: 1,
  gps: {
    t: [5000, 1000],
    lat: [5_200_000, 10],
    lon: [-150_000, 0],
    speed: [1100, 50],
    heading: [-1, 1],
    accuracy: [5, 0],
  },
  accel: { t: [], x: [], y: [], z: [] },
  screen: { t: [], unlocked: [], inCall: [], audioRoute: [] },
  activity: { t: [], type: [], confidence: [] },
};
const json = JSON.stringify(chunk);
const withGps = (columns) => JSON.stringify({ ...chunk, gps: { ...chunk.gps, ...columns } });

test('a column holds its first value and then the differences', () => {
  expect(decodeChunk(parseChunk(json)).gps).toEqual([
    { t: 5000, lat: 52, lon: -1.5, speedMps: 11, headingDeg: null, accuracyM: 5 },
    { t: 6000, lat: 52.0001, lon: -1.5, speedMps: 11.5, headingDeg: 0, accuracyM: 5 },
  ]);
});

test.each([
  ['chunk: not valid JSON', json.slice(0, 60)],
  ['version: Invalid input: expected 1', JSON.stringify({ ...chunk, version: 2 })],
  ['gps.lat: must be a list of integers', withGps({ lat: [52.1, 0] })],
  ['gps: columns differ in length', withGps({ lat: [5_200_000] })],
  ['gps: a position is not on Earth', withGps({ lat: [9_000_000, 1] })],
])('a refusal names its cause and quotes no sample: %s', (message, text) => {
  expect(() => parseChunk(text)).toThrow(new InvalidChunkError(message));
});

test('anything but a list of integers in place of a column is refused as an invalid chunk', async () => {
  const notAColumn = fc
    .jsonValue()
    .filter((value) => !Array.isArray(value) || !value.every(Number.isSafeInteger));

  await fc.assert(
    fc.property(fc.constantFrom(...Object.keys(chunk.gps)), notAColumn, (name, value) => {
      expect(() => parseChunk(withGps({ [name]: value }))).toThrow(InvalidChunkError);
    }),
  );
});
