import Database from 'better-sqlite3-multiple-ciphers';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqlCipher } from '../src/data/sqlite/sqlCipher';

/** Real SQLCipher 4 files in a folder, in the same format as on a phone. */
export function fileSqlCipher(folder: string) {
  const disk = { isFull: false, rowsRead: 0 };
  let plans: string[] | undefined;

  const sqlCipher: SqlCipher = {
    open(fileName, key) {
      const database = new Database(join(folder, fileName));
      database.pragma(`cipher = 'sqlcipher'`);
      database.pragma('legacy = 4');
      database.key(Buffer.from(key));

      function execute(sql, values) {
        const statement = database.prepare(sql);
        const bound = values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
        if (statement.reader) return statement.all(...bound);
        statement.run(...bound);
        return [];
      }

      return {
        async all(sql, values) {
          plans?.push(...execute(`explain query plan ${sql}`, values).map(({ detail }) => detail));
          const rows = execute(sql, values);
          disk.rowsRead += rows.length;
          return rows;
        },
        async transaction(statements) {
          if (disk.isFull) throw new Error('database or disk is full');
          database.transaction(() => statements.forEach(([sql, values]) => execute(sql, values)))();
        },
        close: () => database.close(),
      };
    },
    deleteFile: (fileName) => rmSync(join(folder, fileName), { force: true }),
  };

  /** Gives a list that grows with SQLite's plan for each read from now on, such as `SCAN trips`. */
  function watchQueryPlans() {
    plans = [];
    return plans;
  }

  return { sqlCipher, disk, watchQueryPlans };
}
