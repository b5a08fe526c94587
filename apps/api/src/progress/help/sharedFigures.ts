import {
  distanceWeightedMean,
  EVENT_TYPES,
  FOCUS_OF_EVENT,
  isCounted,
  SHARED_WEEK_MIN_TRIPS,
  smoothShare,
  type CoachingFocus,
  type SharedWeek,
  type Trip,
} from '@fleet/domain';

type Score = 'safetyScore' | 'distractionScore';
type ScoredTrip = Pick<
  Trip,
  'distanceKm' | 'smoothKm' | 'measuredKm' | 'events' | 'details' | Score
>;

/** Each figure needs enough trips in which it was measured, and has no more digits than are shown. */
export function sharedFigures(
  trips: ScoredTrip[],
  focus: CoachingFocus,
): Omit<SharedWeek, 'weekStart'> {
  function ifEnough(isMeasured: (trip: ScoredTrip) => boolean): ScoredTrip[] {
    const measured = trips.filter(isMeasured);
    return measured.length < SHARED_WEEK_MIN_TRIPS ? [] : measured;
  }
  function mean(figureOf: (trip: ScoredTrip) => number | null): number | null {
    const measured = ifEnough((trip) => trip.distanceKm > 0 && figureOf(trip) !== null);
    return rounded(distanceWeightedMean(measured, figureOf), 1);
  }
  return {
    safetyScore: mean((trip) => trip.safetyScore),
    distractionScore: mean((trip) => trip.distractionScore),
    smoothShare: rounded(smoothShare(ifEnough((trip) => Boolean(trip.measuredKm))), 2),
    eventsPer100Km: mean((trip) => eventRate(trip, focus)),
  };
}

function eventRate(
  { events, details, distanceKm }: ScoredTrip,
  focus: CoachingFocus,
): number | null {
  const types = EVENT_TYPES.filter((type) => FOCUS_OF_EVENT[type] === focus);
  if (!details || types.every((type) => details.subScores[type] === null)) return null;
  const counted = events.filter((event) => types.includes(event.type) && isCounted(event));
  return (counted.length * 100) / distanceKm;
}

function rounded(figure: number | null, decimals: number): number | null {
  return figure === null ? null : Math.round(figure * 10 ** decimals) / 10 ** decimals;
}
