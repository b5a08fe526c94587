import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { SqlCipher } from '../data/sqlite/sqlCipher';

/** Both native projects keep this folder out of backups, where its files would lack their key. */
const FOLDER = 'Databases';

export const opSqlCipher: SqlCipher = {
  open(fileName, key) {
    // Built without SQLCipher, op-sqlite ignores the key and writes plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
    const database = open({ name: fileName, location: FOLDER, encryptionKey: key });
    return {
      all: async (sql, values) => (await database.execute(sql, values)).rows,
      async transaction(statements) {
        await database.executeBatch(statements);
      },
      close: () => database.close(),
    };
  },

  // op-sqlite deletes only a file that it has open. Opening reads nothing, so it needs no key.
  deleteFile: (fileName) => open({ name: fileName, location: FOLDER }).delete(),
};
