import type { Services } from '../../src/platform/services.ts';
import { saveRecordingHealth } from '../../src/progress/recordingHealth/saveRecordingHealth.ts';
import { DEMO_COMPANY, DEMO_EMAILS } from './demoPeople.ts';

/** The demo's drivers have no phones to report for them, and a report is stale within days. */
export async function reportDemoHealth({ db, now }: Services): Promise<void> {
  const drivers = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('companyId', '=', DEMO_COMPANY.id)
    .where('onboardedAt', 'is not', null)
    .execute();
  for (const { id, email } of drivers) {
    const isHealthy = email !== DEMO_EMAILS.unmeasured;
    await saveRecordingHealth(db, id, { isHealthy, reportedAt: now() });
  }
}
