import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { emptySamples } from '../samples/samples.ts';
import { unpackChunk } from './unpackChunk.ts';

const FOLDER = new URL('../../../../fixtures/release-1/chunks/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER));

test('a chunk of the first release gives every kind of reading, and every unknown value', () => {
  const readings = JSON.parse(read('everyReading.json').toString());

  expect(unpackChunk(read('everyReading.gz'))).toMatchObject(readings);
});

test('an empty chunk of the first release gives no readings', () => {
  expect(unpackChunk(read('noReadings.gz'))).toEqual(emptySamples());
});
