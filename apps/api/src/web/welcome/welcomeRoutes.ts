import { PRIVACY_PATH } from '@fleet/domain';
import QRCode from 'qrcode';
import type { Routes } from '../../platform/http/Routes.ts';
import { serveAssets } from '../../platform/pages/serveAssets.ts';
import { setUpPages } from '../../platform/pages/setUpPages.ts';
import { pageLanguage } from '../../platform/pages/words/pageLanguage.ts';
import { storeLinks } from './storeLinks.ts';
import { WELCOME_WORDS } from './words/welcomeWords.ts';

/** The public page to which invitations lead. Printed, it is a poster. */
export const welcomeRoutes: Routes = async (app, services) => {
  await setUpPages(app);
  await serveAssets(app, '/assets/welcome', new URL('assets', import.meta.url));
  const qrCode = await QRCode.toString(`${services.publicUrl}/`, { type: 'svg' });

  app.get('/', async (request, reply) => {
    const { language, translations } = pageLanguage(request);
    const words = WELCOME_WORDS[language];
    return reply.viewAsync('src/web/welcome/welcomePage', {
      language,
      translations,
      title: words.page.title,
      stylesheets: ['/assets/welcome/welcome.css'],
      words,
      stores: storeLinks(services, words),
      qrCode,
      host: new URL(services.publicUrl).host,
      privacyPath: `${PRIVACY_PATH}?lang=${language}`,
    });
  });
};
