import { collectDefaultMetrics, register } from '@prometheus-io/client';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { listen, type ListenAddress } from '../../platform/http/listen.ts';
import { healthRoutes, type Monitored } from './healthRoutes.ts';
import { measureQueue } from './metrics.ts';
import { promptly } from './promptly.ts';

/** Metrics and health checks, on a port of their own that the public cannot reach. */
export async function startMonitoring(
  services: Monitored,
  address: ListenAddress,
  portSetting: string,
): Promise<FastifyInstance> {
  collectDefaultMetrics();
  const loggerInstance: FastifyBaseLogger = services.log.child({ server: 'monitoring' });
  const app = Fastify({ loggerInstance, forceCloseConnections: true });
  await app.register(healthRoutes, services);

  app.get('/metrics', { logLevel: 'warn' }, async (request, reply) => {
    // The other metrics matter most when the database is away.
    await promptly(measureQueue(services.db)).catch((err) =>
      request.log.warn({ err }, 'Queue not measured'),
    );
    return reply.type(register.contentType).send(await register.metrics());
  });

  await listen(app, address, `change METRICS_HOST or ${portSetting}`);
  return app;
}
