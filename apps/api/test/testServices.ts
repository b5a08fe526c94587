import { fixedContextSource } from '../dev/fixedContextSource.ts';
import { DEFAULT_CHUNK_RETENTION_DAYS } from '../src/account/applyRetention.ts';
import type { Database } from '../src/platform/db/database.ts';
import type { Services } from '../src/platform/services.ts';
import { testLog } from './createTestDatabase.ts';
import { signInStandIn } from './signInStandIn.ts';

/** The real database, and a stand-in for each other service. */
export async function testServices(
  { db, pool }: Database,
  overrides: Partial<Services> = {},
): Promise<Services> {
  return {
    db,
    pool,
    now: () => new Date(),
    log: testLog,
    contextSource: fixedContextSource,
    mapKey: null,
    appLinks: {},
    chunkRetentionDays: DEFAULT_CHUNK_RETENTION_DAYS,
    invitationsPerMinute: 6000,
    ...signInStandIn(),
    ...overrides,
  };
}
