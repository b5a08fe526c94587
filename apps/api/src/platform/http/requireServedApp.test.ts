import { APP_VERSION, APP_VERSION_HEADER } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const version = (text) => ({ [APP_VERSION_HEADER]: String(text) });

test.each([
  ['the first release, which sends no version,', {}],
  ['this release', version(APP_VERSION)],
  ['a later release', version(APP_VERSION + 1)],
])('%s is served', async (_name, headers) => {
  const phone = backend.as(await backend.addDriver());

  expect((await phone.call('GET', '/me', undefined, headers)).status).toBe(200);
});

test.each([
  [0, 501, 'update_required'],
  ['new', 400, 'invalid_request'],
])('the version %s gets %i %s', async (text, status, code) => {
  const phone = backend.as(await backend.addDriver());

  const reply = await phone.call('GET', '/me', undefined, version(text));

  expect(reply).toMatchObject({ status, body: { code } });
});

test('an app that is too old still learns that its account was deleted', async () => {
  const phone = backend.as(await backend.addDriver());
  await phone.post('/me/deletion');

  const reply = await phone.call('GET', '/me', undefined, version(0));

  expect(reply.body.code).toBe('account_deleted');
});
