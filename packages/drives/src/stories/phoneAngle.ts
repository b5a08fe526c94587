import { RADIANS_PER_DEGREE, type AccelSeries } from '@fleet/domain';

/** With all three at zero the phone lies face up, its top pointing the way of travel. */
export interface PhoneAngle {
  yawDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export type Reading = [x: number, y: number, z: number];

/** What the accelerometer would have read with the phone turned by this angle throughout. */
export function turnPhone(accel: AccelSeries, angle: PhoneAngle): AccelSeries {
  const turn = turnBy(angle);
  const readings = accel.t.map((_t, row) => turn([accel.x[row], accel.y[row], accel.z[row]]));
  return {
    t: accel.t,
    x: readings.map(([x]) => x),
    y: readings.map(([, y]) => y),
    z: readings.map(([, , z]) => z),
  };
}

export function turnBy({ yawDeg, pitchDeg, rollDeg }: PhoneAngle): (reading: Reading) => Reading {
  const [yaw, pitch, roll] = [yawDeg, pitchDeg, rollDeg].map((degrees) => ({
    cos: Math.cos(degrees * RADIANS_PER_DEGREE),
    sin: Math.sin(degrees * RADIANS_PER_DEGREE),
  }));
  return ([x, y, z]) => {
    const yawedX = x * yaw.cos + y * yaw.sin;
    const yawedY = y * yaw.cos - x * yaw.sin;
    const pitchedY = yawedY * pitch.cos + z * pitch.sin;
    const pitchedZ = z * pitch.cos - yawedY * pitch.sin;
    return [
      yawedX * roll.cos - pitchedZ * roll.sin,
      pitchedY,
      pitchedZ * roll.cos + yawedX * roll.sin,
    ];
  };
}
