import { FLEET_MIN_DRIVERS, PRIVACY_PATH } from '@fleet/domain';
import type { Routes } from '../../platform/http/Routes.ts';
import { setUpPages } from '../../platform/pages/setUpPages.ts';
import { pageLanguage } from '../../platform/pages/words/pageLanguage.ts';
import type { Services } from '../../platform/services.ts';
import { deletionPath, deletionRoutes } from './deletionRoutes.ts';
import type { ServerFacts } from './words/en.ts';
import { PRIVACY_WORDS } from './words/privacyWords.ts';

/** For anyone, with no sign-in. The page is docs/privacy.md in a driver's words: change the two together. */
export const privacyRoutes: Routes = async (app, services) => {
  await setUpPages(app);
  await app.register(deletionRoutes, services);

  app.get(PRIVACY_PATH, async (request, reply) => {
    const { language, translations } = pageLanguage(request);
    return reply.viewAsync('src/web/privacy/privacyPage', {
      language,
      translations,
      deletionPath: deletionPath(language),
      ...PRIVACY_WORDS[language].page(await readServerFacts(services)),
    });
  });
};

async function readServerFacts(services: Services): Promise<ServerFacts> {
  const { db, publicUrl, chunkRetentionDays, mapStyleUrl, mapKey } = services;
  const periods = await db
    .selectFrom('companies')
    .select('routeRetentionMonths')
    .distinct()
    .orderBy('routeRetentionMonths')
    .execute();
  return {
    host: new URL(publicUrl).host,
    fewestDrivers: FLEET_MIN_DRIVERS,
    readingDays: chunkRetentionDays,
    routeMonths: periods.map((period) => period.routeRetentionMonths),
    // Only the host, because a style's address often holds a key.
    mapStyleHost: mapStyleUrl && new URL(mapStyleUrl).host,
    hasMapKit: mapKey !== null,
  };
}
