alter table users add recent_edit_ids uuid[] not null default '{}';
