import { authMigration } from '../auth/migration.ts';
import { challengesMigration } from '../challenges/migration.ts';
import { coachingMigration } from '../coaching/migration.ts';
import { contextMigration, limitRulesMigration } from '../context/migration.ts';
import { disputesMigration } from '../disputes/migration.ts';
import { editsMigration } from '../edits/migration.ts';
import { officeMigration } from '../office/migration.ts';
import { peopleMigration } from '../people/migration.ts';
import { recordingHealthMigration } from '../recordingHealth/migration.ts';
import { retentionMigration } from '../retention/migration.ts';
import { statsMigration } from '../stats/migration.ts';
import { tripsMigration } from '../trips/migration.ts';
import { vehiclesMigration } from '../vehicles/migration.ts';

/** SQL scripts, each run once, in the order of their names. */
export const MIGRATIONS: Record<string, string> = {
  '010-people': peopleMigration,
  '020-auth': authMigration,
  '030-vehicles': vehiclesMigration,
  '040-trips': tripsMigration,
  '042-disputes': disputesMigration,
  '045-stats': statsMigration,
  '047-recording-health': recordingHealthMigration,
  '050-challenges': challengesMigration,
  '060-coaching': coachingMigration,
  '070-context': contextMigration,
  '075-retention': retentionMigration,
  '080-office': officeMigration,
  '085-edits': editsMigration,
  '090-limit-rules': limitRulesMigration,
};
