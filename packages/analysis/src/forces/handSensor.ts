import { RADIANS_PER_DEGREE } from '@fleet/domain';
import { isKnown, knownShare, STEPS_PER_SECOND } from '../signals/signal.ts';
import { countSteps, joinSpans, spansWhere, type Span } from '../signals/spans.ts';
import { angleDeg, directionOf, meanOver, vectorAt, type Vector } from '../signals/vector.ts';
import { LEAST_MEASURED_SHARE } from './forces.ts';
import { pushG } from './pushG.ts';
import { tiltFromUsual } from './tiltFromUsual.ts';
import type { SensedForces } from './vehicleForces.ts';

/** A speed hump, a kerb or a soft mount tips a phone less than this. */
const LEAST_TILT_DEG = 10;
/** A mount sags, or a phone slips in it, by less than this. */
const FURTHEST_SLIP_DEG = 25;
/** A hand can pass through the angle of the mount, and a manoeuvre can hide its tilt. */
const LONGEST_PAUSE_STEPS = 3 * STEPS_PER_SECOND;
/** A phone that slips, or falls and tumbles, has settled sooner than this. */
const SHORTEST_HOLD_STEPS = 6 * STEPS_PER_SECOND;
/** A reader tips the screen towards their eyes. It is flatter on a seat, and steeper in a cup holder. */
const READING_DEG = { least: 10, most: 70 };
/** A reader keeps the lines of text about level, with the phone upright or on its side. */
const MOST_ASKEW_DEG = 20;
const FACE_UP: Vector = { x: 0, y: 0, z: 1 };

/** Whether the phone was surely in a hand at a step. Null if there is no accelerometer to tell. */
export type HandSensor = (step: number) => boolean | null;

export function handSensor(forces: SensedForces): HandSensor {
  const { x } = forces.phone.readings;
  if (knownShare(x, [{ start: 0, end: x.length }]) < LEAST_MEASURED_SHARE) return () => null;

  // A trip with no unlock and no call never asks.
  let isInHand: HandSensor | undefined;
  return (step) => {
    isInHand ??= isInAny(spansInHand(forces), x.length);
    return isInHand(step);
  };
}

/**
 * A phone is in a hand while it has been moved from its usual angle, unless it lies still where nobody
 * would read it, or no further off than a slip. Shaking tells nothing: a typing hand is steadier
 * than most mounts.
 */
function spansInHand(forces: SensedForces): Span[] {
  const { readings, resting } = forces.phone;
  const tiltDeg = tiltFromUsual(readings);
  const hasSlipped = (span: Span): boolean =>
    countSteps(span, (step) => tiltDeg(step) >= FURTHEST_SLIP_DEG) < (span.end - span.start) / 2;
  const isPutAside = isInAny(
    resting.filter((span) => !facesReader(meanOver(readings, span)) || hasSlipped(span)),
    readings.x.length,
  );
  const isHeld = (step: number): boolean =>
    !isPutAside(step) && tiltDeg(step) - drivingTiltDeg(forces, step) >= LEAST_TILT_DEG;
  return (
    joinSpans(spansWhere(readings.x.length, isHeld), LONGEST_PAUSE_STEPS)
      .filter((span) => countSteps(span, isHeld) >= SHORTEST_HOLD_STEPS)
      // A steep hill tilts a phone as far, but so slowly that its rest is never broken.
      .filter((span) => !resting.some(({ start, end }) => start <= span.start && span.end <= end))
  );
}

function isInAny(spans: Span[], stepCount: number): (step: number) => boolean {
  const isIn = new Uint8Array(stepCount);
  for (const { start, end } of spans) isIn.fill(1, start, end);
  return (step) => isIn[step] === 1;
}

function facesReader(reading: Vector): boolean {
  const tippedDeg = angleDeg(reading, FACE_UP);
  const { x, y } = directionOf(reading);
  const askewDeg = Math.asin(Math.min(Math.abs(x), Math.abs(y))) / RADIANS_PER_DEGREE;
  return (
    tippedDeg >= READING_DEG.least && tippedDeg <= READING_DEG.most && askewDeg <= MOST_ASKEW_DEG
  );
}

/** How far the vehicle's own push tilts a reading. */
function drivingTiltDeg({ along, across, phone }: SensedForces, step: number): number {
  const measuredG = Math.hypot(along[step], across[step]);
  const forceG = isKnown(measuredG) ? measuredG : pushG(vectorAt(phone.readings, step));
  return Math.atan(forceG) / RADIANS_PER_DEGREE;
}
