import { readFileSync } from 'node:fs';
import { emptySamples } from '@fleet/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeJournalChunk, InvalidJournalChunkError } from './decodeJournalChunk.ts';

const START = Date.parse('2027-01-05T11:00:00Z');

// Three seconds of a made-up drive. `npm run test:native` checks that both cores write these bytes.
const nativeChunk = readFileSync(new URL('../test/nativeChunk.base64', import.meta.url), 'utf8');
const nativeBytes = [...Buffer.from(nativeChunk, 'base64')];
const head = nativeBytes.slice(0, 9);

const decodeBytes = (bytes) => decodeJournalChunk(Buffer.from(bytes).toString('base64'));

describe('a chunk that the native cores wrote', () => {
  const { gps, accel, screen, activity } = decodeJournalChunk(nativeChunk);

  test('gives its fixes', () => {
    expect(gps).toHaveLength(3);
    expect(gps[1]).toEqual({
      t: START + 2000,
      lat: 52.400018,
      lon: -1.5,
      speedMps: 2,
      headingDeg: 0,
      accuracyM: 5,
    });
  });

  test('gives null for an unknown speed and heading', () => {
    expect(gps[2]).toMatchObject({ speedMps: null, headingDeg: null });
  });

  test('gives each accelerometer reading its own time', () => {
    expect(accel.t).toEqual(Array.from({ length: 150 }, (_t, index) => START + 20 * index));
  });

  test('gives forces with their signs', () => {
    expect([accel.x[0], accel.y[0], accel.z[0]]).toEqual([0, 1, 9.81]);
    expect(accel.y.at(-1)).toBe(-1);
  });

  test('gives its screen states', () => {
    expect(screen).toEqual([
      { t: START + 1000, unlocked: false, inCall: false, audioRoute: 'unknown' },
      { t: START + 3000, unlocked: true, inCall: true, audioRoute: 'hands_free' },
    ]);
  });

  test('gives its activity', () => {
    expect(activity).toEqual([{ t: START, type: 'driving', confidence: 100 }]);
  });
});

test('a chunk may be empty', () => {
  expect(decodeBytes(head)).toEqual(emptySamples());
});

test('another version is refused by name', () => {
  expect(() => decodeBytes(nativeBytes.with(0, 2))).toThrow('Journal version 2 is not known');
});

test('an unknown kind of record is refused by name', () => {
  expect(() => decodeBytes([...head, 9, 0, 0, 0, 0])).toThrow('Record kind 9 is not known');
});

test('a chunk that ends inside a record is refused', () => {
  expect(() => decodeBytes(nativeBytes.slice(0, -1))).toThrow('The chunk is cut short');
});

test('a damaged chunk gives samples or our own error, never another', async () => {
  const place = fc.nat(nativeBytes.length - 1);
  await fc.assert(
    fc.property(place, fc.nat(255), place, (index, byte, length) => {
      try {
        return decodeBytes(nativeBytes.with(index, byte).slice(0, length)).accel.t.every(
          Number.isFinite,
        );
      } catch (error) {
        return error instanceof InvalidJournalChunkError;
      }
    }),
  );
});
