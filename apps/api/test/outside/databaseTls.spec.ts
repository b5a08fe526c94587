import { expect, test } from 'vitest';
import { aPooledDatabase, migrate } from './pooledDatabase.ts';

test('`sslmode=require` refuses an unknown authority, and says how to name it', async () => {
  const { pooledUrl } = await aPooledDatabase();

  expect(await migrate(`${pooledUrl}?sslmode=require`)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('sslrootcert=FILE'),
  });
});

test('`sslrootcert` names a private authority', async () => {
  const { pooledUrl, certFile } = await aPooledDatabase();

  expect(await migrate(`${pooledUrl}?sslrootcert=${certFile}`)).toEqual({
    exitCode: 0,
    output: 'The database is up to date.\n',
  });
});
