alter table trips
  add smooth_km double precision not null default 0,
  add measured_km double precision not null default 0;

-- Samples and routes may be gone, so a stored event is placed by its time, and its speed gives its
-- length. A rescore places it exactly.
update trips set events = (
  select jsonb_agg(
    event || jsonb_build_object('stretchKm', array[from_km, from_km + length_km]::numeric(12, 3)[])
    order by place
  )
  from jsonb_array_elements(events) with ordinality as listed (event, place),
    lateral (
      select
        (distance_km - coalesce((details #>> '{estimated,distanceKm}')::float8, 0))
          * extract(epoch from (event ->> 'at')::timestamptz - start_at)
          / extract(epoch from end_at - start_at) as from_km,
        coalesce((event ->> 'speedKmh')::float8 * (event ->> 'durationSec')::float8 / 3600, 0)
          as length_km
    ) as stretch
)
where events <> '[]';

-- As `smoothDistance` does. An updated app pulls its trips again, so no revision need be raised.
update trips set (measured_km, smooth_km) = (
  select km, km - (
    select coalesce(sum(least(1, km - kilometre)), 0)
    from (
      select distinct generate_series(
        least(floor((event #>> '{stretchKm,0}')::float8), ceil(km) - 1)::integer,
        least(floor((event #>> '{stretchKm,1}')::float8), ceil(km) - 1)::integer
      ) as kilometre
      from jsonb_array_elements(events) as listed (event)
      where event ->> 'type' in ('harsh_brake', 'harsh_accel', 'harsh_turn', 'speeding')
        and not exists (
          select from disputes
          where user_id = trips.user_id and trip_id = trips.id
            and event_id = (listed.event ->> 'id')::uuid and disputes.status = 'accepted'
        )
    ) as spoilt
  )
  from (
    select distance_km - coalesce((details #>> '{estimated,distanceKm}')::float8, 0) as km
  ) as measured
)
where safety_score is not null;
