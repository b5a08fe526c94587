alter table users add column sign_in_generation integer not null default 0;
alter table oauth_records add column is_ended boolean not null default false;

-- Earlier deactivations ended no sign-in.
with deactivated as (
  update users set sign_in_generation = 1
  from (
    select subject, max(at) as at from audit_entries
    where action = 'person_deactivated' group by subject
  ) as latest
  where email = subject
  returning id, at
)
update oauth_records set is_ended = true
from deactivated
where kind = 'Grant' and user_id = deactivated.id and created_at < deactivated.at;
