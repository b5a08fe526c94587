import { resolve } from 'node:path';

/** npm runs a script in the project's root, and names the user's own folder in INIT_CWD. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
