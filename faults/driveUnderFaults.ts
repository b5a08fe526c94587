import { DAY_MS } from '@fleet/domain';
import type { Random } from '@fleet/drives';
import type { FleetPhone } from './FleetPhone.ts';
import type { PlannedTrip } from './planTrips.ts';
import type { Tally } from './tally.ts';

/** From the start of a trip until its score is on the phone. See `AppProcess.killAfter`. */
const STEPS_IN_A_TRIP = 250;

const EXCLUSION = { type: 'excludeTrip', reason: 'passenger' };
const EDITS = {
  kept: [],
  excluded: [EXCLUSION],
  'excluded by mistake': [EXCLUSION, { type: 'includeTrip' }],
  deleted: [{ type: 'deleteTrip' }],
};

/** Makes one trip on a phone that may fail in any way meanwhile, and gives the trip's id. */
export async function driveUnderFaults(
  { phone, random, tally }: { phone: FleetPhone; random: Random; tally: Tally },
  { driver, samples, fate }: PlannedTrip,
) {
  const app = phone.openApp();
  if (random.chance(0.4)) app.killAfter(random.between(0, STEPS_IN_A_TRIP));
  if (random.chance(0.2)) await phone.network.expireToken();
  if (phone.driver && phone.driver !== driver) tally['user switched'] += 1;
  await phone.handTo(driver);

  const tripId = await phone.drive(samples);
  if (random.chance(0.2)) {
    phone.device.clock.skip(Math.round(random.between(-400, 400) * DAY_MS));
    tally['phone clock moved'] += 1;
  }
  await phone.sync();
  for (const edit of EDITS[fate]) await phone.edit({ ...edit, tripId });

  app.killAfter(Infinity);
  if (app.isDead) tally['app killed'] += 1;
  return tripId;
}
