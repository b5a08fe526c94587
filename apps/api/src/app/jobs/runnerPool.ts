import pg from 'pg';

/** PostgreSQL's "cannot connect now", after which the runner waits and tries a query again. */
const TRY_AGAIN_CODE = '57P03';
/** PostgreSQL's classes of codes for a broken connection, and for one that the server ended. */
const LOST_CONNECTION_CODES = /^(08|57P)/;

/**
 * The pool as graphile-worker gets it: every lost connection has a code that the runner retries.
 * It does not await the query that releases a job, so any other failure there ends the process.
 * Its `completeJobBatchDelay` is no way out, since a batch that fails once stops the runner.
 */
export function runnerPool(pool: pg.Pool): pg.Pool {
  async function lendClient(): Promise<pg.PoolClient> {
    const client = await pool.connect().catch(askToTryAgain);
    return withMethod(client, 'query', (query: string | pg.QueryConfig, values?: unknown[]) =>
      client.query(query, values).catch((error: Error) => {
        if (isLostConnection(error)) askToTryAgain(error);
        throw error;
      }),
    );
  }

  // Only the runner's listener passes a callback, and it reconnects by itself.
  return withMethod(pool, 'connect', (callback?: () => void) =>
    callback ? pool.connect(callback) : lendClient(),
  );
}

/** An error that PostgreSQL did not send comes from the socket. */
function isLostConnection(error: Error): boolean {
  return !(error instanceof pg.DatabaseError) || LOST_CONNECTION_CODES.test(error.code ?? '');
}

function askToTryAgain(cause: Error): never {
  throw Object.assign(new Error(cause.message, { cause }), { code: TRY_AGAIN_CODE });
}

/** The original is left as it is, since our own queries use it too. */
function withMethod<T extends object>(original: T, name: keyof T, method: unknown): T {
  return new Proxy(original, {
    get: (target, key) => (key === name ? method : Reflect.get(target, key)),
  });
}
