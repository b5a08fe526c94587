alter table trips add received_at timestamptz not null default now();
alter table deleted_drives add received_at timestamptz not null default now();

-- Chunks bear the server's time. Without them the phone's is believed if it is possible: after the
-- account was made, and before the trip's last change, whose revision is the server's time.
update trips set received_at = coalesce(
  (select max(received_at) from trip_chunks where user_id = trips.user_id and trip_id = trips.id),
  least(case when end_at >= users.created_at then end_at end, to_timestamp(revision / 1000.0))
)
from users where users.id = trips.user_id;

update deleted_drives set received_at = to_timestamp(revision / 1000.0)
from deleted_trips as deleted
where deleted.user_id = deleted_drives.user_id and deleted.trip_id = deleted_drives.trip_id;

-- `unmeasured` holds the parking place, even in a trip whose analysis failed and so left no route.
drop index trips_with_places;
create index trips_with_places on trips (user_id, received_at)
  where route_polyline <> '' or midpoint_lat is not null or unmeasured is not null
    or events @? '$[*].lat ? (@ != null)' or waypoints @? '$[*].place';
