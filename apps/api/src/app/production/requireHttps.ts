import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/http/ApiError.ts';
import { HEALTH_PATH } from '../monitoring/healthRoutes.ts';

/**
 * Behind a proxy, refuses what did not come through it over https. That is a fault in the set-up,
 * so it is answered as the server's own, on which phones keep their uploads queued.
 */
export async function requireHttps({ protocol, routeOptions }: FastifyRequest): Promise<void> {
  if (protocol === 'https' || routeOptions.url?.startsWith(HEALTH_PATH)) return;
  throw new ApiError(
    'server_error',
    'Only https is served. A proxy must be in TRUSTED_PROXIES and send X-Forwarded-Proto.',
  );
}
