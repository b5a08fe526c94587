create table trips (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  revision bigint not null,
  vehicle_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null,
  time_zone text not null,
  week_start date not null,
  chunk_count integer not null,
  device_model text not null,
  device_os text not null,
  analysis_status text not null default 'analysing',
  excluded_reason text,
  status text not null generated always as (
    case when excluded_reason is null then analysis_status else 'excluded' end
  ) stored,
  analysis_version integer,
  distance_km double precision not null,
  duration_min double precision not null,
  safety_score double precision,
  distraction_score double precision,
  is_night boolean not null default false,
  is_weekend boolean not null default false,
  weather text not null default 'unknown',
  traffic text not null default 'unknown',
  midpoint_at timestamptz,
  midpoint_lat double precision,
  midpoint_lon double precision,
  details jsonb,
  events jsonb not null default '[]',
  route_polyline text not null default '',
  primary key (user_id, id)
);
create index on trips (user_id, revision);
create index on trips (user_id, start_at);
create index on trips (user_id, week_start);

create table trip_chunks (
  user_id uuid not null references users on delete cascade,
  trip_id uuid not null,
  seq integer not null,
  received_at timestamptz not null,
  packed bytea not null,
  primary key (user_id, trip_id, seq)
);
-- The bytes are gzipped already, so PostgreSQL need not try to compress them.
alter table trip_chunks alter packed set storage external;

create table deleted_trips (
  user_id uuid not null references users on delete cascade,
  trip_id uuid not null,
  revision bigint not null,
  primary key (user_id, trip_id)
);

-- False if the trip was deleted. It is a function so that a chunk takes one round trip.
create function store_chunk(driver uuid, trip uuid, number integer, at timestamptz, bytes bytea)
returns boolean language plpgsql as $$
begin
  insert into trip_chunks (user_id, trip_id, seq, received_at, packed)
  values (driver, trip, number, at, bytes)
  on conflict (user_id, trip_id, seq) do update set packed = excluded.packed;

  -- Checked last: the insert's foreign key waits for a deletion that holds the user's lock.
  if not exists (select from deleted_trips where user_id = driver and trip_id = trip) then
    return true;
  end if;
  delete from trip_chunks where user_id = driver and trip_id = trip;
  return false;
end $$;
