-- Each figure is kept under the name of its kind, so that a new kind shifts none.
alter table driver_weeks
  alter events_by_type type jsonb using jsonb_build_object(
    'harsh_brake', events_by_type[1],
    'harsh_accel', events_by_type[2],
    'harsh_turn', events_by_type[3],
    'speeding', events_by_type[4],
    'phone_handling', events_by_type[5],
    'call', events_by_type[6]
  ),
  alter events_by_context type jsonb using jsonb_build_object(
    'day', events_by_context[1],
    'night', events_by_context[2],
    'weekday', events_by_context[3],
    'weekend', events_by_context[4],
    'clear', events_by_context[5],
    'rain', events_by_context[6],
    'snow', events_by_context[7],
    'fog', events_by_context[8],
    'fluid', events_by_context[9],
    'dense', events_by_context[10]
  ),
  alter driving_min_by_context type jsonb using jsonb_build_object(
    'day', driving_min_by_context[1],
    'night', driving_min_by_context[2],
    'weekday', driving_min_by_context[3],
    'weekend', driving_min_by_context[4],
    'clear', driving_min_by_context[5],
    'rain', driving_min_by_context[6],
    'snow', driving_min_by_context[7],
    'fog', driving_min_by_context[8],
    'fluid', driving_min_by_context[9],
    'dense', driving_min_by_context[10]
  );
