import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import rootPackage from '../../../package.json' with { type: 'json' };

const SOURCE_FOLDER = join(import.meta.dirname, '../src');

const { start: main, worker, admin } = rootPackage.scripts;
const NPM_SCRIPTS = { main, worker, admin };

/**
 * Runs a production entry as a process of its own, with only these settings and no `.env`. It has
 * the heap sizes of its npm script, unless the settings' NODE_OPTIONS gives others.
 */
export function runEntry(
  entry: keyof typeof NPM_SCRIPTS,
  { NODE_OPTIONS = '', ...settings }: NodeJS.ProcessEnv,
  args: string[] = [],
) {
  const heapSizes = NPM_SCRIPTS[entry].split(' ').filter((word) => word.startsWith('--'));
  const child = spawn(process.execPath, [`${entry}.ts`, ...args], {
    cwd: SOURCE_FOLDER,
    env: {
      NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE,
      NODE_OPTIONS: [...heapSizes, NODE_OPTIONS].join(' '),
      ...settings,
    },
  });
  const ready = Promise.withResolvers();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (text.includes(' is ready')) ready.resolve(true);
    });
  }
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  return {
    child,
    ended,
    output: () => output,
    async untilReady() {
      const isReady = await Promise.race([ready.promise, ended.then(() => false)]);
      if (!isReady) throw new Error(`${entry} did not start:\n${output}`);
    },
    stop() {
      child.kill('SIGTERM');
      return ended;
    },
    kill() {
      child.kill('SIGKILL');
      return ended;
    },
    async [Symbol.asyncDispose]() {
      await this.kill();
    },
  };
}
