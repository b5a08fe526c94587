alter table users add employee_number text;

alter table trips
  add purpose text check (purpose in ('business', 'private')),
  add purpose_revision bigint not null default 0,
  add note text,
  add note_revision bigint not null default 0;

create table mileage_claims (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  month text not null,
  number integer not null,
  submitted_at timestamptz not null,
  lines jsonb not null,
  primary key (user_id, month, number)
);

-- A stored trip is business if it began in the hours that its driver has now. Any other was recorded
-- under other hours, perhaps at work too, and is left for its driver to sort. So is one in a zone
-- that PostgreSQL does not know.
with zones as materialized (select distinct lower(name) as name from pg_timezone_names)
update trips set purpose = (
  select case
    when working_hours -> 'days' @> to_jsonb(extract(isodow from shift_clock)::integer)
      and extract(epoch from shift_clock::time) / 60 < (end_minute - start_minute + 1439) % 1440 + 1
    then 'business' end
  from jsonb_to_record(working_hours) as given ("startMinute" integer, "endMinute" integer),
    lateral (
      select "startMinute" as start_minute, "endMinute" as end_minute,
        -- A clock that shows midnight as the shift starts.
        (start_at at time zone time_zone) - make_interval(mins => "startMinute") as shift_clock
    ) as shift
)
from users, zones
where users.id = trips.user_id and working_hours is not null and zones.name = lower(time_zone);
