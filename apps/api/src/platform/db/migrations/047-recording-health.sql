create table recording_health (
  user_id uuid primary key references users on delete cascade,
  is_healthy boolean not null,
  reported_at timestamptz not null
);
