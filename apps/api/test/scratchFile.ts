import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { folderWith } from '../../../packages/drives/test/folderWith.ts';

export function scratchFile(name: string, content: string | Uint8Array) {
  return join(folderWith({ [name]: content }), name);
}

/** Two gigabytes of zeros, which take no room on disk. */
export async function hugeScratchFile(name: string) {
  const file = scratchFile(name, '');
  await truncate(file, 2e9);
  return file;
}
