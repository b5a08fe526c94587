import {
  phoneIntensity,
  type Period,
  type PhoneUse,
  type ScreenState,
  type TrackPoint,
} from '@fleet/domain';
import { spansWhere, stepAt, STEPS_PER_SECOND, timeOfStep } from '../signals/signal.ts';
import type { FoundEvent } from './foundEvent.ts';
import { sureSpeedKmh } from './sureSpeed.ts';

const MOVING_KMH = 10;
const STEPS_PER_MINUTE = 60 * STEPS_PER_SECOND;

export interface PhoneEvent extends FoundEvent {
  /** What it would count for on its own. */
  use: PhoneUse;
  /** What it adds to the trip: a call adds nothing while the phone is also unlocked. */
  addedUse: PhoneUse;
}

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
): PhoneEvent[] {
  const states = heldStates(screen, track, period);
  const spellsOf = (holds: (state: HeldState) => boolean): HeldState[][] =>
    spansWhere(states.length, (index) => holds(states[index]))
      .map(({ start, end }) => states.slice(start, end))
      .filter((spell) => movingMinutes(spell) > 0);

  const handlings = spellsOf((state) => state.unlocked === true).map((spell) => {
    const use = {
      phoneUseMin: movingMinutes(spell),
      unlocks: spell[0].isUnlockWhileMoving ? 1 : 0,
    };
    return { ...describe('phone_handling', spell, period), use, addedUse: use };
  });
  const calls = spellsOf((state) => state.inCall).map((spell) => ({
    ...describe('call', spell, period),
    use: { phoneUseMin: movingMinutes(spell), unlocks: 0 },
    addedUse: { phoneUseMin: movingMinutes(spell.filter((state) => !state.unlocked)), unlocks: 0 },
  }));
  return [...handlings, ...calls];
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

function movingMinutes(states: HeldState[]): number {
  return states.reduce((sum, state) => sum + state.movingSteps.length, 0) / STEPS_PER_MINUTE;
}

function describe(type: FoundEvent['type'], spell: HeldState[], period: Period): FoundEvent {
  const steps = spell.flatMap((state) => state.movingSteps);
  const durationSec = steps.length / STEPS_PER_SECOND;
  return {
    type,
    t: timeOfStep(period, steps[0]),
    durationSec,
    intensity: phoneIntensity(durationSec),
  };
}
