import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs a server in a new folder that holds `files`, until its log says `readyText`. */
export async function startProgram(
  [program, ...args]: string[],
  { files, readyText }: { files: Record<string, string>; readyText: string },
) {
  const folder = await mkdtemp(join(tmpdir(), 'fleet-'));
  // Started by root, a server goes on as "nobody".
  await chmod(folder, 0o711);
  for (const [name, text] of Object.entries(files)) await writeFile(join(folder, name), text);

  const child = spawn(program, args, {
    cwd: folder,
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  const ended = once(child, 'close').finally(() => rm(folder, { recursive: true }));
  let log = '';
  const ready = new Promise((resolve) =>
    child.stderr.on('data', (text) => {
      log += text;
      if (log.includes(readyText)) resolve(true);
    }),
  );
  const isReady = await Promise.race([ready, ended.then(() => false)]);
  if (!isReady) throw new Error(`${program} did not start:\n${log}`);

  return async function stop() {
    child.kill('SIGQUIT');
    await ended;
  };
}
