import { SECOND_MS } from '@fleet/domain';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../platform/http/ApiError.ts';

/** Half of the smallest pool. A phone's sync makes one call at a time. */
const CALLS_AT_ONCE = 2;
/** The phone is about to give such a call up. */
const LONGEST_WAIT_MS = 10 * SECOND_MS;
const REMEMBERED_USERS = 10_000;

/**
 * Has each user's calls to the routes of `app` wait for their turn, before they take a connection.
 * Otherwise one user's calls could fill the pool, all waiting for that user's lock.
 */
export function takeTurns(app: FastifyInstance): void {
  const queues = new LRUCache<string, LimitFunction>({
    max: REMEMBERED_USERS,
    memoMethod: () => pLimit(CALLS_AT_ONCE),
  });

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const deadline = performance.now() + LONGEST_WAIT_MS;
      const inTurn = queues.memo(request.user.id);
      return inTurn(() => {
        if (performance.now() < deadline) return handler.call(this, request, reply);
        throw new ApiError('server_error', 'Your earlier calls took too long. Try again later.');
      });
    };
  });
}
