import type { EventType, ScreenState } from '@fleet/domain';
import { LEAST_MEASURED_SHARE, type Forces } from '../forces/forces.ts';

interface Coverage {
  hasDriven: boolean;
  /** The share of the trip's time in which each force is known. */
  forceShares: Forces<number>;
  hasLimits: boolean;
  /** The types of phone use that the company's rule could not judge with these sensors. */
  unjudged: EventType[];
  screen: ScreenState[];
  /** Of those that may give an event. */
  fixCount: number;
}

/** For each type of event, whether the trip would have shown one. */
export function measuredTypes(coverage: Coverage): Record<EventType, boolean> {
  const { hasDriven, forceShares, hasLimits, unjudged, screen, fixCount } = coverage;
  const seesAlong = hasDriven && forceShares.along >= LEAST_MEASURED_SHARE;
  // Without a speed, nothing tells use on the move from use when parked.
  const isSpeedKnown = fixCount > 1;
  const seesLock = screen.some((state) => state.unlocked !== null);
  return {
    harsh_brake: seesAlong,
    harsh_accel: seesAlong,
    harsh_turn: hasDriven && forceShares.across >= LEAST_MEASURED_SHARE,
    speeding: hasLimits,
    phone_handling: isSpeedKnown && seesLock && !unjudged.includes('phone_handling'),
    call: isSpeedKnown && screen.length > 0 && !unjudged.includes('call'),
  };
}
