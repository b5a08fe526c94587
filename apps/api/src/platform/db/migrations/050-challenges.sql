create table challenges (
  id uuid primary key,
  company_id uuid not null references companies,
  created_by uuid references users on delete set null,
  title text not null,
  metric text not null,
  start_date date not null,
  end_date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  min_distance_km double precision not null,
  reward_text text not null,
  state text not null check (state in ('draft', 'published', 'cancelled')),
  number_seed uuid not null default gen_random_uuid(),
  final_participants integer
);
create index on challenges (company_id, ends_at);

create table challenge_entries (
  user_id uuid not null references users on delete cascade,
  challenge_id uuid not null references challenges on delete cascade,
  driver_number bigint not null,
  score double precision,
  distance_km double precision not null default 0,
  qualified boolean not null default false,
  final_rank integer,
  primary key (user_id, challenge_id),
  unique (challenge_id, driver_number)
);
create index on challenge_entries (challenge_id, qualified desc, score desc, distance_km desc);

create view challenge_standings as
  select
    user_id, challenge_id, driver_number, score, distance_km, qualified,
    case when qualified then coalesce(final_rank, rank() over best_first) end as rank
  from challenge_entries
  -- Until the results are frozen, someone who has left the company takes no place in them.
  where not exists (
    select from users, challenges
    where users.id = user_id and users.status = 'deactivated'
      and challenges.id = challenge_id and final_participants is null
  )
  window best_first as (
    partition by challenge_id order by qualified desc, score desc, distance_km desc
  );
