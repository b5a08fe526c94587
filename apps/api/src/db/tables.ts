import type { PeopleTables } from '../people/tables.ts';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = PeopleTables;
