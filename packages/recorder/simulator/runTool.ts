import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

const PRODUCTS = {
  java: 'Java 17 or later',
  kotlinc: 'Kotlin 2.3',
  ktlint: 'ktlint',
  swift: 'Swift 6',
  swiftc: 'Swift 6',
};

/** Runs a program from the PATH and returns what it printed. */
export function runTool(
  tool: keyof typeof PRODUCTS,
  args: string[],
  options: Pick<SpawnSyncOptions, 'cwd' | 'input'> = {},
): string {
  const run = spawnSync(tool, args, { ...options, encoding: 'utf8', maxBuffer: Infinity });
  if (run.error && 'code' in run.error && run.error.code === 'ENOENT') {
    throw new Error(`Install ${PRODUCTS[tool]}, so that \`${tool}\` is on your PATH.`);
  }
  if (run.status !== 0) throw new Error(`${tool} failed:\n${run.stdout.slice(-5000)}${run.stderr}`);
  return run.stdout;
}
