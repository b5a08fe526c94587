import { isWithin, MPS2_PER_G, SECOND_MS, type AccelSeries, type Period } from '@fleet/domain';
import { turnBy, type PhoneAngle, type Reading } from './phoneAngle.ts';
import { seededRandom } from './seededRandom.ts';
import { shareBuilt, type Story } from './story.ts';
import type { VehicleState } from './vehicleStates.ts';

const POTHOLE_G = 0.9;
const SLOPE_BUILDS_MS = 10 * SECOND_MS;
const HAND_SWAY = { degrees: 35, periodMs: 4 * SECOND_MS };
/** How differently the phone lies each time that it is put down. */
const PUT_DOWN_TURN: PhoneAngle = { yawDeg: 70, pitchDeg: -40, rollDeg: 25 };
/** How long the phone takes to leave its mount, or to get back to it. */
const REACH_MS = SECOND_MS;

export function senseAccel(states: VehicleState[], { options, spells }: Story): AccelSeries {
  const random = seededRandom(options.seed + 1);
  const potholes = spells.filter((spell) => spell.kind === 'pothole');
  const handlings = spells.filter((spell) => spell.kind === 'handling');
  const absences = spells.filter((spell) => spell.kind === 'away');
  const slopes = spells.filter((spell) => spell.kind === 'slope');
  const accel: AccelSeries = { t: [], x: [], y: [], z: [] };
  let angle = options.phoneAngle;

  for (const { t, alongMps2, acrossMps2 } of states) {
    const handling = handlings.findIndex((spell) => isWithin(spell, t));
    if (handling >= 0) angle = angleInHand(options.phoneAngle, handling, handlings[handling], t);
    const absence = absences.find((spell) => isWithin(spell, t));
    const turn = turnBy(absence ? angleAway(angle, absence, t) : angle);

    const shakeG = potholes.some((spell) => isWithin(spell, t)) ? POTHOLE_G : options.vibrationG;
    const climb = climbRadians(slopes, t);
    const [sidewaysMps2, upG] = options.leans
      ? [0, Math.hypot(Math.cos(climb), acrossMps2 / MPS2_PER_G)]
      : [acrossMps2, Math.cos(climb)];
    const lyingFlat: Reading = [
      sidewaysMps2 + random.noise(shakeG) * MPS2_PER_G,
      alongMps2 + (Math.sin(climb) + random.noise(shakeG)) * MPS2_PER_G,
      (upG + random.noise(shakeG)) * MPS2_PER_G,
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

function angleAway(
  mounted: PhoneAngle,
  spell: Period & { angle: PhoneAngle },
  t: number,
): PhoneAngle {
  const share = shareBuilt(spell, t, REACH_MS);
  const between = (key: keyof PhoneAngle): number =>
    mounted[key] + share * (spell.angle[key] - mounted[key]);
  return { yawDeg: between('yawDeg'), pitchDeg: between('pitchDeg'), rollDeg: between('rollDeg') };
}

function climbRadians(slopes: (Period & { percent: number })[], t: number): number {
  const slope = slopes.find((spell) => isWithin(spell, t));
  if (!slope) return 0;
  return Math.atan((slope.percent / 100) * shareBuilt(slope, t, SLOPE_BUILDS_MS));
}
