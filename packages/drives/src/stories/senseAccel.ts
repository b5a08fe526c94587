import { isWithin, MPS2_PER_G, SECOND_MS, type AccelSeries, type Period } from '@fleet/domain';
import { turnBy, type PhoneAngle, type Reading } from './phoneAngle.ts';
import { seededRandom } from './seededRandom.ts';
import type { Story } from './story.ts';
import type { VehicleState } from './vehicleStates.ts';

const POTHOLE_G = 0.9;
const SLOPE_BUILDS_MS = 10 * SECOND_MS;
const HAND_SWAY = { degrees: 35, periodMs: 4 * SECOND_MS };
/** How differently the phone lies each time that it is put down. */
const PUT_DOWN_TURN: PhoneAngle = { yawDeg: 70, pitchDeg: -40, rollDeg: 25 };

export function senseAccel(states: VehicleState[], { options, spells }: Story): AccelSeries {
  const random = seededRandom(options.seed + 1);
  const potholes = spells.filter((spell) => spell.kind === 'pothole');
  const handlings = spells.filter((spell) => spell.kind === 'handling');
  const slopes = spells.filter((spell) => spell.kind === 'slope');
  const accel: AccelSeries = { t: [], x: [], y: [], z: [] };
  let turn = turnBy(options.phoneAngle);

  for (const { t, alongMps2, acrossMps2 } of states) {
    const handling = handlings.findIndex((spell) => isWithin(spell, t));
    if (handling >= 0)
      turn = turnBy(angleInHand(options.phoneAngle, handling, handlings[handling], t));

    const shakeG = potholes.some((spell) => isWithin(spell, t)) ? POTHOLE_G : options.vibrationG;
    const climb = climbRadians(slopes, t);
    const lyingFlat: Reading = [
      acrossMps2 + random.noise(shakeG) * MPS2_PER_G,
      alongMps2 + (Math.sin(climb) + random.noise(shakeG)) * MPS2_PER_G,
      (Math.cos(climb) + random.noise(shakeG)) * MPS2_PER_G,
    ];
    const [x, y, z] = turn(lyingFlat);
    accel.t.push(t);
    accel.x.push(x);
    accel.y.push(y);
    accel.z.push(z);
  }
  return accel;
}

function angleInHand(
  first: PhoneAngle,
  timesPutDown: number,
  spell: Period,
  t: number,
): PhoneAngle {
  const progress = (t - spell.startAt) / (spell.endAt - spell.startAt);
  const swing = Math.sin((2 * Math.PI * (t - spell.startAt)) / HAND_SWAY.periodMs);
  const swayDeg = HAND_SWAY.degrees * Math.sin(Math.PI * progress) * swing;
  const turns = timesPutDown + progress;
  return {
    yawDeg: first.yawDeg + turns * PUT_DOWN_TURN.yawDeg,
    pitchDeg: first.pitchDeg + turns * PUT_DOWN_TURN.pitchDeg + swayDeg,
    rollDeg: first.rollDeg + turns * PUT_DOWN_TURN.rollDeg + swayDeg,
  };
}

function climbRadians(slopes: (Period & { percent: number })[], t: number): number {
  const slope = slopes.find((spell) => isWithin(spell, t));
  if (!slope) return 0;
  const built = Math.min(1, Math.min(t - slope.startAt, slope.endAt - t) / SLOPE_BUILDS_MS);
  return Math.atan((slope.percent / 100) * built);
}
