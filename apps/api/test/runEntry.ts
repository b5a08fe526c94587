import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const SOURCE_FOLDER = join(import.meta.dirname, '../src');

/** Runs a production entry as a process of its own, with only these settings and no `.env`. */
export function runEntry(
  entry: 'main' | 'worker' | 'admin',
  settings: NodeJS.ProcessEnv,
  args: string[] = [],
) {
  return runScript(`${entry}.ts`, settings, args);
}

/** The script says that it "is ready" once it has started. */
function runScript(script: string, settings: NodeJS.ProcessEnv, args: string[] = []) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd: SOURCE_FOLDER,
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...settings },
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
      if (!isReady) throw new Error(`${script} did not start:\n${output}`);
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
