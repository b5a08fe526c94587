import {
  analyseTrip,
  feltBy,
  findRides,
  limitsOffRails,
  type SpeedLimit,
  type TripAnalysis,
  type TripInput,
} from '@fleet/analysis';
import {
  cleanTrack,
  droppedFixes,
  HOUR_MS,
  isWithin,
  joinSamples,
  MAX_TRIP_MS,
  unpackChunk,
  type DroppedFixes,
  type GpsFix,
  type Period,
  type Samples,
  type TransitReason,
} from '@fleet/domain';
import { packDrive } from '@fleet/drives';
import { DriveFileError, readDrive } from '@fleet/drives/read';
import { limitAt } from '../../apps/api/src/context/limits/limitAt.ts';
import { matchTrack } from '../../apps/api/src/context/matching/matchTrack.ts';
import type { RoadSource } from '../../apps/api/src/context/roads/RoadNetwork.ts';
import { waysAlong } from '../../apps/api/src/context/ways/waysAlong.ts';
import type { Options } from './options.ts';

/** The longest trip is six hours, and a logger may have run before and after it. */
const LIMIT_HOURS = 8;

export interface AnalysedDrive {
  path: string;
  input: TripInput;
  analysis: TripAnalysis;
  transitReason: TransitReason | null;
  dropped: DroppedFixes[];
}

export async function analyseDrive(
  path: string,
  map: RoadSource,
  { limitKmh, timeZone, rules, vehicleType, deviceOs }: Options,
): Promise<AnalysedDrive> {
  const { samples, period, cutOff } = await readAsUploaded(path);
  const isFelt = feltBy(samples.accel, period);
  const track = cleanTrack(samples.gps, isFelt);
  const limit: SpeedLimit | null = limitKmh ? { kmh: limitKmh, source: 'road' } : null;
  const highestLimits = track.map((point) => limitAt(point, undefined, 'car'));
  const ways = await waysAlong(await matchTrack(track, map), map);
  const { transitReason, leftOut } = findRides(track, ways, highestLimits);
  const speedLimits = limitsOffRails(
    track.map(() => limit),
    ways,
  );
  const settings = { timeZone, rules, vehicleType, deviceOs };
  const input = { samples, track, speedLimits, period, leftOut, ...settings };
  const dropped = droppedFixes([...samples.gps, ...cutOff], isFelt);
  return { path, input, analysis: analyseTrip(input), transitReason, dropped };
}

/** The drive is packed and unpacked, so that the analysis sees just what an upload holds. */
async function readAsUploaded(
  path: string,
): Promise<{ samples: Samples; period: Period; cutOff: GpsFix[] }> {
  const recorded = await readDrive(path, { accelMeansOnly: true });
  const period = periodOf(path, recorded);
  const cutOff = recorded.gps.filter(({ t }) => !isWithin(period, t));
  return { samples: joinSamples(packDrive(recorded, period).map(unpackChunk)), period, cutOff };
}

/** From the first sample to the last, leaving out those that are plainly misdated. */
function periodOf(file: string, { gps, accel }: Samples): Period {
  const track = cleanTrack(gps);
  if (track.length < 2) {
    throw new DriveFileError(
      { file },
      `${track.length} of its ${gps.length} GPS fixes can be trusted, and a trip needs two`,
    );
  }
  const [firstFixAt, lastFixAt] = [track[0].t, track[track.length - 1].t];
  let [firstAt, lastAt] = [firstFixAt, lastFixAt];
  for (const t of accel.t) {
    if (t < firstAt && t > lastFixAt - MAX_TRIP_MS) firstAt = t;
    if (t > lastAt && t < firstFixAt + MAX_TRIP_MS) lastAt = t;
  }

  const period = { startAt: Math.floor(firstAt), endAt: Math.ceil(lastAt) + 1 };
  if (period.endAt - period.startAt > LIMIT_HOURS * HOUR_MS) {
    throw new DriveFileError({ file }, `longer than the limit of ${LIMIT_HOURS} hours`);
  }
  return period;
}
