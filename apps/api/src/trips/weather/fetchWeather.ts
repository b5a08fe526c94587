import { DAY_MS, MINUTE_MS } from '@fleet/domain';
import type { Services } from '../../platform/services.ts';
import { importWeather } from './importWeather.ts';

/** A phone that was offline for a month still gets weather for its trips. */
const KEEP_DAYS = 35;
const TIMEOUT_MS = MINUTE_MS;

/** With no feed nothing is dropped either, since nothing would replace what the operator loaded. */
export async function fetchWeather({ db, log, now, weatherFeedUrl }: Services): Promise<void> {
  if (!weatherFeedUrl) return;

  const reply = await fetch(weatherFeedUrl, {
    headers: { 'user-agent': 'fleet-driving-analysis' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!reply.ok || !reply.body) throw new Error(`The weather feed answered ${reply.status}.`);
  log.info(await importWeather(db, 'The weather feed', reply.body), 'Fetched the weather');

  const keepFrom = new Date(now().getTime() - KEEP_DAYS * DAY_MS).toISOString();
  await db.deleteFrom('weatherObservations').where('observedAt', '<', keepFrom).execute();
}
