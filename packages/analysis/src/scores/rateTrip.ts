import {
  distractionCost,
  distractionScore,
  isCounted,
  SAFETY_EVENT_TYPES,
  safetyScore,
  smoothDistance,
  weightedEventsPer100Km,
  type DrivingEvent,
  type EventType,
  type ScoreDetails,
  type SmoothDistance,
} from '@fleet/domain';
import { addedPhoneUse, totalPhoneUse } from './addedPhoneUse.ts';

type RatedEvent = Pick<DrivingEvent, 'type' | 'intensity' | 'stretchKm'> &
  Partial<Pick<DrivingEvent, 'phoneUse' | 'dispute'>>;

interface RatedTrip {
  distanceKm: number;
  durationMin: number;
  isMeasured(type: EventType): boolean;
}

/** Null stands for "not measured". */
interface Rating<Event> extends SmoothDistance {
  safetyScore: number | null;
  distractionScore: number | null;
  details: Omit<ScoreDetails, 'measuredShare' | 'knownLimitShare' | 'rules'>;
  events: (Event & { cost: number })[];
}

/** Works from the events alone, so that a trip can be rated again when its samples are gone. */
export function rateTrip<Event extends RatedEvent>(
  events: Event[],
  trip: RatedTrip,
): Rating<Event> {
  const { distanceKm, durationMin, isMeasured } = trip;
  const safetyOf = (type: EventType): number | null =>
    isMeasured(type) ? safetyScore(counted(events, [type]), distanceKm) : null;
  const distractionOf = (type: EventType): number | null =>
    isMeasured(type) ? distractionScore(totalPhoneUse(counted(events, [type])), durationMin) : null;

  const faults = isMeasured('harsh_brake') ? counted(events, SAFETY_EVENT_TYPES) : null;
  // Calls come last, so a call costs nothing while the phone is also being handled.
  const phoneEvents = isMeasured('phone_handling')
    ? counted(events, ['phone_handling', 'call'])
    : null;
  const stretches = faults?.map(({ stretchKm }) => stretchKm) ?? [];
  const use = phoneEvents && totalPhoneUse(phoneEvents);
  const costs = costsOf(faults ?? [], phoneEvents ?? [], trip);

  return {
    safetyScore: faults && safetyScore(faults, distanceKm),
    distractionScore: use && distractionScore(use, durationMin),
    ...smoothDistance(stretches, faults ? distanceKm : 0),
    details: {
      subScores: {
        harsh_brake: safetyOf('harsh_brake'),
        harsh_accel: safetyOf('harsh_accel'),
        harsh_turn: safetyOf('harsh_turn'),
        speeding: safetyOf('speeding'),
        phone_handling: distractionOf('phone_handling'),
        call: distractionOf('call'),
      },
      weightedEventsPer100Km: faults && weightedEventsPer100Km(faults, distanceKm),
      phoneUseMin: use && use.phoneUseMin,
      unlocks: use && use.unlocks,
    },
    events: events.map((event) => ({ ...event, cost: costs.get(event) ?? 0 })),
  };
}

function costsOf(
  faults: RatedEvent[],
  phoneEvents: RatedEvent[],
  { distanceKm, durationMin }: RatedTrip,
): Map<RatedEvent, number> {
  const costs = new Map<RatedEvent, number>();
  for (const event of faults) {
    costs.set(event, weightedEventsPer100Km([event], distanceKm));
  }
  addedPhoneUse(phoneEvents).forEach((use, index) => {
    costs.set(phoneEvents[index], distractionCost(use, durationMin));
  });
  return costs;
}

/** The events of these types that count, type by type. */
function counted(events: RatedEvent[], types: readonly EventType[]): RatedEvent[] {
  return types.flatMap((type) => events.filter((event) => event.type === type && isCounted(event)));
}
