import {
  PHONE_EVENT_TYPES,
  phoneIntensity,
  type Period,
  type ScreenState,
  type TrackPoint,
} from '@fleet/domain';
import { stepAt, STEPS_PER_SECOND, timeOfStep } from '../signals/signal.ts';
import {
  countSteps,
  joinSpans,
  spanOfStep,
  spansWithin,
  totalSteps,
  type Span,
} from '../signals/spans.ts';
import type { FoundEvent } from './foundEvent.ts';
import type { PhoneEventType, PhoneRule } from './phoneRules.ts';
import { sureSpeedKmh } from './sureSpeed.ts';

const MOVING_KMH = 10;

interface PhoneFindings {
  events: FoundEvent[];
  /** The types of use that the rule could not judge, at some time on the move. */
  unjudged: PhoneEventType[];
}

/**
 * One event for each unbroken spell of use, however many red lights it spans. Only its time on the
 * move counts. Takes the states of the period, in time order.
 */
export function phoneEvents(
  screen: ScreenState[],
  parts: TrackPoint[][],
  period: Period,
  rule: PhoneRule,
): PhoneFindings {
  const states = statesInUse(screen, period);
  if (states.length === 0) return { events: [], unjudged: [] };

  const speedKmh = sureSpeedKmh(parts, period);
  const isMoving = (step: number): boolean => speedKmh[step] > MOVING_KMH;
  const spansJudged = (type: PhoneEventType, verdict: boolean | null): Span[] =>
    states.flatMap((state) => spansWithin(state, (step) => rule[type](state, step) === verdict));

  const events = PHONE_EVENT_TYPES.flatMap((type) => {
    const unlocks = new Set(type === 'phone_handling' ? unlockSteps(screen, period) : []);
    return joinSpans([...Array.from(unlocks, spanOfStep), ...spansJudged(type, true)], 0)
      .map((spell) => spansWithin(spell, isMoving))
      .filter((spans) => spans.length > 0)
      .map((spans) => describe(type, spans, unlocks, period));
  });
  const unjudged = PHONE_EVENT_TYPES.filter((type) =>
    spansJudged(type, null).some((span) => spansWithin(span, isMoving).length > 0),
  );
  return { events, unjudged };
}

function statesInUse(screen: ScreenState[], period: Period): (ScreenState & Span)[] {
  return screen
    .map((state, index) => ({
      ...state,
      start: stepAt(period, state.t),
      end: stepAt(period, screen[index + 1]?.t ?? period.endAt),
    }))
    .filter(({ unlocked, inCall }) => unlocked || inCall);
}

function unlockSteps(screen: ScreenState[], period: Period): number[] {
  return screen
    .filter(({ unlocked }, index) => unlocked === true && screen[index - 1]?.unlocked === false)
    .map(({ t }) => stepAt(period, t));
}

function describe(
  type: PhoneEventType,
  spans: Span[],
  unlocks: Set<number>,
  period: Period,
): FoundEvent {
  const isUnlock = (step: number): boolean => unlocks.has(step);
  const durationSec = totalSteps(spans) / STEPS_PER_SECOND;
  return {
    type,
    t: timeOfStep(period, spans[0].start),
    durationSec,
    intensity: phoneIntensity(durationSec),
    phoneUse: {
      unlocks: spans.reduce((sum, span) => sum + countSteps(span, isUnlock), 0),
      spans: spans.map(({ start, end }) => [start, end]),
    },
  };
}
