import { z } from 'zod';
import { TRIP_CONTEXTS, tripContexts, type TripConditions } from './tripContexts.ts';
import { tripTotals, tripTotalsSchema, type TripFigures } from './tripTotals.ts';

export const CONTEXT_MIN_TRIPS = 3;

export const contextStatSchema = tripTotalsSchema.extend({ context: z.enum(TRIP_CONTEXTS) });
export type ContextStat = z.infer<typeof contextStatSchema>;

/** Totals for each condition that has enough scored trips to mean something. */
export function contextStats(trips: (TripFigures & TripConditions)[]): ContextStat[] {
  return TRIP_CONTEXTS.map((context) => ({
    context,
    ...tripTotals(trips.filter((trip) => tripContexts(trip).includes(context))),
  })).filter((stat) => stat.trips >= CONTEXT_MIN_TRIPS);
}
