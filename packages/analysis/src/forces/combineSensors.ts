import { isKnown, movingMean, square, type Signal } from '../signals/signal.ts';
import type { Forces } from './forces.ts';
import type { FeltForce } from './phoneForces.ts';

/** A hill or a cambered road tilts gravity for longer than any manoeuvre lasts. */
const SLOPE_SEC = 30;
/** GPS cannot follow anything quicker than this. It smooths speed more than heading. */
const GPS_FOLLOWS_SEC: Forces<number> = { along: 2.1, across: 0.7 };
/** How far off a force from GPS usually is during a manoeuvre. */
const GPS_ERROR_G = 0.03;
/** No ordinary error puts the two sensors this far apart: one of them is plainly wrong. */
const CONFLICT_G = 0.2;
/** A manoeuvre builds and fades. A peak that stands further above its surroundings is a bad fix. */
const GPS_SPIKE = { ratio: 1.6, aroundSec: 3.1 };
/** With nothing to check the phone against, this share of its likely error goes to the driver. */
const BENEFIT_OF_DOUBT = 0.7;

/** One best figure from both sensors, or from the one that there is. Unknown with neither. */
export function combineSensors(phone: Forces<FeltForce>, gps: Forces): Forces {
  return {
    along: combine(phone.along, gps.along, GPS_FOLLOWS_SEC.along),
    across: combine(phone.across, gps.across, GPS_FOLLOWS_SEC.across),
  };
}

function combine({ forceG, errorG }: FeltForce, gps: Signal, gpsFollowsSec: number): Signal {
  const phone = withoutSlope(forceG, gps);
  const correction = movingMean(subtract(gps, phone), gpsFollowsSec);
  const gpsAround = movingMean(gps, GPS_SPIKE.aroundSec);
  const combined = new Float32Array(gps.length);
  for (let step = 0; step < combined.length; step++) {
    const hasPhone = isKnown(phone[step]) && isKnown(errorG[step]);
    const hasGps = isKnown(gps[step]) && isKnown(correction[step]);
    if (!hasPhone) combined[step] = fromGpsAlone(gps[step], gpsAround[step]);
    else if (!hasGps) combined[step] = fromPhoneAlone(phone[step], errorG[step]);
    else combined[step] = fromBoth(phone[step], errorG[step], gps[step], correction[step]);
  }
  return combined;
}

function fromGpsAlone(gpsG: number, aroundG: number): number {
  return gentler(gpsG, aroundG * GPS_SPIKE.ratio);
}

function fromPhoneAlone(phoneG: number, errorG: number): number {
  return Math.sign(phoneG) * Math.max(0, Math.abs(phoneG) - BENEFIT_OF_DOUBT * errorG);
}

function fromBoth(phoneG: number, errorG: number, gpsG: number, correctionG: number): number {
  if (Math.abs(phoneG - gpsG) > CONFLICT_G) return gentler(phoneG, gpsG);
  // The more the phone shakes, the more GPS is believed.
  const gpsShare = square(errorG) / (square(errorG) + square(GPS_ERROR_G));
  return phoneG + gpsShare * correctionG;
}

function gentler(firstG: number, secondG: number): number {
  return Math.abs(secondG) < Math.abs(firstG) ? secondG : firstG;
}

/** What the phone feels for a long time and GPS does not see is the tilt of the road. */
function withoutSlope(phone: Signal, gps: Signal): Signal {
  const unseen = subtract(phone, gps);
  for (let step = 0; step < unseen.length; step++) {
    if (!isKnown(unseen[step])) unseen[step] = 0;
  }
  return subtract(phone, movingMean(unseen, SLOPE_SEC));
}

function subtract(first: Signal, second: Signal): Signal {
  const difference = new Float32Array(first.length);
  for (let step = 0; step < first.length; step++) difference[step] = first[step] - second[step];
  return difference;
}
