import pg from 'pg';

/** PostgreSQL's codes, or the first characters of a class of them. */
const SERVER_CODES = [
  '08', // a broken connection, and PgBouncer's own errors
  '25006', // read-only, after a failover
  '25P03', // idle in a transaction for too long
  '53', // out of connections, disk or memory
  '55P03', // a lock timed out
  '57', // a statement timed out, or the server is starting or stopping
];
const CONNECTING_CALLS: unknown[] = ['getaddrinfo', 'connect'];
const BROKEN_SOCKET_CODES: unknown[] = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH'];
/** pg gives its own errors no code. */
const CLIENT_MESSAGES = [
  'Connection terminated',
  'Client has encountered a connection error',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Whether a query failed only because the database was away, busy or too slow. */
export function isDatabaseOutage(error: unknown): error is Error {
  if (error instanceof pg.DatabaseError) {
    return SERVER_CODES.some((code) => error.code?.startsWith(code));
  }
  // A host with several addresses fails with one error for each.
  if (error instanceof AggregateError) return error.errors.some(isDatabaseOutage);
  if (!(error instanceof Error)) return false;
  if ('syscall' in error && CONNECTING_CALLS.includes(error.syscall)) return true;
  if ('code' in error && BROKEN_SOCKET_CODES.includes(error.code)) return true;
  return CLIENT_MESSAGES.some((message) => error.message.startsWith(message));
}
