import type { ColumnType } from 'kysely';

/** A `timestamptz`. It is read as ISO 8601 text in UTC, the form that replies use. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** A `jsonb`. It is written as text, because pg would send a list as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;

/** A `jsonb` list, empty by default. */
export type JsonList<Item> = ColumnType<Item[], string | undefined, string>;
