import { ping } from '../../platform/db/database.ts';
import type { Routes } from '../../platform/http/Routes.ts';

export const HEALTH_PATH = '/health';

const PROBE = { logLevel: 'warn', schema: { hide: true } } as const;

export const healthRoutes: Routes = async (app, services) => {
  // Restarting a process does not cure a database outage, so liveness ignores the database.
  app.get(`${HEALTH_PATH}/live`, PROBE, async () => ({ status: 'live' }));

  app.get(`${HEALTH_PATH}/ready`, PROBE, async (request, reply) => {
    try {
      await ping(services);
      return { status: 'ready' };
    } catch (err) {
      request.log.warn({ err }, 'Not ready');
      return reply.code(503).send({ status: 'no_database' });
    }
  });
};
