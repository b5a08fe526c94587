import { EVENT_TYPES, STANDARD_RULES } from '@fleet/domain';
import { encode } from '@mapbox/polyline';

// Parts of a trip, for `backend.addScoredTrip`.

export const ROUTE = encode([
  [52.39, -1.5],
  [52.41, -1.5],
]);

export const SPEEDING = {
  id: 'speeding',
  type: 'speeding',
  at: '2027-01-05T11:05:00.000Z',
  lat: 52.4,
  lon: -1.5,
  speedKmh: 62,
  limitKmh: 50,
  intensity: 'medium',
  durationSec: 14,
  stretchKm: [3, 3.24],
  peakG: null,
  phoneUse: null,
  cost: 5,
  trace: { speedKmh: [58, 62, 60], forceCentiG: [null, null, null] },
  dispute: null,
};

/** None of the sub-scores was measured. */
export function detailsWith({ weightedEventsPer100Km }) {
  return {
    subScores: Object.fromEntries(EVENT_TYPES.map((type) => [type, null])),
    weightedEventsPer100Km,
    phoneUseMin: null,
    unlocks: null,
    measuredShare: 1,
    knownLimitShare: 1,
    rules: STANDARD_RULES,
  };
}
