create table disputes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  trip_id uuid not null,
  event_id uuid not null,
  event jsonb not null,
  reason text not null,
  status text not null default 'waiting' check (status in ('waiting', 'accepted', 'declined')),
  created_at timestamptz not null,
  decided_at timestamptz,
  decided_by uuid references users on delete set null,
  unique (user_id, trip_id, event_id),
  foreign key (user_id, trip_id) references trips on delete cascade
);
create index on disputes (user_id) where status = 'waiting';
create index on disputes (decided_by);
