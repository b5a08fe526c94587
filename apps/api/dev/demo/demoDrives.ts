import { addDays, HOUR_MS, MINUTE_MS, startOfDay } from '@fleet/domain';
import { aCommute, seededRandom, type Drive, type Habits, type Random } from '@fleet/drives';
import { DEMO_COMPANY } from './demoPeople.ts';
import type { DemoWeek } from './demoWeeks.ts';

/** The seed of a road that is driven twice a week, and whose junction keeps catching the driver out. */
const USUAL_ROAD = 49;

/**
 * A driver makes the first `tripsAWeek` of these. Day 0 is Monday. Each hour is light all year or
 * dark all year, so that a trip can be copied to any week.
 */
const WEEKLY_ROUND = [
  { day: 0, hour: 3.25, minutes: 32, queues: 0 },
  { day: 1, hour: 8.5, minutes: 5, queues: 10 },
  { day: 1, hour: 14, minutes: 18, queues: 0, road: USUAL_ROAD },
  { day: 2, hour: 10, minutes: 26, queues: 0 },
  { day: 3, hour: 12.5, minutes: 18, queues: 0, road: USUAL_ROAD },
  { day: 4, hour: 22, minutes: 9, queues: 0 },
  { day: 5, hour: 11, minutes: 14, queues: 0 },
];

/** The demo driver wins a challenge by leaving the phone alone in these. */
export const PHONE_FREE_WEEKS: [number, number] = [-6, -5];

const DEPOT = { timeZone: DEMO_COMPANY.timeZone, from: { lat: 52.4068, lon: -1.5197 } };
/** One Saturday's trip is in another time zone. */
const ABROAD = { week: -2, day: 5, timeZone: 'Europe/Paris', from: { lat: 50.5, lon: 2.5 } };

interface DemoDrive {
  drive: Drive;
  timeZone: string;
}

/** The share of trips without a lapse at the wheel. Of 27 real drives, 7 had none. */
const CALM_SHARE = { atFirst: 0.05, gained: 0.4 };

/** A week's number alone decides what happens in them, so the demo is alike on every date. */
export function drivesOfWeek(week: DemoWeek, tripsAWeek: number): DemoDrive[] {
  const random = seededRandom(250 * tripsAWeek + week.number);
  return WEEKLY_ROUND.slice(0, tripsAWeek).map(({ day, hour, minutes, queues, road }) => {
    const { timeZone, from } = week.number === ABROAD.week && day === ABROAD.day ? ABROAD : DEPOT;
    const midnight = startOfDay(addDays(week.monday, day), timeZone);
    const commute = aCommute({
      startAt: midnight + hour * HOUR_MS + Math.round(random.between(0, 45)) * MINUTE_MS,
      from,
      minutes: minutes * random.between(0.6, 1.4),
      seed: road ?? Math.round(random.between(0, 1_000_000)),
      // At the usual rate, readings take most of the time of a first start.
      accelHz: 2,
      style: habitsOfTrip(week, random),
    });
    return { drive: withQueues(commute, queues), timeZone };
  });
}

function habitsOfTrip({ number, progress }: DemoWeek, random: Random): Habits {
  const isCalm = random.chance(CALM_SHARE.atFirst + CALM_SHARE.gained * progress);
  const haste = isCalm ? 0 : random.between(1, 3) * (1.2 - 0.7 * progress);
  const fidgeting = PHONE_FREE_WEEKS.includes(number) ? 0 : random.between(0, 2 - progress);
  return {
    brakes: 5 * haste,
    accelerations: 1.5 * haste,
    turns: 1.5 * haste,
    speedings: haste,
    unlocks: 3 * fidgeting,
    calls: fidgeting,
  };
}

function withQueues(drive: Drive, queues: number): Drive {
  if (queues === 0) return drive;
  return withQueues(drive.cruise({ kmh: 14, seconds: 45 }).stop({ seconds: 8 }), queues - 1);
}
