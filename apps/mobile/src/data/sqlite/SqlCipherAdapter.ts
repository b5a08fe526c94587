import type { AppSchema } from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type {
  BatchOperation,
  CachedFindResult,
  CachedQueryResult,
  DatabaseAdapter,
} from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { sanitizedRaw, type RawRecord } from '@nozbe/watermelondb/RawRecord';
import { fromPromise, type ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { createTurns } from '../createTurns';
import type { SqlConnection, SqlRow, Statement } from './sqlCipher';

/** Runs WatermelonDB, which has no encryption of its own, on an SQLCipher connection. */
export class SqlCipherAdapter implements DatabaseAdapter {
  readonly dbName = 'fleet';
  readonly schema: AppSchema;

  private readonly connection: SqlConnection;
  /** WatermelonDB keeps each record that it has seen, and from then on expects only its id. */
  private readonly recordsSeen = new Set<string>();
  private readonly takeTurn = createTurns();
  private isClosed = false;

  constructor(connection: SqlConnection, schema: AppSchema) {
    this.connection = connection;
    this.schema = schema;
  }

  find(table: string, id: string, callback: ResultCallback<CachedFindResult>): void {
    const statement: Statement = [`select * from "${table}" where id = ?`, [id]];
    fromPromise(
      this.select(statement, ([row]) => row && this.recordOrId(table, row)),
      callback,
    );
  }

  query(query: SerializedQuery, callback: ResultCallback<CachedQueryResult>): void {
    const toRecords = (rows: SqlRow[]): CachedQueryResult =>
      rows.map((row) => this.recordOrId(query.table, row));
    fromPromise(this.select(encodeQuery(query), toRecords), callback);
  }

  queryIds(query: SerializedQuery, callback: ResultCallback<string[]>): void {
    const [sql, values] = encodeQuery(query);
    const toIds = (rows: SqlRow[]): string[] => rows.map((row) => String(row.id));
    fromPromise(this.select([`select id from (${sql})`, values], toIds), callback);
  }

  unsafeQueryRaw(query: SerializedQuery, callback: ResultCallback<SqlRow[]>): void {
    fromPromise(
      this.select(encodeQuery(query), (rows) => rows),
      callback,
    );
  }

  count(query: SerializedQuery, callback: ResultCallback<number>): void {
    fromPromise(
      this.select(encodeQuery(query, true), ([row]) => Number(row.count)),
      callback,
    );
  }

  batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    // Encoded before waiting its turn, because the records may be changed again meanwhile.
    const statements = encodeBatch(operations, this.schema).flatMap(([, , sql, valuesOfEachRun]) =>
      valuesOfEachRun.map((values): Statement => [sql, values]),
    );
    const stored = this.inTurn(async () => {
      if (statements.length > 0) await this.connection.transaction(statements);
      operations.forEach((operation) => this.noteSeen(operation));
    });
    fromPromise(stored, callback);
  }

  async sizeInBytes(): Promise<number> {
    const usedPages = (await this.pragma('page_count')) - (await this.pragma('freelist_count'));
    return usedPages * (await this.pragma('page_size'));
  }

  // Not `auto_vacuum`: set on a new encrypted file, it corrupted the file in our tests' driver.
  async shrink(): Promise<void> {
    await this.inTurn(() => this.connection.all('vacuum', []));
  }

  close(): Promise<void> {
    return this.inTurn(async () => {
      this.isClosed = true;
      this.connection.close();
    });
  }

  // These serve WatermelonDB's own sync protocol and key-value store. The app uses neither.
  getDeletedRecords = unsupported;
  destroyDeletedRecords = unsupported;
  unsafeLoadFromSync = unsupported;
  provideSyncJson = unsupported;
  unsafeResetDatabase = unsupported;
  unsafeExecute = unsupported;
  getLocal = unsupported;
  setLocal = unsupported;
  removeLocal = unsupported;

  private pragma(name: string): Promise<number> {
    // SQLCipher names some of these columns differently from SQLite.
    return this.select([`pragma ${name}`, []], ([row]) => Number(Object.values(row)[0]));
  }

  private select<Value>(statement: Statement, read: (rows: SqlRow[]) => Value): Promise<Value> {
    return this.inTurn(async () => read(await this.connection.all(...statement)));
  }

  /** WatermelonDB relies on its calls being answered in the order in which it made them. */
  private inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    return this.takeTurn(() => {
      if (this.isClosed) throw new Error('The database is closed');
      return work();
    });
  }

  private recordOrId(table: string, row: SqlRow): RawRecord | string {
    const key = `${table}/${row.id}`;
    if (this.recordsSeen.has(key)) return String(row.id);
    this.recordsSeen.add(key);
    return sanitizedRaw(row, this.schema.tables[table]);
  }

  private noteSeen([type, table, subject]: BatchOperation): void {
    if (type === 'create') this.recordsSeen.add(`${table}/${subject.id}`);
    else if (type !== 'update') this.recordsSeen.delete(`${table}/${subject}`);
  }
}

function unsupported(): never {
  throw new Error('The SQLCipher adapter does not support this call');
}
