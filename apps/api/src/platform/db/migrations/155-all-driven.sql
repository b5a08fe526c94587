alter table trips add is_all_driven boolean not null default false;
