import { spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const APP_FOLDER = new URL('../../apps/mobile', import.meta.url);
const REACT_NATIVE_CLI = fileURLToPath(
  new URL('cli.js', import.meta.resolve('react-native/package.json')),
);

/** Serves the app's JavaScript to a debug build on a phone or simulator. Only its errors are shown. */
export function startMetro(host: string, port: number): ChildProcess {
  const options = ['--no-interactive', '--host', host, '--port', String(port)];
  return spawn(process.execPath, [REACT_NATIVE_CLI, 'start', ...options], {
    cwd: APP_FOLDER,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
