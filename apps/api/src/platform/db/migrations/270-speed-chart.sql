alter table trips add speed_chart jsonb;
