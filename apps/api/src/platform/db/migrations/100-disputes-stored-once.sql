-- A dispute's reason and status stand in `disputes` alone.
update trips set events = (
  select jsonb_agg(event - 'dispute' order by place)
  from jsonb_array_elements(events) with ordinality as listed (event, place)
)
where events <> '[]';
