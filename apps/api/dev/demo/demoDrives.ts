import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  startOfDay,
  type IsoDate,
  type Weather,
} from '@fleet/domain';
import { aCommute, DRIVING_STYLES, seededRandom, type Drive, type Habits } from '@fleet/drives';
import type { TripContextSource } from '../../src/platform/TripContextSource.ts';
import { DEMO_COMPANY, type DemoDriver } from './demoPeople.ts';

/** A driver makes the first `tripsAWeek` of these. Day 0 is Monday. */
const WEEKLY_ROUND = [
  { day: 0, hour: 5, minutes: 55, queues: 0 },
  { day: 3, hour: 13, minutes: 40, queues: 0 },
  { day: 1, hour: 8.5, minutes: 14, queues: 14 },
  { day: 1, hour: 14, minutes: 45, queues: 0 },
  { day: 2, hour: 10, minutes: 35, queues: 0 },
  { day: 3, hour: 17, minutes: 14, queues: 14 },
  { day: 4, hour: 22, minutes: 30, queues: 0 },
  { day: 5, hour: 11, minutes: 35, queues: 0 },
];

/** One entry a day, over and over. Eleven, so that each weekday gets every kind in turn. */
const WEATHER_CYCLE: Weather[] = [
  'clear',
  'clear',
  'rain',
  'clear',
  'fog',
  'clear',
  'rain',
  'rain',
  'clear',
  'snow',
  'clear',
];

/** The share of their bad habits that a driver has lost by the last week. */
const IMPROVEMENT = 0.75;

/** The roads and weather of the made-up drives, which pass 90 km/h only when speeding. */
export const demoContextSource: TripContextSource = {
  speedLimits: async (track) => track.map(() => ({ kmh: 90, source: 'road' })),
  ways: async (track) => track.map(() => 'road'),
  weather: async ({ t }) => WEATHER_CYCLE[Math.floor(t / DAY_MS) % WEATHER_CYCLE.length],
};

export interface DemoWeek {
  monday: IsoDate;
  /** From 0 in the first week to 1 in the last. */
  progress: number;
  seed: number;
}

export function drivesOfWeek({ style, tripsAWeek }: DemoDriver, week: DemoWeek): Drive[] {
  const random = seededRandom(week.seed);
  return WEEKLY_ROUND.slice(0, tripsAWeek).map(({ day, hour, minutes, queues }) => {
    const midnight = startOfDay(addDays(week.monday, day), DEMO_COMPANY.timeZone);
    const commute = aCommute({
      startAt: midnight + hour * HOUR_MS + Math.round(random.between(0, 45)) * MINUTE_MS,
      minutes: minutes * random.between(0.75, 1.25),
      seed: Math.round(random.between(0, 1_000_000)),
      // At the usual rate, readings take most of the time of a first start.
      accelHz: 2,
      style: calmed(DRIVING_STYLES[style], 1 - IMPROVEMENT * week.progress),
    });
    return withQueues(commute, queues);
  });
}

function calmed(habits: Habits, shareLeft: number): Habits {
  return {
    brakes: habits.brakes * shareLeft,
    accelerations: habits.accelerations * shareLeft,
    turns: habits.turns * shareLeft,
    speedings: habits.speedings * shareLeft,
    unlocks: habits.unlocks * shareLeft,
    calls: habits.calls * shareLeft,
  };
}

function withQueues(drive: Drive, queues: number): Drive {
  if (queues === 0) return drive;
  return withQueues(drive.cruise({ kmh: 22, seconds: 45 }).stop({ seconds: 8 }), queues - 1);
}
