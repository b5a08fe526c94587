import { expect, test } from 'vitest';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

const ADDED = 'The administrator is added';

async function aListOfAdministrators() {
  const list = `${(await office.aCompany()).path}/administrators`;
  return { list, send: await operator.openForm(list), fields: { email: newAddress() } };
}

test('each of two copies that arrive together is told the result', async () => {
  const { send, fields } = await aListOfAdministrators();

  const pages = await Promise.all([send(fields), send(fields)]);

  for (const { text } of pages) expect(text).toContain(ADDED);
});

test('a copy is told the result after the first one’s page was drawn and dropped', async () => {
  const { send, fields } = await aListOfAdministrators();
  await send(fields);

  expect((await send(fields)).text).toContain(ADDED);
});

test('the same values from a newly drawn page are no copy', async () => {
  const { list, send, fields } = await aListOfAdministrators();
  await send(fields);

  const sendAgain = await operator.openForm(list);

  expect((await sendAgain(fields)).text).toContain('can already administer');
});

test('both copies of a wrong form are shown the problem', async () => {
  const { send } = await aListOfAdministrators();

  const pages = await Promise.all([send({ email: 'sam' }), send({ email: 'sam' })]);

  expect(pages).toMatchObject([{ status: 400 }, { status: 400 }]);
});

test('a form that Back brings back is carried out again after another has undone it', async () => {
  const { admin, path } = await office.aCompany();
  const suspend = await operator.openForm(`${path}/settings/suspend`);
  await suspend();
  const reactivate = await operator.openForm(`${path}/settings`, `${path}/settings/reactivate`);
  await reactivate();

  await suspend();

  expect((await admin.get(`${path}/people`)).text).toContain('Your company is suspended');
});

test('a notice is shown once, and its address does not bring it back', async () => {
  const { send, fields } = await aListOfAdministrators();

  const { url } = await send(fields);

  expect((await operator.get(url.pathname + url.search)).text).not.toContain(ADDED);
});
