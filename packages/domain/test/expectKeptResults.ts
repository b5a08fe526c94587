import { existsSync, readFileSync } from 'node:fs';
import { expect } from 'vitest';

interface Version {
  /** The name of the constant that holds it. */
  name: string;
  number: number;
  /** Where each version's results are kept. */
  folder: string;
}

/** A version's results are written on its first run. After that, not even `vitest -u` changes them. */
export async function expectKeptResults(lines: string[], version: Version): Promise<void> {
  const file = `${version.folder}/version-${version.number}.txt`;
  const results = `${lines.join('\n')}\n`;
  if (!existsSync(file)) return expect(results).toMatchFileSnapshot(file);

  const advice =
    `Results have changed, but ${version.name} is still ${version.number}. If the change is ` +
    `meant, raise it and run this test again, which writes the new version's results. ` +
    `Commit those in place of ${file}`;
  expect(results, advice).toBe(readFileSync(file, 'utf8'));
}
