import {
  CHUNK_MS,
  chunkPeriods,
  emptySamples,
  packChunk,
  pickRows,
  sliceSamples,
  type Period,
  type Samples,
} from '@fleet/domain';

/** The chunks that a phone would upload for this period, in `seq` order. */
export function packDrive(samples: Samples, period: Period): Uint8Array[] {
  const within = sliceSamples(samples, period);
  const gps = byChunk(within.gps, ({ t }) => t, period);
  const accelRows = byChunk(within.accel.t.keys(), (row) => within.accel.t[row], period);
  const screen = byChunk(within.screen, ({ t }) => t, period);
  const activity = byChunk(within.activity, ({ t }) => t, period);

  const packed: Uint8Array[] = [];
  let chunk = emptySamples();
  for (const [seq, chunkPeriod] of chunkPeriods(period).entries()) {
    const candidates = {
      gps: gps[seq],
      accel: pickRows(within.accel, accelRows[seq]),
      // The last chunk holds the states that are in force as this one starts.
      screen: [...chunk.screen, ...screen[seq]],
      activity: [...chunk.activity, ...activity[seq]],
    };
    chunk = sliceSamples(candidates, chunkPeriod);
    packed.push(packChunk(chunk));
  }
  return packed;
}

/** One pass, because searching a long drive again for each chunk would be slow. */
function byChunk<Item>(
  items: Iterable<Item>,
  timeOf: (item: Item) => number,
  period: Period,
): Item[][] {
  const chunks = chunkPeriods(period).map((): Item[] => []);
  for (const item of items)
    chunks[Math.floor((timeOf(item) - period.startAt) / CHUNK_MS)].push(item);
  return chunks;
}
