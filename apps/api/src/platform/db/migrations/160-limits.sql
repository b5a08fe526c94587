-- When all of the user's quota will have come back. Spending moves it later.
alter table users add quota_restored_at timestamptz not null default now();

-- False if too little is left. The cost is the time that these bytes take to come back.
create function spend_quota(driver uuid, cost interval, period interval)
returns boolean language plpgsql as $$
begin
  update users set quota_restored_at = greatest(quota_restored_at, now()) + cost
  where id = driver and quota_restored_at + cost <= now() + period;
  return found;
end $$;

-- Null for the chunks that are stored already, which the worker measures as it opens them.
alter table trip_chunks add size jsonb;

-- It is a function so that a chunk takes one round trip.
drop function store_chunk;
create function store_chunk(
  driver uuid, trip uuid, number integer, at timestamptz, bytes bytea, measured jsonb,
  cost interval, period interval
) returns text language plpgsql set lock_timeout = '5s' as $$
declare
  is_same boolean;
  final_count integer;
begin
  -- The user's lock comes first, so that an end or a deletion under way is seen below.
  perform from users where id = driver for no key update;
  if not found then return 'account_deleted'; end if;

  perform from deleted_trips where user_id = driver and trip_id = trip;
  if found then return 'trip_deleted'; end if;

  select packed = bytes into is_same from trip_chunks
  where user_id = driver and trip_id = trip and seq = number;
  if is_same then return 'accepted'; end if;

  select chunk_count into final_count from trips where user_id = driver and id = trip;
  if found then
    -- Retention has dropped this chunk, so a repeat cannot be compared, and is not stored again.
    if is_same is null and number < final_count then return 'accepted'; end if;
    return 'trip_ended';
  end if;

  if not spend_quota(driver, cost, period) then return 'quota_exceeded'; end if;

  insert into trip_chunks (user_id, trip_id, seq, received_at, packed, size)
  values (driver, trip, number, at, bytes, measured)
  on conflict (user_id, trip_id, seq) do update set packed = bytes, size = measured;
  return 'accepted';
end $$;

-- The lower priorities are now places in a driver's backlog, so a bulk rescore moves behind them.
select graphile_worker.reschedule_jobs(array_agg(id), priority => 10000)
from graphile_worker.jobs where task_identifier = 'score_trip' and priority = 10;
