-- The stops of a delivery round, and the legs that a phone slept through.
alter table trips add unmeasured jsonb;
