import { nextTimeOnDuty } from '../people/timeOnDuty.ts';
import { shiftsOf, type WorkingHours } from '../people/workingHours.ts';
import type { Purpose } from '../trips/purpose.ts';
import type { Trip } from '../trips/trip.ts';

/**
 * Stored with a new trip, so that later hours change no past one. With no hours it is left to the
 * driver, because a guess would be paid.
 */
export function defaultPurpose(
  trip: Pick<Trip, 'startAt' | 'timeZone'>,
  hours: WorkingHours | null,
): Purpose | null {
  if (!hours) return null;
  const startAt = Date.parse(trip.startAt);
  const isAtWork = nextTimeOnDuty(startAt, shiftsOf(hours), trip.timeZone).startAt === startAt;
  return isAtWork ? 'business' : 'private';
}
