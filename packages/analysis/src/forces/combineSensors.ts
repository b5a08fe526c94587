import {
  isKnown,
  knownOrZero,
  movingMean,
  STEPS_PER_SECOND,
  valueAt,
  type Signal,
} from '../signals/signal.ts';
import type { Forces } from './forces.ts';
import type { FeltForce } from './phoneForces.ts';

/** A hill or a cambered road tilts gravity for longer than any manoeuvre lasts. */
const SLOPE_SEC = 30;
/** GPS cannot follow anything quicker than this. It smooths speed more than heading. */
const GPS_FOLLOWS_SEC: Forces<number> = { along: 2.5, across: 0.9 };
/** A one-second mean keeps a third of this vibration, and so is as far off as GPS: about 0.03 g. */
const EVEN_TRUST_VIBRATION_G = 0.1;
/** No ordinary error puts the two sensors this far apart: one of them is plainly wrong. */
const CONFLICT_G = 0.2;
/** A force that lasts from one fix to the next but one is half as strong a second from its middle. */
const GPS_SPIKE_RATIO = 2;
/** With nothing to check the phone against, this share of its vibration goes to the driver. */
const BENEFIT_OF_DOUBT = 0.2;

/** One best figure from both sensors, or from the one that there is. Unknown with neither. */
export function combineSensors(phone: Forces<FeltForce>, gps: Forces): Forces {
  return {
    along: combine(phone.along, gps.along, GPS_FOLLOWS_SEC.along),
    across: combine(phone.across, gps.across, GPS_FOLLOWS_SEC.across),
  };
}

function combine({ forceG, vibrationG2 }: FeltForce, gps: Signal, gpsFollowsSec: number): Signal {
  const phone = withoutSlope(forceG, gps);
  const correction = movingMean(subtract(gps, phone), gpsFollowsSec);
  return phone.map((phoneG, step) => {
    const hasPhone = isKnown(phoneG) && isKnown(vibrationG2[step]);
    const hasGps = isKnown(gps[step]) && isKnown(correction[step]);
    if (!hasPhone) return fromGpsAlone(gps, step);
    if (!hasGps) return fromPhoneAlone(phoneG, vibrationG2[step]);
    return fromBoth(phoneG, vibrationG2[step], gps[step], correction[step]);
  });
}

/**
 * A manoeuvre builds and fades. A receiver that catches up, or snaps its heading to the next street,
 * jumps between two fixes. So a force counts only as far as the seconds before and after bear it out.
 */
function fromGpsAlone(gps: Signal, step: number): number {
  const asBefore = borneOut(gps[step], valueAt(gps, step - STEPS_PER_SECOND));
  return borneOut(asBefore, valueAt(gps, step + STEPS_PER_SECOND));
}

/** A neighbour that is unknown, or goes the other way, bears nothing out. */
function borneOut(forceG: number, neighbourG: number): number {
  return gentler(forceG, forceG * neighbourG > 0 ? neighbourG * GPS_SPIKE_RATIO : 0);
}

function fromPhoneAlone(phoneG: number, vibrationG2: number): number {
  const doubtG = BENEFIT_OF_DOUBT * Math.sqrt(vibrationG2);
  return Math.sign(phoneG) * Math.max(0, Math.abs(phoneG) - doubtG);
}

function fromBoth(phoneG: number, vibrationG2: number, gpsG: number, correctionG: number): number {
  if (Math.abs(phoneG - gpsG) > CONFLICT_G) return gentler(phoneG, gpsG);
  // The more the phone shakes, the more GPS is believed.
  const gpsShare = vibrationG2 / (vibrationG2 + EVEN_TRUST_VIBRATION_G ** 2);
  return phoneG + gpsShare * correctionG;
}

function gentler(firstG: number, secondG: number): number {
  return Math.abs(secondG) < Math.abs(firstG) ? secondG : firstG;
}

/** What the phone feels for a long time and GPS does not see is the tilt of the road. */
function withoutSlope(phone: Signal, gps: Signal): Signal {
  const unseen = subtract(phone, gps).map(knownOrZero);
  return subtract(phone, movingMean(unseen, SLOPE_SEC));
}

function subtract(first: Signal, second: Signal): Signal {
  return first.map((value, step) => value - second[step]);
}
