import { deflateSync, inflateSync } from 'node:zlib';
import { z } from 'zod';
import { MAX_FILE_BYTES } from './limits.ts';

/**
 * A preview carries the file in its own form, so the server never stores HR's other columns.
 * It is compressed, so that a proxy that passed the file passes the form too.
 */
export function packFile(file: Buffer): string {
  return deflateSync(file).toString('base64url');
}

export const packedFileSchema = z.string().transform((packed, context) => {
  try {
    return inflateSync(Buffer.from(packed, 'base64url'), { maxOutputLength: MAX_FILE_BYTES });
  } catch {
    context.addIssue('The file is damaged or too long');
    return z.NEVER;
  }
});
