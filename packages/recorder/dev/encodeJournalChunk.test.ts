import { readFileSync } from 'node:fs';
import { emptySamples } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeJournalChunk } from '../src/index.ts';
import { encodeJournalChunk } from './encodeJournalChunk.ts';

const START = Date.parse('2027-01-05T11:00:00Z');

const roundTrip = (samples) => decodeJournalChunk(encodeJournalChunk(samples, START));

test('it keeps all that a native chunk holds', () => {
  const native = readFileSync(new URL('../test/nativeChunk.base64', import.meta.url), 'utf8');
  const samples = decodeJournalChunk(native);

  expect(roundTrip(samples)).toEqual(samples);
});

test('accelerometer readings come back at any rate', async () => {
  const stepMs = fc.integer({ min: 1, max: 600 });
  const hundredths = fc.integer({ min: -8000, max: 8000 });
  await fc.assert(
    fc.property(stepMs, fc.nat(600), hundredths, (step, count, force) => {
      const t = Array.from({ length: count }, (_t, index) => START + index * step);
      const axis = t.map(() => force / 100);
      const samples = { ...emptySamples(), accel: { t, x: axis, y: axis, z: axis } };

      expect(roundTrip(samples)).toEqual(samples);
    }),
  );
});
