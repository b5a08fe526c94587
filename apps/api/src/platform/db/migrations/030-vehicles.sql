create table vehicles (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  name text not null,
  type text not null,
  fuel text not null,
  plate text,
  is_default boolean not null,
  created_at timestamptz not null default clock_timestamp(),
  deleted_at timestamptz,
  primary key (user_id, id)
);
create unique index on vehicles (user_id) where is_default;
