import { MINUTE_MS, type AccelSeries, type Period, type Witness } from '@fleet/domain';
import { gpsForces } from './gpsForces.ts';
import { phoneReadings } from './phoneReadings.ts';
import { sizeOfChange } from './sizeOfChange.ts';
import { correlation } from '../signals/correlation.ts';
import { movingMean, stepAt, type Signal } from '../signals/signal.ts';

/** A mean this long forgives GPS for being late. */
const COMPARED_SEC = 4;
/** Over two minutes of real driving, 71% of true stretches reach this, and none of 328 swapped ones. */
const LEAST_CORRELATION = 0.6;
const SHORTEST_COMPARISON_MS = 2 * MINUTE_MS;

/** A spoofer cannot shake the phone, so a stretch is true if its forces change when the phone's do. */
export function feltBy(accel: AccelSeries, period: Period): Witness {
  // Most trips never ask.
  let phoneChange: Signal | undefined;
  return (points) => {
    const [startAt, endAt] = [points[0].t, points[points.length - 1].t];
    if (endAt - startAt < SHORTEST_COMPARISON_MS) return false;
    phoneChange ??= changeOfReading(accel, period);
    const { along, across } = gpsForces(points, { startAt, endAt });
    const shown = movingMean(sizeOfChange(along, across), COMPARED_SEC);
    const felt = phoneChange.slice(stepAt(period, startAt), stepAt(period, endAt));
    return correlation(shown, movingMean(felt, COMPARED_SEC)) >= LEAST_CORRELATION;
  };
}

function changeOfReading(accel: AccelSeries, period: Period): Signal {
  const { x, y, z } = phoneReadings(accel, period).smooth;
  return sizeOfChange(x, y, z);
}
