import { z } from 'zod';
import { tripSchema } from './trip.ts';

/** A trip's place in the history. Keys compare as plain strings, with each other and with instants. */
export function historyKey({ startAt, id }: { startAt: string; id: string }): string {
  return `${startAt}_${id}`;
}

export function splitHistoryKey(key: string): { startAt: string; id?: string } {
  const [startAt, id] = key.split('_');
  return { startAt, id };
}

/** The last trip's key, to send as `before`. Null if no older trip is left. */
const next = z.string().nullable();

export const historyPageSchema = z.object({
  trips: z.array(tripSchema),
  next,
  /** Send it to `GET /trips` as `since`, to get what changed after this page was read. */
  cursor: z.string(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const summaryPageSchema = z.object({
  trips: z.array(tripSchema.omit({ routePolyline: true, speedChart: true, events: true })),
  next,
});
