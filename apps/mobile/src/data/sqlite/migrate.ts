import type { AppSchema } from '@nozbe/watermelondb';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import type { SqlConnection } from './sqlCipher';

export async function migrate(
  connection: SqlConnection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const storedVersion = await readVersion(connection);
  if (storedVersion === schema.version) return;

  const script =
    storedVersion === 0
      ? encodeSchema(schema)
      : upgradeScript(migrations, storedVersion, schema.version);
  const statements = [
    ...script.split(';').filter(Boolean),
    `pragma user_version = ${schema.version}`,
  ];
  await connection.transaction(statements.map((sql) => [sql, []]));
}

/** Zero for a file that is new. */
export async function readVersion(connection: SqlConnection): Promise<number> {
  const [{ user_version }] = await connection.all('pragma user_version', []);
  return Number(user_version);
}

function upgradeScript(
  migrations: SchemaMigrations,
  fromVersion: number,
  toVersion: number,
): string {
  const steps =
    fromVersion < toVersion && stepsForMigration({ migrations, fromVersion, toVersion });
  // WatermelonDB's own adapter empties the database here, which would lose unsent trips.
  if (!steps)
    throw new Error(`No migration leads from database version ${fromVersion} to ${toVersion}`);
  return encodeMigrationSteps(steps);
}
