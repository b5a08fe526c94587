import { HOUR_MS } from '@fleet/domain';
import { SignJWT } from 'jose';
import { type Account, tokenClaims } from '../src/people/accounts.ts';
import { ACCESS_TOKEN_TYPE, API_AUDIENCE } from '../src/people/signIn/accessTokens.ts';
import type { Services } from '../src/platform/services.ts';
import {
  generateSigningKeyText,
  parseSigningKey,
  SIGNING_ALGORITHM,
} from '../src/platform/signingKeys.ts';

export const FIXED_CODE = '246810';

export function aSigningKey() {
  return parseSigningKey(generateSigningKeyText());
}

/** Sign-in for tests that are about something else: every code is the same, and mail is dropped. */
export function signInStandIn() {
  return {
    publicUrl: 'http://localhost',
    signingKeys: [aSigningKey()],
    extraRedirectUrls: [],
    newSignInCode: () => FIXED_CODE,
    sendMail: async () => {},
  } satisfies Partial<Services>;
}

/** The access token that `account` would get by signing in now. */
export function issueAccessToken(
  { signingKeys: [key], publicUrl, now }: Pick<Services, 'signingKeys' | 'publicUrl' | 'now'>,
  account: Account,
) {
  return new SignJWT(tokenClaims(account))
    .setProtectedHeader({ alg: SIGNING_ALGORITHM, typ: ACCESS_TOKEN_TYPE, kid: key.id })
    .setIssuer(publicUrl)
    .setAudience(API_AUDIENCE)
    .setIssuedAt(now())
    .setExpirationTime(new Date(now().getTime() + HOUR_MS))
    .sign(key.privateKey);
}
