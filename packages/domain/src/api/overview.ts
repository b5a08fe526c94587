import { z } from 'zod';
import { challengeSchema } from '../challenges/challenge.ts';
import { coachingTipSchema } from '../coaching/coachingTip.ts';
import { personalRecordsSchema } from '../coaching/personalRecords.ts';
import { disputeSchema } from '../disputes/dispute.ts';
import { helpRequestSchema, ownHelpRequestSchema } from '../help/helpRequest.ts';
import { mileageClaimSchema } from '../mileage/mileageClaim.ts';
import { profileSchema } from '../people/profile.ts';
import { weekStartSchema } from '../trips/trip.ts';
import { vehicleSchema } from '../vehicles/vehicle.ts';

/** All that the app keeps of an account besides its trips, in one reply with one ETag. */
export const overviewSchema = z.object({
  profile: profileSchema,
  vehicles: z.array(vehicleSchema),
  challenges: z.array(challengeSchema),
  tips: z.array(coachingTipSchema),
  /** Those of colleagues that wait for this manager. Empty for a driver. */
  disputes: z.array(disputeSchema),
  /** Those put to this manager. Empty for a driver. */
  helpRequests: z.array(helpRequestSchema),
  ownHelpRequests: z.array(ownHelpRequestSchema),
  /** The latest of each month that can still be submitted. */
  mileageClaims: z.array(mileageClaimSchema),
});

export const overviewReplySchema = overviewSchema.extend({
  /** Where `GET /trips` ends now. A phone that has this cursor need not ask for trips. */
  latestTripsCursor: z.string(),
  /** The week of the oldest trip, which a phone may not hold. */
  firstTripWeek: weekStartSchema.nullable(),
  /** Over every trip, so they too cannot be worked out on a phone. */
  records: personalRecordsSchema,
});
