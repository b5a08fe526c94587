import { SIGN_IN_CLIENT } from '@fleet/domain';
import * as oauth from 'openid-client';
import { filter, firstValueFrom, fromEvent, interval, map, merge } from 'rxjs';
import type { Authorization } from '../../src/services';

const CLOSED_CHECK_MS = 300;

/** The hosted sign-in, with PKCE. Its pages refuse to be framed, so they get a window of their own. */
export async function authorizeInPopup(apiUrl: string): Promise<Authorization> {
  const client = await oauth.discovery(
    new URL(apiUrl),
    SIGN_IN_CLIENT.clientId,
    undefined,
    oauth.None(),
    { execute: [oauth.allowInsecureRequests] },
  );
  const redirectUrl = new URL('signed-in.html', location.href).href;
  const codeVerifier = oauth.randomPKCECodeVerifier();
  const returnedTo = await openUntilItReturns(
    oauth.buildAuthorizationUrl(client, {
      redirect_uri: redirectUrl,
      scope: SIGN_IN_CLIENT.scopes.join(' '),
      code_challenge: await oauth.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    }),
  );

  if (!returnedTo) return { outcome: 'cancelled' };
  if (returnedTo.searchParams.get('error') === 'access_denied') {
    return {
      outcome: 'denied',
      description: returnedTo.searchParams.get('error_description') ?? '',
    };
  }
  const code = returnedTo.searchParams.get('code') ?? '';
  return { outcome: 'granted', grant: { code, codeVerifier, redirectUrl } };
}

/** Resolves with the address that the popup was sent back to, or with null if it was closed first. */
async function openUntilItReturns(url: URL): Promise<URL | null> {
  const popup = window.open(url, 'sign-in', `popup,width=${innerWidth},height=${innerHeight}`);
  if (!popup)
    throw new Error('The browser blocked the sign-in window. Allow pop-ups for this page.');

  const returned = fromEvent<MessageEvent<string>>(window, 'message').pipe(
    filter(({ source, origin }) => source === popup && origin === location.origin),
    map(({ data }) => new URL(data)),
  );
  const closed = interval(CLOSED_CHECK_MS).pipe(
    filter(() => popup.closed),
    map(() => null),
  );
  const returnedTo = await firstValueFrom(merge(returned, closed));
  popup.close();
  return returnedTo;
}
