import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { APP } from './projectFiles.ts';

export const REPOSITORY = path.resolve(import.meta.dirname, '../..');

/** Runs a script of an installed package in the app's folder, as Xcode and Gradle do. */
export function runTool(script: string, args: string[], env: NodeJS.ProcessEnv = {}): string {
  return execFileSync(process.execPath, [path.join(REPOSITORY, 'node_modules', script), ...args], {
    cwd: path.join(REPOSITORY, APP),
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
