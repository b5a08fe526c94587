import {
  distractionCost,
  distractionScore,
  type PHONE_EVENT_TYPES,
  type PhoneUse,
  type ScreenState,
  type TrackPoint,
} from '@fleet/domain';
import type { CostedEvent } from '../events/foundEvent.ts';
import type { PhoneEvent } from '../events/phoneEvents.ts';

type PhoneEventType = (typeof PHONE_EVENT_TYPES)[number];

interface Coverage {
  durationMin: number;
  screen: ScreenState[];
  track: TrackPoint[];
}

/** Null stands for "not measured". */
export interface DistractionRating {
  score: number | null;
  subScores: Record<PhoneEventType, number | null>;
  use: PhoneUse | null;
  events: CostedEvent[];
}

export function rateDistraction(
  events: PhoneEvent[],
  { durationMin, screen, track }: Coverage,
): DistractionRating {
  // Without a speed, nothing tells use on the move from use when parked.
  const isSpeedKnown = track.length > 1;
  const seesCalls = isSpeedKnown && screen.length > 0;
  const seesLock = isSpeedKnown && screen.some((state) => state.unlocked !== null);
  const use = seesLock ? totalUse(events.map((event) => event.addedUse)) : null;
  const subScore = (type: PhoneEventType): number => {
    const uses = events.filter((event) => event.type === type).map((event) => event.use);
    return distractionScore(totalUse(uses), durationMin);
  };

  return {
    score: use && distractionScore(use, durationMin),
    subScores: {
      phone_handling: seesLock ? subScore('phone_handling') : null,
      call: seesCalls ? subScore('call') : null,
    },
    use,
    events: events.map((event) => ({
      ...event,
      cost: distractionCost(event.addedUse, durationMin),
    })),
  };
}

function totalUse(uses: PhoneUse[]): PhoneUse {
  return {
    phoneUseMin: uses.reduce((sum, use) => sum + use.phoneUseMin, 0),
    unlocks: uses.reduce((sum, use) => sum + use.unlocks, 0),
  };
}
