import { expect, test } from 'vitest';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const { url } = await useTestBackend();

test.each([
  ['en-GB', 'Page not found'],
  ['fr-FR', 'Page introuvable'],
])('a browser in %s gets a page for an unknown address', async (locale, heading) => {
  const page = await httpBrowser({ 'accept-language': locale }).open(`${url}/no-such-page`);

  expect(page).toMatchObject({ status: 404, html: expect.stringContaining(`<h1>${heading}`) });
});

test.each(['*/*', 'application/json'])('a caller that accepts %s gets JSON', async (accept) => {
  const reply = await fetch(`${url}/no-such-page`, { headers: { accept } });

  expect(reply.status).toBe(404);
  expect(await reply.json()).toMatchObject({ code: 'not_found' });
});
