import {
  HARSH_EVENT_TYPES,
  HARSH_THRESHOLDS_G,
  harshIntensity,
  splitWhere,
  type HarshEventType,
  type Period,
} from '@fleet/domain';
import type { Forces } from '../forces/forces.ts';
import { STEPS_PER_SECOND, timeOfStep, type Signal } from '../signals/signal.ts';
import type { Span } from '../signals/spans.ts';
import type { FoundEvent } from './foundEvent.ts';

/** Runs over the threshold that are less than two seconds apart are one manoeuvre. */
const SAME_MANOEUVRE_STEPS = 2 * STEPS_PER_SECOND;

export function harshEvents(forces: Forces, counted: Span[], period: Period): FoundEvent[] {
  return HARSH_EVENT_TYPES.flatMap((type) => {
    const force = forceOf(type, forces);
    const gAt = (step: number): number => strength(type, force[step]);
    return manoeuvres(type, force, counted).map((steps) => {
      const peak = steps.reduce((most, step) => (gAt(step) > gAt(most) ? step : most));
      return {
        type,
        t: timeOfStep(period, steps[0]),
        durationSec: (steps[steps.length - 1] + 1 - steps[0]) / STEPS_PER_SECOND,
        intensity: harshIntensity(type, gAt(peak)),
        peakAt: timeOfStep(period, peak),
        peakG: Number(gAt(peak).toFixed(3)),
      };
    });
  });
}

/** The steps of each that reach the threshold. */
function manoeuvres(type: HarshEventType, force: Signal, counted: Span[]): number[][] {
  const thresholdG = HARSH_THRESHOLDS_G[type];
  const harshSteps: number[] = [];
  for (const { start, end } of counted) {
    for (let step = start; step < end; step++) {
      if (strength(type, force[step]) >= thresholdG) harshSteps.push(step);
    }
  }
  return splitWhere(harshSteps, (last, next) => next - last > SAME_MANOEUVRE_STEPS);
}

export function forceOf(type: HarshEventType, { along, across }: Forces): Signal {
  return type === 'harsh_turn' ? across : along;
}

/** How far a force goes in the direction of this type of event. */
export function strength(type: HarshEventType, forceG: number): number {
  if (type === 'harsh_turn') return Math.abs(forceG);
  return type === 'harsh_brake' ? -forceG : forceG;
}
