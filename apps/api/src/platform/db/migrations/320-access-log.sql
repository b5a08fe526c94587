alter table users add log_key uuid not null default gen_random_uuid();
alter table erased_users add by_self boolean not null default false;

-- An erasure and an export look for one address in the whole audit log.
create index on audit_entries (subject);
create index on audit_entries (actor);
