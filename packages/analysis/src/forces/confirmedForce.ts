import { isKnown, STEPS_PER_SECOND, type Signal } from '../signals/signal.ts';
import { eachAxis, type Vector } from '../signals/vector.ts';
import { FORCE_MEAN_SEC } from './forces.ts';
import { pushG } from './pushG.ts';

/** This lengthens a reading by 12%, which neither a hand nor a bump keeps up for a whole second. */
const UNMISTAKABLE_G = 0.5;
const MEAN_REACH = (FORCE_MEAN_SEC * STEPS_PER_SECOND) / 2;

/**
 * An emergency stop or a crash is as sudden as a pothole, and can throw the phone from its mount,
 * so the usual caution would take it away. But where GPS and the bare length of the phone's reading
 * both show such a force, it was at least the lesser of the two. Elsewhere this is zero.
 */
export function confirmedForceG(gps: Signal, untrimmed: Vector<Signal>, step: number): number {
  const seenG = Math.abs(gps[step]);
  if (!isKnown(seenG) || seenG < UNMISTAKABLE_G) return 0;
  const feltG = pushG(meanAround(untrimmed, step));
  return feltG >= UNMISTAKABLE_G ? Math.sign(gps[step]) * Math.min(seenG, feltG) : 0;
}

function meanAround(readings: Vector<Signal>, step: number): Vector {
  return eachAxis((axis) => {
    const around = readings[axis].subarray(Math.max(0, step - MEAN_REACH), step + MEAN_REACH);
    const known = around.filter(isKnown);
    if (known.length <= MEAN_REACH) return NaN;
    return known.reduce((sum, value) => sum + value, 0) / known.length;
  });
}
