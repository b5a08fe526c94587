import { stat } from 'node:fs/promises';

const BYTES_PER_MB = 1_000_000;

/** Of any kind but the accelerometer's. A fix a second makes 86,400 in 24 hours. */
export const MOST_ROWS = 100_000;

/** Its message names the file, the line where there is one, and the cause. */
export class DriveFileError extends Error {
  override name = 'DriveFileError';

  constructor({ file, line }: { file: string; line?: number }, cause: string) {
    super(line === undefined ? `${file}: ${cause}` : `${file}, line ${line}: ${cause}`);
  }
}

export async function requireSizeWithin(file: string, limitMb: number): Promise<void> {
  const stats = await stat(file);
  if (!stats.isFile()) throw new DriveFileError({ file }, 'not a file');
  if (stats.size > limitMb * BYTES_PER_MB) {
    throw new DriveFileError({ file }, `larger than the limit of ${limitMb} MB`);
  }
}
