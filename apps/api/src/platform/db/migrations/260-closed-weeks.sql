create table closed_weeks (
  company_id uuid not null references companies on delete cascade,
  team_id uuid references teams on delete cascade,
  week_start date not null,
  sums jsonb not null,
  -- Comparing teams reads these alone.
  safety jsonb generated always as (sums #> '{all,safety}') stored,
  distraction jsonb generated always as (sums #> '{all,distraction}') stored,
  smooth jsonb generated always as (sums #> '{all,smooth}') stored
);
create unique index on closed_weeks (company_id, week_start) where team_id is null;
create unique index on closed_weeks (team_id, week_start);

create table pooled_weeks (
  user_id uuid not null references users on delete cascade,
  week_start date not null,
  last_trip_at timestamptz,
  primary key (user_id, week_start)
);

create table withdrawn_entries (
  user_id uuid not null references users on delete cascade,
  challenge_id uuid not null references challenges on delete cascade,
  withdrawn_at timestamptz not null,
  primary key (user_id, challenge_id)
);
create index on withdrawn_entries (challenge_id);

create table first_release_weeks (
  company_id uuid not null references companies on delete cascade,
  week_start date not null,
  primary key (company_id, week_start)
);
insert into first_release_weeks
  select distinct company_id, week_start from driver_weeks where week_start + 6 <= current_date;

-- It held only sums of trips, for the first release's fleet averages.
drop table driver_weeks;
