import { errors, type JWTHeaderParameters, jwtVerify, type KeyObject } from 'jose';
import type { Services } from '../../platform/services.ts';
import { SIGNING_ALGORITHM, type SigningKeys } from '../../platform/signingKeys.ts';

/** An ID token is signed with the same key, but has another type and audience. */
export const ACCESS_TOKEN_TYPE = 'at+jwt';
export const API_AUDIENCE = 'urn:fleet-driving-analysis:api';

/** Undefined for a token that is not valid. */
export async function userIdInAccessToken(
  { signingKeys, publicUrl, now }: Services,
  token: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, (header) => publicKeyFor(signingKeys, header), {
      algorithms: [SIGNING_ALGORITHM],
      typ: ACCESS_TOKEN_TYPE,
      issuer: publicUrl,
      audience: API_AUDIENCE,
      currentDate: now(),
    });
    return payload.sub;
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
