import { SECOND_MS, tokenClaimsSchema } from '@fleet/domain';
import { errors, type JWTHeaderParameters, jwtVerify, type KeyObject } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Services } from '../../platform/services.ts';
import { SIGNING_ALGORITHM, type SigningKeys } from '../../platform/signingKeys.ts';

/** An ID token is signed with the same key, but has another type and audience. */
export const ACCESS_TOKEN_TYPE = 'at+jwt';
export const API_AUDIENCE = 'urn:fleet-driving-analysis:api';

const REMEMBERED_TOKENS = 20_000;

const claimsSchema = tokenClaimsSchema.pick({ sub: true }).extend({ exp: z.number() });
type Claims = z.infer<typeof claimsSchema>;

/** Returns a function that gives the user whom a valid access token names. */
export function accessTokenReader(
  services: Services,
): (token: string) => Promise<string | undefined> {
  // A phone sends one token for an hour, and its signature costs more than the account's query.
  const verified = new LRUCache<string, Claims>({ max: REMEMBERED_TOKENS });

  return async function userIdOf(token) {
    const remembered = verified.get(token);
    const claims = remembered ?? (await verify(services, token));
    if (!claims || claims.exp * SECOND_MS <= services.now().getTime()) return undefined;
    if (!remembered) verified.set(token, claims);
    return claims.sub;
  };
}

async function verify(
  { signingKeys, publicUrl, now }: Services,
  token: string,
): Promise<Claims | undefined> {
  try {
    const { payload } = await jwtVerify(token, (header) => publicKeyFor(signingKeys, header), {
      algorithms: [SIGNING_ALGORITHM],
      typ: ACCESS_TOKEN_TYPE,
      issuer: publicUrl,
      audience: API_AUDIENCE,
      currentDate: now(),
    });
    return claimsSchema.parse(payload);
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
