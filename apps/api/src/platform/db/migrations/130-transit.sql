alter table trips
  add transit_reason text,
  add is_driving_confirmed boolean not null default false;
