import { SIGN_IN_CLIENT, SIGN_IN_PATHS, tokenClaimsSchema } from '@fleet/domain';
import type { FastifyInstance } from 'fastify';
import Provider, { type Configuration, errors, type FindAccount } from 'oidc-provider';
import { failurePage } from '../../../platform/pages/failurePage.ts';
import { wordsForBrowser } from '../../../platform/pages/words/wordsForBrowser.ts';
import type { Services } from '../../../platform/services.ts';
import { deriveSecret, SIGNING_ALGORITHM } from '../../../platform/signingKeys.ts';
import { checkAccount, tokenClaims } from '../../accounts.ts';
import { API_AUDIENCE } from '../accessTokens.ts';
import { isGrantEnded } from '../endSignIns.ts';
import { countRefresh } from './countRefresh.ts';
import { explainErasedAccount } from './explainErasedAccount.ts';
import { recordStore } from './recordStore.ts';
import { undateCookies } from './undateCookies.ts';

export const KEYS_PATH = '/auth/keys';
export const ATTEMPTS_PATH = '/auth/sign-in';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

const LIFETIMES_SEC = {
  Interaction: HOUR_SEC,
  Session: MINUTE_SEC,
  AuthorizationCode: MINUTE_SEC,
  AccessToken: HOUR_SEC,
  IdToken: HOUR_SEC,
  RefreshToken: 90 * DAY_SEC,
  // A sign-in lasts for as long as its refresh token is renewed, so its grant must not end it.
  Grant: 100 * 365 * DAY_SEC,
};

/** The OpenID Connect service for the phone app: authorisation code with PKCE, and refresh. */
export function createProvider(app: FastifyInstance, services: Services): Provider {
  const { db, log, publicUrl, signingKeys } = services;
  const provider = new Provider(publicUrl, {
    ...appRegistration(services),
    ...tokenRules(services),
    features: features(),
    adapter: (kind) => recordStore(db, kind),
    routes: {
      authorization: SIGN_IN_PATHS.authorize,
      token: SIGN_IN_PATHS.token,
      // The provider's own logout ends a browser session and leaves refresh tokens alive.
      revocation: SIGN_IN_PATHS.logout,
      jwks: KEYS_PATH,
    },
    cookies: { keys: signingKeys.map((key) => deriveSecret(key, 'sign-in cookies')) },
    interactions: { url: (_context, { uid }) => `${ATTEMPTS_PATH}/${uid}` },
    async renderError(context) {
      const words = wordsForBrowser(context.req);
      context.type = 'html';
      context.body = await failurePage(app, words, words.failure.attemptIsOver);
    },
  });
  provider.use(explainErasedAccount(db));
  provider.use(undateCookies);
  provider.use(keepAttemptCookie);
  provider.onerror = (err) => log.error({ err }, 'Sign-in failed');
  provider.on('server_error', (_context, err) => provider.onerror(err));
  return provider;
}

/** The provider clears it on sending the browser to the app, but a second press needs it. */
const keepAttemptCookie: Parameters<Provider['use']>[0] = async (context, next) => {
  await next();
  if (context.oidc?.route === 'resume') context.remove('set-cookie');
};

export function redirectUrls({ extraRedirectUrls }: Services): string[] {
  return [SIGN_IN_CLIENT.redirectUrl, ...extraRedirectUrls];
}

function appRegistration(services: Services): Configuration {
  return {
    clients: [
      {
        client_id: SIGN_IN_CLIENT.clientId,
        application_type: 'native',
        redirect_uris: redirectUrls(services),
        grant_types: ['authorization_code', 'refresh_token'],
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: SIGNING_ALGORITHM,
      },
    ],
    clientAuthMethods: ['none'],
    clientBasedCORS: () => false,
    responseTypes: ['code'],
    pkce: { required: () => true },
  };
}

function tokenRules(services: Services): Configuration {
  const keys = services.signingKeys.map(({ id, privateKey }) => ({
    ...privateKey.export({ format: 'jwk' }),
    kid: id,
  }));
  return {
    jwks: { keys },
    ttl: LIFETIMES_SEC,
    findAccount: activeAccountFinder(services),
    claims: { openid: Object.keys(tokenClaimsSchema.shape) },
    extraTokenClaims: (context) => context.oidc.account?.claims('access_token', 'openid', {}, []),
    issueRefreshToken: () => true,
    rotateRefreshToken: ({ oidc }) =>
      countRefresh(services, oidc.entities.Grant?.jti).then(() => true),
    expiresWithSession: () => false,
  };
}

function features(): Configuration['features'] {
  return {
    devInteractions: { enabled: false },
    dPoP: { enabled: false },
    pushedAuthorizationRequests: { enabled: false },
    rpInitiatedLogout: { enabled: false },
    userinfo: { enabled: false },
    revocation: { enabled: true, allowedPolicy: () => true },
    // Naming the API as a resource is what makes access tokens JWTs.
    resourceIndicators: {
      defaultResource: () => API_AUDIENCE,
      useGrantedResource: () => true,
      getResourceServerInfo(_context, resource) {
        if (resource !== API_AUDIENCE) throw new errors.InvalidTarget();
        return { scope: '', accessTokenFormat: 'jwt', jwt: { sign: { alg: SIGNING_ALGORITHM } } };
      },
    },
  };
}

function activeAccountFinder({ db }: Services): FindAccount {
  return async (_context, accountId, token) => {
    const check = await checkAccount(db, accountId);
    if ('refusal' in check)
      throw new errors.CustomOIDCProviderError('invalid_grant', check.refusal);
    if (token?.grantId && (await isGrantEnded(db, token.grantId)))
      throw new errors.InvalidGrant('sign-in was ended');
    const { account, signInGeneration } = check;
    return { accountId, claims: () => ({ ...tokenClaims(account), signInGeneration }) };
  };
}
