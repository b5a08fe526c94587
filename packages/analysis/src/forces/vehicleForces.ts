import type { AccelSeries, Period, TrackPoint, VehicleType } from '@fleet/domain';
import { shiftEarlier, unknownSignal, type Signal } from '../signals/signal.ts';
import type { Span } from '../signals/spans.ts';
import type { Vector } from '../signals/vector.ts';
import { combineSensors } from './combineSensors.ts';
import type { Forces } from './forces.ts';
import { gpsDelaySteps } from './gpsDelay.ts';
import { gpsForces } from './gpsForces.ts';
import { phoneForces } from './phoneForces.ts';
import { phoneReadings } from './phoneReadings.ts';
import { restingSpans } from './restingSpans.ts';
import { sizeOfChange } from './sizeOfChange.ts';
import { vehicleAxes } from './vehicleAxes.ts';

export interface SensedForces extends Forces {
  /** What was learnt of the phone on the way: its smoothed readings, and when it kept still. */
  phone: { readings: Vector<Signal>; resting: Span[] };
}

/**
 * The vehicle's own acceleration. The accelerometer is quick, but also feels hills, potholes and
 * hands. GPS feels none of these, but is slow, late and sometimes absent. Each checks the other.
 */
export function vehicleForces(
  accel: AccelSeries,
  wholeTrack: TrackPoint[],
  period: Period,
  vehicleType: VehicleType,
): SensedForces {
  const track = wholeTrack.filter((point) => !point.isDoubted);
  const measuredTrack = track.filter((point) => point.isSpeedMeasured);
  const lateGps = gpsForces(measuredTrack, period);
  const readings = phoneReadings(accel, period);

  const phoneChange = sizeOfChange(readings.smooth.x, readings.smooth.y, readings.smooth.z);
  const lateGpsChange = sizeOfChange(lateGps.along, lateGps.across);
  const delay = gpsDelaySteps(phoneChange, lateGpsChange);
  const gps = {
    along: shiftEarlier(lateGps.along, delay),
    across: shiftEarlier(lateGps.across, delay),
  };

  const resting = restingSpans(readings.smooth, phoneChange, shiftEarlier(lateGpsChange, delay));
  // Bare positions are too rough to judge a driver by, but they do show which way is forward.
  const guide = measuredTrack.length < track.length / 2 ? gpsForces(track, period) : gps;
  // A motorcycle leans until a bend presses straight down through it, so only GPS sees it turn.
  const leans = vehicleType === 'motorcycle';
  const feltGuide = leans ? { ...guide, across: unknownSignal(guide.across.length) } : guide;
  const rests = resting.map((span) => ({
    ...span,
    ...vehicleAxes(readings.smooth, feltGuide, span),
  }));
  const phone = phoneForces(readings, rests, gps);
  if (leans) phone.across.forceG.fill(NaN);

  const forces = combineSensors(phone, gps, readings.untrimmed);
  return { ...forces, phone: { readings: readings.smooth, resting } };
}
