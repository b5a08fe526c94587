import { gzipSync } from 'node:zlib';
import { chunkPeriods, encodeColumn, MAX_TRIP_MS } from '@fleet/domain';
import { toUpload } from '../dev/uploadDrive.ts';
import { SHORT_DRIVE } from './drives.ts';

const { startAt } = SHORT_DRIVE.period();
const SIX_HOURS = { startAt, endAt: startAt + MAX_TRIP_MS };

/** The stored values of a shaking, busy phone that goes north from 47° N, 2° E at 80 km/h. */
const COLUMNS = {
  gps: {
    lat: (t) => 4_700_000 + Math.round((t - startAt) / 50),
    lon: () => 200_000,
    speed: () => 2224,
    heading: () => 0,
    accuracy: () => 5,
  },
  accel: { x: (t) => t % 7, y: (t) => t % 11, z: (t) => 92 + (t % 13) },
  screen: { unlocked: (_t, row) => row % 2, inCall: () => 0, audioRoute: () => 0 },
  activity: { type: () => 0, confidence: () => 90 },
};

/** A chunk with so many readings of each kind, and any other `fields`. */
export function crowdedChunk(counts, { period = SIX_HOURS, fields = {} } = {}) {
  const chunk = { version: 2, ...fields };
  for (const [kind, columns] of Object.entries(COLUMNS)) {
    const length = Math.floor(counts[kind] ?? 0);
    const stepMs = (period.endAt - period.startAt) / length;
    const times = Array.from({ length }, (_, row) => Math.round(period.startAt + row * stepMs));
    chunk[kind] = { t: encodeColumn(times) };
    for (const [name, at] of Object.entries(columns)) {
      chunk[kind][name] = encodeColumn(times.map(at));
    }
  }
  return gzipSync(JSON.stringify(chunk));
}

/** A six-hour trip with at most so many readings of each kind. */
export function crowdedUpload(counts) {
  const periods = chunkPeriods(SIX_HOURS);
  const inEach = Object.entries(counts).map(([kind, count]) => [kind, count / periods.length]);
  const { end } = toUpload(SHORT_DRIVE.samples(), SIX_HOURS);
  return {
    chunks: periods.map((period) => crowdedChunk(Object.fromEntries(inEach), { period })),
    end,
  };
}
