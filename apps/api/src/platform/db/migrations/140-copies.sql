alter table trips
  add first_revision bigint not null default 0,
  add choice text,
  add choice_revision bigint not null default 0,
  add is_copy boolean not null default false,
  add left_to_copies jsonb not null default '[]',
  add waypoints jsonb not null default '[]';

create table deleted_drives (
  user_id uuid not null references users on delete cascade,
  trip_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  odometer jsonb not null,
  unrelated_trip_ids uuid[] not null,
  primary key (user_id, trip_id)
);

create temporary table overlapping on commit drop as
select trips.user_id, trips.id, other.excluded_reason as others_reason
from trips join trips as other
  on other.user_id = trips.user_id and other.id <> trips.id
  and other.start_at >= trips.start_at - interval '6 hours'
  and other.start_at < trips.end_at and other.end_at > trips.start_at;

update trips set is_copy = true where excluded_reason = 'duplicate';
update trips set choice = excluded_reason, choice_revision = revision
where excluded_reason <> 'duplicate';
-- A trip that counts in place of a duplicate may do so because its driver chose it.
update trips set choice = 'driving'
where excluded_reason is null
  and (user_id, id) in (select user_id, id from overlapping where others_reason = 'duplicate');

-- A scoring settles the trip's drive, even where its chunks are gone.
select graphile_worker.add_job(
  'score_trip',
  json_build_object('userId', user_id, 'tripId', id),
  job_key => concat('score_trip:', user_id, ':', id),
  priority => 10
)
from trips
where analysis_status <> 'analysing'
  and (is_copy or (user_id, id) in (select user_id, id from overlapping));
