import {
  KMH_PER_MPS,
  METRES_PER_DEGREE,
  MPS2_PER_G,
  RADIANS_PER_DEGREE,
  SECOND_MS,
  type GpsFix,
} from '@fleet/domain';
import type { Instant, Step, StrayFix, Travel } from './step.ts';

/** Every scenario follows one straight road, due north from here. */
export const ROAD_START = { lat: 52.4, lon: -1.5 };

const GENTLE_MPS2 = 1;
const WI_FI_ACCURACY_M = 65;

/** One second of equal accelerometer readings from `t` on. The phone lies flat, its top forward. */
export interface AccelSecond {
  kind: 'accel';
  t: number;
  hertz: number;
  x: number;
  y: number;
  z: number;
}

type Input =
  Instant | ({ kind: 'fix' | 'locationChange' } & GpsFix) | AccelSecond | { kind: 'nothing' };

/** `at` is when the input reaches the phone. A sample carries its own time besides. */
export interface TimedInput {
  at: number;
  input: Input;
}

interface Car {
  now: number;
  metres: number;
  speedMps: number;
}

/** The steps, spelt out second by second. */
export function timeline(steps: Step[], startAt: number): TimedInput[] {
  const car: Car = { now: startAt, metres: 0, speedMps: 0 };
  return steps.flatMap((step): TimedInput[] => {
    switch (step.kind) {
      case 'travel':
        return travel(car, step);
      case 'strayFix':
        return [stray(car, step)];
      case 'locationChange':
        return [{ at: car.now, input: { ...step, ...fixOf(car), accuracyM: WI_FI_ACCURACY_M } }];
      case 'wait':
        car.now += step.durationMs;
        return [{ at: car.now, input: { kind: 'nothing' } }];
      default:
        return [{ at: car.now, input: step }];
    }
  });
}

function travel(car: Car, step: Travel): TimedInput[] {
  const endAt = car.now + step.durationMs;
  const fixBefore = fixOf(car);
  const inputs: TimedInput[] = [];
  while (car.now < endAt) {
    const accel = moveOneSecond(car, step);
    inputs.push({ at: step.accel === 'late' ? endAt : car.now, input: accel });
    const fix = spoil(fixOf(car), fixBefore, step.gps);
    if (fix) inputs.push({ at: car.now, input: { kind: 'fix', ...fix } });
  }
  return inputs.sort((first, second) => first.at - second.at);
}

function moveOneSecond(car: Car, step: Travel): AccelSecond {
  const wantedMps2 = step.kmh / KMH_PER_MPS - car.speedMps;
  const forwardMps2 = Math.max(-GENTLE_MPS2, Math.min(GENTLE_MPS2, wantedMps2));
  const t = car.now;
  car.metres += car.speedMps + forwardMps2 / 2;
  car.speedMps += forwardMps2;
  car.now += SECOND_MS;
  const hertz = step.accel === '200 Hz' ? 200 : 50;
  return { kind: 'accel', t, hertz, x: 0, y: forwardMps2, z: MPS2_PER_G };
}

function fixOf(car: Car): GpsFix {
  return {
    t: car.now,
    lat: ROAD_START.lat + car.metres / METRES_PER_DEGREE,
    lon: ROAD_START.lon,
    speedMps: car.speedMps,
    headingDeg: 0,
    accuracyM: 5,
  };
}

function spoil(fix: GpsFix, fixBefore: GpsFix, fault: Travel['gps']): GpsFix | null {
  switch (fault) {
    case undefined:
      return fix;
    case 'missing':
      return null;
    case 'without speed':
      return { ...fix, speedMps: null, headingDeg: null };
    case 'zero speed':
      return { ...fix, speedMps: 0 };
    case 'repeated':
      return fixBefore;
    case 'restamped':
      return { ...fixBefore, t: fix.t };
  }
}

function stray(car: Car, { kmAway, accuracyM, ageMs }: StrayFix): TimedInput {
  // Halfway to the next true fix, so that it is not dropped merely for sharing a time with one.
  const at = car.now + SECOND_MS / 2;
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(ROAD_START.lat * RADIANS_PER_DEGREE);
  const lon = ROAD_START.lon + (kmAway * 1000) / metresPerDegreeEast;
  return { at, input: { kind: 'fix', ...fixOf(car), t: at - ageMs, lon, accuracyM } };
}
