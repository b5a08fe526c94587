import { ACCESS_RESERVED, SIGN_IN_CLIENT } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type Provider from 'oidc-provider';
import { errors, type Interaction, type InteractionResults } from 'oidc-provider';
import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { setUpPages } from '../../platform/pages/setUpPages.ts';
import { wordsForBrowser } from '../../platform/pages/words/wordsForBrowser.ts';
import { checkAccount, checkAccountBy } from '../accounts.ts';
import { emailedCodePages } from './codes/emailedCodePages.ts';
import { hashToken } from './hashes.ts';
import { ATTEMPTS_PATH, createProvider, redirectUrls } from './oauth/createProvider.ts';
import { providerRoutes } from './oauth/providerRoutes.ts';

/** The phone app's hosted sign-in. */
export const signInRoutes: Routes = async (app, services) => {
  await setUpPages(app, redirectUrls(services));
  const provider = createProvider(app, services);
  await app.register(providerRoutes(provider), services);
  await app.register(attemptPages(provider), services);
};

/** The provider sends the browser here to learn who is signing in. It calls that an interaction. */
function attemptPages(provider: Provider): Routes {
  return async (app, services) => {
    // The code was right, but the answer was lost to a double tap or a weak signal.
    app.addHook('preHandler', async (request, reply) => {
      const { result, returnTo } = await findInteraction(provider, request, reply);
      if (result) return reply.redirect(returnTo, 303);
    });

    const pages = emailedCodePages({
      wordsFor: wordsForBrowser,
      async findAttempt(request, reply) {
        const { uid } = await findInteraction(provider, request, reply);
        return { attemptId: uid, path: `${ATTEMPTS_PATH}/${uid}` };
      },
      async finish(email, request, reply) {
        const { uid } = await findInteraction(provider, request, reply);
        const result = await admit(provider, services.db, email, uid);
        return provider.interactionResult(request.raw, reply.raw, result);
      },
    });
    await app.register(pages, { ...services, prefix: `${ATTEMPTS_PATH}/:attemptId` });
  };
}

async function findInteraction(
  provider: Provider,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Interaction> {
  try {
    return await provider.interactionDetails(request.raw, reply.raw);
  } catch (error) {
    if (error instanceof errors.SessionNotFound)
      throw new ApiError('invalid_request', wordsForBrowser(request.raw).failure.attemptIsOver);
    throw error;
  }
}

async function admit(
  provider: Provider,
  db: Db,
  email: string,
  attemptId: string,
): Promise<InteractionResults> {
  const unknown = { error: 'access_denied', error_description: ACCESS_RESERVED };
  const check = await checkAccountBy(db, 'email', email);
  if (!check) return unknown;
  if ('refusal' in check) return { error: 'access_denied', error_description: check.refusal };

  // The app is our own, so it gets its grant with no consent screen.
  const accountId = check.account.id;
  const grant = new provider.Grant({ accountId, clientId: SIGN_IN_CLIENT.clientId });
  // Two presses at once then make one grant.
  grant.jti = hashToken(`grant for ${attemptId}`);
  grant.addOIDCScope(SIGN_IN_CLIENT.scopes);
  const grantId = await grant.save();

  // A change of address that came just before the grant was stored could not end it.
  const later = await checkAccount(db, accountId);
  if ('account' in later && later.account.email !== email) return unknown;
  return { login: { accountId, remember: false }, consent: { grantId } };
}
