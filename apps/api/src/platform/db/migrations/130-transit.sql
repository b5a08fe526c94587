alter table trips
  add transit_reason text,
  add found_transit text;
