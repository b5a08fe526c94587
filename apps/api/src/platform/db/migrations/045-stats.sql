create table driver_weeks (
  user_id uuid not null references users on delete cascade,
  week_start date not null,
  company_id uuid not null,
  safety_score double precision,
  safety_km double precision not null,
  distraction_score double precision,
  distraction_km double precision not null,
  driving_min double precision not null,
  events_by_type integer[] not null,
  events_by_context integer[] not null,
  driving_min_by_context real[] not null,
  primary key (user_id, week_start)
);
create index on driver_weeks (company_id, week_start);
