create table oauth_records (
  id_hash text primary key,
  kind text not null,
  -- Not jsonb, which refuses some characters that a caller may put in "state".
  payload json not null,
  user_id uuid references users on delete cascade,
  grant_id text,
  rotations integer,
  created_at timestamptz not null default now(),
  consumed_at timestamptz,
  expires_at timestamptz not null
);
create index on oauth_records (user_id);
create index on oauth_records (grant_id, rotations);

create table erased_refresh_tokens (
  id_hash text primary key,
  erased_user uuid not null references erased_users on delete cascade
);

create table sign_in_codes (
  attempt_hash text primary key,
  email text not null,
  code_hash text not null,
  tries integer not null,
  used boolean not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key_hash text primary key,
  hits integer not null,
  resets_at timestamptz not null
);
