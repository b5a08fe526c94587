create table administrators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  company_id uuid references companies on delete cascade
);

create table office_sessions (
  id_hash text primary key,
  administrator_id uuid not null references administrators on delete cascade,
  expires_at timestamptz not null
);

create table invitations (
  user_id uuid primary key references users on delete cascade,
  state text not null check (state in ('sending', 'sent', 'refused')),
  requested_at timestamptz not null,
  due_at timestamptz
);
create index on invitations (due_at) where due_at is not null;

create table audit_entries (
  id bigint primary key generated always as identity,
  at timestamptz not null default now(),
  company_id uuid references companies on delete cascade,
  actor text,
  action text not null,
  subject text,
  detail text
);
create index on audit_entries (company_id, id);

create function without_case_or_accents(text) returns text immutable parallel safe
  return lower(regexp_replace(normalize($1, nfd), '[\u0300-\u036f]', '', 'g'));

alter table users add column search_text text collate "C"
  generated always as (without_case_or_accents(display_name || ' ' || email)) stored;
create index on users (company_id, search_text);
