import { runEntry } from '../apps/api/test/runEntry.ts';

const LAST_WORDS_LENGTH = 3000;

/** Keeps a production entry running, as systemd or Kubernetes would. */
export function superviseEntry(
  entry: 'main' | 'worker',
  settings: NodeJS.ProcessEnv,
  child = runEntry(entry, settings),
) {
  /** The last words of each process that ended without being told to. */
  const crashes: string[] = [];
  let isStopped = false;

  function restart({ output }) {
    if (isStopped) return;
    // Running out of memory ends Node by a signal too, but by another one.
    if (child.child.signalCode !== 'SIGKILL') crashes.push(output.slice(-LAST_WORDS_LENGTH));
    child = runEntry(entry, settings);
    child.ended.then(restart);
  }
  child.ended.then(restart);

  return {
    crashes,
    process: () => child.child,
    untilReady: () => child.untilReady(),
    /** Resolves once its successor is ready. */
    async kill() {
      await child.kill();
      await child.untilReady();
    },
    stop() {
      isStopped = true;
      return child.kill();
    },
    /** After `stop`. */
    start() {
      isStopped = false;
      child = runEntry(entry, settings);
      child.ended.then(restart);
      return child.untilReady();
    },
  };
}
