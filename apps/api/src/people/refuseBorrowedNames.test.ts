import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

async function aColleagueOfZoe(fields = {}) {
  const { companyId } = await backend.addDriver({ displayName: 'Zoë Strauß', alias: 'Night Owl' });
  return backend.as(await backend.addDriver({ companyId, ...fields }));
}

test.each([
  'Zoë Strauß',
  'ZOË STRAUSS',
  'Zoe\u0308  Strauß',
  'night\u200B owl\u3164',
  'Ｎｉｇｈｔ Ｏｗｌ',
  '\u202ElwO thgiN',
  'dRIVER\u00AD #42',
  'Conducteur n° 7',
])('%j is refused as a name and as an alias', async (name) => {
  const phone = await aColleagueOfZoe();

  expect((await phone.patch('/me', { displayName: name })).body.code).toBe('name_taken');
  expect((await phone.patch('/me', { alias: name })).body.code).toBe('name_taken');
});

test('a name that is used only in another company is free', async () => {
  await aColleagueOfZoe();
  const phone = backend.as(await backend.addDriver());

  expect((await phone.patch('/me', { alias: 'Night Owl' })).body.alias).toBe('Night Owl');
});

test('someone who was invited with a colleague’s name keeps it, and can mend its case', async () => {
  const phone = await aColleagueOfZoe({ displayName: 'ZOË STRAUSS' });
  const names = { displayName: 'Zoë Strauß', alias: 'Lark' };

  expect((await phone.patch('/me', names)).body).toMatchObject(names);
});

test('of two colleagues who take one alias at once, one is refused', async () => {
  const first = await backend.addDriver();
  const second = await backend.addDriver({ companyId: first.companyId });

  const replies = await Promise.all(
    [first, second].map((user) => backend.as(user).patch('/me', { alias: 'Lark' })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
