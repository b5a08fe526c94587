import { randomUUID } from 'node:crypto';
import type { Drive } from '@fleet/drives';
import { toUpload } from '../dev/uploadDrive.ts';
import type { apiClient } from './apiClient.ts';

/** Uploads a drive as a phone does, and gives the trip's id. */
export async function uploadOverHttp(phone: ReturnType<typeof apiClient>, drive: Drive) {
  const { chunks, end } = toUpload(drive.samples(), drive.period());
  const tripId = randomUUID();
  for (const [seq, chunk] of chunks.entries()) {
    await phone.post(`/trips/${tripId}/chunks?seq=${seq}`, chunk);
  }
  const { status, body } = await phone.post(`/trips/${tripId}/end`, end);
  if (status !== 200) throw new Error(`The upload was refused: ${body.message}`);
  return tripId;
}
