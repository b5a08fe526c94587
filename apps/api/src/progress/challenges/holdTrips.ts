import { HOUR_MS, settledBefore } from '@fleet/domain';
import { sql, type Expression, type Insertable, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeTables } from '../../platform/db/tables/challenges.ts';
import type { TripRow } from '../../platform/db/tables/trips.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { COUNTED_COLUMNS, countedTrips } from './countedTrips.ts';
import { unfinalChallengesOf } from './recountEntries.ts';

/** A challenge may start on the day that it is published, and a day has up to 25 hours. */
const LONGEST_DAY_MS = 25 * HOUR_MS;

interface OwnTrips {
  userId: string;
  tripIds: string[] | Expression<string[]>;
}

type UnscoredTrip = Pick<
  Insertable<ChallengeTables['heldTrips']>,
  'userId' | 'tripId' | 'startAt' | 'receivedAt' | 'distanceKm'
>;

/** The phone keeps its edit, and soon sends it again. */
export const notScoredYet = (): ApiError =>
  new ApiError('not_scored_yet', 'A challenge awaits this trip’s scores. Try again soon.');

/** Whether the driver has entered makes no difference, since they can join at any time. */
export async function mayAnyYetCount(
  db: Db,
  userId: string,
  trips: Pick<TripRow, 'startAt'>[],
  now: Date,
): Promise<boolean> {
  const { rows } = await sql`
    select from unnest(${trips.map(({ startAt }) => startAt)}::timestamptz[]) as start_at
    where ${isCoverable(sql.val(userId), sql`start_at`, now)}
  `.execute(db);
  return rows.length > 0;
}

/** Has every challenge go on counting the trips as they are now. */
export async function holdThroughDeletion(trx: Db, { userId, tripIds }: OwnTrips): Promise<void> {
  await sql`
    insert into held_trips (user_id, ${COUNTED_COLUMNS})
    select ${userId}, * from ${countedTrips(userId, null)} as trip where trip_id = any(${tripIds})
    on conflict (user_id, trip_id, challenge_id) do update set standing = excluded.standing
  `.execute(trx);
}

/** A trip that is deleted with no scores to keep is set aside, so that it shows as a mark would. */
export async function holdAsSetAside(trx: Db, trip: UnscoredTrip): Promise<void> {
  await trx
    .insertInto('heldTrips')
    .values({ ...trip, standing: 'set_aside' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Has ended challenges go on counting the trips as they are now, but for those of the last hours. */
export async function holdInEndedChallenges(
  trx: Db,
  { userId, tripIds }: OwnTrips,
  now: Date,
): Promise<void> {
  const ended = unfinalChallengesOf(trx, userId).where('endsAt', '<=', now.toISOString());
  for (const challenge of await ended.execute()) {
    const { rows: unscored } = await sql`
      with newly_held as (
        insert into held_trips (user_id, challenge_id, ${COUNTED_COLUMNS})
        select ${userId}, ${challenge.id}, * from ${countedTrips(userId, challenge.id)} as trip
        where trip_id = any(${tripIds})
          and start_at >= ${challenge.startsAt} and start_at < ${settledBefore(challenge, now)}
        on conflict do nothing
        returning user_id, trip_id
      )
      select from trips where (user_id, id) in (table newly_held) and status = 'analysing'
    `.execute(trx);
    // Such a trip would be held as counting for nothing.
    if (unscored.length > 0) throw notScoredYet();
  }
}

export async function forgetHeldTrips(db: Db, now: Date): Promise<void> {
  await sql`
    delete from held_trips as held
    where not ${isCoverable(sql`held.user_id`, sql`held.start_at`, now)}
      or exists (select from challenges where id = held.challenge_id and is_final)
  `.execute(db);
}

/** Whether the instant is in a challenge that is not final, or in one that may yet be published. */
function isCoverable(
  userId: Expression<string>,
  startAt: Expression<string>,
  now: Date,
): RawBuilder<boolean> {
  const [dayAgo, dayAhead] = [-1, 1].map((days) => new Date(now.getTime() + days * LONGEST_DAY_MS));
  return sql`(
    ${startAt} > ${dayAgo} and ${startAt} < ${dayAhead}
    or exists (
      select from challenges join users using (company_id)
      where users.id = ${userId} and state = 'published' and not is_final
        and starts_at <= ${startAt} and ${startAt} < ends_at
    )
  )`;
}
