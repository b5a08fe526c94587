import { safetyScore, weightedEventsPer100Km, type SAFETY_EVENT_TYPES } from '@fleet/domain';
import type { CostedEvent, FoundEvent } from '../events/foundEvent.ts';
import type { Forces } from '../forces/forces.ts';
import { knownShare } from '../signals/signal.ts';

/** A score from less of the trip than this would mostly reward driving that nobody saw. */
const LEAST_MEASURED_SHARE = 0.25;
/** Under this, a distance is the wander of a parked phone, and a rate per 100 km means nothing. */
const LEAST_DISTANCE_KM = 0.05;

type SafetyEventType = (typeof SAFETY_EVENT_TYPES)[number];

interface Coverage {
  distanceKm: number;
  forces: Forces;
  knownLimitShare: number;
}

/** Null stands for "not measured". */
export interface SafetyRating {
  score: number | null;
  subScores: Record<SafetyEventType, number | null>;
  weightedEventsPer100Km: number | null;
  measuredShare: number;
  events: CostedEvent[];
}

export function rateSafety(
  found: FoundEvent[],
  { distanceKm, forces, knownLimitShare }: Coverage,
): SafetyRating {
  const hasDriven = distanceKm >= LEAST_DISTANCE_KM;
  const events = hasDriven ? found : [];
  const measuredShare = knownShare(forces.along);
  const isMeasured = hasDriven && measuredShare >= LEAST_MEASURED_SHARE;
  const ofType = (type: SafetyEventType): FoundEvent[] =>
    events.filter((event) => event.type === type);
  const subScore = (type: SafetyEventType, isSeen: boolean): number | null =>
    hasDriven && isSeen ? safetyScore(ofType(type), distanceKm) : null;

  return {
    score: isMeasured ? safetyScore(events, distanceKm) : null,
    subScores: {
      harsh_brake: subScore('harsh_brake', isMeasured),
      harsh_accel: subScore('harsh_accel', isMeasured),
      harsh_turn: subScore('harsh_turn', knownShare(forces.across) >= LEAST_MEASURED_SHARE),
      speeding: subScore('speeding', knownLimitShare > 0 || ofType('speeding').length > 0),
    },
    weightedEventsPer100Km: isMeasured ? weightedEventsPer100Km(events, distanceKm) : null,
    measuredShare,
    events: events.map((event) => ({
      ...event,
      cost: weightedEventsPer100Km([event], distanceKm),
    })),
  };
}
