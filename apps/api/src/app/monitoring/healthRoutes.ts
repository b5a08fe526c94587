import type { FastifyPluginAsync } from 'fastify';
import { ping } from '../../platform/db/database.ts';
import type { Services } from '../../platform/services.ts';
import { promptly } from './promptly.ts';

export const HEALTH_PATH = '/health';

const PROBE = { logLevel: 'warn', schema: { hide: true } } as const;

export interface Monitored extends Services {
  /** For a worker, whose own connections may be silent while a new one answers. */
  isStalled?: () => boolean;
}

export const healthRoutes: FastifyPluginAsync<Monitored> = async (app, services) => {
  // Restarting a process does not cure a database outage, so liveness ignores the database.
  app.get(`${HEALTH_PATH}/live`, PROBE, async () => ({ status: 'live' }));

  app.get(`${HEALTH_PATH}/ready`, PROBE, async (request, reply) => {
    try {
      await promptly(ping(services));
    } catch (err) {
      request.log.warn({ err }, 'Not ready');
      return reply.code(503).send({ status: 'no_database' });
    }
    if (services.isStalled?.()) return reply.code(503).send({ status: 'stalled' });
    return { status: 'ready' };
  });
};
