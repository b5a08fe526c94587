import { median, STEPS_PER_SECOND, type Signal } from '../signals/signal.ts';
import { angleDeg, eachAxis, vectorAt, type Vector } from '../signals/vector.ts';

/** A mount keeps its angle for minutes on end. A message is over in less than half of this. */
const USUAL_SEC = 180;
/** Readings this far apart seldom fall in the same manoeuvre. */
const SAMPLE_SEC = 5;
const SAMPLE_STEPS = SAMPLE_SEC * STEPS_PER_SECOND;
const USUAL_SAMPLES = USUAL_SEC / SAMPLE_SEC;

/**
 * By how many degrees the reading at a step is tilted from how the phone mostly lay before it, or
 * mostly lies after it, whichever is nearer. So a phone that is put in a new place has no tilt there.
 */
export function tiltFromUsual(readings: Vector<Signal>): (step: number) => number {
  const count = Math.ceil(readings.x.length / SAMPLE_STEPS);
  const samples = eachAxis((axis) =>
    Array.from({ length: count }, (_unused, index) => readings[axis][index * SAMPLE_STEPS]),
  );
  // Over the minutes that end with each sample, and on until they begin with the last one.
  const usualUpTo = Array.from({ length: count + USUAL_SAMPLES - 1 }, (_unused, index) => {
    const start = Math.max(0, index + 1 - USUAL_SAMPLES);
    return eachAxis((axis) => median(samples[axis].slice(start, index + 1)));
  });

  return (step) => {
    const index = Math.floor(step / SAMPLE_STEPS);
    const before = usualUpTo[index];
    const after = usualUpTo[index + USUAL_SAMPLES - 1];
    const reading = vectorAt(readings, step);
    return Math.min(angleDeg(reading, before), angleDeg(reading, after));
  };
}
