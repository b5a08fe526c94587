import type { Databases, Secrets } from '../../services';
import { migrations, schema } from '../schema';
import { migrate, readVersion } from './migrate';
import type { SqlCipher, SqlConnection } from './sqlCipher';
import { SqlCipherAdapter } from './SqlCipherAdapter';

const KEY_PREFIX = 'database-key-';

interface Parts {
  sqlCipher: SqlCipher;
  secrets: Secrets;
  /** 32 secure random bytes, in hexadecimal. */
  randomKey(): string;
}

/** One SQLCipher file for each user, with its own key in the system keystore. */
export function encryptedDatabases({ sqlCipher, secrets, randomKey }: Parts): Databases {
  // A locked keystore rejects, so a new key is made only where there truly is none.
  async function keyOf(userId: string): Promise<string> {
    const storedKey = await secrets.get(keyName(userId));
    if (storedKey) return storedKey;

    // A file without its key, as after a move to a new phone, can never be read again.
    sqlCipher.deleteFile(fileName(userId));
    const key = randomKey();
    await secrets.set(keyName(userId), key);
    return key;
  }

  function connect(userId: string, key: string): SqlConnection {
    // x'…' marks a raw key, which spares the slow stretching that a password would need.
    return sqlCipher.open(fileName(userId), `x'${key}'`);
  }

  return {
    async open(userId) {
      const connection = connect(userId, await keyOf(userId));
      try {
        await migrate(connection, schema, migrations);
      } catch (error) {
        connection.close();
        throw error;
      }
      const adapter = new SqlCipherAdapter(connection, schema);
      return {
        adapter,
        sizeInBytes: () => adapter.sizeInBytes(),
        shrink: () => adapter.shrink(),
        close: () => adapter.close(),
      };
    },

    async wasUninstalled(userId) {
      const key = await secrets.get(keyName(userId));
      if (!key) return false;
      const connection = connect(userId, key);
      try {
        return (await readVersion(connection)) === 0;
      } finally {
        connection.close();
      }
    },

    async erase(userId) {
      sqlCipher.deleteFile(fileName(userId));
      await secrets.remove(keyName(userId));
    },

    async userIds() {
      const keyNames = (await secrets.names()).filter((name) => name.startsWith(KEY_PREFIX));
      return keyNames.map((name) => name.slice(KEY_PREFIX.length));
    },
  };
}

function fileName(userId: string): string {
  return `fleet-${userId}.db`;
}

function keyName(userId: string): string {
  return KEY_PREFIX + userId;
}
