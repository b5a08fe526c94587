import { expect, test } from 'vitest';
import { freePort } from './freePort.ts';

test('no port is given twice, though nothing listens on it yet', async () => {
  const ports = new Set();

  for (let count = 0; count < 200; count++) ports.add(await freePort());

  expect(ports.size).toBe(200);
});
