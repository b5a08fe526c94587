import { HOUR_MS, SECOND_MS, type GpsFix, type Samples } from '@fleet/domain';
import { aDrive, seededRandom, type Drive, type Random } from '@fleet/drives';
import { NO_ACCELEROMETER } from './analyseDrive.ts';

/** A drive with every kind of incident, each somewhere from harmless to severe. */
export function anEventfulDrive(seed: number): Drive {
  const { between } = seededRandom(seed);
  const force = (): { g: number; seconds: number } => ({
    g: between(0.2, 0.65),
    seconds: between(1, 2.5),
  });
  const upTo = (seconds: number): { seconds: number } => ({ seconds: between(1, seconds) });
  const onwards = { kmh: 70, seconds: 20 };
  return aDrive({
    seed,
    startAt: Date.parse('2027-01-04T00:00:00Z') + seed * 7 * HOUR_MS,
    phoneAngle: { yawDeg: between(0, 360), pitchDeg: between(0, 90), rollDeg: between(-30, 30) },
    vibrationG: between(0.01, 0.15),
  })
    .cruise(onwards)
    .brake(force())
    .cruise({ kmh: between(5, 30), ...upTo(120) })
    .accelerate(force())
    .cruise(onwards)
    .turn(force())
    .cruise({ kmh: 70, ...upTo(3) })
    .turn({ g: -force().g })
    .pothole()
    .slope({ percent: between(-12, 12) }, (drive) => drive.cruise(onwards).brake(force()))
    .cruise(onwards)
    .tunnel((drive) => drive.unlockPhone(upTo(20)).brake(force()).cruise(onwards))
    .cruise({ kmh: between(85, 135), seconds: between(20, 90) })
    .cruise(onwards)
    .unlockPhone((drive) => drive.pickUpPhone(upTo(80)))
    .call((drive) => drive.stop(upTo(20)).cruise(onwards))
    .call(upTo(40), 'hands_free')
    .cruise(onwards)
    .call((drive) => drive.pickUpPhone(upTo(30)).unlockPhone(upTo(10)), 'speaker')
    .stop();
}

type Fault = (samples: Samples, random: Random) => Partial<Samples>;

/** Each gives the samples that take the place of a drive's own. */
export const SENSOR_FAULTS: Record<string, Fault> = {
  'sound sensors': () => ({}),
  'no accelerometer': () => NO_ACCELEROMETER,
  'a stuck accelerometer': ({ accel: { t } }) => ({
    accel: { t, x: t.map(() => 1.3), y: t.map(() => 6.1), z: t.map(() => 7.6) },
  }),
  'no lock state': ({ screen }) => ({
    screen: screen.map((state) => ({ ...state, unlocked: null })),
  }),
  'GPS that stops early': ({ gps }, { between }) => ({
    gps: gps.slice(0, gps.length * between(0.1, 0.4)),
  }),
  'missed fixes': ({ gps }, { chance }) => ({ gps: gps.filter(() => chance(0.6)) }),
  'late fixes': eachFix(({ t }) => ({ t: t + 2 * SECOND_MS })),
  'bare positions': eachFix(() => ({ speedMps: null, headingDeg: null, accuracyM: null })),
  'false zero speeds': eachFix((_fix, { chance }) => (chance(0.1) ? { speedMps: 0 } : {})),
  'stray fixes': eachFix(({ lat }, { chance, noise }) =>
    chance(0.1) ? { lat: lat + noise(0.0005) } : {},
  ),
  'poor accuracy': eachFix(({ lon }, { between, noise }) => ({
    lon: lon + noise(0.0001),
    accuracyM: between(5, 65),
  })),
};

function eachFix(change: (fix: GpsFix, random: Random) => Partial<GpsFix>): Fault {
  return ({ gps }, random) => ({ gps: gps.map((fix) => ({ ...fix, ...change(fix, random) })) });
}
