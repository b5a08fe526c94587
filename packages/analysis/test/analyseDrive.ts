import {
  cleanTrack,
  emptySamples,
  STANDARD_RULES,
  type Samples,
  type ScoringRules,
  type TrackPoint,
  type Unmeasured,
  type VehicleType,
} from '@fleet/domain';
import { aDrive, type Drive, type DriveOptions } from '@fleet/drives';
import {
  analyseTrip,
  feltBy,
  type LeftOutStretch,
  type SpeedLimit,
  type TripAnalysis,
} from '../src/index.ts';

interface Circumstances extends Partial<Samples> {
  limitAt?: (point: TrackPoint, index: number) => SpeedLimit | null;
  leftOut?: LeftOutStretch[];
  unmeasured?: Unmeasured;
  timeZone?: string;
  rules?: Partial<ScoringRules>;
  vehicleType?: VehicleType;
  deviceOs?: string;
}

export const NO_ACCELEROMETER = { accel: emptySamples().accel };

/** Any samples given take the place of the drive's own. */
export function analyseDrive(
  drive: Drive,
  {
    limitAt = () => null,
    timeZone = 'Europe/London',
    rules,
    leftOut,
    unmeasured,
    vehicleType = 'car',
    deviceOs = 'Android 16',
    ...replaced
  }: Circumstances = {},
): TripAnalysis {
  const samples = { ...drive.samples(), ...replaced };
  const track = cleanTrack(samples.gps, feltBy(samples.accel, drive.period()));
  return analyseTrip({
    samples,
    track,
    speedLimits: track.map(limitAt),
    period: drive.period(),
    unmeasured,
    leftOut,
    timeZone,
    rules: { ...STANDARD_RULES, ...rules },
    vehicleType,
    deviceOs,
  });
}

/** As in `['medium harsh_brake']`. */
export function eventsOf(drive: Drive, circumstances?: Circumstances): string[] {
  return analyseDrive(drive, circumstances).events.map(
    ({ intensity, type }) => `${intensity} ${type}`,
  );
}

/** These steps, with two minutes at 70 km/h before and after them. */
export function midDrive(steps: (drive: Drive) => Drive, options?: Partial<DriveOptions>): Drive {
  return steps(aDrive(options).cruise({ kmh: 70, minutes: 2 })).cruise({ kmh: 70, minutes: 2 });
}

/** As `midDrive`, with the phone unlocked from before setting off. */
export function withSatNav(
  steps = (drive: Drive): Drive => drive,
  options?: Partial<DriveOptions>,
): Drive {
  const cruise = { kmh: 70, minutes: 2 };
  return aDrive(options)
    .stop({ seconds: 5 })
    .unlockPhone((drive) => steps(drive.cruise(cruise)).cruise(cruise));
}

/** A phone's receiver smooths its speeds. This one gives the mean of the last two. */
export function withSlowGps(drive: Drive): Circumstances {
  const { gps } = drive.samples();
  const speedAt = (index: number): number => gps[index]?.speedMps ?? 0;
  return {
    gps: gps.map((fix, index) => ({ ...fix, speedMps: (speedAt(index - 1) + speedAt(index)) / 2 })),
  };
}

export function onRoadsOf(kmh: number): Circumstances {
  return { limitAt: () => ({ kmh, source: 'road' }) };
}
