import { startWorker } from './app/jobs/startWorker.ts';
import { watchRunner } from './app/jobs/watchRunner.ts';
import { measureJobs } from './app/monitoring/metrics.ts';
import { startMonitoring } from './app/monitoring/startMonitoring.ts';
import { openServices } from './app/production/openServices.ts';
import { readSettings } from './app/production/readSettings.ts';
import { exitWith, runService } from './app/production/runService.ts';
import { SERVICE_SETTINGS } from './app/production/settings.ts';

await runService(async () => {
  const settings = readSettings(SERVICE_SETTINGS);
  const services = await openServices(settings);

  // Before any job is taken, so that a busy port strands none.
  const { METRICS_HOST: host, WORKER_METRICS_PORT: port } = settings.general;
  let isStalled = (): boolean => true;
  const monitored = { ...services, isStalled: () => isStalled() };
  const monitoring = await startMonitoring(monitored, { host, port }, 'WORKER_METRICS_PORT');

  const worker = await startWorker(services);
  measureJobs(worker.events);
  isStalled = await watchRunner(worker.events);
  // A process that outlived its runner would look healthy and score nothing.
  let askedToStop = false;
  void worker.promise.finally(() => {
    if (!askedToStop) exitWith(new Error('The job runner stopped by itself'));
  });
  services.log.info('The worker is ready');

  return async function stop() {
    services.log.info('The worker is stopping');
    askedToStop = true;
    await worker.stop();
    await monitoring.close();
    await services.pool.end();
  };
});
