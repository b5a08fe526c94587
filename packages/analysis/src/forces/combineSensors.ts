import {
  isKnown,
  knownOrZero,
  movingMean,
  STEPS_PER_SECOND,
  valueAt,
  zeroSignal,
  type Signal,
} from '../signals/signal.ts';
import type { Vector } from '../signals/vector.ts';
import { confirmedForceG } from './confirmedForce.ts';
import type { Forces } from './forces.ts';
import type { FeltForce } from './phoneForces.ts';

/** A hill or a cambered road tilts gravity for longer than any manoeuvre lasts. */
const SLOPE_SEC = 30;
/** GPS sees a force as if through a further mean this long. It smooths speed more than heading. */
const GPS_BLUR_SEC: Forces<number> = { along: 1.9, across: 0.9 };
/** A one-second mean keeps a third of this vibration, and so is as far off as GPS: about 0.03 g. */
const EVEN_TRUST_VIBRATION_G = 0.1;
/** Four times the ordinary error of GPS. If the sensors are further apart, one is plainly wrong. */
const CONFLICT_G = 0.12;
/** A force that lasts from one fix to the next but one is half as strong a second from its middle. */
const GPS_SPIKE_RATIO = 2;
/** With nothing to check the phone against, this share of its vibration goes to the driver. */
const BENEFIT_OF_DOUBT = 0.2;

/** One best figure from both sensors, or from the one that there is. Unknown with neither. */
export function combineSensors(
  phone: Forces<FeltForce>,
  gps: Forces,
  untrimmed: Vector<Signal>,
): Forces {
  return {
    along: combine(phone.along, gps.along, GPS_BLUR_SEC.along, untrimmed),
    across: combine(phone.across, gps.across, GPS_BLUR_SEC.across, untrimmed),
  };
}

function combine(
  { forceG, vibrationG2 }: FeltForce,
  gps: Signal,
  gpsBlurSec: number,
  untrimmed: Vector<Signal>,
): Signal {
  const phone = withoutSlope(forceG, gps);
  // Unless the phone is blurred alike, each peak that GPS flattens passes for an error of the phone.
  const blurred = movingMean(phone, gpsBlurSec);
  const combined = zeroSignal(phone.length);
  for (let step = 0; step < combined.length; step++) {
    const hasPhone = isKnown(phone[step]) && isKnown(vibrationG2[step]);
    const cautiousG = hasPhone
      ? fromPhone(phone[step], vibrationG2[step], gps[step], gps[step] - blurred[step])
      : fromGpsAlone(gps, step);
    const confirmedG = confirmedForceG(gps, untrimmed, step);
    combined[step] = Math.abs(confirmedG) > Math.abs(cautiousG) ? confirmedG : cautiousG;
  }
  return combined;
}

/**
 * A manoeuvre builds and fades. A receiver that catches up, or snaps its heading to the next street,
 * jumps between two fixes. So a force counts only as far as the seconds before and after bear it out.
 */
function fromGpsAlone(gps: Signal, step: number): number {
  if (!isKnown(gps[step])) return NaN;
  const before = valueAt(gps, step - STEPS_PER_SECOND);
  const after = valueAt(gps, step + STEPS_PER_SECOND);
  return gentler(gps[step], gentler(before, after) * GPS_SPIKE_RATIO);
}

function fromPhoneAlone(phoneG: number, vibrationG2: number): number {
  const doubtG = BENEFIT_OF_DOUBT * Math.sqrt(vibrationG2);
  return Math.sign(phoneG) * Math.max(0, Math.abs(phoneG) - doubtG);
}

function fromPhone(phoneG: number, vibrationG2: number, gpsG: number, mismatchG: number): number {
  if (!isKnown(mismatchG)) return fromPhoneAlone(phoneG, vibrationG2);
  if (Math.abs(mismatchG) > CONFLICT_G) return gentler(phoneG, gpsG);
  // The more the phone shakes, the more GPS is believed.
  const gpsShare = vibrationG2 / (vibrationG2 + EVEN_TRUST_VIBRATION_G ** 2);
  return phoneG + gpsShare * mismatchG;
}

/** What two figures agree on: nothing, if one is unknown or they point opposite ways. */
function gentler(firstG: number, secondG: number): number {
  const lesserG = Math.abs(secondG) < Math.abs(firstG) ? secondG : firstG;
  return firstG * secondG > 0 ? lesserG : 0;
}

/** What the phone feels for a long time and GPS does not see is the tilt of the road. */
function withoutSlope(phone: Signal, gps: Signal): Signal {
  const unseen = zeroSignal(phone.length);
  for (let step = 0; step < phone.length; step++) {
    unseen[step] = knownOrZero(phone[step] - gps[step]);
  }
  const slope = movingMean(unseen, SLOPE_SEC);
  const level = zeroSignal(phone.length);
  for (let step = 0; step < phone.length; step++) level[step] = phone[step] - slope[step];
  return level;
}
