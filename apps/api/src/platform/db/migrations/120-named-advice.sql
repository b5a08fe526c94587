-- A tip names its general advice, so that new advice changes no earlier tip.
alter table coaching_tips alter general_advice type text using (
  case coalesce(review #>> '{weakness,eventType}', 'clean')
    when 'harsh_brake' then array['three_second_gap', 'look_far_ahead', 'stale_green_light']
    when 'harsh_accel' then array['full_cup', 'wait_for_gap', 'next_reason_to_slow']
    when 'harsh_turn' then array['brake_before_bend', 'slower_roundabouts', 'look_through_bend']
    when 'speeding' then array['check_at_signs', 'set_limiter', 'leave_earlier']
    when 'phone_handling' then array['set_up_first', 'driving_mode', 'out_of_reach']
    when 'call' then array['voicemail', 'ring_ahead', 'automatic_reply']
    when 'clean' then array['name_hazards', 'take_breaks', 'check_tyres']
  end
)[general_advice + 1];
