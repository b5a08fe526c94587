import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import type { TableSchemaSpec } from '@nozbe/watermelondb/Schema';
import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
import { UNCONFIRMED } from './unconfirmed';

const REVISION: ColumnSchema = { name: 'revision', type: 'number', isIndexed: true };

/** A row is kept whole in `json`. The fields that queries use are copied into columns. */
function table(name: string, queriedFields: ColumnSchema[] = []): TableSchemaSpec {
  return { name, columns: [...queriedFields, { name: 'json', type: 'string' }] };
}

const TABLES_SINCE_VERSION_1 = [
  table('trips', [
    { name: 'startAt', type: 'string', isIndexed: true },
    { name: 'weekStart', type: 'string', isIndexed: true },
    { name: 'status', type: 'string', isIndexed: true },
    { name: 'upload', type: 'string', isIndexed: true },
    REVISION,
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
];

const TABLES_SINCE_VERSION_2 = [
  table('deletions', [REVISION]),
  table('lostTrips'),
  table('helpRequests', [{ name: 'askedAt', type: 'string' }]),
  table('ownHelpRequests', [{ name: 'askedAt', type: 'string' }]),
  table('mileageClaims'),
  table('lostClaims'),
  table('ownDisputes', [
    { name: 'tripId', type: 'string', isIndexed: true },
    { name: 'at', type: 'string' },
  ]),
  table('records'),
];

export const schema = appSchema({
  version: 2,
  tables: [...TABLES_SINCE_VERSION_1, ...TABLES_SINCE_VERSION_2].map(tableSchema),
});

/** A change to the schema, or one that a stored row would not fit, needs a new version and a step here. */
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        addColumns({ table: 'trips', columns: [REVISION] }),
        ...TABLES_SINCE_VERSION_2.map(createTable),
        // The first release would not have noticed that a restore lost them.
        unsafeExecuteSql(`update trips set revision = ${UNCONFIRMED}
          where upload = 'done' and (status = 'analysing' or id in (select tripId from chunks));`),
      ],
    },
  ],
});
