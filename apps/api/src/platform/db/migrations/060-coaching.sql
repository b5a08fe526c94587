create table coaching_tips (
  user_id uuid not null references users on delete cascade,
  id uuid not null default gen_random_uuid(),
  week_start date not null,
  focus text,
  context text,
  review jsonb not null,
  general_advice smallint,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (user_id, id),
  unique (user_id, week_start)
);
