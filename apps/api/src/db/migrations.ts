import { peopleMigration } from '../people/migration.ts';

/** SQL scripts, each run once, in the order of their names. */
export const MIGRATIONS: Record<string, string> = {
  '010-people': peopleMigration,
};
