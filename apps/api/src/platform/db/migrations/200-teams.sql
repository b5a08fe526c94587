create table teams (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null
);
create unique index on teams (company_id, lower(name));

alter table users
  add team_id uuid references teams on delete set null,
  add managed_team_ids uuid[];
create index on users (team_id);
