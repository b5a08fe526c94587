import { isKnown, movingMean, unknownSignal, type Signal } from '../signals/signal.ts';
import { spansWhere, type Span } from '../signals/spans.ts';
import { vectorAt, type Vector } from '../signals/vector.ts';
import { MANOEUVRE_SEC } from './forces.ts';
import { pushG } from './pushG.ts';
import { CHANGE_REACH } from './sizeOfChange.ts';

/** GPS sees as little as three fifths of a quick change. */
const GPS_ALLOWANCE = 1.7;
/** What a quick tilt of about ten degrees leaves unexplained, as a mean over a manoeuvre. */
const MOVED_G = 0.08;

/** The spans in which the phone lay still: its reading changed no more than driving explains. */
export function restingSpans(
  readings: Vector<Signal>,
  phoneChange: Signal,
  gpsChange: Signal,
): Span[] {
  const pushAt = (step: number): number => pushG(vectorAt(readings, step));
  const unexplained = unknownSignal(phoneChange.length);
  for (let step = CHANGE_REACH; step < unexplained.length - CHANGE_REACH; step++) {
    const explainedG = isKnown(gpsChange[step])
      ? gpsChange[step] * GPS_ALLOWANCE
      : pushAt(step - CHANGE_REACH) + pushAt(step + CHANGE_REACH);
    unexplained[step] = phoneChange[step] - explainedG;
  }
  // The mean forgives GPS for being a little early or late.
  const mean = movingMean(unexplained, MANOEUVRE_SEC);
  const isStill = (step: number): boolean => isKnown(readings.x[step]) && mean[step] < MOVED_G;
  const spans = spansWhere(mean.length, isStill);
  // A movement starts and ends gently, so the ends of a span are in doubt.
  return spans
    .map(({ start, end }) => ({ start: start + CHANGE_REACH, end: end - CHANGE_REACH }))
    .filter(({ start, end }) => end > start);
}
