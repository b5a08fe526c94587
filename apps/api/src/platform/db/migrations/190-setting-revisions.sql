alter table users add setting_revisions jsonb not null default '{}';
