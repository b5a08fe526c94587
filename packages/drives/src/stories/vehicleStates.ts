import {
  METRES_PER_DEGREE,
  MPS2_PER_G,
  RADIANS_PER_DEGREE,
  SECOND_MS,
  type Position,
} from '@fleet/domain';
import { seededRandom } from './seededRandom.ts';
import { RAMP_SEC, shareBuilt, type Story } from './story.ts';

const SHARPEST_BEND_MPS2 = 0.1 * MPS2_PER_G;
/** A road swings to each side on several scales at once. */
const BENDS = [
  { lengthM: 500, swingRadians: 0.25 },
  { lengthM: 2300, swingRadians: 0.5 },
  { lengthM: 11_000, swingRadians: 0.8 },
];

export interface VehicleState extends Position {
  t: number;
  speedMps: number;
  headingDeg: number;
  alongMps2: number;
  acrossMps2: number;
}

/** What the vehicle truly does, at the time of each accelerometer reading. */
export function vehicleStates({ options, moves }: Story): VehicleState[] {
  const stepSec = 1 / options.accelHz;
  const bendForce = options.hasBends ? windingRoad(options.seed) : () => 0;
  const states: VehicleState[] = [];
  let { lat, lon } = options.from;
  let heading = options.headingDeg * RADIANS_PER_DEGREE;
  let [t, speedMps, drivenM] = [options.startAt, 0, 0];

  for (const move of moves) {
    while (t < move.endAt) {
      const strength = shareBuilt(move, t, RAMP_SEC * SECOND_MS);
      const alongMps2 = Math.max(move.alongMps2 * strength, -speedMps / stepSec);
      const acrossMps2 = move.acrossMps2 * strength || bendForce(drivenM, speedMps);
      const headingDeg = heading / RADIANS_PER_DEGREE;
      states.push({ t, lat, lon, speedMps, headingDeg, alongMps2, acrossMps2 });

      const stepM = speedMps * stepSec;
      lat += (stepM * Math.cos(heading)) / METRES_PER_DEGREE;
      lon += (stepM * Math.sin(heading)) / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE);
      drivenM += stepM;
      if (speedMps > 0) heading += (acrossMps2 / speedMps) * stepSec;
      speedMps += alongMps2 * stepSec;
      t = options.startAt + Math.round(states.length * stepSec * SECOND_MS);
    }
  }
  return states;
}

/** The sideways force of the road's own bends. */
function windingRoad(seed: number): (drivenM: number, speedMps: number) => number {
  const random = seededRandom(seed);
  const waves = BENDS.map(({ lengthM, swingRadians }) => ({
    radiansPerMetre: (2 * Math.PI) / (lengthM * random.between(0.7, 1.4)),
    phase: random.between(0, 2 * Math.PI),
    swingRadians,
  }));
  return (drivenM, speedMps) => {
    let curvature = 0;
    for (const { radiansPerMetre, phase, swingRadians } of waves) {
      curvature += swingRadians * radiansPerMetre * Math.sin(drivenM * radiansPerMetre + phase);
    }
    return Math.max(-SHARPEST_BEND_MPS2, Math.min(SHARPEST_BEND_MPS2, curvature * speedMps ** 2));
  };
}
