import cookie from '@fastify/cookie';
import { LANGUAGES, PRIVACY_PATH, type Language } from '@fleet/domain';
import type { FastifyReply } from 'fastify';
import { eraseOwnAccount } from '../../account/eraseUser.ts';
import { emailedCodePages } from '../../people/signIn/codes/emailedCodePages.ts';
import { findSentCode } from '../../people/signIn/codes/signInCodes.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { randomCookie } from '../../platform/pages/randomCookie.ts';
import { refuseCrossSiteForms } from '../../platform/pages/refuseCrossSiteForms.ts';
import type { Services } from '../../platform/services.ts';
import { PRIVACY_WORDS } from './words/privacyWords.ts';

export function deletionPath(language: Language): string {
  return `${PRIVACY_PATH}/deletion/${language}`;
}

/** Deletion without the app. It asks only for the mailbox, so it serves a deactivated driver too. */
export const deletionRoutes: Routes = async (app, services) => {
  await app.register(cookie);
  refuseCrossSiteForms(app, services);
  for (const language of LANGUAGES) await app.register(deletionPages(language), services);
};

function deletionPages(language: Language): Routes {
  const path = deletionPath(language);
  const { forms, outcomes } = PRIVACY_WORDS[language];

  return async (app, services) => {
    // Erasing takes the code with it, so the second tap of a double tap finds none.
    app.addHook('preHandler', async (request, reply) => {
      if (request.routeOptions.url !== `${path}/code`) return;
      const sent = await findSentCode(services.db, attemptIdOf(services, reply));
      if (!sent) return reply.redirect(`${path}/closed`, 303);
    });

    const codePages = emailedCodePages({
      wordsFor: () => forms,
      findAttempt: async (_request, reply) => ({ attemptId: attemptIdOf(services, reply), path }),
      finish: async (email) => `${path}/${await eraseByAddress(services, email)}`,
    });
    await app.register(codePages, { ...services, prefix: path });

    for (const [outcome, words] of Object.entries(outcomes)) {
      app.get(`${path}/${outcome}`, (_request, reply) =>
        reply.viewAsync('src/platform/pages/messagePage', { language, buttonPath: path, ...words }),
      );
    }
  };
}

function attemptIdOf({ publicUrl }: Services, reply: FastifyReply): string {
  return `deletion ${randomCookie('deletion-attempt', publicUrl).readOrRenew(reply)}`;
}

async function eraseByAddress(
  { db, log, now }: Services,
  email: string,
): Promise<'done' | 'unknown'> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return 'unknown';
  await eraseOwnAccount({ db, log }, user, now());
  return 'done';
}
