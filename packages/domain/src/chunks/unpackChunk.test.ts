import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHUNK_VERSION } from './chunkSchema.ts';
import { encodeColumn } from './column.ts';
import { decodeChunk, InvalidChunkError, NewerChunkError, parseChunk } from './unpackChunk.ts';

const chunk = {
  version: 2,
  gps: {
    t: encodeColumn([5000, 6000]),
    lat: encodeColumn([5_200_000, 5_200_010]),
    lon: encodeColumn([-150_000, -150_000]),
    speed: encodeColumn([1100, 1150]),
    heading: encodeColumn([-1, 0]),
    accuracy: encodeColumn([5, 5]),
  },
  accel: { t: '', x: '', y: '', z: '' },
  screen: { t: '', unlocked: '', inCall: '', audioRoute: '' },
  activity: { t: '', type: '', confidence: '' },
};
const json = JSON.stringify(chunk);
const withGps = (columns) => JSON.stringify({ ...chunk, gps: { ...chunk.gps, ...columns } });

test('stored steps become degrees and metres a second, and -1 becomes unknown', () => {
  expect(decodeChunk(parseChunk(json)).gps).toEqual([
    { t: 5000, lat: 52, lon: -1.5, speedMps: 11, headingDeg: null, accuracyM: 5 },
    { t: 6000, lat: 52.0001, lon: -1.5, speedMps: 11.5, headingDeg: 0, accuracyM: 5 },
  ]);
});

test.each([
  ['chunk: not valid JSON', json.slice(0, 60)],
  ['version: Too small: expected number to be >=2', JSON.stringify({ ...chunk, version: 1 })],
  ['gps.lat: must be a column of encoded integers', withGps({ lat: '52.1' })],
  ['gps: columns differ in length', withGps({ lat: encodeColumn([5_200_000]) })],
  ['gps: a position is not on Earth', withGps({ lat: encodeColumn([9_000_000, 9_000_001]) })],
])('a refusal names its cause and quotes no sample: %s', (message, text) => {
  expect(() => parseChunk(text)).toThrow(new InvalidChunkError(message));
});

test('a chunk in a later format is too new, not invalid, whatever else it holds', () => {
  const later = JSON.stringify({ version: CHUNK_VERSION + 1, gps: [] });

  expect(() => parseChunk(later)).toThrow(NewerChunkError);
});

test('anything but text in place of a column is refused as an invalid chunk', async () => {
  const notAColumn = fc.jsonValue().filter((value) => typeof value !== 'string');

  await fc.assert(
    fc.property(fc.constantFrom(...Object.keys(chunk.gps)), notAColumn, (name, value) => {
      expect(() => parseChunk(withGps({ [name]: value }))).toThrow(InvalidChunkError);
    }),
  );
});

test('each kind keeps its code, and a code that no kind has is unknown', () => {
  const codes = encodeColumn([0, 1, 2, 3, 4]);
  const screen = { t: codes, unlocked: codes, inCall: codes, audioRoute: codes };
  const activity = { t: codes, type: codes, confidence: codes };

  const samples = decodeChunk(parseChunk(JSON.stringify({ ...chunk, screen, activity })));

  expect(samples.screen.map((state) => state.audioRoute).join(' ')).toBe(
    'unknown earpiece speaker hands_free unknown',
  );
  expect(samples.activity.map((reading) => reading.type).join(' ')).toBe(
    'unknown still walking cycling driving',
  );
});
