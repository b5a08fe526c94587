import { MINUTE_MS } from '@fleet/domain';
import { buildApp } from './buildApp.ts';
import { healthRoutes } from './monitoring/healthRoutes.ts';
import { measureRequest } from './monitoring/metrics.ts';
import { startMonitoring } from './monitoring/startMonitoring.ts';
import { drain } from './production/drain.ts';
import { listen } from './production/listen.ts';
import { openServices } from './production/openServices.ts';
import { readSettings } from './production/readSettings.ts';
import { requireHttps } from './production/requireHttps.ts';
import { runService } from './production/runService.ts';
import { API_SETTINGS } from './production/settings.ts';

await runService(async () => {
  const settings = readSettings(API_SETTINGS);
  const services = await openServices(settings);

  const app = await buildApp(services, { ...settings.tls, requestTimeout: MINUTE_MS });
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
