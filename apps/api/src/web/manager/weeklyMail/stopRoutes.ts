import { languageOf } from '@fleet/domain';
import type { Routes } from '../../../platform/http/Routes.ts';
import { idInPath, pageNotFound } from '../../office/access/guards.ts';
import { findWeeklyMail, stopWeeklyMail } from './subscriptions.ts';
import { MAIL_WORDS } from './words/mailWords.ts';

export function stopPath(stopToken: string): string {
  return `/stop-weekly-mail/${stopToken}`;
}

/**
 * The link in each mail, which needs no sign-in. Opening it changes nothing, since virus scanners
 * open links. A mail program's own button posts to it from anywhere, and follows no redirect.
 */
export const stopRoutes: Routes = async (app, { db }) => {
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => null);

  app.route({
    method: ['GET', 'POST'],
    url: stopPath(':token'),
    async handler(request, reply) {
      const chosen = await findWeeklyMail(db, 'stopToken', idInPath(request, 'token'));
      if (!chosen) throw pageNotFound();
      const isStopping = request.method === 'POST';
      if (isStopping) await stopWeeklyMail(db, chosen.userId);

      const language = languageOf(chosen.locale);
      const words = MAIL_WORDS[language];
      return chosen.isOn && !isStopping
        ? reply.viewAsync('src/web/manager/weeklyMail/stopPage', { language, ...words.asking })
        : reply.viewAsync('src/platform/pages/messagePage', { language, ...words.stopped });
    },
  });
};
