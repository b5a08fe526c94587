import { expect, test } from 'vitest';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const { url } = await useTestBackend();

test.each(['page.css', 'office/frame.css'])('no browser keeps %s past an upgrade', async (name) => {
  const { headers } = await fetch(`${url}/assets/${name}`);

  expect(headers.get('content-type')).toBe('text/css; charset=utf-8');
  expect(headers.get('cache-control')).toBe('no-store');
});
