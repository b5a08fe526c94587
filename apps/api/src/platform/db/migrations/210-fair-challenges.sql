drop view challenge_standings;

alter table challenges rename final_participants to participants;
alter table challenges
  add is_final boolean not null default false,
  add max_set_aside_share double precision,
  add team_ids uuid[],
  add revision integer not null default 1,
  add changes jsonb not null default '{}';
update challenges set is_final = true where participants is not null;
create index on challenges (company_id) where not is_final;

alter table challenge_entries rename final_rank to rank;
alter table challenge_entries
  add is_private boolean not null default false,
  add set_aside_share double precision not null default 0,
  add unmeasured_trips integer not null default 0,
  add unmeasured_km double precision not null default 0;

-- Entries that are not final show these figures without waiting for their driver's next trip.
update challenge_entries as entry set (set_aside_share, unmeasured_trips, unmeasured_km) = (
  select
    coalesce(sum(distance_km) filter (where status = 'excluded') / nullif(sum(distance_km), 0), 0),
    count(*) filter (where is_unmeasured),
    coalesce(sum(distance_km) filter (where is_unmeasured), 0)
  from trips, lateral (
    select status = 'scored' and (
      metric <> 'distraction' and safety_score is null
      or metric <> 'safety' and distraction_score is null
    ) as is_unmeasured
  ) as measure
  where user_id = entry.user_id and start_at >= starts_at and start_at < ends_at
    and (status = 'scored' or status = 'excluded' and not is_copy and found_transit is null)
)
from challenges where challenges.id = challenge_id and not is_final;

create view challenge_standings as
  select
    user_id, challenge_id, driver_number, score, distance_km, set_aside_share, qualified,
    rank as stored_rank,
    case when is_final then rank when qualified then rank() over best_first end as rank
  from challenge_entries join challenges on challenges.id = challenge_id
  where not is_private
    -- Until the results are final, someone who has left the company takes no place in them.
    and (is_final or user_id not in (select id from users where status = 'deactivated'))
  window best_first as (
    partition by challenge_id order by qualified desc, score desc, distance_km desc
  );

update challenges
set participants = (select count(*) from challenge_standings where challenge_id = challenges.id)
where not is_final;
alter table challenges alter participants set default 0, alter participants set not null;

create table prizes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  challenge_id uuid not null references challenges on delete cascade,
  claimed_at timestamptz not null,
  given_at timestamptz,
  unique (user_id, challenge_id)
);
create index on prizes (challenge_id);

create table held_trips (
  user_id uuid not null references users on delete cascade,
  trip_id uuid not null,
  challenge_id uuid references challenges on delete cascade,
  standing text not null check (standing in ('counts', 'set_aside', 'ignored')),
  start_at timestamptz not null,
  received_at timestamptz not null,
  distance_km double precision not null,
  safety_score double precision,
  distraction_score double precision,
  smooth_km double precision not null default 0,
  measured_km double precision not null default 0,
  unique nulls not distinct (user_id, trip_id, challenge_id)
);
