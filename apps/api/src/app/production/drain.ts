import { SECOND_MS } from '@fleet/domain';
import type { FastifyInstance } from 'fastify';

/** A phone gives up on a call after this long, and sends it again. */
const LONGEST_CALL_MS = 15 * SECOND_MS;
const SWEEP_MS = 100;

/** Stops listening, and resolves once the requests under way have been answered. */
export async function drain(app: FastifyInstance): Promise<void> {
  // `close` ends only the connections that are idle at that moment. One that was busy would be kept
  // alive after its reply, and hold the process for over a minute.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), LONGEST_CALL_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}
