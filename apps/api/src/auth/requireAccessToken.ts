import { type AccountRefusal, tokenClaimsSchema } from '@fleet/domain';
import type { FastifyInstance } from 'fastify';
import { errors, type JWTHeaderParameters, jwtVerify, type KeyObject } from 'jose';
import { ApiError } from '../http/ApiError.ts';
import type { Services } from '../services.ts';
import { type Account, checkAccountById } from './accounts.ts';
import { SIGNING_ALGORITHM, type SigningKeys } from './signingKeys.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller, as the database has them now. Only routes behind the access token have one. */
    user: Account;
  }
}

/** An ID token is signed with the same key, but has another type and audience. */
export const ACCESS_TOKEN_TYPE = 'at+jwt';
export const API_AUDIENCE = 'urn:fleet-driving-analysis:api';

const REFUSAL_MESSAGES: Record<AccountRefusal, string> = {
  company_suspended: 'Your company’s access is suspended',
  account_inactive: 'This account is no longer active',
  account_deleted: 'This account was deleted',
};

/** Lets only active users of active companies reach the routes of `app`. */
export function requireAccessToken(app: FastifyInstance, services: Services): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    const userId = await verifiedUserId(services, request.headers.authorization);
    if (!userId) {
      reply.header('www-authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The access token is missing, expired or not valid');
    }
    const check = await checkAccountById(services.db, userId);
    if ('refusal' in check) throw new ApiError(check.refusal, REFUSAL_MESSAGES[check.refusal]);
    request.user = check.account;
  });
}

async function verifiedUserId(
  { signingKeys, publicUrl, now }: Services,
  authorization: string | undefined,
): Promise<string | undefined> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) return undefined;
  try {
    const { payload } = await jwtVerify(token, (header) => publicKeyFor(signingKeys, header), {
      algorithms: [SIGNING_ALGORITHM],
      typ: ACCESS_TOKEN_TYPE,
      issuer: publicUrl,
      audience: API_AUDIENCE,
      requiredClaims: ['exp'],
      currentDate: now(),
    });
    return tokenClaimsSchema.parse(payload).sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

function publicKeyFor(signingKeys: SigningKeys, header: JWTHeaderParameters): KeyObject {
  const key = signingKeys.find(({ id }) => id === header.kid);
  if (!key) throw new errors.JWKSNoMatchingKey();
  return key.publicKey;
}
