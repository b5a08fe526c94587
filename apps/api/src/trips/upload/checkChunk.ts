import { MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { Piscina } from 'piscina';
import { ApiError } from '../../platform/http/ApiError.ts';
import { batched } from '../../platform/http/batched.ts';
import { findRefusals, type Refusal } from './findRefusals.ts';

const THREAD_DEADLINE_MS = 5 * SECOND_MS;

/** Opening a chunk is over half the work of its request, so a busy process hands it to threads. */
const threads = new Piscina<readonly Uint8Array[], (Refusal | null)[]>({
  filename: new URL('findRefusals.ts', import.meta.url).href,
  name: findRefusals.name,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * MINUTE_MS,
});

// An unheard error event ends the process.
threads.on('error', (error) => process.emitWarning(error));

// Handing a lone chunk over would cost about as much as opening it.
const findRefusal = batched(async (chunks: readonly Uint8Array[]) =>
  chunks.length === 1 ? findRefusals(chunks) : findOnThread(chunks),
);

/** Refuses a chunk that does not open, while the phone still has its data. */
export async function checkChunk(packed: Uint8Array): Promise<void> {
  const refusal = await findRefusal(packed);
  if (refusal) throw new ApiError(refusal.code, refusal.message);
}

/** A thread loads its code as it starts, which fails while a new version is being installed. */
function findOnThread(chunks: readonly Uint8Array[]): Promise<(Refusal | null)[]> {
  const signal = AbortSignal.timeout(THREAD_DEADLINE_MS);
  return threads.run(chunks, { signal }).catch(() => findRefusals(chunks));
}
