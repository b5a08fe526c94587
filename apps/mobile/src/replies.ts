import * as strict from '@fleet/domain';
import { z } from 'zod';

// The server's replies as this app reads them. A newer server may name kinds that this app lacks,
// so each schema here is the server's own, opened at the fields that name a kind.

/** The screens word `unknown` as "other". */
export function knownKind<Kind extends string>(
  kinds: readonly Kind[],
  name: string,
): Kind | 'unknown' {
  return kinds.find((kind) => kind === name) ?? 'unknown';
}

function orUnknown<Kind extends string>(kinds: readonly Kind[]): z.ZodType<Kind | 'unknown'> {
  return z.string().transform((name) => knownKind(kinds, name));
}

const eventType = orUnknown(strict.EVENT_TYPES);
export type EventType = z.infer<typeof eventType>;

const eventKinds = {
  type: eventType,
  intensity: orUnknown(strict.INTENSITIES),
  limitSource: strict.drivingEventSchema.shape.limitSource.catch('road'),
};

const eventDisputeSchema = strict.eventDisputeSchema.extend({
  reason: orUnknown(strict.DISPUTE_REASONS),
  status: orUnknown(strict.eventDisputeSchema.shape.status.options),
});

const eventSchema = strict.drivingEventSchema.extend({
  ...eventKinds,
  dispute: eventDisputeSchema.nullable(),
});
export type DrivingEvent = z.infer<typeof eventSchema>;

const disputeSchema = strict.disputeSchema.extend({
  reason: orUnknown(strict.DISPUTE_REASONS),
  event: strict.sharedEventSchema.extend(eventKinds),
});
export type Dispute = z.infer<typeof disputeSchema>;
export type SharedEvent = Dispute['event'];

export const ownDisputeSchema = strict.ownDisputeSchema.extend({
  ...eventKinds,
  dispute: eventDisputeSchema,
});
export type OwnDispute = z.infer<typeof ownDisputeSchema>;
export const ownDisputesSchema = z.object({ disputes: z.array(ownDisputeSchema) });

const rulesSchema = strict.scoringRulesSchema.extend({
  distractionRule: orUnknown(strict.scoringRulesSchema.shape.distractionRule.options),
  speedingRule: orUnknown(strict.scoringRulesSchema.shape.speedingRule.options),
});
export type ScoringRules = z.infer<typeof rulesSchema>;

const detailsSchema = strict.scoreDetailsSchema.extend({
  subScores: z.record(z.string(), strict.scoreSchema),
  rules: rulesSchema,
  leftOut: z
    .array(strict.leftOutSchema.extend({ reason: orUnknown(strict.LEFT_OUT_REASONS) }))
    .optional(),
});
export type ScoreDetails = z.infer<typeof detailsSchema>;

export const tripSchema = strict.tripSchema.extend({
  status: orUnknown(strict.TRIP_STATUSES),
  excludedReason: orUnknown(strict.tripSchema.shape.excludedReason.unwrap().options).nullable(),
  transitReason: orUnknown(strict.TRANSIT_REASONS).nullish(),
  choice: orUnknown(strict.tripSchema.shape.choice.unwrap().unwrap().options).nullish(),
  purpose: strict.tripSchema.shape.purpose.catch(null),
  details: detailsSchema.nullable(),
  weather: orUnknown(strict.WEATHERS),
  traffic: orUnknown(strict.TRAFFICS),
  events: z.array(eventSchema),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripPageSchema = strict.tripPageSchema.extend({ trips: z.array(tripSchema) });
export type TripPage = z.infer<typeof tripPageSchema>;

export const historyPageSchema = strict.historyPageSchema.extend({ trips: z.array(tripSchema) });
export type HistoryPage = z.infer<typeof historyPageSchema>;

const summarySchema = tripSchema.omit({ routePolyline: true, speedChart: true, events: true });
export type TripSummary = z.infer<typeof summarySchema>;

export const summaryPageSchema = strict.summaryPageSchema.extend({ trips: z.array(summarySchema) });
export type SummaryPage = z.infer<typeof summaryPageSchema>;

// A form sends these kinds back, so they keep the server's word. Show them through `knownKind`.
export const vehicleFormSchema = strict.vehicleFormSchema.extend({
  type: z.string(),
  fuel: z.string(),
});
export type VehicleForm = z.infer<typeof vehicleFormSchema>;

const vehicleSchema = strict.vehicleSchema.extend({
  ...vehicleFormSchema.shape,
  // A newer server may allow longer ones.
  name: z.string(),
  plate: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const challengeFormSchema = strict.challengeFormSchema.extend({ metric: z.string() });
export type ChallengeForm = z.infer<typeof challengeFormSchema>;

const challengeEntrySchema = strict.challengeEntrySchema.extend({
  prize: strict.challengeEntrySchema.shape.prize.catch('claimed'),
});

export const challengeSchema = strict.challengeSchema.extend({
  metric: z.string(),
  entry: challengeEntrySchema.nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

const tipSchema = strict.coachingTipSchema.extend({
  focus: orUnknown(strict.COACHING_FOCUSES).nullable(),
  context: strict.coachingTipSchema.shape.context.catch(null),
  eventType: strict.coachingTipSchema.shape.eventType.catch(null),
  goal: strict.coachingTipSchema.shape.goal.catch(null),
});
export type CoachingTip = z.infer<typeof tipSchema>;

const topicKinds = { focus: tipSchema.shape.focus.unwrap(), context: tipSchema.shape.context };

const helpRequestSchema = strict.helpRequestSchema.extend(topicKinds);
export type HelpRequest = z.infer<typeof helpRequestSchema>;

const ownHelpRequestSchema = strict.ownHelpRequestSchema.extend({
  ...topicKinds,
  /** Null on the phone until the server has the request. */
  firstWeek: strict.isoDateSchema.nullable(),
});
export type OwnHelpRequest = z.infer<typeof ownHelpRequestSchema>;

const { role, units, company, disputesGoTo } = strict.profileSchema.shape;
const profileSchema = strict.profileSchema.extend({
  role: role.catch('driver'),
  units: units.catch('automatic'),
  disputesGoTo: disputesGoTo.unwrap().catch('managers').optional(),
  company: company.extend({ status: z.string(), rules: rulesSchema }),
});
export type Profile = z.infer<typeof profileSchema>;

export const overviewReplySchema = strict.overviewReplySchema.extend({
  profile: profileSchema,
  vehicles: z.array(vehicleSchema),
  challenges: z.array(challengeSchema),
  tips: z.array(tipSchema),
  disputes: z.array(disputeSchema),
  helpRequests: z.array(helpRequestSchema),
  ownHelpRequests: z.array(ownHelpRequestSchema),
});
export type OverviewReply = z.infer<typeof overviewReplySchema>;
export type Overview = Omit<OverviewReply, 'latestTripsCursor' | 'firstTripWeek' | 'records'>;

const { eventTypes, contexts, recordingBand } = strict.fleetAveragesSchema.shape;
export const fleetAveragesSchema = strict.fleetAveragesSchema.extend({
  eventTypes: z.array(eventTypes.element.extend({ name: eventType })),
  contexts: z.array(contexts.element.extend({ name: orUnknown(strict.TRIP_CONTEXTS) })),
  recordingBand: recordingBand.catch(null),
});
export type FleetAverages = z.infer<typeof fleetAveragesSchema>;
