import { expect, test } from 'vitest';
import { apiClient } from '../../test/apiClient.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();
const ask = (id) => apiClient(backend.url).read(`/erasures/${id}`);

test('a phone with no token learns that an account was erased', async () => {
  const driver = await backend.addDriver();

  await backend.as(driver).post('/me/deletion');

  expect(await ask(driver.id)).toEqual({ id: driver.id, isErased: true });
});

test('active, deactivated and unknown ids are answered alike', async () => {
  const active = await backend.addDriver();
  const deactivated = await backend.addDriver({ status: 'deactivated' });

  for (const id of [active.id, deactivated.id, crypto.randomUUID()]) {
    expect(await ask(id)).toEqual({ id, isErased: false });
  }
});
