import { EVENT_TYPES } from '../src/trips/drivingEvent.ts';

/** Every other sub-score is 10. */
export function detailsWith(subScores = {}) {
  return {
    subScores: { ...Object.fromEntries(EVENT_TYPES.map((type) => [type, 10])), ...subScores },
  };
}

/** A clean, scored weekday trip, with only the fields that stats and coaching read. */
export function aTrip(fields = {}) {
  return {
    status: 'scored',
    startAt: '2027-01-05T11:00:00.000Z',
    weekStart: '2027-01-04',
    distanceKm: 20,
    durationMin: 30,
    safetyScore: 10,
    distractionScore: 10,
    details: detailsWith(),
    isNight: false,
    isWeekend: false,
    weather: 'unknown',
    traffic: 'unknown',
    events: [],
    ...fields,
  };
}

export function someTrips(count: number, fields = {}) {
  return Array.from({ length: count }, () => aTrip(fields));
}
