import { SECOND_MS } from '@fleet/domain';
import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';

/** For the API and the worker. Migrations and the operator's commands may take any time. */
export const SERVICE_TIMEOUTS = {
  lockMs: 5 * SECOND_MS,
  statementMs: 15 * SECOND_MS,
  /** A paused process then loses its locks. No analysis keeps a worker's thread busy for so long. */
  idleTransactionMs: 15 * SECOND_MS,
  /** The only one that we keep ourselves: a connection that gives no answer is closed. */
  answerMs: 20 * SECOND_MS,
};
export type Timeouts = typeof SERVICE_TIMEOUTS;

const NOTICE_CLOSED_CONNECTION = `set client_connection_check_interval = '1s'`;

export function poolOptionsFor({ answerMs }: Timeouts): pg.PoolConfig {
  return {
    query_timeout: answerMs,
    // Only in this mode does pg close the connection too, rather than lend it out again.
    pipeline: true,
    // PostgreSQL then stops a statement that we gave up. On Windows it refuses this setting.
    onConnect: (client) => client.query(NOTICE_CLOSED_CONNECTION).catch(() => {}),
  };
}

/**
 * Sets the timeouts in each transaction. PgBouncer refuses them as start-up parameters, and gives
 * each transaction another session.
 */
export function dialectWithTimeouts(pool: pg.Pool, timeouts: Timeouts): Dialect {
  class DriverWithTimeouts extends PostgresDriver {
    override async beginTransaction(
      connection: DatabaseConnection,
      { isolationLevel = 'read committed', accessMode }: TransactionSettings,
    ): Promise<void> {
      const begin = CompiledQuery.raw(`
        begin isolation level ${isolationLevel} ${accessMode ?? ''};
        set local lock_timeout = ${timeouts.lockMs};
        set local statement_timeout = ${timeouts.statementMs};
        set local idle_in_transaction_session_timeout = ${timeouts.idleTransactionMs}
      `);
      await connection.executeQuery(begin);
    }
  }
  class DialectWithTimeouts extends PostgresDialect {
    override createDriver(): Driver {
      return new DriverWithTimeouts({ pool });
    }
  }
  return new DialectWithTimeouts({ pool });
}
