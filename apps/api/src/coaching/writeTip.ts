import {
  FOCUS_OF_EVENT,
  type CoachingTip,
  type DrivingReview,
  type EventRate,
  type EventType,
  type TripContext,
  type Weakness,
} from '@fleet/domain';
import { ADVICE_FOR_CLEAN_DRIVING, ADVICE_IN_CONTEXT, GENERAL_ADVICE } from './advice.ts';

const EVENT_NAMES: Record<EventType, { one: string; many: string }> = {
  harsh_brake: { one: 'harsh brake', many: 'harsh brakes' },
  harsh_accel: { one: 'harsh acceleration', many: 'harsh accelerations' },
  harsh_turn: { one: 'harsh turn', many: 'harsh turns' },
  speeding: { one: 'spell of speeding', many: 'spells of speeding' },
  phone_handling: { one: 'spell of phone use', many: 'spells of phone use' },
  call: { one: 'call on the move', many: 'calls on the move' },
};

const CONTEXT_PHRASES: Record<TripContext, string> = {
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
};

/** `earlierTexts` are the driver's past tips, newest first. */
export function writeTip(
  { trips, distanceKm, weakness }: DrivingReview,
  earlierTexts: string[],
): Pick<CoachingTip, 'focus' | 'context' | 'text'> {
  if (!weakness) {
    const praise = `In the last four weeks you drove ${Math.round(distanceKm)} km over ${trips} trips, and not one event was recorded. Well done.`;
    const advice = freshest(ADVICE_FOR_CLEAN_DRIVING, earlierTexts);
    return { focus: null, context: null, text: `${praise}\n\n${advice}` };
  }
  return {
    focus: FOCUS_OF_EVENT[weakness.eventType],
    context: weakness.worstContext?.context ?? null,
    text: `${describe(weakness, distanceKm)}\n\n${freshest(adviceFor(weakness), earlierTexts)}`,
  };
}

function describe(
  { eventType, overall, worstContext, improvement }: Weakness,
  distanceKm: number,
): string {
  const name = EVENT_NAMES[eventType][overall.events === 1 ? 'one' : 'many'];
  const sentences = [
    `In the last four weeks you had ${overall.events} ${name} in ${Math.round(distanceKm)} km, or ${perDistance(overall)}.`,
  ];
  if (worstContext) {
    const phrase = CONTEXT_PHRASES[worstContext.context];
    sentences.push(`The rate was highest ${phrase}: ${perDistance(worstContext)}.`);
  }
  if (improvement) {
    const lately =
      improvement.events === 0 ? 'you had none' : `it fell to ${perDistance(improvement)}`;
    sentences.push(`In the last seven days ${lately}, so you are on the right road.`);
  }
  return sentences.join(' ');
}

function perDistance({ per100Km }: EventRate): string {
  return `${per100Km < 0.1 ? 'under 0.1' : per100Km.toFixed(1)} per 100 km`;
}

/** The most specific first. */
function adviceFor({ eventType, worstContext }: Weakness): string[] {
  const inContext =
    worstContext && ADVICE_IN_CONTEXT[FOCUS_OF_EVENT[eventType]][worstContext.context];
  return inContext ? [inContext, ...GENERAL_ADVICE[eventType]] : GENERAL_ADVICE[eventType];
}

/** The first advice that the driver has not had, or else the one that they had longest ago. */
function freshest(choices: string[], earlierTexts: string[]): string {
  const ages = choices.map((advice) => {
    const age = earlierTexts.findIndex((text) => text.endsWith(advice));
    return age === -1 ? Infinity : age;
  });
  return choices[ages.indexOf(Math.max(...ages))];
}
