import { randomUUID } from 'node:crypto';
import {
  cleanTrack,
  defaultVehicle,
  trackDistanceKm,
  tripEndSchema,
  type Period,
  type Samples,
  type TripEnd,
} from '@fleet/domain';
import { packDrive } from '@fleet/drives';
import { listVehicles } from '../src/people/vehicles/vehicles.ts';
import type { Services } from '../src/platform/services.ts';
import { endTrip } from '../src/trips/upload/endTrip.ts';
import { storeChunk } from '../src/trips/upload/storeChunk.ts';

export interface Upload {
  chunks: Uint8Array[];
  end: TripEnd;
}

/** What a phone would send for these samples. */
export function toUpload(samples: Samples, period: Period, end: Partial<TripEnd> = {}): Upload {
  const chunks = packDrive(samples, period);
  return {
    chunks,
    end: tripEndSchema.parse({
      chunkCount: chunks.length,
      startAt: new Date(period.startAt).toISOString(),
      endAt: new Date(period.endAt).toISOString(),
      timeZone: 'Europe/London',
      distanceKm: trackDistanceKm(cleanTrack(samples.gps)),
      vehicleId: null,
      deviceModel: 'Replayed drive',
      deviceOs: 'None',
      ...end,
    }),
  };
}

/** Does what the upload routes do, in the default vehicle unless one is named. Gives the trip's id. */
export async function uploadDrive(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  { chunks, end }: Upload,
): Promise<string> {
  const key = { userId, tripId: randomUUID() };
  for (const [seq, packed] of chunks.entries()) {
    await storeChunk(db, { ...key, seq, packed, receivedAt: now() });
  }
  const vehicleId = end.vehicleId ?? defaultVehicle(await listVehicles(db, userId))?.id ?? null;
  await endTrip(db, key, { ...end, vehicleId }, now());
  return key.tripId;
}
