import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { decodeJournalChunk } from './decodeJournalChunk.ts';

const FOLDER = new URL('../../../fixtures/release-1/journal/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');

test("a chunk of the first release's cores gives every reading", () => {
  const readings = JSON.parse(read('nativeChunk.json'));

  expect(decodeJournalChunk(read('nativeChunk.base64'))).toMatchObject(readings);
});
