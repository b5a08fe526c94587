import { SIGN_IN_CLIENT, SIGN_IN_PATHS, tokenErrorSchema, tokenReplySchema } from '@fleet/domain';
import * as openid from 'openid-client';
import type { Mailbox } from '../dev/mailbox/startMailbox.ts';
import { httpBrowser, type Page } from './httpBrowser.ts';

interface Server {
  url: string;
  mailbox: Mailbox;
}

/** Signs in as a phone does. It returns the token reply, or the refusal that the app would get. */
export async function signInOverHttp(server: Server, email: string) {
  const { attempt, redirect, refusal } = await fillInPages(server, email);
  return refusal ?? attempt.exchange(redirect);
}

/** Only the browser's part of a sign-in. It returns what the app would be handed. */
export async function authorizeOverHttp(server: Server, email: string) {
  const { attempt, redirect, refusal } = await fillInPages(server, email);
  if (refusal) return { outcome: 'denied', description: refusal.error_description };
  const grant = {
    code: redirect.url.searchParams.get('code'),
    codeVerifier: attempt.codeVerifier,
    redirectUrl: SIGN_IN_CLIENT.redirectUrl,
  };
  return { outcome: 'granted', grant };
}

async function fillInPages({ url, mailbox }: Server, email: string) {
  const attempt = await beginSignIn(url);
  await attempt.enterAddress(email);
  const redirect = await attempt.enterCode(mailbox.latestCode(email));
  const { data: refusal } = tokenErrorSchema.safeParse(
    Object.fromEntries(redirect.url.searchParams),
  );
  return { attempt, redirect, refusal };
}

/** Opens the hosted sign-in with PKCE, and returns its steps. */
export async function beginSignIn(url: string, browser = httpBrowser()) {
  const { authorizeUrl, codeVerifier, exchange } = await prepareSignIn(url);
  const firstPage = await browser.open(authorizeUrl);
  return {
    firstPage,
    enterAddress: (email: string) => browser.submit(firstPage.url, { email }),
    enterCode: (code: string) => browser.submit(`${firstPage.url}/code`, { code }),
    codeVerifier,
    exchange,
  };
}

/** The app's side, played by a certified client that checks the ID token and its signature. */
export async function prepareSignIn(url: string, redirectUrl = SIGN_IN_CLIENT.redirectUrl) {
  const client = await openid.discovery(new URL(url), SIGN_IN_CLIENT.clientId, {}, openid.None(), {
    execute: [openid.allowInsecureRequests, openid.enableNonRepudiationChecks],
  });
  const checks = {
    pkceCodeVerifier: openid.randomPKCECodeVerifier(),
    expectedState: openid.randomState(),
    expectedNonce: openid.randomNonce(),
  };
  const authorizeUrl = openid.buildAuthorizationUrl(client, {
    redirect_uri: redirectUrl,
    scope: SIGN_IN_CLIENT.scopes.join(' '),
    state: checks.expectedState,
    nonce: checks.expectedNonce,
    code_challenge: await openid.calculatePKCECodeChallenge(checks.pkceCodeVerifier),
    code_challenge_method: 'S256',
  });

  async function exchange(redirect: Pick<Page, 'url'>, overrides: Partial<typeof checks> = {}) {
    return tokenReplySchema.parse(
      await openid.authorizationCodeGrant(client, redirect.url, { ...checks, ...overrides }),
    );
  }

  return { client, authorizeUrl, codeVerifier: checks.pkceCodeVerifier, exchange };
}

/** The phone's refresh. It returns the reply's status and fields. */
export async function refreshOverHttp(url: string, refreshToken: string) {
  const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const reply = await postAsApp(url + SIGN_IN_PATHS.token, fields);
  return { status: reply.status, ...(await reply.json()) };
}

export function signOutOverHttp(url: string, refreshToken: string) {
  return postAsApp(url + SIGN_IN_PATHS.logout, { token: refreshToken });
}

function postAsApp(url: string, fields: Record<string, string>) {
  const body = new URLSearchParams({ client_id: SIGN_IN_CLIENT.clientId, ...fields });
  return fetch(url, { method: 'POST', body });
}
