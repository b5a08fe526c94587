import type { Period, Samples } from '../samples/samples.ts';
import { cleanTrack } from '../track/cleanTrack.ts';
import { pointsIn } from '../track/pointsIn.ts';
import { trackDistanceKm } from '../track/trackDistance.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import { activityPeriods } from './activityPeriods.ts';
import { betweenDrops } from './betweenDrops.ts';
import type { Drive, LastFix, ParkingPlace, Stretch } from './drive.ts';
import { holdsRound } from './holdsRound.ts';
import { isUnmotorised } from './isUnmotorised.ts';
import { legFromParking } from './legFromParking.ts';
import { movingPeriod } from './movingPeriod.ts';
import { parkingPlace } from './parkingPlace.ts';

export interface Recording extends Pick<Samples, 'gps' | 'activity'> {
  vehicleId: string | null;
  parkedAt?: LastFix;
}

/**
 * The driving in one whole recording: usually one drive, none if no motor moved it, several if too
 * long. `leftAt` is where the drive before it ended.
 */
export function drivesIn(recording: Recording, leftAt?: ParkingPlace): Drive[] {
  const { gps, activity, vehicleId } = recording;
  const track = cleanTrack(gps);
  const period = movingPeriod(track);
  if (!period) return [];

  const parkedAt = parkingPlace(recording.parkedAt, leftAt);
  const opening = { ...period, parkedAt, wokeAt: track[0], from: pointsIn(track, period)[0] };
  const setOffAt = legFromParking(opening)?.startAt ?? period.startAt;
  const walks = activityPeriods(activity, 'walking');
  return measure(track, splitAtLimit(period, setOffAt)).flatMap((part, index) => {
    const points = pointsIn(track, part);
    const found = measure(points, betweenDrops(points, walks));
    const hops = found.length > 0 ? found : [part];
    if (isUnmotorised(points, activity, hops)) return [];
    return {
      ...part,
      vehicleId,
      parkedAt: index === 0 ? parkedAt : undefined,
      wokeAt: opening.wokeAt,
      hops,
      holdsRound: holdsRound(hops, points, walks),
    };
  });
}

function splitAtLimit({ startAt, endAt }: Period, setOffAt: number): Period[] {
  const parts: Period[] = [];
  for (let partStart = setOffAt; partStart < endAt; partStart += MAX_TRIP_MS) {
    parts.push({
      startAt: Math.max(partStart, startAt),
      endAt: Math.min(partStart + MAX_TRIP_MS, endAt),
    });
  }
  return parts;
}

function measure(track: TrackPoint[], periods: Period[]): Stretch[] {
  return periods.flatMap((period) => {
    const points = pointsIn(track, period);
    const [from, to] = [points.at(0), points.at(-1)];
    return from && to ? [{ ...period, from, to, distanceKm: trackDistanceKm(points) }] : [];
  });
}
