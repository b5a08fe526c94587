alter table help_requests
  add tip_id uuid,
  add focus text,
  add context text;

create table help_notes (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references help_requests on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  created_at timestamptz not null
);
create index on help_notes (request_id, created_at);
create index on help_notes (author_id);

create table shared_weeks (
  user_id uuid not null references users on delete cascade,
  week_start date not null,
  safety_score double precision,
  distraction_score double precision,
  smooth_share double precision,
  events_per100_km double precision,
  primary key (user_id, week_start)
);
