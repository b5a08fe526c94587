import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase.ts';
import { MIGRATIONS } from '../db/migrations.ts';
import { limitRulesMigration } from './migration.ts';
import { missingContextWarnings } from './missingContextWarnings.ts';

/** A database in which `insert` ran before regions had their rules for limits. */
async function migratedAfter(insert: string) {
  const { db, pool, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  const scripts = Object.values(MIGRATIONS);
  for (const script of scripts.toSpliced(scripts.indexOf(limitRulesMigration), 0, insert)) {
    await pool.query(script);
  }
  return db;
}

test('the operator is told of a region that was stored without its rules', async () => {
  const db = await migratedAfter(
    `insert into road_regions (name, format_version) values ('city', 2)`,
  );

  expect(await missingContextWarnings(db)).toContainEqual(
    expect.stringMatching(/"city".*old limits/),
  );
});

test('a loaded file is still known by its hash', async () => {
  const db = await migratedAfter(`insert into loaded_data_files values ('city.osm.pbf', '2:abc')`);

  expect(await db.selectFrom('loadedDataFiles').select('fingerprint').execute()).toEqual([
    { fingerprint: 'abc' },
  ]);
});
