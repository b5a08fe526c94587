alter table users
  add new_email text,
  add new_email_token uuid unique,
  add new_email_mail_due_at timestamptz;
create index on users (new_email_mail_due_at) where new_email_mail_due_at is not null;
