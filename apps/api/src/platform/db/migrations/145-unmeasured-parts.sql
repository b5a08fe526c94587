-- The stops of a delivery round, and the legs that a phone slept through.
alter table trips add unmeasured jsonb;

-- A leg holds the parking place, even in a trip whose analysis failed and so left no route.
drop index trips_with_places;
create index trips_with_places on trips (user_id, start_at)
  where route_polyline <> '' or midpoint_lat is not null or unmeasured is not null
    or events @? '$[*].lat ? (@ != null)';
