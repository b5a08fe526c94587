import { EVENT_TYPES, TRIP_CONTEXTS, type DrivingReview, type Weakness } from '@fleet/domain';

export const aRate = (events: number, per100Km: number) => ({ events, per100Km, trips: 5 });

export function aReview(weakness: Partial<Weakness> = {}): DrivingReview {
  return {
    trips: 10,
    distanceKm: 300.4,
    weakness: {
      eventType: 'harsh_brake',
      overall: aRate(6, 2),
      worstContext: null,
      improvement: null,
      ...weakness,
    },
  };
}

export const CLEAN_REVIEW: DrivingReview = { trips: 6, distanceKm: 120, weakness: null };

export const REVIEW_OF_EACH_KIND = [
  CLEAN_REVIEW,
  ...EVENT_TYPES.flatMap((eventType) => [
    aReview({ eventType }),
    ...TRIP_CONTEXTS.map((context) =>
      aReview({ eventType, worstContext: { context, ...aRate(4, 5) } }),
    ),
  ]),
];
