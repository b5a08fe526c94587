import { secondsBetween } from '../samples/samples.ts';
import { AIRLINER_MPS, paceMps, type PacedFix } from './reach.ts';
import type { Stretch } from './stretches.ts';

/** 40 km/h. */
const TAXIING_MPS = 11;
/** 216 km/h: an airliner on its take-off run. */
const TAKE_OFF_MPS = 60;
/** Its take-off and landing together spend less than this between those two speeds. */
const RUNWAY_SEC = 120;
const SHORTEST_FLIGHT_SEC = 600;

export type FlightTest = (from: PacedFix, to: PacedFix) => boolean;

/**
 * A phone in a cabin often has no fix from before the take-off until after the landing. A jammed and
 * then spoofed one looks the same, so a trip that is seen to drive has flown only if seen to take off.
 */
export function flightTestFor(stretches: Stretch[]): FlightTest {
  const drives = stretches.reduce((sum, each) => sum + secondsAtRoadSpeed(each), 0) > RUNWAY_SEC;
  return (from, to) => {
    const isLongSilence = secondsBetween(from.fix, to.fix) >= SHORTEST_FLIGHT_SEC;
    const mayBeAloft = from.arrivingMps >= TAKE_OFF_MPS;
    const mayHaveTakenOff = !drives && (isLongSilence || to.leavingMps >= TAKE_OFF_MPS);
    return (mayBeAloft || mayHaveTakenOff) && paceMps(from.fix, to.fix) <= AIRLINER_MPS;
  };
}

function secondsAtRoadSpeed({ fixes }: Stretch): number {
  return fixes.slice(1).reduce((seconds, to, index) => {
    const mps = paceMps(fixes[index], to);
    const isRoadSpeed = mps > TAXIING_MPS && mps < TAKE_OFF_MPS;
    return isRoadSpeed ? seconds + secondsBetween(fixes[index], to) : seconds;
  }, 0);
}
