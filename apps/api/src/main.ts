import { MINUTE_MS } from '@fleet/domain';
import { logRecentErasures } from './account/eraseUser.ts';
import { buildApp } from './app/buildApp.ts';
import { healthRoutes } from './app/monitoring/healthRoutes.ts';
import { measureRequest } from './app/monitoring/metrics.ts';
import { startMonitoring } from './app/monitoring/startMonitoring.ts';
import { drain } from './app/production/drain.ts';
import { openServices } from './app/production/openServices.ts';
import { readSettings } from './app/production/readSettings.ts';
import { requireHttps } from './app/production/requireHttps.ts';
import { runService } from './app/production/runService.ts';
import { API_SETTINGS } from './app/production/settings.ts';
import { listen } from './platform/http/listen.ts';

/** Google's load balancer reuses a connection for ten minutes, and fails a call if we close first. */
const KEEP_ALIVE_MS = 11 * MINUTE_MS;

await runService(async () => {
  const settings = readSettings(API_SETTINGS);
  const services = await openServices(settings);
  await logRecentErasures(services);

  const app = await buildApp(services, {
    ...settings.tls,
    requestTimeout: MINUTE_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
  });
  app.addHook('onRequest', requireHttps);
  app.addHook('onResponse', measureRequest);
  await app.register(healthRoutes, services);
  await listen(app, settings.address, 'change HOST or PORT');

  const { METRICS_HOST: host, METRICS_PORT: port } = settings.general;
  const monitoring = await startMonitoring(services, { host, port }, 'METRICS_PORT');
  services.log.info('The API is ready');

  return async function stop() {
    services.log.info('The API is stopping');
    await Promise.all([drain(app), monitoring.close()]);
    await services.pool.end();
  };
});
