import type {
  CoachingFocus,
  DistanceUnit,
  EventType,
  GeneralAdvice,
  TripContext,
} from '@fleet/domain';

/** One thing to try. If it has figures, it is written in round ones for each unit. */
export type Advice = string | Record<DistanceUnit, string>;

export interface AdviceBook {
  general: Record<GeneralAdvice, Advice>;
  inContext: Record<CoachingFocus, Partial<Record<TripContext, Advice>>>;
}

/** Figures are handed in already written. */
export interface TipWords {
  units: Record<DistanceUnit, string>;
  events: Record<EventType, { one: string; many: string }>;
  contexts: Record<TripContext, string>;
  under(figure: string): string;
  rate(figure: string, distance: string): string;
  praise(distance: string, trips: string): string;
  overall(events: string, distance: string, rate: string): string;
  worstContext(context: string, rate: string): string;
  fewerLately(rate: string): string;
  noneLately: string;
  advice: AdviceBook;
}
