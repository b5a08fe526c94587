import type { Period, Samples } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';
import { cleanTrack } from '../track/cleanTrack.ts';
import { trackDistanceKm } from '../track/trackDistance.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import { isUnmotorised } from './isUnmotorised.ts';
import { movingPeriod } from './movingPeriod.ts';

const MIN_TRIP_KM = 1;
const MIN_TRIP_MS = 3 * MINUTE_MS;

interface RecordedTrip extends Period {
  distanceKm: number;
}

/** The trips that the app keeps of one whole recording: usually one, none if it was no real drive. */
export function tripsInRecording({
  gps,
  activity,
}: Pick<Samples, 'gps' | 'activity'>): RecordedTrip[] {
  const track = cleanTrack(gps);
  const period = movingPeriod(track);
  if (!period || isUnmotorised(pointsIn(track, period), activity, period)) return [];
  return splitAtLimit(period)
    .map((part) => ({ ...part, distanceKm: trackDistanceKm(pointsIn(track, part)) }))
    .filter((trip) => trip.distanceKm >= MIN_TRIP_KM && trip.endAt - trip.startAt >= MIN_TRIP_MS);
}

function splitAtLimit({ startAt, endAt }: Period): Period[] {
  const parts: Period[] = [];
  for (let partStart = startAt; partStart < endAt; partStart += MAX_TRIP_MS) {
    parts.push({ startAt: partStart, endAt: Math.min(partStart + MAX_TRIP_MS, endAt) });
  }
  return parts;
}

function pointsIn(track: TrackPoint[], { startAt, endAt }: Period): TrackPoint[] {
  return track.filter(({ t }) => t >= startAt && t < endAt);
}
