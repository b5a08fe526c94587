import { MINUTE_MS, SIGN_IN_PATHS } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type Provider from 'oidc-provider';
import { ApiError } from '../../../platform/http/ApiError.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { wordsForBrowser } from '../../../platform/pages/words/wordsForBrowser.ts';
import { askToWait } from '../askToWait.ts';
import { clientNetwork } from '../clientNetwork.ts';
import { countRequest } from '../rateLimits.ts';
import { KEYS_PATH } from './createProvider.ts';

/** Anyone can open an attempt, and each is a row in the database. */
const ATTEMPTS_PER_CLIENT = { max: 1000, windowMs: 15 * MINUTE_MS };

/** The OAuth endpoints, which oidc-provider answers by itself. */
export function providerRoutes(provider: Provider): Routes {
  // It builds addresses and secures cookies by the forwarding headers. They are set here from the
  // public address, so neither a proxy's set-up nor a caller has a say in them.
  provider.proxy = true;
  const { protocol, host } = new URL(provider.issuer);
  const forwarded = { 'x-forwarded-proto': protocol.replace(':', ''), 'x-forwarded-host': host };
  const answer = provider.callback();

  async function handOver(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    Object.assign(request.raw.headers, forwarded);
    reply.hijack();
    await answer(request.raw, reply.raw);
  }

  return async (app, services) => {
    // The provider reads the body from the socket.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _body, done) => done(null));

    app.get(SIGN_IN_PATHS.authorize, async (request, reply) => {
      const subject = `attempts from ${clientNetwork(request.ip)}`;
      const limited = await countRequest(services, [{ subject, ...ATTEMPTS_PER_CLIENT }]);
      if (!limited) return handOver(request, reply);
      const { language, failure } = wordsForBrowser(request.raw);
      const when = askToWait(reply, limited.waitMs, language);
      throw new ApiError('rate_limited', failure.tooManyAttempts(when));
    });
    app.get(`${SIGN_IN_PATHS.authorize}/:attemptId`, handOver);
    app.post(SIGN_IN_PATHS.token, handOver);
    app.post(SIGN_IN_PATHS.logout, handOver);
    app.get(KEYS_PATH, handOver);
    app.get('/.well-known/openid-configuration', handOver);
  };
}
