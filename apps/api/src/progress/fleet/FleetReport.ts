import type {
  ChallengeMetric,
  CoachingFocus,
  EventType,
  FleetRate,
  FleetScores,
  IsoDate,
  RecordingBand,
  Team,
  TripContext,
} from '@fleet/domain';

/** Whole events for each 100 hours of driving. */
type Rate = number | null;

/** Every figure is rounded already, and is null where too few drivers stand behind it. */
export interface FleetReport {
  /** It ends with the latest closed week. */
  period: FleetPeriod;
  /** As many weeks, just before those. */
  before: FleetPeriod;
  /** The coached event, in the week before a tip and in the rest of the tip's own week. */
  tips: { focus: CoachingFocus; before: number; after: number }[];
  /** The period's challenges that have a figure, newest first. */
  challenges: ChallengeChange[];
  nextClosingAt: string;
}

export interface FleetPeriod extends FleetScores {
  /** Oldest first. */
  weeks: FleetWeek[];
  /** How many are blank because the viewer, then a driver, is in their figures. */
  ownWeeks: number;
  /** In an average week. */
  drivers: FleetWeek['drivers'];
  /** Commonest first. */
  eventTypes: Comparison<FleetRate<EventType>>;
  contexts: Comparison<FleetRate<TripContext>>;
  /** Every team that the viewer manages, by name. None in the report of one team. */
  teams: Comparison<Team & FleetScores>;
}

export interface FleetWeek extends FleetScores {
  weekStart: IsoDate;
  rates: Partial<Record<EventType, number>>;
  /** About how many recorded a trip: a multiple of five. */
  drivers: number | null;
  recordingBand: RecordingBand | null;
}

/** The rows all cover the same weeks, which may be only some of the period's. */
export interface Comparison<Row> {
  rows: Row[];
  weeks: number;
}

/** The entrants' events of the kinds that the metric judges, up to two weeks before and after. */
export interface ChallengeChange {
  id: string;
  title: string;
  metric: ChallengeMetric;
  startDate: IsoDate;
  endDate: IsoDate;
  before: Rate;
  during: Rate;
  after: Rate;
}
