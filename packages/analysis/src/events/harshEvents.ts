import {
  HARSH_EVENT_TYPES,
  HARSH_THRESHOLDS_G,
  harshIntensity,
  type HarshEventType,
  type Period,
} from '@fleet/domain';
import type { Forces } from '../forces/forces.ts';
import { STEPS_PER_SECOND, timeOfStep, type Signal } from '../signals/signal.ts';
import { joinSpans, spanOfStep, stepsOf, type Span } from '../signals/spans.ts';
import type { FoundEvent } from './foundEvent.ts';

/** Runs over the threshold that are less than two seconds apart are one manoeuvre. */
const LONGEST_PAUSE_STEPS = 2 * STEPS_PER_SECOND - 1;

export function harshEvents(forces: Forces, counted: Span[], period: Period): FoundEvent[] {
  return HARSH_EVENT_TYPES.flatMap((type) => {
    const force = forceOf(type, forces);
    const gAt = (step: number): number => strength(type, force[step]);
    return manoeuvres(type, force, counted).map((run) => {
      const peak = stepsOf(run).reduce((most, step) => (gAt(step) > gAt(most) ? step : most));
      return {
        type,
        t: timeOfStep(period, run.start),
        durationSec: (run.end - run.start) / STEPS_PER_SECOND,
        intensity: harshIntensity(type, gAt(peak)),
        peakAt: timeOfStep(period, peak),
        peakG: Number(gAt(peak).toFixed(3)),
      };
    });
  });
}

function manoeuvres(type: HarshEventType, force: Signal, counted: Span[]): Span[] {
  const thresholdG = HARSH_THRESHOLDS_G[type];
  const harshSteps: Span[] = [];
  for (const { start, end } of counted) {
    for (let step = start; step < end; step++) {
      if (strength(type, force[step]) >= thresholdG) harshSteps.push(spanOfStep(step));
    }
  }
  return joinSpans(harshSteps, LONGEST_PAUSE_STEPS);
}

export function forceOf(type: HarshEventType, { along, across }: Forces): Signal {
  return type === 'harsh_turn' ? across : along;
}

/** How far a force goes in the direction of this type of event. */
export function strength(type: HarshEventType, forceG: number): number {
  if (type === 'harsh_turn') return Math.abs(forceG);
  return type === 'harsh_brake' ? -forceG : forceG;
}
