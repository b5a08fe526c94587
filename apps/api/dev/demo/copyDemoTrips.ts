import { randomUUID } from 'node:crypto';
import { defaultPurpose, startOfDay, type IsoDate } from '@fleet/domain';
import { seededRandom, type Random } from '@fleet/drives';
import type { Insertable } from 'kysely';
import { listVehicles } from '../../src/people/vehicles/vehicles.ts';
import type { Db } from '../../src/platform/db/database.ts';
import type { UserRow } from '../../src/platform/db/tables/people.ts';
import type { TripRow, TripTables } from '../../src/platform/db/tables/trips.ts';
import type { Services } from '../../src/platform/services.ts';
import { recountGoal } from '../../src/progress/coaching/recountCoaching.ts';
import { listTips } from '../../src/progress/coaching/tips.ts';
import { recountRecords } from '../../src/progress/weeks/personalRecords.ts';
import { nextRevision } from '../../src/trips/changeTrip.ts';
import { DEMO_CHALLENGES } from './demoChallenges.ts';
import { weatherAt } from './demoContextSource.ts';
import type { AddedPerson } from './demoPeople.ts';
import { COMPANY_WEEKS, lastWeeks, mondayOfWeek, type DemoWeek } from './demoWeeks.ts';
import { renewTip } from './renewTip.ts';

const SHARE_OF_ROUND_DRIVEN = 0.65;
/** By everyone, from the first week to the last. */
const CARE_GAINED = 1.5;
const CARE_IN_A_CHALLENGE = 0.5;
const FIRST_COACHED_WEEK = -5;

/** The database works the status out. */
type NewTrip = Insertable<TripTables['trips']> & { status: undefined; endAt: Date };

/**
 * Gives a driver copies of another's scored trips, moved by whole weeks. To upload and score the
 * whole company's would take a quarter of an hour.
 */
export async function copyDemoTrips(
  { db, now }: Services,
  { user, copies }: AddedPerson,
  seed: number,
): Promise<void> {
  if (!copies) return;
  const random = seededRandom(seed);
  const round = await readRound(db, copies.of, now());
  const [vehicle] = await listVehicles(db, user.id);
  const weeks = lastWeeks(COMPANY_WEEKS, now());
  let revision = 0;
  for (const week of weeks) {
    const { number, monday } = week;
    const trips = round
      .filter(() => random.chance(SHARE_OF_ROUND_DRIVEN))
      .map((versions) => drawTrip(versions, copies.care + careOfWeek(week), random))
      .map((trip) => ({ ...copyOf(trip, user, monday, ++revision), vehicleId: vehicle.id }))
      .filter(({ endAt }) => endAt <= now());
    const isCoached = number >= FIRST_COACHED_WEEK;
    if (isCoached) await renewTip(db, user.id, monday);
    if (trips.length === 0) continue;
    await db.insertInto('trips').values(trips).execute();
  }
  for (const { goal } of await listTips(db, user.id))
    if (goal) await recountGoal(db, user.id, goal);
  await recountRecords(db, user.id, weeks[0].monday);
  await nextRevision(db, user.id).execute();
}

/** Each trip of a driver's weekly round, as it went in each whole week. */
async function readRound(db: Db, email: string, now: Date): Promise<TripRow[][]> {
  const trips = await db
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
    .where('weekStart', '<', mondayOfWeek(0, now))
    .orderBy('startAt')
    .execute();
  const weeks = [...Map.groupBy(trips, ({ weekStart }) => weekStart).values()];
  return weeks[0].map((_, place) => weeks.map((week) => week[place]));
}

function careOfWeek({ number, progress }: DemoWeek): number {
  const hasChallenge = DEMO_CHALLENGES.some(
    ({ weeks: [first, last] }) => first <= number && number <= last,
  );
  return CARE_GAINED * progress + (hasChallenge ? CARE_IN_A_CHALLENGE : 0);
}

/** Each point of care doubles the odds of one of the calmer trips. */
function drawTrip(trips: TripRow[], care: number, random: Random): TripRow {
  const calmestFirst = trips.toSorted((one, other) => one.events.length - other.events.length);
  const luck = random.between(0, 1);
  const place = luck / (luck + (1 - luck) * 2 ** care);
  return calmestFirst[Math.floor(place * trips.length)];
}

function copyOf(trip: TripRow, user: UserRow, weekStart: IsoDate, revision: number): NewTrip {
  const { timeZone } = trip;
  const shiftMs = startOfDay(weekStart, timeZone) - startOfDay(trip.weekStart, timeZone);
  const moved = (instant: string): Date => new Date(Date.parse(instant) + shiftMs);
  const startAt = moved(trip.startAt).toISOString();
  return {
    ...trip,
    status: undefined,
    userId: user.id,
    id: randomUUID(),
    revision,
    firstRevision: revision,
    weekStart,
    startAt,
    endAt: moved(trip.endAt),
    receivedAt: moved(trip.receivedAt),
    midpointAt: trip.midpointAt && moved(trip.midpointAt),
    weather: weatherAt(Date.parse(startAt)),
    purpose: defaultPurpose({ startAt, timeZone }, user.workingHours),
    events: JSON.stringify(
      trip.events.map((event) => ({ ...event, id: randomUUID(), at: moved(event.at) })),
    ),
    details: JSON.stringify(trip.details),
    speedChart: JSON.stringify(trip.speedChart),
    unmeasured: null,
    leftToCopies: '[]',
    waypoints: '[]',
  };
}
