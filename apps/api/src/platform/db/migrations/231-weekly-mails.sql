create table weekly_mails (
  user_id uuid primary key references users on delete cascade,
  is_on boolean not null,
  locale text not null,
  stop_token uuid not null unique default gen_random_uuid(),
  mailed_week date,
  tried_at timestamptz
);
