import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** A real `pg_dump`. Its `restore()` puts the database back as it was. */
export async function dumpDatabase(url: string) {
  const { stdout: dump } = await run('pg_dump', ['--format=custom', url], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return {
    async restore() {
      const restoring = run('pg_restore', ['--clean', '--single-transaction', `--dbname=${url}`]);
      restoring.child.stdin.end(dump);
      await restoring;
    },
  };
}
