-- The senders of earlier disputes were told that only managers would see them.
alter table disputes
  add may_go_to_administrators boolean not null default false,
  add announced_to text;

create index active_managers on users (company_id, display_name)
  where role = 'manager' and status = 'active';
