// WatermelonDB ships the SQL encoders of its own SQLite adapter without type declarations.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite/type';
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(query: SerializedQuery, isCount?: boolean): SQLiteQuery;
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { SQLiteArg } from '@nozbe/watermelondb/adapters/sqlite/type';
  import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

  export default function encodeBatch(
    operations: BatchOperation[],
    schema: AppSchema,
  ): [cacheChange: number, table: string | null, sql: string, valuesOfEachRun: SQLiteArg[][]][];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
