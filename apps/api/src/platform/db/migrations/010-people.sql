create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  status text not null default 'active' check (status in ('active', 'suspended')),
  time_zone text not null,
  distraction_rule text not null default 'any_use'
    check (distraction_rule in ('any_use', 'hands_only')),
  speeding_rule text not null default 'scored' check (speeding_rule in ('scored', 'off')),
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  email text not null unique,
  display_name text not null,
  alias text,
  role text not null check (role in ('driver', 'manager')),
  status text not null default 'active' check (status in ('active', 'deactivated')),
  leaderboard_opt_out boolean not null default false,
  auto_detect boolean not null default true,
  working_hours jsonb,
  notifications_on boolean not null default true,
  units text not null default 'automatic' check (units in ('automatic', 'km', 'miles')),
  onboarded_at timestamptz,
  trip_revision bigint not null default 0,
  created_at timestamptz not null default now()
);
create index on users (company_id);
create index on users (id) where status = 'deactivated';

create table erased_users (
  id uuid primary key,
  erased_at timestamptz not null
);
