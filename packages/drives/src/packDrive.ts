import { MINUTE_MS, packChunk, sliceSamples, type Period, type Samples } from '@fleet/domain';

const CHUNK_MS = 5 * MINUTE_MS;

/** The chunks that a phone would upload for this period, in `seq` order. */
export function packDrive(samples: Samples, period: Period): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let startAt = period.startAt; startAt < period.endAt; startAt += CHUNK_MS) {
    const endAt = Math.min(startAt + CHUNK_MS, period.endAt);
    chunks.push(packChunk(sliceSamples(samples, { startAt, endAt })));
  }
  return chunks;
}
