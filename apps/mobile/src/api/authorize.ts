import {
  ACCESS_RESERVED,
  accountRefusal,
  SIGN_IN_CLIENT,
  SIGN_IN_PATHS,
  tokenClaimsSchema,
  tokenReplySchema,
} from '@fleet/domain';
import { jwtDecode } from 'jwt-decode';
import type { Services, SignInGrant } from '../services';
import type { SessionEnd } from './errors';
import { createHttp, formPost, readBody } from './http';
import type { Tokens } from './tokens';

/** What the sign-in screen has to explain. */
export type SignedOutReason = SessionEnd | 'access_reserved' | 'sign_in_failed';

type SignInResult = { tokens: Tokens } | { reason: SignedOutReason | null };

/** Takes the driver through the hosted sign-in. */
export async function authorize(services: Services): Promise<SignInResult> {
  const authorization = await services.authorize();
  if (authorization.outcome === 'cancelled') return { reason: null };
  if (authorization.outcome === 'denied')
    return { reason: reasonOfDenial(authorization.description) };
  return { tokens: await exchange(services, authorization.grant) };
}

/** The tokens come straight from our server, so the phone's clock has no say in whether they hold. */
async function exchange(services: Services, grant: SignInGrant): Promise<Tokens> {
  const reply = await createHttp(services).send(
    formPost(SIGN_IN_PATHS.token, {
      grant_type: 'authorization_code',
      client_id: SIGN_IN_CLIENT.clientId,
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUrl,
    }),
  );
  const { access_token, refresh_token, id_token } = readBody(reply, tokenReplySchema);
  const claims = tokenClaimsSchema.parse(jwtDecode(id_token));
  return { userId: claims.sub, accessToken: access_token, refreshToken: refresh_token };
}

/** Never rejects: signing out must work offline, and the phone forgets the token either way. */
export async function revoke(services: Services, { refreshToken }: Tokens): Promise<void> {
  const request = formPost(SIGN_IN_PATHS.logout, {
    token: refreshToken,
    client_id: SIGN_IN_CLIENT.clientId,
  });
  await Promise.allSettled([createHttp(services).send(request)]);
}

function reasonOfDenial(description: string): SignedOutReason {
  if (description === ACCESS_RESERVED) return 'access_reserved';
  return accountRefusal(description) ?? 'sign_in_failed';
}
