import { isWithin, type Period, type Samples } from '../samples/samples.ts';
import { cleanTrack } from '../track/cleanTrack.ts';
import { trackDistanceKm } from '../track/trackDistance.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import { betweenDrops } from './betweenDrops.ts';
import type { Drive, ParkingPlace, Stretch } from './drive.ts';
import { isUnmotorised } from './isUnmotorised.ts';
import { legFromParking } from './legFromParking.ts';
import { movingPeriod } from './movingPeriod.ts';

export interface Recording extends Pick<Samples, 'gps' | 'activity'> {
  vehicleId: string | null;
  parkedAt?: ParkingPlace;
}

/** The driving in one whole recording: usually one drive, none if no motor moved it, several if too long. */
export function drivesIn({ gps, activity, vehicleId, parkedAt }: Recording): Drive[] {
  const track = cleanTrack(gps);
  const period = movingPeriod(track);
  if (!period || isUnmotorised(pointsIn(track, period), activity, period)) return [];

  const opening = { ...period, parkedAt, wokeAt: track[0], from: pointsIn(track, period)[0] };
  const setOffAt = legFromParking(opening)?.startAt ?? period.startAt;
  return measure(track, splitAtLimit(period, setOffAt)).map((part, index) => {
    const hops = measure(track, betweenDrops(pointsIn(track, part), activity));
    return {
      ...part,
      vehicleId,
      parkedAt: index === 0 ? parkedAt : undefined,
      wokeAt: opening.wokeAt,
      hops: hops.length > 0 ? hops : [part],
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

function pointsIn(track: TrackPoint[], period: Period): TrackPoint[] {
  return track.filter(({ t }) => isWithin(period, t));
}
