export interface Job {
  /** Resolves once a run that began after this call has ended. */
  run(): Promise<void>;
  /** Waits for the run in progress, and starts no other. */
  stop(): Promise<void>;
}

/** Work that never overlaps itself. All who ask during a run share the one run that follows it. */
export function createJob(work: () => Promise<void>, onError: (error: unknown) => void): Job {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  let isStopped = false;

  async function beginRun(): Promise<void> {
    isRunWaiting = false;
    if (!isStopped) await work();
  }

  return {
    run() {
      if (!isRunWaiting) {
        isRunWaiting = true;
        lastRun = lastRun.then(beginRun).catch(onError);
      }
      return lastRun;
    },
    stop() {
      isStopped = true;
      return lastRun;
    },
  };
}
