import { randomUUID } from 'node:crypto';
import { newAddressPath } from '@fleet/domain';
import { describe, expect, test } from 'vitest';
import { prepareSignIn } from '../../../../test/signInOverHttp.ts';
import { newAddress, officeBrowser, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();

const RESENT = 'A new code is on its way';

async function appSignInPath() {
  const { authorizeUrl } = await prepareSignIn(office.url);
  return authorizeUrl.pathname + authorizeUrl.search;
}

async function addressChangePath() {
  const newEmailToken = randomUUID();
  await office.addDriver({ newEmail: newAddress(), newEmailToken });
  return newAddressPath(newEmailToken);
}

describe.each([
  ['the app’s sign-in', appSignInPath],
  ['the back office’s sign-in', () => '/admin/sign-in'],
  ['a deletion', () => '/privacy/deletion/en'],
  ['a change of address', addressChangePath],
])('in %s', (_place, firstPath) => {
  async function onAddressPage() {
    const [browser, email] = [officeBrowser(office), newAddress()];
    const { url, html } = await browser.get(await firstPath());
    const [, formId] = html.match(/name="formId" value="(.*?)"/);
    const send = (fields) => browser.post(url.pathname, { email, ...fields });
    return { browser, email, formId, send };
  }

  test('a double tap on “Send code” mails one code', async () => {
    const { email, formId, send } = await onAddressPage();

    await Promise.all([send({ formId }), send({ formId })]);

    expect(office.mailbox.messages.filter(({ to }) => to === email)).toHaveLength(1);
  });

  test('a new code is announced once, and not again at the same address', async () => {
    const { browser, formId, send } = await onAddressPage();
    await send({ formId });

    const { url, text } = await send({ formId: randomUUID() });

    expect(text).toContain(RESENT);
    expect((await browser.get(url.pathname + url.search)).text).not.toContain(RESENT);
  });
});
