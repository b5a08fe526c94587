import type { AdviceBook } from './TipWords.ts';

export const enAdvice: AdviceBook = {
  general: {
    three_second_gap:
      'When the vehicle ahead passes a sign, count to three before you pass it too. That gap turns most hard stops into a lift off the pedal.',
    look_far_ahead:
      'Look past the vehicle in front, to the third or fourth ahead. When its brake lights come on, ease off straight away.',
    stale_green_light:
      'Treat a light that has been green for a while as about to change. Ease off as you approach, so that amber is no surprise.',
    full_cup: {
      km: 'Pull away as if a full cup stood on the dashboard. Take a slow count of five to reach 25 km/h.',
      miles:
        'Pull away as if a full cup stood on the dashboard. Take a slow count of five to reach 15 mph.',
    },
    wait_for_gap:
      'At junctions, wait for a gap that you can join at an easy pace. If it needs full throttle, let it go and take the next.',
    next_reason_to_slow:
      'Before you speed up, look for the next reason to slow down. If you can see one, build only the speed that rolls you up to it.',
    brake_before_bend:
      'Finish braking while the wheels are still straight, and speed up only once you can see the way out of the bend.',
    slower_roundabouts: {
      km: 'Enter every roundabout 5 km/h slower than usual this week. Sideways force falls with the square of speed, so a little makes a large difference.',
      miles:
        'Enter every roundabout 3 mph slower than usual this week. Sideways force falls with the square of speed, so a little makes a large difference.',
    },
    look_through_bend:
      'Look through the bend to where you want to go, and steer once, smoothly. If you have to add steering halfway, go in slower next time.',
    check_at_signs:
      'Check your speed at every limit sign, and be down to the new limit as you pass it, not after.',
    set_limiter:
      'Set the speed limiter or cruise control as soon as you reach an open road. Speed creeps up when nothing is in the way.',
    leave_earlier: {
      km: 'Leave five minutes earlier for your tightest appointment. Driving 10 km at 90 km/h instead of 80 saves less than a minute.',
      miles:
        'Leave five minutes earlier for your tightest appointment. Driving 5 miles at 55 mph instead of 50 saves less than a minute.',
    },
    set_up_first:
      'Set the route and the music before you move, then leave the phone alone and follow the spoken directions.',
    driving_mode:
      'Switch on the driving mode of your phone, so that messages wait in silence until you have parked.',
    out_of_reach: {
      km: 'Put the phone out of reach before you set off. At 50 km/h, a two-second glance is 28 metres driven blind.',
      miles:
        'Put the phone out of reach before you set off. At 30 mph, a two-second glance is 88 feet driven blind.',
    },
    voicemail:
      'Let calls go to voicemail and return them at your next stop. Few calls are so urgent that they cannot wait until you have parked.',
    ring_ahead:
      'Ring ahead with your arrival time before you set off, so that nobody needs to call you on the way.',
    automatic_reply:
      'Set an automatic reply that says you are driving and will call back. Regular callers soon learn to wait.',
    name_hazards:
      'To stay sharp, try naming each hazard aloud for five minutes of one drive this week. It keeps a familiar road from becoming a blur.',
    take_breaks:
      'Tiredness undoes good habits first. On long days, take a fifteen-minute break every two hours, before you feel the need.',
    check_tyres:
      'Smooth driving relies on good tyres. Take two minutes this week to check their pressure and tread.',
  },
  inContext: {
    braking: {
      day: 'By day more people cross, park and pull out. Near shops and schools, come off the accelerator early and cover the brake.',
      night:
        'After dark, hazards show later. Keep to a speed at which you could stop gently within the reach of your headlights.',
      weekday:
        'On your working routes, pick the junction where you most often stop hard, and start slowing for it one lamp post earlier.',
      weekend:
        'Weekend roads bring drivers who are looking for their turning. Drop back an extra second, so that their late decision is not yours.',
      clear:
        'A dry road tempts everyone to follow closely. Keep a three-second gap even when the grip feels perfect.',
      rain: 'A wet road can double your stopping distance. When the wipers go on, open the gap to at least four seconds.',
      snow: 'On snow, stopping can take ten times as far. Start slowing much earlier, and let the engine do most of it.',
      fog: 'In fog, do not hang on to the tail lights ahead. Drop back, and slow until you could stop within what you can see.',
      fluid:
        'After a free run, speed feels lower than it is. Check the speedometer as you near an exit or junction, and slow early.',
      dense:
        'In queues, leave room and roll at one slow, steady pace instead of closing up and stopping. Let the gap absorb the waves.',
    },
    acceleration: {
      night:
        'Empty streets invite a fast start, but people in dark clothes are hard to see. Cross each junction gently before you build speed.',
      weekday:
        'When the schedule is tight, count to five as you pull away. A fast start mostly buys a longer wait at the next light.',
      weekend:
        'Make your first start of the weekend a deliberately gentle one. It tends to set the pace for the rest of the drive.',
      rain: 'Wet paint and drain covers give little grip. Wait until the wheels are straight, then squeeze the pedal gradually.',
      snow: 'On snow, pull away with the lightest touch, in second gear or the winter mode if you have one. Spinning wheels cannot steer.',
      fog: 'In fog a clear patch can end without warning. Build speed slowly, and only as far as you can see to stop.',
      fluid:
        'On an open road, use the whole slip road or straight to build speed, at no more than half throttle.',
      dense:
        'When a queue moves off, let the gap open and follow gently. Traffic that surges usually stops again within moments.',
    },
    cornering: {
      night:
        'Headlights point straight while the road turns. After dark, slow for each bend as if it tightens just out of sight.',
      weekday: {
        km: 'Familiar corners get a little faster every week. Choose one on your usual round and take it 5 km/h slower each time.',
        miles:
          'Familiar corners get a little faster every week. Choose one on your usual round and take it 3 mph slower each time.',
      },
      weekend:
        'On roads that you drive less often, take each warning sign and chevron at its word, and slow before you turn in.',
      rain: 'Wet roundabouts are slippery with spilt fuel. Get down to a gentle speed before you enter, and hold it until you are straight.',
      snow: 'On snow, ask the tyres for one thing at a time: brake in a straight line, then steer, and only then accelerate.',
      fog: 'Fog hides how tight a bend is. Follow the line at the edge of the road, and slow before it starts to curve.',
      fluid:
        'With nobody ahead to slow you, choose your corner speed on purpose. Nothing in the vehicle should slide or lean.',
      dense:
        'In busy traffic, get into your lane early and turn only into gaps that you need not hurry for.',
    },
    speeding: {
      night:
        'In the dark there is less to judge speed by. Glance at the speedometer more often, or set the limiter for the drive home.',
      weekday:
        'If you are running late for a job, stop and tell them, then drive at the limit. Speeding wins back only a minute or two.',
      weekend:
        'Quiet weekend roads have more cyclists and walkers on them. Set the limiter as you leave town.',
      clear:
        'Good weather makes speed feel harmless, but you react no sooner. On bright, dry days, let the limiter hold the limit for you.',
      rain: {
        km: 'The limit is a maximum for a dry road. When the wipers go on, settle 10 km/h below it.',
        miles:
          'The limit is a maximum for a dry road. When the wipers go on, settle 5 mph below it.',
      },
      snow: 'In snow even the limit is far too fast. Choose a speed at which you could stop without braking firmly.',
      fog: 'Fog makes you feel slower than you are. Trust the speedometer, and stay slow enough to stop within what you can see.',
      fluid:
        'On a clear road speed creeps up unnoticed. Set the limiter or cruise control as soon as the traffic thins.',
      dense:
        'When a queue clears, do not try to win the time back. Check the limit as the road opens, and settle there.',
    },
    phone: {
      night:
        'A bright screen spoils your night vision well after you look up. Switch on Do Not Disturb before any drive after dark.',
      weekday:
        'Work can wait for the next stop. Tell the office that you answer only when parked, and take two minutes at each stop to do so.',
      weekend:
        'Settle your plans before you leave, and hand the phone to a passenger if you have one.',
      rain: 'In rain you need all the road ahead to stop. If someone must know that you are delayed, pull in somewhere safe first.',
      snow: 'Snow needs both hands and your whole mind. Check the roads and make your calls before you set off.',
      fog: 'In fog a stopped vehicle appears with seconds to spare. Silence the phone until you have parked.',
      fluid: {
        km: 'An easy road makes the phone tempting, but at 90 km/h you cover 25 metres a second. Start something to listen to before you leave.',
        miles:
          'An easy road makes the phone tempting, but at 60 mph you cover 88 feet a second. Start something to listen to before you leave.',
      },
      dense:
        'A slow queue feels like a safe moment for the phone, and it is where many rear-end knocks happen. Leave it until you have parked.',
    },
  },
};
