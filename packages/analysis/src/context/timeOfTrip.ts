import { isWeekend, localDate, type Period, type Position, type TrackPoint } from '@fleet/domain';
import { getPosition } from 'suncalc';

/** The apparent altitude of the sun's centre as its upper edge meets the horizon. */
const SUNSET_ALTITUDE_DEG = -0.349;

export interface TimeOfTrip {
  /** The middle of the trip's time, at the fix nearest to it. Null with no fixes. */
  midpoint: (Position & { t: number }) | null;
  isNight: boolean;
  isWeekend: boolean;
}

export function timeOfTrip(track: TrackPoint[], period: Period, timeZone: string): TimeOfTrip {
  const t = Math.round((period.startAt + period.endAt) / 2);
  const place = nearestInTime(track, t);
  return {
    midpoint: place && { t, lat: place.lat, lon: place.lon },
    isNight: place !== null && isSunDown(t, place),
    isWeekend: isWeekend(localDate(t, timeZone)),
  };
}

function nearestInTime(track: TrackPoint[], t: number): TrackPoint | null {
  if (track.length === 0) return null;
  return track.reduce((nearest, point) =>
    Math.abs(point.t - t) < Math.abs(nearest.t - t) ? point : nearest,
  );
}

/** By its altitude, because a polar day has no sunset to compare with. */
function isSunDown(t: number, { lat, lon }: Position): boolean {
  return getPosition(new Date(t), lat, lon).altitude < SUNSET_ALTITUDE_DEG;
}
