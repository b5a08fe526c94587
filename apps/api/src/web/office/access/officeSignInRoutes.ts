import type { FastifyReply } from 'fastify';
import { findAdministrator } from '../../../people/administrators.ts';
import { emailedCodePages } from '../../../people/signIn/codes/emailedCodePages.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { randomCookie } from '../../../platform/pages/randomCookie.ts';
import { en } from '../../../platform/pages/words/en.ts';
import { OFFICE_PATH, SIGN_IN_PATH } from '../paths.ts';
import { endSession, findSignedIn, startSession } from './sessions.ts';

const NO_ACCESS_PATH = `${OFFICE_PATH}/no-access`;

export const officeSignInRoutes: Routes = async (app, services) => {
  await app.register(codePages, services);

  app.get(NO_ACCESS_PATH, async (_request, reply) =>
    reply.viewAsync('src/web/office/access/noAccessPage', { title: 'This address has no access' }),
  );

  app.post(`${OFFICE_PATH}/sign-out`, async (_request, reply) => {
    await endSession(services, reply);
    return reply.redirect(SIGN_IN_PATH, 303);
  });
};

const codePages: Routes = async (app, services) => {
  const attemptCookie = randomCookie('office-attempt', services.publicUrl);
  const attemptIdOf = (reply: FastifyReply): string =>
    `office ${attemptCookie.read(reply.request) || attemptCookie.renew(reply)}`;

  // Back, or a second press after the first has signed in, leads here.
  app.addHook('preHandler', async (request, reply) => {
    if (request.method === 'GET' && (await findSignedIn(services, request)))
      return reply.redirect(OFFICE_PATH, 303);
  });

  const pages = emailedCodePages({
    wordsFor: () => ({ ...en, address: { ...en.address, title: 'Back office' } }),
    findAttempt: async (_request, reply) => ({ attemptId: attemptIdOf(reply), path: SIGN_IN_PATH }),
    async finish(email, _request, reply) {
      const attemptId = attemptIdOf(reply);
      attemptCookie.clear(reply);
      const administrator = await findAdministrator(services.db, email);
      if (!administrator || administrator.isDeactivated) return NO_ACCESS_PATH;
      await startSession(services, reply, administrator, attemptId);
      return OFFICE_PATH;
    },
  });
  await app.register(pages, { ...services, prefix: SIGN_IN_PATH });
};
