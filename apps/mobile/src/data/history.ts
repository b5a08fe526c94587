import { splitHistoryKey } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from './LocalDatabase';
import type { TripRow } from './rows';

/** It sorts before every trip's `historyKey`. */
export const ALL_HELD = '';

/** The newest trips, which are never dropped for room. Without their routes they take under 3 MB. */
export const KEPT_TRIPS = 2000;

/**
 * The phone holds all of the server's trips from this `historyKey` on, and perhaps some older ones.
 * Null until the newest have been pulled.
 */
export async function readHeldFrom(db: LocalDatabase): Promise<string | null> {
  return (await db.bookmarks.find('heldFrom'))?.value ?? null;
}

/** Whether any of the driver's newest `count` trips may be on the server alone. */
export async function lacksNewestTrips(db: LocalDatabase, count: number): Promise<boolean> {
  const heldFrom = await readHeldFrom(db);
  if (heldFrom === null || heldFrom === ALL_HELD) return false;
  const { startAt } = splitHistoryKey(heldFrom);
  const isHeld = Q.where('startAt', Q.gte(startAt));
  const [lastWantedId] = await db.trips.ids(isHeld, Q.skip(count - 1), Q.take(1));
  return lastWantedId === undefined;
}

/** Adds those of the others that are missing. */
export function joinTrips(trips: TripRow[], others: TripRow[]): TripRow[] {
  const ids = new Set(trips.map(({ id }) => id));
  return [...trips, ...others.filter(({ id }) => !ids.has(id))];
}
