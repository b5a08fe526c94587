import { sql, type Expression, type RawBuilder } from 'kysely';

// The columns that `trips` and `held_trips` share.
const FIGURES = ['start_at', 'received_at', 'safety_score', 'distraction_score'];
const DISTANCES = ['distance_km', 'smooth_km', 'measured_km'];

export const COUNTED_COLUMNS = sql.join(
  ['trip_id', 'standing', ...FIGURES, ...DISTANCES].map((name) => sql.id(name)),
);

/** By the driver's hand, unlike a duplicate or a ride that the analysis found. */
const IS_MARKED = sql`trips.excluded_reason <> 'duplicate' and trips.found_transit is null`;

/**
 * Deleting one phone's short recording also holds another phone's longer one, which stays in
 * `trips`. Its figures are fixed, but the driver can still mark it, or undo a mark.
 */
const AS_HELD = sql`
  select held.trip_id,
    case
      when trips.id is null or held.challenge_id is not null or held.standing = 'ignored'
        then held.standing
      when ${IS_MARKED} then 'set_aside'
      else 'counts'
    end as standing,
    ${figuresOf('held')}
  from held left join trips on (trips.user_id, trips.id) = (held.user_id, held.trip_id)`;

/**
 * A driver's trips as a challenge sees them, with the `COUNTED_COLUMNS`. Each is taken from what is
 * held for that challenge, or else from what a deletion held, or else as it is now.
 */
export function countedTrips(
  userId: Expression<string> | string,
  challengeId: string | null,
): RawBuilder<unknown> {
  return sql`(
    with held as (
      select distinct on (trip_id) * from held_trips
      where user_id = ${userId} and (challenge_id = ${challengeId} or challenge_id is null)
      order by trip_id, challenge_id nulls last
    )
    ${AS_HELD} union all ${asTheyAre(userId)}
  )`;
}

/**
 * The trips that are not held. One that came later and made a held recording its copy counts only
 * for the distance that it adds, or that drive would count twice.
 */
function asTheyAre(userId: Expression<string> | string): RawBuilder<unknown> {
  return sql`
    select trips.id,
      case
        when trips.status = 'scored' then 'counts'
        when ${IS_MARKED} and not trips.is_copy then 'set_aside'
        else 'ignored'
      end,
      ${figuresOf('trips', sql`greatest(1 - already_held.share, 0)`)}
    from trips, lateral (
      select coalesce(sum(displaced.distance_km) / nullif(trips.distance_km, 0), 0) as share
      from held
      join trips as displaced on (displaced.user_id, displaced.id) = (held.user_id, held.trip_id)
      where held.standing <> 'ignored' and displaced.is_copy
        and displaced.start_at < trips.end_at and displaced.end_at > trips.start_at
    ) as already_held
    where trips.user_id = ${userId} and trips.id not in (select trip_id from held)`;
}

function figuresOf(table: string, share = sql`1`): RawBuilder<unknown> {
  return sql.join([
    ...FIGURES.map((name) => sql.id(table, name)),
    ...DISTANCES.map((name) => sql`${sql.id(table, name)} * ${share} as ${sql.id(name)}`),
  ]);
}
