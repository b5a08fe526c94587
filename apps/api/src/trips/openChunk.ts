import { gunzipSync } from 'node:zlib';
import {
  InvalidChunkError,
  MAX_UNPACKED_CHUNK_BYTES,
  NewerChunkError,
  parseChunk,
  type Chunk,
} from '@fleet/domain';
import type { ChunkSize } from '../platform/db/tables/trips.ts';
import { ApiError } from '../platform/http/ApiError.ts';

/** The chunk in bytes that came from outside. */
export function openChunk(packed: Uint8Array): { chunk: Chunk; size: ChunkSize } {
  const json = inflate(packed);
  const chunk = parse(json);
  const size = {
    gps: chunk.gps.t.length,
    accel: chunk.accel.t.length,
    screen: chunk.screen.t.length,
    activity: chunk.activity.t.length,
    bytes: Math.max(packed.length, json.length),
  };
  return { chunk, size };
}

function parse(json: string): Chunk {
  try {
    return parseChunk(json);
  } catch (error) {
    if (error instanceof NewerChunkError) throw new ApiError('chunk_too_new', error.message);
    throw error instanceof InvalidChunkError ? new ApiError('invalid_chunk', error.message) : error;
  }
}

function inflate(packed: Uint8Array): string {
  try {
    return gunzipSync(packed, { maxOutputLength: MAX_UNPACKED_CHUNK_BYTES }).toString();
  } catch (error) {
    throw error instanceof RangeError
      ? new ApiError('too_large', `chunk: over ${MAX_UNPACKED_CHUNK_BYTES} bytes when unpacked`)
      : new ApiError('invalid_chunk', 'chunk: not gzip data, or damaged');
  }
}
