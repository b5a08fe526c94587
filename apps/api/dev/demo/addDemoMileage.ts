import {
  addMonths,
  businessKm,
  countsAsMileage,
  localDate,
  monthOf,
  monthOfTrip,
  weeksOfMonth,
  type ClaimedDistance,
  type Month,
} from '@fleet/domain';
import type { Db } from '../../src/platform/db/database.ts';
import type { Services } from '../../src/platform/services.ts';
import { labelTrip } from '../../src/trips/labelTrip.ts';
import { submitClaim } from '../../src/trips/mileage/submitClaim.ts';
import { DEMO_COMPANY, DEMO_EMAILS, userOf, type AddedPerson } from './demoPeople.ts';

type Correction = Pick<ClaimedDistance, 'correctionKm' | 'reason'>;

const AS_RECORDED: Correction = { correctionKm: 0, reason: null };

/** Each claim replaces the one before. Everyone else submits once, as recorded. */
const CLAIMS: Partial<Record<string, Correction[]>> = {
  [DEMO_EMAILS.askedForHelp]: [
    { correctionKm: 24, reason: 'My phone was flat on the Warwick run' },
  ],
  [DEMO_EMAILS.oftenPassenger]: [
    AS_RECORDED,
    { correctionKm: -8, reason: 'A detour to the dentist' },
  ],
};

/** For the demo driver's latest business trips. */
const NOTES = ['Parts for the Kenilworth workshop', 'Returns to the depot', 'Pharmacy round'];

export async function addDemoMileage({ db, now }: Services, people: AddedPerson[]): Promise<void> {
  await addNotes(db, userOf(people, 'driver').id);

  const thisMonth = monthOf(localDate(now().getTime(), DEMO_COMPANY.timeZone));
  for (const { user } of people) {
    // Last month is left for the demo driver to submit.
    const month = addMonths(thisMonth, user.email === DEMO_EMAILS.driver ? -2 : -1);
    const recorded = await readRecorded(db, user.id, month);
    if (!recorded) continue;
    for (const [replaces, correction] of (CLAIMS[user.email] ?? [AS_RECORDED]).entries()) {
      const lines = [{ ...recorded, ...correction }];
      await submitClaim(db, { userId: user.id, month }, { replaces, lines }, now());
    }
  }
}

async function addNotes(db: Db, userId: string): Promise<void> {
  const trips = await db
    .selectFrom('trips')
    .select(['userId', 'id as tripId'])
    .where((eb) => eb.and({ userId, purpose: 'business' }))
    .orderBy('startAt', 'desc')
    .limit(NOTES.length)
    .execute();
  for (const [place, key] of trips.entries()) await labelTrip(db, key, 'note', NOTES[place]);
}

/** Everyone makes all their trips in one vehicle. */
async function readRecorded(
  db: Db,
  userId: string,
  month: Month,
): Promise<Omit<ClaimedDistance, keyof Correction> | null> {
  const around = await db
    .selectFrom('trips')
    .select(['startAt', 'timeZone', 'vehicleId', 'distanceKm', 'purpose', 'status', 'isCopy'])
    .where((eb) => eb.and({ userId, purpose: 'business' }))
    .where((eb) => eb.between('weekStart', ...weeksOfMonth(month)))
    .execute();
  const trips = around.filter((trip) => countsAsMileage(trip) && monthOfTrip(trip) === month);
  if (trips.length === 0) return null;
  const [{ vehicleId }] = trips;
  return { vehicleId, recordedKm: businessKm(trips, vehicleId) };
}
