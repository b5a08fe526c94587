create table sent_forms (
  session_hash text primary key,
  form_hash text not null,
  location text,
  notice text,
  expires_at timestamptz not null
);

create table notices (
  ticket uuid primary key default gen_random_uuid(),
  session_hash text not null,
  text text not null,
  expires_at timestamptz not null
);
