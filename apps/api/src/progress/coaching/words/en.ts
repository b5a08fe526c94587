import { enAdvice } from './enAdvice.ts';
import type { TipWords } from './TipWords.ts';

export const en: TipWords = {
  units: { km: 'km', miles: 'miles' },
  events: {
    harsh_brake: { one: 'harsh brake', many: 'harsh brakes' },
    harsh_accel: { one: 'harsh acceleration', many: 'harsh accelerations' },
    harsh_turn: { one: 'harsh turn', many: 'harsh turns' },
    speeding: { one: 'spell of speeding', many: 'spells of speeding' },
    phone_handling: { one: 'spell of phone use', many: 'spells of phone use' },
    call: { one: 'call on the move', many: 'calls on the move' },
  },
  contexts: {
    day: 'in daylight',
    night: 'at night',
    weekday: 'on weekdays',
    weekend: 'at weekends',
    clear: 'in clear weather',
    rain: 'in the rain',
    snow: 'in snow',
    fog: 'in fog',
    fluid: 'in light traffic',
    dense: 'in dense traffic',
  },
  under: (figure) => `under ${figure}`,
  rate: (figure, distance) => `${figure} per ${distance}`,
  praise: (distance, trips) =>
    `In the last four weeks you drove ${distance} over ${trips} trips, and not one event was recorded. Well done.`,
  overall: (events, distance, rate) =>
    `In the last four weeks you had ${events} in ${distance}, or ${rate}.`,
  worstContext: (context, rate) => `The rate was highest ${context}: ${rate}.`,
  fewerLately: (rate) => `In the last seven days it fell to ${rate}, so you are on the right road.`,
  noneLately: 'In the last seven days you had none, so you are on the right road.',
  advice: enAdvice,
};
