alter table deleted_trips add waiting_extent jsonb;
create index on deleted_trips (user_id) where waiting_extent is not null;
