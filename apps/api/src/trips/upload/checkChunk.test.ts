import { gzipSync } from 'node:zlib';
import { emptySamples, packChunk } from '@fleet/domain';
import { Piscina } from 'piscina';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiError } from '../../platform/http/ApiError.ts';
import { checkChunk } from './checkChunk.ts';

test('of several chunks at once, only the bad ones are refused, each with its own cause', async () => {
  const chunks = [Buffer.from('hello'), packChunk(emptySamples()), gzipSync('{')];

  const refusals = await Promise.all(
    chunks.map((chunk) => checkChunk(chunk).catch((error) => error)),
  );

  expect(refusals).toEqual([
    new ApiError('invalid_chunk', 'chunk: not gzip data, or damaged'),
    undefined,
    new ApiError('invalid_chunk', 'chunk: not valid JSON'),
  ]);
});

test('chunks are still checked when no thread can start', async () => {
  const run = vi.spyOn(Piscina.prototype, 'run').mockRejectedValue(new Error('Cannot find module'));
  onTestFinished(() => run.mockRestore());
  const chunks = [Buffer.from('hello'), packChunk(emptySamples())];

  const outcomes = await Promise.allSettled(chunks.map(checkChunk));

  expect(run).toHaveBeenCalled();
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
