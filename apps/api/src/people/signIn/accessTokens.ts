import { errors, type JWTHeaderParameters, jwtVerify, type KeyObject } from 'jose';
import { z } from 'zod';
import type { Services } from '../../platform/services.ts';
import { SIGNING_ALGORITHM, type SigningKeys } from '../../platform/signingKeys.ts';

/** An ID token is signed with the same key, but has another type and audience. */
export const ACCESS_TOKEN_TYPE = 'at+jwt';
export const API_AUDIENCE = 'urn:fleet-driving-analysis:api';

const claimsSchema = z.object({ sub: z.string(), signInGeneration: z.number().default(0) });

/** Undefined for a token that is not valid. */
export async function readAccessToken(
  { signingKeys, publicUrl, now }: Services,
  token: string,
): Promise<z.infer<typeof claimsSchema> | undefined> {
  try {
    const { payload } = await jwtVerify(token, (header) => publicKeyFor(signingKeys, header), {
      algorithms: [SIGNING_ALGORITHM],
      typ: ACCESS_TOKEN_TYPE,
      issuer: publicUrl,
      audience: API_AUDIENCE,
      currentDate: now(),
    });
    return claimsSchema.safeParse(payload).data;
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
