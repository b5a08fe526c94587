import {
  harshIntensity,
  isWeekend,
  localDate,
  MINUTE_MS,
  MPS2_PER_G,
  KMH_PER_MPS,
  safetyScore,
  trackDistanceKm,
  weightedEventsPer100Km,
  type DrivingEvent,
  type Period,
  type Position,
  type Samples,
  type ScoreDetails,
  type TrackPoint,
  type Traffic,
} from '@fleet/domain';
import polyline from '@mapbox/polyline';
import type { SpeedLimit } from './context/speedLimit.ts';

/** Stored with each trip. Raise it with any change that can alter a result. */
export const ANALYSIS_VERSION = 1;

export interface TripInput {
  samples: Samples;
  track: TrackPoint[];
  /** One for each point of the track. */
  speedLimits: (SpeedLimit | null)[];
  period: Period;
  timeZone: string;
}

export interface TripAnalysis {
  distanceKm: number;
  durationMin: number;
  routePolyline: string;
  events: Omit<DrivingEvent, 'id'>[];
  safetyScore: number | null;
  distractionScore: number | null;
  details: ScoreDetails;
  isNight: boolean;
  isWeekend: boolean;
  traffic: Traffic;
  midpoint: (Position & { t: number }) | null;
}

export function analyseTrip({ track, period, timeZone }: TripInput): TripAnalysis {
  const distanceKm = trackDistanceKm(track);
  const forces = track.map((point, index) =>
    index === 0
      ? 0
      : ((track[index - 1].speedMps - point.speedMps) * 1000) /
        (point.t - track[index - 1].t) /
        MPS2_PER_G,
  );
  const events = track.flatMap((point, index): TripAnalysis['events'] => {
    if (forces[index] < 0.3 || forces[index - 1] >= 0.3) return [];
    const peakG = Math.max(...forces.slice(index, index + 3));
    const intensity = harshIntensity('harsh_brake', peakG);
    return [
      {
        type: 'harsh_brake',
        at: new Date(point.t).toISOString(),
        lat: point.lat,
        lon: point.lon,
        speedKmh: point.speedMps * KMH_PER_MPS,
        intensity,
        durationSec: null,
        peakG,
        limitKmh: null,
        cost: weightedEventsPer100Km([{ intensity }], distanceKm),
      },
    ];
  });
  const score = distanceKm > 0 ? safetyScore(events, distanceKm) : null;
  const middle = track.at(track.length / 2);
  return {
    distanceKm,
    durationMin: (period.endAt - period.startAt) / MINUTE_MS,
    routePolyline: polyline.encode(track.map(({ lat, lon }) => [lat, lon])),
    events,
    safetyScore: score,
    distractionScore: null,
    details: {
      subScores: {
        harsh_brake: score,
        harsh_accel: null,
        harsh_turn: null,
        speeding: null,
        phone_handling: null,
        call: null,
      },
      weightedEventsPer100Km: distanceKm > 0 ? weightedEventsPer100Km(events, distanceKm) : null,
      phoneUseMin: null,
      unlocks: null,
      measuredShare: score === null ? 0 : 1,
      knownLimitShare: 0,
    },
    isNight: false,
    isWeekend: isWeekend(localDate((period.startAt + period.endAt) / 2, timeZone)),
    traffic: 'unknown',
    midpoint: middle ? { t: middle.t, lat: middle.lat, lon: middle.lon } : null,
  };
}
