import type { AccountRefusal } from '@fleet/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from '../../platform/http/ApiError.ts';
import type { Services } from '../../platform/services.ts';
import { type Account, checkAccount } from '../accounts.ts';
import { readAccessToken } from './accessTokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller, as the database has them now. Only routes behind the access token have one. */
    user: Account;
  }
}

const REFUSAL_MESSAGES: Record<AccountRefusal, string> = {
  company_suspended: 'Your company’s access is suspended',
  account_inactive: 'This account is no longer active',
  account_deleted: 'This account was deleted',
};

/** Lets only active users of active companies reach the routes of `app`. */
export function requireAccessToken(app: FastifyInstance, services: Services): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const claims = token && (await readAccessToken(services, token));
    if (!claims) refuseToken(reply);
    const check = await checkAccount(services.db, claims.sub);
    if ('refusal' in check) throw new ApiError(check.refusal, REFUSAL_MESSAGES[check.refusal]);
    if (claims.signInGeneration !== check.signInGeneration) refuseToken(reply);
    request.user = check.account;
  });
}

function refuseToken(reply: FastifyReply): never {
  reply.header('www-authenticate', 'Bearer');
  throw new ApiError('unauthorized', 'The access token is missing, expired or not valid');
}
