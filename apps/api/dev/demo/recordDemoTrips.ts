import { runDueJobs } from '../../src/app/jobs/startWorker.ts';
import type { Services } from '../../src/platform/services.ts';
import { toUpload, uploadDrive } from '../uploadDrive.ts';
import { demoContextSource } from './demoContextSource.ts';
import { drivesOfWeek } from './demoDrives.ts';
import type { AddedPerson } from './demoPeople.ts';
import { lastWeeks } from './demoWeeks.ts';
import { renewTip } from './renewTip.ts';

/** Takes a driver's made-up drives through the upload and the scoring, week by week. */
export async function recordDemoTrips(
  services: Services,
  { user, records }: AddedPerson,
): Promise<void> {
  if (!records) return;
  const { db, now } = services;
  for (const week of lastWeeks(records.weeks, now())) {
    await renewTip(db, user.id, week.monday);
    for (const { drive, timeZone } of drivesOfWeek(week, records.tripsAWeek)) {
      const endAt = new Date(drive.period().endAt);
      if (endAt > now()) break;
      const samples = records.seesScreen ? drive.samples() : { ...drive.samples(), screen: [] };
      const upload = toUpload(samples, drive.period(), { timeZone });
      await uploadDrive({ db, now: () => endAt }, user.id, upload);
    }
    await runDueJobs({
      ...services,
      now: () => new Date(week.monday),
      contextSource: demoContextSource,
    });
  }
  // Without chunks, no later rescore can judge these drives against other roads.
  await db.deleteFrom('tripChunks').where('userId', '=', user.id).execute();
}
