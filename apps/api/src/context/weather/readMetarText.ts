import { gunzipSync } from 'node:zlib';
import { DataFileError } from '../DataFileError.ts';

/** NOAA's file of the whole world is about 1 MB. */
const MAX_MEGABYTES = 32;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const TOO_LARGE = `It holds more than ${MAX_MEGABYTES} MB of text: split it into smaller files.`;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** The text of a file or a download, plain or gzipped. */
export async function readMetarText(
  name: string,
  stream: AsyncIterable<Uint8Array>,
): Promise<string> {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for await (const part of stream) {
    byteCount += part.length;
    if (byteCount > MAX_BYTES) throw new DataFileError(name, TOO_LARGE);
    parts.push(part);
  }
  const bytes = Buffer.concat(parts);
  const isGzipped = GZIP_SIGNATURE.equals(bytes.subarray(0, GZIP_SIGNATURE.length));
  return new TextDecoder().decode(isGzipped ? gunzip(name, bytes) : bytes);
}

function gunzip(name: string, bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_BYTES });
  } catch (cause) {
    const fault = cause instanceof RangeError ? TOO_LARGE : 'The file is cut short or damaged.';
    throw new DataFileError(name, fault, { cause });
  }
}
