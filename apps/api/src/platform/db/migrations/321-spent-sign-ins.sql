-- The table holds a week of each phone's hourly tokens, of which few are due to be dropped.
create index on oauth_records (expires_at);
create index on oauth_records (kind, coalesce(consumed_at, created_at));
