import {
  MINUTE_MS,
  packChunk,
  pickRows,
  sliceSamples,
  type Period,
  type Samples,
} from '@fleet/domain';

const CHUNK_MS = 5 * MINUTE_MS;

/** The chunks that a phone would upload for this period, in `seq` order. */
export function packDrive(samples: Samples, period: Period): Uint8Array[] {
  const chunkCount = Math.ceil((period.endAt - period.startAt) / CHUNK_MS);
  // Sorted out in one pass: searching a million readings again for each chunk would be slow.
  const rowsBySeq = Array.from({ length: chunkCount }, (): number[] => []);
  samples.accel.t.forEach((t, row) => {
    rowsBySeq[Math.floor((t - period.startAt) / CHUNK_MS)]?.push(row);
  });

  return rowsBySeq.map((rows, seq) => {
    const startAt = period.startAt + seq * CHUNK_MS;
    const endAt = Math.min(startAt + CHUNK_MS, period.endAt);
    const accel = pickRows(samples.accel, rows);
    return packChunk(sliceSamples({ ...samples, accel }, { startAt, endAt }));
  });
}
