-- Of the stations that are near enough and reported in time it takes the nearest, and of that
-- station's reports the nearest in time. It is a function so that a connection plans it once:
-- planning takes longer than running it.
create function nearest_weather(
  at timestamptz, at_lat float8, at_lon float8, within_degrees float8, within_time interval
) returns text language plpgsql stable as $$
begin
  return (
    select observation.weather
    from weather_stations station
    cross join lateral (
      select least(abs(lon - at_lon), 360 - abs(lon - at_lon)) * cosd(at_lat) as degrees
    ) east
    cross join lateral (select sqrt((lat - at_lat) ^ 2 + east.degrees ^ 2) as degrees) away
    cross join lateral (
      select weather from weather_observations
      where station_id = station.id and observed_at between at - within_time and at + within_time
      order by abs(extract(epoch from observed_at - at)), observed_at
      limit 1
    ) observation
    where lat between at_lat - within_degrees and at_lat + within_degrees
      and away.degrees <= within_degrees
    order by away.degrees, station.id
    limit 1
  );
end $$;
