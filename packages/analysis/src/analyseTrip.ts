import {
  byTime,
  DAY_MS,
  isWithin,
  sliceStates,
  splitWhere,
  type DrivingEvent,
  type Period,
  type Samples,
  type ScoreDetails,
  type ScoringRules,
  type SmoothDistance,
  type SpeedChart,
  type TrackPoint,
  type Traffic,
  type Unmeasured,
  type VehicleType,
} from '@fleet/domain';
import { chartSpeeds } from './context/chartSpeeds.ts';
import { roadConditions } from './context/roadConditions.ts';
import type { PointOnRoad, SpeedLimit } from './context/speedLimit.ts';
import { timeOfTrip, type TimeOfTrip } from './context/timeOfTrip.ts';
import { harshEvents } from './events/harshEvents.ts';
import { phoneEvents } from './events/phoneEvents.ts';
import { ANY_USE, handsOnly } from './events/phoneRules.ts';
import { placeEvent } from './events/placeEvent.ts';
import { speedingEvents } from './events/speedingEvents.ts';
import { traceEvent } from './events/traceEvent.ts';
import { withTrueLockTimes } from './events/withTrueLockTimes.ts';
import { handSensor } from './forces/handSensor.ts';
import { vehicleForces } from './forces/vehicleForces.ts';
import { CountedTime } from './leftOut/CountedTime.ts';
import { describeLeftOut, withoutDeleted, type LeftOutStretch } from './leftOut/leftOutStretch.ts';
import { withUnmeasured } from './leftOut/withUnmeasured.ts';
import { odometer } from './route/odometer.ts';
import { placeAlong } from './route/placeAlong.ts';
import { encodeRoute, simplifyRoute } from './route/route.ts';
import { withEstimatedLegs } from './route/withEstimatedLegs.ts';
import { measuredTypes } from './scores/measuredTypes.ts';
import { rateTrip } from './scores/rateTrip.ts';
import { knownShare } from './signals/signal.ts';

/** Stored with each trip. Raise it with any change that can alter a result. */
export const ANALYSIS_VERSION = 4;

/** Time and memory follow the period, whatever the samples hold, so the period is bounded. */
const LONGEST_ANALYSIS_MS = DAY_MS;

/** Far above any real trip. A forged one is scored on all its events, but lists no more. */
export const MOST_LISTED_EVENTS = 2000;

/** Under this, a distance is the wander of a parked phone, and a rate per 100 km means nothing. */
const LEAST_DISTANCE_KM = 0.05;

export interface TripInput {
  samples: Samples;
  /** `cleanTrack` of the samples' fixes. */
  track: TrackPoint[];
  /** One for each point of the track. */
  speedLimits: (SpeedLimit | null)[];
  /** Samples outside it are ignored. */
  period: Period;
  /** The stretches of the period that count for nothing. */
  leftOut?: LeftOutStretch[];
  unmeasured?: Unmeasured;
  timeZone: string;
  rules: ScoringRules;
  vehicleType: VehicleType;
  /** The phone's system as the app names it, such as "iOS 26.1". */
  deviceOs: string;
}

export interface TripAnalysis extends TimeOfTrip, SmoothDistance {
  distanceKm: number;
  durationMin: number;
  routePolyline: string;
  speedChart: SpeedChart | null;
  /** In time order. */
  events: Omit<DrivingEvent, 'id' | 'dispute'>[];
  safetyScore: number | null;
  distractionScore: number | null;
  details: ScoreDetails;
  traffic: Traffic;
}

export function analyseTrip(input: TripInput): TripAnalysis {
  const { samples, period, timeZone, rules } = input;
  checkLength(period);
  const road = roadDuringPeriod(input);
  const track = pointsOf(road);
  const screen = withTrueLockTimes(sliceStates(samples.screen, period), input.deviceOs);

  const { leftOut, legs } = withUnmeasured(input.leftOut ?? [], input.unmeasured);
  const counted = new CountedTime(period, [...leftOut, ...legs]);
  const { durationMin } = counted;
  const parts = counted.parts(road);
  const { distanceKm, stretchOf } = odometer(parts.map(pointsOf));
  const keptTrack = withoutDeleted(track, leftOut);
  const route = simplifyRoute(keptTrack);
  const { points: drawnRoute, estimated } = withEstimatedLegs(route, legs);
  const sureParts = parts.flatMap(withoutDoubted);
  const { knownLimitShare, traffic } = roadConditions(sureParts);
  const forces = vehicleForces(samples.accel, track, period, input.vehicleType);

  const hasDriven = distanceKm >= LEAST_DISTANCE_KM;
  const judgesSpeed = hasDriven && rules.speedingRule === 'scored';
  const harsh = hasDriven ? harshEvents(forces, counted.spans, period) : [];
  const speeding = judgesSpeed ? sureParts.flatMap(speedingEvents) : [];
  const phoneRule = rules.distractionRule === 'any_use' ? ANY_USE : handsOnly(handSensor(forces));
  const { events: phoneUse, unjudged } = phoneEvents(
    counted.screen(screen),
    sureParts.map(pointsOf),
    period,
    phoneRule,
  );
  const found = [...harsh, ...speeding, ...phoneUse]
    .sort(byTime)
    .map((event) => ({ ...event, stretchKm: stretchOf(event) }));

  const forceShares = {
    along: knownShare(forces.along, counted.spans),
    across: knownShare(forces.across, counted.spans),
  };
  const hasLimits = judgesSpeed && (knownLimitShare > 0 || speeding.length > 0);
  const measured = measuredTypes({
    hasDriven,
    forceShares,
    hasLimits,
    unjudged,
    screen,
    fixCount: sureParts.reduce((count, part) => count + part.length, 0),
  });
  const rating = rateTrip(found, { distanceKm, durationMin, isMeasured: (type) => measured[type] });

  return {
    ...timeOfTrip(keptTrack, period, timeZone),
    ...rating,
    distanceKm: distanceKm + (estimated?.distanceKm ?? 0),
    durationMin: durationMin + (estimated?.durationMin ?? 0),
    traffic,
    routePolyline: encodeRoute(drawnRoute),
    speedChart: chartSpeeds(sureParts, period),
    events: rating.events.slice(0, MOST_LISTED_EVENTS).map((event) => ({
      ...placeEvent(event, track, route),
      routeStretches: event.runs?.map(([from, to]) => [
        placeAlong(drawnRoute, from),
        placeAlong(drawnRoute, to),
      ]),
      trace: traceEvent(event, { track, forces, period }),
    })),
    details: {
      ...rating.details,
      measuredShare: forceShares.along,
      knownLimitShare,
      rules,
      leftOut: describeLeftOut(leftOut, track),
      ...(estimated && { estimated }),
    },
  };
}

function checkLength({ startAt, endAt }: Period): void {
  const durationMs = endAt - startAt;
  if (durationMs >= 0 && durationMs <= LONGEST_ANALYSIS_MS) return;
  throw new RangeError('A trip must end after its start, by 24 hours at most');
}

/** The runs of points that may give an event. */
function withoutDoubted(part: PointOnRoad[]): PointOnRoad[][] {
  return splitWhere(part, (last, next) => last.point.isDoubted !== next.point.isDoubted).filter(
    ([{ point }]) => !point.isDoubted,
  );
}

function pointsOf(road: PointOnRoad[]): TrackPoint[] {
  return road.map(({ point }) => point);
}

function roadDuringPeriod({ track, speedLimits, period }: TripInput): PointOnRoad[] {
  return track
    .map((point, index) => ({ point, limit: speedLimits[index] ?? null }))
    .filter(({ point }) => isWithin(period, point.t));
}
