import type { FastifyReply, FastifyRequest } from 'fastify';
import { emailedCodePages } from '../../../people/signIn/codes/emailedCodePages.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { randomCookie } from '../../../platform/pages/randomCookie.ts';
import { wordsForBrowser } from '../../../platform/pages/words/wordsForBrowser.ts';
import { OFFICE_PATH, SIGN_IN_PATH } from '../paths.ts';
import { askedPageOf } from './askedPage.ts';
import { firstPageOf } from './guards.ts';
import { endSession, findSignedIn, type SignedIn, startSession } from './sessions.ts';

const NO_ACCESS_PATH = `${OFFICE_PATH}/no-access`;

export const officeSignInRoutes: Routes = async (app, services) => {
  await app.register(codePages, services);

  app.get(NO_ACCESS_PATH, async (request, reply) => {
    const { language, noAccess } = wordsForBrowser(request.raw);
    const page = { language, buttonPath: SIGN_IN_PATH, ...noAccess };
    return reply.viewAsync('src/platform/pages/messagePage', page);
  });

  app.post(`${OFFICE_PATH}/sign-out`, async (_request, reply) => {
    await endSession(services, reply);
    return reply.redirect(SIGN_IN_PATH, 303);
  });
};

const codePages: Routes = async (app, services) => {
  const cookie = randomCookie('office-attempt', services.publicUrl);
  const attemptIdOf = (reply: FastifyReply): string => `office ${cookie.readOrRenew(reply)}`;

  // Back, or a second press after the first has signed in, leads here.
  app.addHook('preHandler', async (request, reply) => {
    const nextPage = nextPageOf(request, await findSignedIn(services, request));
    if (request.method === 'GET' && nextPage) return reply.redirect(nextPage, 303);
  });

  const pages = emailedCodePages({
    wordsFor(request) {
      const words = wordsForBrowser(request);
      return { ...words, address: { ...words.address, title: words.officeTitle } };
    },
    findAttempt: async (_request, reply) => ({ attemptId: attemptIdOf(reply), path: SIGN_IN_PATH }),
    async finish(email, request, reply) {
      const attemptId = attemptIdOf(reply);
      cookie.clear(reply);
      const signedIn = await startSession(services, reply, email, attemptId);
      return nextPageOf(request, signedIn) ?? NO_ACCESS_PATH;
    },
  });
  await app.register(pages, { ...services, prefix: SIGN_IN_PATH });
};

function nextPageOf(request: FastifyRequest, signedIn: SignedIn): string | undefined {
  const firstPage = firstPageOf(signedIn);
  return firstPage && (askedPageOf(request) ?? firstPage);
}
