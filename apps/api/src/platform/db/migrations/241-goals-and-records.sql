alter table coaching_tips add goal jsonb;
alter table trips add has_trips_behind boolean not null default false;

create table personal_records (
  user_id uuid not null references users on delete cascade,
  week_start date not null,
  records jsonb not null,
  primary key (user_id, week_start)
);

select graphile_worker.add_job('count_records', json_build_object('userId', id), priority => 100)
from users
where exists (select from trips where user_id = users.id);
