import { appSchema, tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** A row is kept whole in `json`. The fields that queries use are copied into columns. */
function table(name: string, queriedFields: ColumnSchema[] = []): TableSchema {
  return tableSchema({ name, columns: [...queriedFields, { name: 'json', type: 'string' }] });
}

export const schema = appSchema({
  version: 1,
  tables: [
    table('trips', [
      { name: 'startAt', type: 'string', isIndexed: true },
      { name: 'weekStart', type: 'string', isIndexed: true },
      { name: 'status', type: 'string', isIndexed: true },
      { name: 'upload', type: 'string', isIndexed: true },
    ]),
    table('routes', [{ name: 'startAt', type: 'string', isIndexed: true }]),
    table('chunks', [
      { name: 'tripId', type: 'string', isIndexed: true },
      { name: 'tripStartAt', type: 'string', isIndexed: true },
      { name: 'seq', type: 'number' },
      { name: 'uploaded', type: 'boolean' },
    ]),
    table('edits', [{ name: 'position', type: 'number' }]),
    table('profiles'),
    table('vehicles', [{ name: 'createdAt', type: 'string' }]),
    table('challenges', [{ name: 'startDate', type: 'string' }]),
    table('leaderboards'),
    table('fleetAverages'),
    table('tips', [{ name: 'createdAt', type: 'string' }]),
    table('disputes', [{ name: 'createdAt', type: 'string' }]),
    table('notifications'),
    table('refusedEdits'),
    table('bookmarks'),
  ],
});

/** A change to the schema, or one that a stored row would not fit, needs a new version and a step here. */
export const migrations = schemaMigrations({ migrations: [] });
