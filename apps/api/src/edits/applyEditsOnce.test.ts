import { randomUUID } from 'node:crypto';
import { EDIT_ID_HEADER } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

async function anAliasEditor() {
  const phone = backend.as(await backend.addDriver());
  return async (alias, editId) =>
    (await phone.call('PATCH', '/me', { alias }, { [EDIT_ID_HEADER]: editId })).body;
}

test('an edit that was carried out is refused when it comes again after another', async () => {
  const setAlias = await anAliasEditor();
  const editId = randomUUID().toUpperCase();
  await setAlias('First', editId);
  await setAlias('Second', randomUUID());

  expect(await setAlias('First', editId)).toMatchObject({ code: 'already_applied' });
});

test('an edit that was not carried out can be sent again', async () => {
  const setAlias = await anAliasEditor();
  const editId = randomUUID();
  await setAlias('', editId);

  expect(await setAlias('Fox', editId)).toMatchObject({ alias: 'Fox' });
});

test('an id that is no UUID is refused', async () => {
  const setAlias = await anAliasEditor();

  expect(await setAlias('Fox', '7')).toMatchObject({ code: 'invalid_request' });
});
