import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

/** Each connection keeps the plan of every statement that it has prepared. */
const MAX_STATEMENTS = 300;
/** A statement with more values is a bulk one, whose text is seldom the same twice. */
const MAX_VALUES = 30;
/** Prepared, `select *` would fail in a running process once a migration had added a column. */
const ALL_COLUMNS = /(select |returning |, |\.)\*/;

const statementNames = new Map<string, string>();

/** Kysely names no statement, so PostgreSQL would parse and plan each one anew every time. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => preparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}

function preparingClient(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('This pool does not stream');
    return client.query({ name: nameFor(text, values.length), text, values: [...values] });
  }
  return { query, release: (destroy) => client.release(destroy) };
}

function nameFor(text: string, valueCount: number): string | undefined {
  // Text with no values may be a script of several statements, which cannot be prepared.
  if (valueCount === 0 || valueCount > MAX_VALUES || ALL_COLUMNS.test(text)) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENTS) {
    statementNames.set(text, `statement ${statementNames.size}`);
  }
  return statementNames.get(text);
}
