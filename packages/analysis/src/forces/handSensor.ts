import { RADIANS_PER_DEGREE } from '@fleet/domain';
import { isKnown, knownShare, STEPS_PER_SECOND, type Signal } from '../signals/signal.ts';
import { joinSpans, spansWhere, stepsOf, type Span } from '../signals/spans.ts';
import { directionOf, dot, vectorAt, type Vector } from '../signals/vector.ts';
import { LEAST_MEASURED_SHARE } from './forces.ts';
import type { SensedForces } from './vehicleForces.ts';

/** A hand pauses between its movements. */
const LONGEST_PAUSE_STEPS = 3 * STEPS_PER_SECOND;
/** The means that find a movement also smear it over this much rest on either side. */
const BLUR_STEPS = 2 * STEPS_PER_SECOND;
/** A phone that slips, or falls and tumbles, has settled sooner than this. */
const SHORTEST_HOLD_STEPS = 8 * STEPS_PER_SECOND;
/** To mimic this tilt, the vehicle would have to push with 0.58 g. */
const LEAST_TILT_DEG = 30;

/** Whether the phone was surely in a hand at a step. Null if there is no accelerometer to tell. */
export type HandSensor = (step: number) => boolean | null;

/** A phone is in a hand while it keeps moving in ways that driving does not explain, and tilts far. */
export function handSensor({ readings, resting }: SensedForces['phone']): HandSensor {
  if (knownShare(readings.x) < LEAST_MEASURED_SHARE) return () => null;

  const { length } = readings.x;
  const isResting = isInAny(resting);
  const movements = spansWhere(length, (step) => isKnown(readings.x[step]) && !isResting(step));
  const holds = joinSpans(movements, LONGEST_PAUSE_STEPS)
    .filter((span) => tiltsFar(readings, span))
    .map(({ start, end }) => ({ start: start + BLUR_STEPS, end: end - BLUR_STEPS }))
    .filter(({ start, end }) => end - start >= SHORTEST_HOLD_STEPS);
  return isInAny(holds);
}

function isInAny(spans: Span[]): (step: number) => boolean {
  const steps = new Set(spans.flatMap(stepsOf));
  return (step) => steps.has(step);
}

function tiltsFar(readings: Vector<Signal>, span: Span): boolean {
  const upAt = (step: number): Vector => directionOf(vectorAt(readings, step));
  const tiltDeg = (step: number): number =>
    Math.acos(dot(upAt(span.start), upAt(step))) / RADIANS_PER_DEGREE;
  return stepsOf(span).some((step) => tiltDeg(step) >= LEAST_TILT_DEG);
}
