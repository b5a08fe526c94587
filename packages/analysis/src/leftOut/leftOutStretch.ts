import {
  byStart,
  countLeading,
  isWithin,
  trackDistanceKm,
  type LeftOut,
  type LeftOutReason,
  type Period,
  type TrackPoint,
} from '@fleet/domain';

export interface LeftOutStretch extends Period {
  reason: LeftOutReason;
}

/** Whether the driver deleted another phone's recording of this moment. No place is kept of it. */
export function isDeletedAt(leftOut: LeftOutStretch[], t: number): boolean {
  return leftOut.some((stretch) => stretch.reason === 'deleted' && isWithin(stretch, t));
}

export function withoutDeleted(track: TrackPoint[], leftOut: LeftOutStretch[]): TrackPoint[] {
  // A round has hundreds of stops, which are not to be searched again for each point.
  const deleted = leftOut.filter(({ reason }) => reason === 'deleted');
  return track.filter(({ t }) => !isDeletedAt(deleted, t));
}

/** The stretches as they are stored and synced. */
export function describeLeftOut(leftOut: LeftOutStretch[], track: TrackPoint[]): LeftOut[] {
  const indexAt = (t: number): number => countLeading(track, (point) => point.t < t);
  return leftOut.toSorted(byStart).map((stretch) => ({
    reason: stretch.reason,
    startAt: new Date(stretch.startAt).toISOString(),
    endAt: new Date(stretch.endAt).toISOString(),
    // Up to the next point, since the step to it counts for no other part of the trip.
    distanceKm: trackDistanceKm(track.slice(indexAt(stretch.startAt), indexAt(stretch.endAt) + 1)),
  }));
}
