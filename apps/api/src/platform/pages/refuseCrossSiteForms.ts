import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/ApiError.ts';
import type { Services } from '../services.ts';

/**
 * CSRF protection. A browser says where a form came from in two headers that no page can set.
 * A request that has neither is refused too.
 */
export function refuseCrossSiteForms(app: FastifyInstance, { publicUrl }: Services): void {
  const { origin } = new URL(publicUrl);
  app.addHook('onRequest', async ({ method, headers }) => {
    if (method === 'GET' || method === 'HEAD') return;
    if (headers['sec-fetch-site'] === 'same-origin' || headers.origin === origin) return;
    throw new ApiError('forbidden', 'This form came from another site, so nothing was changed.');
  });
}
