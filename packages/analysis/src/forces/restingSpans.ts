import {
  isKnown,
  movingMean,
  spansWhere,
  unknownSignal,
  type Signal,
  type Span,
} from '../signals/signal.ts';
import { dot, vectorAt, type Vector } from '../signals/vector.ts';
import { CHANGE_REACH } from './sizeOfChange.ts';

/** GPS sees as little as two thirds of a quick change. */
const GPS_ALLOWANCE = 1.5;
/** A tilt of about ten degrees. The mean forgives GPS for being a little early or late. */
const MOVED = { unexplainedG: 0.1, meanSec: 3 };

/** The spans in which the phone lay still: its reading changed no more than driving explains. */
export function restingSpans(
  readings: Vector<Signal>,
  phoneChange: Signal,
  gpsChange: Signal,
): Span[] {
  const unexplained = unknownSignal(phoneChange.length);
  for (let step = CHANGE_REACH; step < unexplained.length - CHANGE_REACH; step++) {
    const explainedG = isKnown(gpsChange[step])
      ? gpsChange[step] * GPS_ALLOWANCE
      : pushG(readings, step - CHANGE_REACH) + pushG(readings, step + CHANGE_REACH);
    unexplained[step] = phoneChange[step] - explainedG;
  }
  const mean = movingMean(unexplained, MOVED.meanSec);
  return spansWhere(
    mean.length,
    (step) => isKnown(readings.x[step]) && mean[step] < MOVED.unexplainedG,
  )
    .map(({ start, end }) => ({ start: start + CHANGE_REACH, end: end - CHANGE_REACH }))
    .filter(({ start, end }) => end > start);
}

/**
 * Without GPS there is still one clue. A push from the vehicle makes the reading longer than
 * gravity's 1 g, by Pythagoras. Tilting the phone does not.
 */
function pushG(readings: Vector<Signal>, step: number): number {
  const reading = vectorAt(readings, step);
  return Math.sqrt(Math.max(0, dot(reading, reading) - 1));
}
