import { ApiError } from '../../platform/http/ApiError.ts';
import { openChunk } from '../openChunk.ts';

/** An `ApiError` as plain data, which can pass between threads. */
export type Refusal = Pick<ApiError, 'code' | 'message'>;

/** Null for each chunk that opens. */
export function findRefusals(chunks: readonly Uint8Array[]): (Refusal | null)[] {
  return chunks.map((packed) => {
    try {
      openChunk(packed);
      return null;
    } catch (error) {
      if (error instanceof ApiError) return { code: error.code, message: error.message };
      throw error;
    }
  });
}
