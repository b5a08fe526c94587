alter table users add role_generation integer not null default 0;
