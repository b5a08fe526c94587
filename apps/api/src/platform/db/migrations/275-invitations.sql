alter table companies add language text not null default 'en';
alter table users add language text;

alter table invitations
  add invited_by uuid references administrators on delete set null,
  add is_reminder boolean not null default false;
