import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { addCompany } from '../../../test/people.ts';
import { preparingPool } from './preparingPool.ts';

const { db, pool, drop } = await createTestDatabase();
afterAll(drop);

const onOneConnection = (work) => db.connection().execute(work);

async function preparedTexts(connection) {
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(connection);
  return rows.map(({ statement }) => statement);
}

test('a statement that is sent twice is prepared once', () =>
  onOneConnection(async (connection) => {
    for (const word of ['one', 'two']) await sql`select upper(${word})`.execute(connection);

    const texts = await preparedTexts(connection);

    expect(texts.filter((text) => text.includes('upper'))).toEqual(['select upper($1)']);
  }));

test('a running process reads whole rows after a migration adds a column', () =>
  onOneConnection(async (connection) => {
    const { id } = await addCompany(connection);
    const company = connection.selectFrom('companies').selectAll().where('id', '=', id);
    await company.execute();

    await sql`alter table companies add motto text`.execute(connection);

    expect(await company.execute()).toMatchObject([{ motto: null }]);
  }));

test('a connection that Kysely gives up on is not used again', async () => {
  const client = await preparingPool(pool).connect();
  const connections = pool.totalCount;

  client.release(true);

  expect(pool.totalCount).toBe(connections - 1);
});

test('ever new statements do not pile up on a connection', () =>
  onOneConnection(async (connection) => {
    for (let number = 0; number < 400; number++) {
      await sql`select ${sql.lit(number)} + ${1}`.execute(connection);
    }

    expect((await preparedTexts(connection)).length).toBeLessThanOrEqual(300);
  }));
