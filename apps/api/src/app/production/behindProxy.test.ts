import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { beginSignIn } from '../../../test/signInOverHttp.ts';
import { startHttpApi } from '../../../test/startHttpApi.ts';
import { startProduction } from '../../../test/startProduction.ts';

const production = await startProduction({
  TLS_CERT_FILE: '',
  TLS_KEY_FILE: '',
  TRUSTED_PROXIES: '127.0.0.1',
});
afterAll(production.stop);
const innerUrl = `http://127.0.0.1:${production.settings.PORT}`;

/** One client may ask for five codes for an address. This is how a sixth request is answered. */
async function statusOfSixthRequest(trustProxy: string[] | undefined, forwardedFor) {
  const api = await startHttpApi(production.database, {}, { trustProxy });
  // An address has an allowance of its own, which an earlier test would have used up.
  const email = `${randomUUID()}@acme.example`;
  const statuses = [];
  for (let request = 1; request <= 6; request++) {
    const browser = httpBrowser({ 'x-forwarded-for': forwardedFor(request) });
    const attempt = await beginSignIn(api.url, browser);
    statuses.push((await attempt.enterAddress(email)).status);
  }
  await api.stop();
  return statuses.at(-1);
}

test('what the proxy received over https is served', async () => {
  const headers = { 'x-forwarded-proto': 'https' };

  expect((await fetch(`${innerUrl}/openapi.json`, { headers })).status).toBe(200);
});

test.each(['/openapi.json', '/auth/authorize'])(
  '%s is not served over plain http',
  async (path) => {
    const reply = await fetch(innerUrl + path);

    expect(await reply.text()).toContain('Only https is served');
  },
);

test('a load balancer’s own health check needs no https', async () => {
  expect((await fetch(`${innerUrl}/health/ready`)).status).toBe(200);
});

test('clients behind a trusted proxy are told apart', async () => {
  expect(await statusOfSixthRequest(['127.0.0.1'], (n) => `203.0.113.${n}`)).toBe(200);
});

test('a client cannot put an address in front of the one that the proxy saw', async () => {
  expect(await statusOfSixthRequest(['127.0.0.1'], (n) => `203.0.113.${n}, 192.0.2.1`)).toBe(429);
});

test('with no trusted proxy, a forwarding header is ignored', async () => {
  expect(await statusOfSixthRequest(undefined, (n) => `203.0.113.${n}`)).toBe(429);
});

test('an idle connection outlasts the 600 seconds for which a load balancer may reuse it', async () => {
  const { headers } = await fetch(`${innerUrl}/health/live`);

  expect(Number(headers.get('keep-alive').replace('timeout=', ''))).toBeGreaterThan(600);
});
