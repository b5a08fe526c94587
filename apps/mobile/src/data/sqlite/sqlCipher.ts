type SqlValue = string | number | boolean | null;
export type Statement = [sql: string, values: SqlValue[]];
export type SqlRow = Record<string, unknown>;

/** The little that we need of an SQLCipher library. */
export interface SqlCipher {
  open(fileName: string, key: string): SqlConnection;
  /** Does nothing if there is no such file. */
  deleteFile(fileName: string): void;
}

export interface SqlConnection {
  all(...statement: Statement): Promise<SqlRow[]>;
  transaction(statements: Statement[]): Promise<void>;
  close(): void;
}
