import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { buildApp } from './buildApp.ts';
import { CALLS_A_MINUTE } from './fleetRoutes.ts';

const backend = await useTestBackend();
const phone = backend.as(await backend.addDriver());

const asJson = { 'content-type': 'application/json' };

test('no reply may be cached', async () => {
  expect((await phone.get('/trips')).headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['not_found', () => phone.get('/nowhere')],
  ['invalid_request', () => phone.get('/trips/%E0%A4%A')],
  ['invalid_request', () => phone.get('/trips/not-an-id')],
  ['invalid_request', () => phone.call('PATCH', '/me', Buffer.from('{"alias":'), asJson)],
  ['too_large', () => phone.patch('/me', { alias: 'a'.repeat(20_000) })],
  ['unsupported_media_type', () => phone.patch('/me', Buffer.from('bytes'))],
])('a refusal before the handler has the same form as any other: %s (%#)', async (code, send) => {
  expect((await send()).body).toEqual({ code, message: expect.any(String) });
});

test('a fault in the server tells the caller nothing of its cause', async () => {
  const app = await buildApp(backend.services);
  app.get('/fault', () => Promise.reject(new Error('at 52.4068, -1.5197')));

  const reply = await app.inject('/fault');

  expect(reply.statusCode).toBe(500);
  expect(reply.json()).toEqual({
    code: 'server_error',
    message: 'The server failed. Try again later.',
  });
});

test('each user has one allowance of calls for all routes, whoever shares their address', async () => {
  const neighbour = backend.as(await backend.addDriver());
  await phone.get('/me');
  await neighbour.get('/me');

  const { headers } = await neighbour.get('/trips');

  expect(headers.get('x-ratelimit-remaining')).toBe(String(CALLS_A_MINUTE - 2));
});

test('the OpenAPI document comes from the schemas of the routes', async () => {
  const { paths } = await phone.read('/openapi.json');

  const { requestBody } = paths['/trips/{id}/end'].post;
  expect(requestBody.content['application/json'].schema.required).toContain('chunkCount');
});
