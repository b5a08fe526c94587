import { cleanTrack, MAX_TRIP_MS, SECOND_MS, type Samples } from '@fleet/domain';
import { shiftSamples } from '@fleet/drives';
import type { Services } from '../../src/platform/services.ts';
import { toUpload, uploadDrive } from '../uploadDrive.ts';
import { DEMO_EMAILS } from './demoPeople.ts';

/** Uploads a recording as a trip that the demo driver has just ended. Gives the trip's id. */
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

  // By whole seconds, so that readings are packed in the same groups and give the same events.
  const shiftMs = Math.floor((services.now().getTime() - last.t) / SECOND_MS) * SECOND_MS;
  const period = { startAt: first.t + shiftMs, endAt: last.t + shiftMs + 1 };
  return uploadDrive(services, driver.id, toUpload(shiftSamples(recorded, shiftMs), period));
}
