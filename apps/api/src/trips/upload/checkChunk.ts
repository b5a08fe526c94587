import { MINUTE_MS } from '@fleet/domain';
import { Piscina } from 'piscina';
import { batched } from '../../http/batched.ts';
import { ApiError } from '../../http/ApiError.ts';
import { findRefusals, type Refusal } from './findRefusals.ts';

/** Opening a chunk is over half the work of its request, so a busy process hands it to threads. */
const threads = new Piscina<readonly Uint8Array[], (Refusal | null)[]>({
  filename: new URL('findRefusals.ts', import.meta.url).href,
  name: findRefusals.name,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * MINUTE_MS,
});

// Handing a lone chunk over would cost about as much as opening it.
const findRefusal = batched(async (chunks: readonly Uint8Array[]) =>
  chunks.length === 1 ? findRefusals(chunks) : threads.run(chunks),
);

/** Refuses a chunk that does not open, while the phone still has its data. */
export async function checkChunk(packed: Uint8Array): Promise<void> {
  const refusal = await findRefusal(packed);
  if (refusal) throw new ApiError(refusal.code, refusal.message);
}
