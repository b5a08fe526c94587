import { phoneIntensity, type Period, type ScreenState, type TrackPoint } from '@fleet/domain';
import { spansWhere, stepAt, STEPS_PER_SECOND, timeOfStep } from '../signals/signal.ts';
import type { FoundEvent } from './foundEvent.ts';
import { sureSpeedKmh } from './sureSpeed.ts';

const MOVING_KMH = 10;

/** A screen state, with the steps of its time at which the vehicle was moving. */
interface HeldState extends ScreenState {
  movingSteps: number[];
  isUnlockWhileMoving: boolean;
}

/**
 * One event for each time unlocked and for each call, however many red lights it spans. Only its
 * time on the move counts. Takes the states of the period, in time order.
 */
export function phoneEvents(
  screen: ScreenState[],
  track: TrackPoint[],
  period: Period,
): FoundEvent[] {
  const states = heldStates(screen, track, period);
  const spellsOf = (holds: (state: HeldState) => boolean): HeldState[][] =>
    spansWhere(states.length, (index) => holds(states[index]))
      .map(({ start, end }) => states.slice(start, end))
      .filter((spell) => spell.some((state) => state.movingSteps.length > 0));

  const handlings = spellsOf((state) => state.unlocked === true);
  const calls = spellsOf((state) => state.inCall);
  return [
    ...handlings.map((spell) => describe('phone_handling', spell, period)),
    ...calls.map((spell) => describe('call', spell, period)),
  ];
}

function heldStates(screen: ScreenState[], track: TrackPoint[], period: Period): HeldState[] {
  const speedKmh = sureSpeedKmh(track, period);
  return screen.map((state, index) => {
    const start = stepAt(period, state.t);
    const end = stepAt(period, screen[index + 1]?.t ?? period.endAt);
    const movingSteps: number[] = [];
    if (state.unlocked || state.inCall) {
      for (let step = start; step < end; step++) {
        if (speedKmh[step] > MOVING_KMH) movingSteps.push(step);
      }
    }
    const isUnlock = state.unlocked === true && screen[index - 1]?.unlocked === false;
    return { ...state, movingSteps, isUnlockWhileMoving: isUnlock && speedKmh[start] > MOVING_KMH };
  });
}

function describe(type: FoundEvent['type'], spell: HeldState[], period: Period): FoundEvent {
  const steps = spell.flatMap((state) => state.movingSteps);
  const durationSec = steps.length / STEPS_PER_SECOND;
  const unlocks = type === 'phone_handling' && spell[0].isUnlockWhileMoving ? 1 : 0;
  return {
    type,
    t: timeOfStep(period, steps[0]),
    durationSec,
    intensity: phoneIntensity(durationSec),
    phoneUse: { unlocks, spans: spansOf(steps) },
  };
}

function spansOf(steps: number[]): [start: number, end: number][] {
  const spans: [number, number][] = [];
  for (const step of steps) {
    const last = spans.at(-1);
    if (last?.[1] === step) last[1] = step + 1;
    else spans.push([step, step + 1]);
  }
  return spans;
}
