import type { Db } from '../../src/platform/db/database.ts';
import { DEMO_COMPANY, DEMO_EMAILS } from './demoPeople.ts';

/** Adds whichever of the two is missing. */
export async function addDemoAdministrators(db: Db): Promise<void> {
  await db
    .insertInto('administrators')
    .values([
      { email: DEMO_EMAILS.operator, companyId: null },
      { email: DEMO_EMAILS.administrator, companyId: DEMO_COMPANY.id },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
