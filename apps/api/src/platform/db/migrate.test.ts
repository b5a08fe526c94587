import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { migrate } from './migrate.ts';

test('processes that start together can all migrate an empty database', async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);

  await Promise.all([migrate(database), migrate(database), migrate(database)]);

  expect(await database.db.selectFrom('users').selectAll().execute()).toEqual([]);
});
