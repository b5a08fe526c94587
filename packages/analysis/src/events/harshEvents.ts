import {
  HARSH_THRESHOLDS_G,
  harshIntensity,
  type HarshEventType,
  type Period,
} from '@fleet/domain';
import type { Forces } from '../forces/forces.ts';
import { STEPS_PER_SECOND, timeOfStep, type Signal, type Span } from '../signals/signal.ts';
import type { FoundEvent } from './foundEvent.ts';

/** Runs over the threshold that are less than this apart are one manoeuvre. */
const SAME_EVENT_STEPS = 2 * STEPS_PER_SECOND;

interface Run extends Span {
  peakG: number;
  peakStep: number;
}

export function harshEvents({ along, across }: Forces, period: Period): FoundEvent[] {
  const find = (type: HarshEventType, force: Signal): FoundEvent[] =>
    runsOverThreshold(type, force).map(({ start, end, peakG, peakStep }) => ({
      type,
      t: timeOfStep(period, start),
      durationSec: (end - start) / STEPS_PER_SECOND,
      intensity: harshIntensity(type, peakG),
      peakAt: timeOfStep(period, peakStep),
      peakG: Number(peakG.toFixed(3)),
    }));
  return [
    ...find('harsh_brake', along),
    ...find('harsh_accel', along),
    ...find('harsh_turn', across),
  ];
}

function runsOverThreshold(type: HarshEventType, force: Signal): Run[] {
  const thresholdG = HARSH_THRESHOLDS_G[type];
  const runs: Run[] = [];
  for (let step = 0; step < force.length; step++) {
    const g = strength(type, force[step]);
    if (g >= thresholdG) {
      const last = runs.at(-1);
      if (last && step - last.end < SAME_EVENT_STEPS) {
        last.end = step + 1;
        if (g > last.peakG) last.peakStep = step;
        last.peakG = Math.max(last.peakG, g);
      } else {
        runs.push({ start: step, end: step + 1, peakG: g, peakStep: step });
      }
    }
  }
  return runs;
}

/** How far a force goes in the direction of this type of event. */
export function strength(type: HarshEventType, forceG: number): number {
  if (type === 'harsh_turn') return Math.abs(forceG);
  return type === 'harsh_brake' ? -forceG : forceG;
}
