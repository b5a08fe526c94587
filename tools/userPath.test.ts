import { resolve } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { userPath } from './userPath.ts';

afterEach(() => vi.unstubAllEnvs());

test('a relative path starts from the folder in which npm was run', () => {
  vi.stubEnv('INIT_CWD', resolve('docs'));

  expect(userPath('monday')).toBe(resolve('docs/monday'));
});
