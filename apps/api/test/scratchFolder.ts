import { mkdtempDisposable, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** A folder of these files, which lasts until the test ends. */
export async function scratchFolder(files: Record<string, string | Uint8Array>) {
  const { path, remove } = await mkdtempDisposable(join(tmpdir(), 'fleet-test-'));
  onTestFinished(remove);
  for (const [name, content] of Object.entries(files)) await writeFile(join(path, name), content);
  return path;
}

export async function scratchFile(name: string, content: string | Uint8Array) {
  return join(await scratchFolder({ [name]: content }), name);
}

/** Two gigabytes of zeros, which take no room on disk. */
export async function hugeScratchFile(name: string) {
  const file = await scratchFile(name, '');
  await truncate(file, 2e9);
  return file;
}
