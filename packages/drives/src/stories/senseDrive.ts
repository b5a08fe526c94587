import { isWithin, type GpsFix, type Samples, type ScreenState } from '@fleet/domain';
import { seededRandom } from './seededRandom.ts';
import { senseAccel } from './senseAccel.ts';
import type { Story } from './story.ts';
import { vehicleStates, type VehicleState } from './vehicleStates.ts';

/** A phone's receiver under an open sky. */
const GPS_NOISE = { positionDeg: 0.000_004, speedMps: 0.04, headingDeg: 0.1 };
const GPS_ACCURACY_M = 5;
/** Below this a receiver reports no speed and no heading. */
const STANDING_MPS = 0.2;

/** What a phone in the vehicle would record. */
export function senseDrive(story: Story): Samples {
  const states = vehicleStates(story);
  return {
    gps: senseGps(states, story),
    accel: senseAccel(states, story),
    screen: senseScreen(story),
    activity: [{ t: story.options.startAt, type: 'driving', confidence: 100 }],
  };
}

function senseGps(states: VehicleState[], { options, spells }: Story): GpsFix[] {
  const random = seededRandom(options.seed + 2);
  const tunnels = spells.filter((spell) => spell.kind === 'tunnel');
  return states
    .filter((_state, index) => index % options.accelHz === 0)
    .map(({ t, lat, lon, speedMps, headingDeg }) => {
      const isMoving = speedMps > STANDING_MPS;
      return {
        t,
        lat: lat + random.noise(GPS_NOISE.positionDeg),
        lon: onCircle(lon + 180 + random.noise(GPS_NOISE.positionDeg)) - 180,
        speedMps: isMoving ? speedMps + random.noise(GPS_NOISE.speedMps) : 0,
        headingDeg: isMoving ? onCircle(headingDeg + random.noise(GPS_NOISE.headingDeg)) : null,
        accuracyM: GPS_ACCURACY_M,
      };
    })
    .filter((fix) => !tunnels.some((tunnel) => isWithin(tunnel, fix.t)));
}

function onCircle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

function senseScreen({ options, spells, endAt }: Story): ScreenState[] {
  const unlocks = spells.filter((spell) => spell.kind === 'unlocked');
  const calls = spells.filter((spell) => spell.kind === 'call');
  const changes = [...unlocks, ...calls].flatMap((spell) => [spell.startAt, spell.endAt]);
  return [...new Set([options.startAt, ...changes])]
    .filter((t) => t < endAt)
    .sort((first, second) => first - second)
    .map((t) => {
      const call = calls.find((spell) => isWithin(spell, t));
      return {
        t,
        unlocked: unlocks.some((spell) => isWithin(spell, t)),
        inCall: call !== undefined,
        audioRoute: call?.audioRoute ?? 'unknown',
      };
    });
}
