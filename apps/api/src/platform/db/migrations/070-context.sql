create table road_regions (
  id integer primary key generated always as identity,
  name text not null unique,
  format_version integer not null
);

create table road_tiles (
  region_id integer not null references road_regions on delete cascade,
  tile integer not null,
  pieces bytea not null,
  primary key (region_id, tile)
);

create table weather_stations (
  id text primary key,
  lat double precision not null,
  lon double precision not null
);
create index on weather_stations (lat);

create table weather_observations (
  station_id text not null references weather_stations,
  observed_at timestamptz not null,
  weather text not null check (weather in ('clear', 'rain', 'snow', 'fog')),
  primary key (station_id, observed_at)
);
create index on weather_observations (observed_at);
create index on trips (midpoint_at) where weather = 'unknown';

create table loaded_data_files (
  name text primary key,
  fingerprint text not null
);
