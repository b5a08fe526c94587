import {
  isHarsh,
  KMH_PER_MPS,
  SECOND_MS,
  TRACE_SEC,
  type EventTrace,
  type EventType,
  type Period,
  type TrackPoint,
} from '@fleet/domain';
import type { Forces } from '../forces/forces.ts';
import { pointAt } from '../route/pointAt.ts';
import { isKnown, knownOrZero, stepAt } from '../signals/signal.ts';
import type { FoundEvent } from './foundEvent.ts';
import { forceOf, strength } from './harshEvents.ts';

/** As often as GPS measures it. */
const SPEED_HZ = 1;
/** A force is a mean over one second, so more readings would show nothing new. */
const FORCE_HZ = 2;

interface Motion {
  track: TrackPoint[];
  forces: Forces;
  period: Period;
}

export function traceEvent(event: FoundEvent, { track, forces, period }: Motion): EventTrace {
  const middle = event.peakAt ?? event.t;
  return {
    speedKmh: readAround(
      middle,
      SPEED_HZ,
      (t) => (pointAt(track, t)?.speedMps ?? NaN) * KMH_PER_MPS,
    ),
    forceCentiG: readAround(
      middle,
      FORCE_HZ,
      (t) => forceG(event.type, forces, stepAt(period, t)) * 100,
    ),
  };
}

function readAround(middle: number, hz: number, read: (t: number) => number): (number | null)[] {
  return Array.from({ length: TRACE_SEC * hz + 1 }, (_, index) => {
    const value = read(middle + (index / hz - TRACE_SEC / 2) * SECOND_MS);
    return isKnown(value) ? Math.round(value) : null;
  });
}

function forceG(type: EventType, forces: Forces, step: number): number {
  if (step < 0 || step >= forces.along.length) return NaN;
  if (isHarsh(type)) return Math.max(0, strength(type, forceOf(type, forces)[step]));
  return Math.hypot(forces.along[step], knownOrZero(forces.across[step]));
}
