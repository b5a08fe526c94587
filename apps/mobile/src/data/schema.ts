import { appSchema, tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb';
import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
import { UNCONFIRMED } from './unconfirmed';

const JSON_COLUMN: ColumnSchema = { name: 'json', type: 'string' };
const REVISION: ColumnSchema = { name: 'revision', type: 'number', isIndexed: true };
const ASKED_AT: ColumnSchema = { name: 'askedAt', type: 'string' };
const OWN_DISPUTE_FIELDS: ColumnSchema[] = [
  { name: 'tripId', type: 'string', isIndexed: true },
  { name: 'at', type: 'string' },
];

/** A row is kept whole in `json`. The fields that queries use are copied into columns. */
function table(name: string, queriedFields: ColumnSchema[] = []): TableSchema {
  return tableSchema({ name, columns: [...queriedFields, JSON_COLUMN] });
}

export const schema = appSchema({
  version: 3,
  tables: [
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
    table('deletions', [REVISION]),
    table('lostTrips'),
    table('edits', [{ name: 'position', type: 'number' }]),
    table('profiles'),
    table('vehicles', [{ name: 'createdAt', type: 'string' }]),
    table('challenges', [{ name: 'startDate', type: 'string' }]),
    table('leaderboards'),
    table('fleetAverages'),
    table('tips', [{ name: 'createdAt', type: 'string' }]),
    table('disputes', [{ name: 'createdAt', type: 'string' }]),
    table('helpRequests', [ASKED_AT]),
    table('ownHelpRequests', [ASKED_AT]),
    table('mileageClaims'),
    table('lostClaims'),
    table('ownDisputes', OWN_DISPUTE_FIELDS),
    table('records'),
    table('notifications'),
    table('refusedEdits'),
    table('bookmarks'),
  ],
});

/** A change to the schema, or one that a stored row would not fit, needs a new version and a step here. */
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        addColumns({ table: 'trips', columns: [REVISION] }),
        createTable({ name: 'deletions', columns: [REVISION, JSON_COLUMN] }),
        createTable({ name: 'lostTrips', columns: [JSON_COLUMN] }),
        // The first release would not have noticed that a restore lost them.
        unsafeExecuteSql(`update trips set revision = ${UNCONFIRMED}
          where upload = 'done' and (status = 'analysing' or id in (select tripId from chunks));`),
      ],
    },
    {
      toVersion: 3,
      steps: [
        createTable({ name: 'helpRequests', columns: [ASKED_AT, JSON_COLUMN] }),
        createTable({ name: 'ownHelpRequests', columns: [ASKED_AT, JSON_COLUMN] }),
        createTable({ name: 'ownDisputes', columns: [...OWN_DISPUTE_FIELDS, JSON_COLUMN] }),
        createTable({ name: 'mileageClaims', columns: [JSON_COLUMN] }),
        createTable({ name: 'lostClaims', columns: [JSON_COLUMN] }),
        createTable({ name: 'records', columns: [JSON_COLUMN] }),
      ],
    },
  ],
});
