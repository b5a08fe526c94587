alter table road_regions add column limit_rules text not null default '';
alter table loaded_data_files add column region_id integer references road_regions on delete set null;
-- Drops the tile format's version from before each hash.
update loaded_data_files set fingerprint = split_part(fingerprint, ':', 2);
