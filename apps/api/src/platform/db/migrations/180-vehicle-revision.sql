alter table trips add vehicle_revision bigint not null default 0;
