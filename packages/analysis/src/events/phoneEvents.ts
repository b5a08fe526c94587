import {
  PHONE_EVENT_TYPES,
  phoneIntensity,
  type Period,
  type ScreenState,
  type TrackPoint,
} from '@fleet/domain';
import { stepAt, STEPS_PER_SECOND, timeOfStep } from '../signals/signal.ts';
import { joinSpans, spanOfStep, stepsOf, type Span } from '../signals/spans.ts';
import type { FoundEvent } from './foundEvent.ts';
import type { PhoneEventType, PhoneRule } from './phoneRules.ts';
import { sureSpeedKmh } from './sureSpeed.ts';

const MOVING_KMH = 10;

interface PhoneFindings {
  events: FoundEvent[];
  /** The types of use that the rule could not judge, at some time on the move. */
  unjudged: Set<PhoneEventType>;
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
  const unjudged = new Set<PhoneEventType>();
  const speedKmh = sureSpeedKmh(parts, period);
  const isMoving = (step: number): boolean => speedKmh[step] > MOVING_KMH;
  const events = PHONE_EVENT_TYPES.flatMap((type) => {
    const unlocks = new Set(type === 'phone_handling' ? unlockSteps(screen, period) : []);
    const stepsInUse = new Set(unlocks);
    for (const state of states) {
      for (const step of stepsOf(state)) {
        const verdict = rule[type](state, step);
        if (verdict) stepsInUse.add(step);
        if (verdict === null && isMoving(step)) unjudged.add(type);
      }
    }
    const inOrder = [...stepsInUse].sort((first, second) => first - second);
    return joinSpans(inOrder.map(spanOfStep), 0)
      .map((spell) => stepsOf(spell).filter(isMoving))
      .filter((steps) => steps.length > 0)
      .map((steps) => describe(type, steps, unlocks, period));
  });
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
  steps: number[],
  unlocks: Set<number>,
  period: Period,
): FoundEvent {
  const durationSec = steps.length / STEPS_PER_SECOND;
  return {
    type,
    t: timeOfStep(period, steps[0]),
    durationSec,
    intensity: phoneIntensity(durationSec),
    phoneUse: {
      unlocks: steps.filter((step) => unlocks.has(step)).length,
      spans: joinSpans(steps.map(spanOfStep), 0).map(({ start, end }) => [start, end]),
    },
  };
}
