import type { ChunkSize } from '../platform/db/tables/trips.ts';
import { ApiError } from '../platform/http/ApiError.ts';

/** For a whole trip, of up to six hours. They bound the memory and time that its analysis takes. */
const LIMITS: { kind: keyof ChunkSize; most: number; name: string }[] = [
  // Ten a second. Phones give one.
  { kind: 'gps', most: 220_000, name: 'gps fixes' },
  // The app packs ten a second, whatever the sensor gives.
  { kind: 'accel', most: 250_000, name: 'accel readings' },
  // Over one a second. Phones report these as they change, or every few seconds.
  { kind: 'screen', most: 25_000, name: 'screen readings' },
  { kind: 'activity', most: 25_000, name: 'activity readings' },
  // Six real hours unpack to 1.5 MB.
  { kind: 'bytes', most: 10 * 1024 * 1024, name: 'bytes' },
];

export function refuseOversizedTrip(chunks: ChunkSize[]): void {
  for (const { kind, most, name } of LIMITS) {
    const total = chunks.reduce((sum, size) => sum + size[kind], 0);
    if (total > most) throw new ApiError('too_large', `trip: over ${most} ${name}`);
  }
}
