import { cleanTrack, MAX_TRIP_MS, periodOfTrip, type Period, type Samples } from '@fleet/domain';
import { shiftSamples, shiftToFreeTime } from '@fleet/drives';
import type { Services } from '../../src/platform/services.ts';
import { toUpload, uploadDrive } from '../uploadDrive.ts';
import { DEMO_EMAILS } from './demoPeople.ts';

/** Uploads a recording for the demo driver, at their latest free time. Gives the trip's id. */
export async function sendDemoDrive(services: Services, recorded: Samples): Promise<string> {
  const driver = await services.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_EMAILS.driver)
    .executeTakeFirstOrThrow(
      () => new Error('The demo driver was erased. Drop the dev database to get a new demo.'),
    );

  const track = cleanTrack(recorded.gps);
  const [first, last] = [track.at(0), track.at(-1)];
  if (!first || !last) throw new Error('The drive has no usable GPS fix.');
  if (last.t - first.t >= MAX_TRIP_MS) throw new Error('The drive is over six hours long.');

  const drive = { startAt: first.t, endAt: last.t + 1 };
  const taken = await takenPeriods(services, driver.id);
  const shiftMs = shiftToFreeTime(drive, taken, services.now().getTime());
  const period = { startAt: drive.startAt + shiftMs, endAt: drive.endAt + shiftMs };
  return uploadDrive(services, driver.id, toUpload(shiftSamples(recorded, shiftMs), period));
}

async function takenPeriods({ db }: Services, userId: string): Promise<Period[]> {
  const periods: Period[] = [];
  for (const table of ['trips', 'deletedDrives'] as const) {
    const rows = db.selectFrom(table).select(['startAt', 'endAt']).where('userId', '=', userId);
    periods.push(...(await rows.execute()).map(periodOfTrip));
  }
  return periods;
}
