alter table companies add route_retention_months integer not null default 12
  check (route_retention_months between 1 and 120);

-- Without it, each night would reread every trip whose places were erased long ago.
create index trips_with_places on trips (user_id, start_at)
  where route_polyline <> '' or midpoint_lat is not null or events @? '$[*].lat ? (@ != null)';
