import { randomUUID } from 'node:crypto';
import {
  addDays,
  challengePeriod,
  EVENT_TYPES,
  localDate,
  MINUTE_MS,
  mondayOf,
  STANDARD_RULES,
  type ChallengeForm,
  type DrivingEvent,
  type VehicleForm,
} from '@fleet/domain';
import { companyTimeZone } from '../src/people/companyTimeZone.ts';
import { saveVehicle } from '../src/people/vehicles/vehicles.ts';
import { withUserLock } from '../src/people/withUserLock.ts';
import type { ChallengeRow } from '../src/platform/db/tables/challenges.ts';
import type { UserRow } from '../src/platform/db/tables/people.ts';
import type { TripRow } from '../src/platform/db/tables/trips.ts';
import { eventsColumn } from '../src/platform/db/withDisputes.ts';
import type { Services } from '../src/platform/services.ts';
import { nextRevision } from '../src/trips/changeTrip.ts';
import { recountTrips } from '../src/trips/recountTrips.ts';

export function aVehicleForm(fields: Partial<VehicleForm> = {}): VehicleForm {
  return { name: 'White van', type: 'van', fuel: 'diesel', plate: null, ...fields };
}

export function aChallengeForm(
  startDate: string,
  fields: Partial<ChallengeForm> = {},
): ChallengeForm {
  return {
    title: 'Smooth fortnight',
    metric: 'safety',
    startDate,
    endDate: addDays(startDate, 13),
    minDistanceKm: 0,
    rewardText: 'A day off',
    isDraft: false,
    ...fields,
  };
}

export function anEvent(fields: Partial<DrivingEvent> = {}): DrivingEvent {
  return {
    id: randomUUID(),
    type: 'harsh_brake',
    at: '2027-01-05T11:05:00.000Z',
    lat: 52.4,
    lon: -1.5,
    speedKmh: 50,
    intensity: 'low',
    durationSec: null,
    stretchKm: [3.5, 3.5],
    peakG: 0.35,
    limitKmh: null,
    phoneUse: null,
    cost: 2.5,
    trace: { speedKmh: [50, 40, 30], forceCentiG: [0, 35, 0] },
    dispute: null,
    ...fields,
  };
}

export function addVehicle({ db }: Services, user: UserRow, fields: Partial<VehicleForm> = {}) {
  return saveVehicle(db, { userId: user.id, id: randomUUID() }, aVehicleForm(fields));
}

/** It began a week ago, unless other dates are given. Dates in the past are allowed here. */
export async function addChallenge(
  { db, now }: Services,
  manager: UserRow,
  fields: Partial<ChallengeRow> = {},
) {
  const { id: createdBy, companyId } = manager;
  const timeZone = await companyTimeZone(db, companyId);
  const weekAgo = addDays(localDate(now().getTime(), timeZone), -7);
  const { isDraft, ...form } = aChallengeForm(fields.startDate ?? weekAgo, fields);
  const state = isDraft ? 'draft' : 'published';
  return db
    .insertInto('challenges')
    .values({
      id: randomUUID(),
      companyId,
      createdBy,
      state,
      ...challengePeriod(form, timeZone),
      ...form,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

const ALL_MEASURED = {
  subScores: Object.fromEntries(EVENT_TYPES.map((type) => [type, 10])),
  weightedEventsPer100Km: 0,
  phoneUseMin: 0,
  unlocks: 0,
  measuredShare: 1,
  knownLimitShare: 1,
  rules: STANDARD_RULES,
};

let placesUsed = 0;

/** A place of its own, so that trips with the same times are not copies of each other. */
function waypointsElsewhere(startAt: number, durationMin: number, distanceKm: number) {
  const place = { lat: 50, lon: placesUsed++ / 100 };
  return Array.from({ length: Math.ceil(durationMin) + 1 }, (_, minute) => ({
    t: startAt + minute * MINUTE_MS,
    metres: (distanceKm * 1000 * minute) / durationMin,
    place,
  }));
}

/** A trip with the given results, for tests of what is worked out from trips. It has no chunks. */
export function addScoredTrip({ db, now }: Services, user: UserRow, fields: Partial<TripRow> = {}) {
  const {
    durationMin = 30,
    distanceKm = 20,
    measuredKm = fields.safetyScore === null ? 0 : distanceKm,
    timeZone = 'UTC',
    events = [],
    excludedReason,
  } = fields;
  const startAt = fields.startAt
    ? Date.parse(fields.startAt)
    : now().getTime() - durationMin * MINUTE_MS;
  return withUserLock(db, user.id, async (trx) => {
    const trip = await trx
      .insertInto('trips')
      .values({
        userId: user.id,
        id: randomUUID(),
        ...(await nextRevision(trx, user.id).executeTakeFirstOrThrow()),
        receivedAt: now(),
        startAt: new Date(startAt),
        endAt: new Date(startAt + durationMin * MINUTE_MS),
        timeZone,
        weekStart: mondayOf(localDate(startAt, timeZone)),
        chunkCount: 1,
        deviceModel: 'Test phone',
        deviceOs: 'None',
        analysisStatus: 'scored',
        distanceKm,
        durationMin,
        safetyScore: 10,
        distractionScore: 10,
        smoothKm: measuredKm,
        measuredKm,
        details: JSON.stringify(ALL_MEASURED),
        choice: excludedReason === 'duplicate' ? null : excludedReason,
        waypoints: JSON.stringify(waypointsElsewhere(startAt, durationMin, distanceKm)),
        ...fields,
        events: eventsColumn(events),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recountTrips(trx, [trip], now());
    return trip;
  });
}
