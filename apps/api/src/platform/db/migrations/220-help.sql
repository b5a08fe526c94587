create table help_requests (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  first_week date not null,
  asked_at timestamptz not null,
  stopped_at timestamptz
);
create index on help_requests (user_id);
create unique index on help_requests (user_id) where stopped_at is null;
