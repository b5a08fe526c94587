import type { Period } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';

export const CHUNK_MS = 5 * MINUTE_MS;

/** The chunks into which a recording is cut. */
export function chunkPeriods({ startAt, endAt }: Period): Period[] {
  return Array.from({ length: Math.ceil((endAt - startAt) / CHUNK_MS) }, (_chunk, seq) => ({
    startAt: startAt + seq * CHUNK_MS,
    endAt: Math.min(startAt + (seq + 1) * CHUNK_MS, endAt),
  }));
}
