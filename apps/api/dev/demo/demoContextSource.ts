import { DAY_MS, KM_PER_UNIT, KMH_PER_MPS, type TrackPoint, type Weather } from '@fleet/domain';
import type { TripContextSource } from '../../src/platform/TripContextSource.ts';

/** One entry a day, over and over. Nine, so that each weekday gets every kind in turn. */
const WEATHER_CYCLE: Weather[] = [
  'clear',
  'rain',
  'clear',
  'rain',
  'fog',
  'clear',
  'rain',
  'rain',
  'clear',
];

const LIMITS_MPH = { town: 30, country: 60 };
/** A made-up drive passes this only on a country road. */
const COUNTRY_KMH = 56;
const POINTS_AROUND = 20;

export function weatherAt(t: number): Weather {
  return WEATHER_CYCLE[Math.floor(t / DAY_MS) % WEATHER_CYCLE.length];
}

/** The roads and weather of the made-up drives. */
export const demoContextSource: TripContextSource = {
  roadsAlong: async (track) => ({
    speedLimits: track.map((_, index) => ({
      kmh: limitMph(track, index) * KM_PER_UNIT.miles,
      source: 'road',
    })),
    ways: track.map(() => 'road'),
  }),
  weather: async ({ t }) => weatherAt(t),
};

function limitMph(track: TrackPoint[], index: number): number {
  const around = track.slice(Math.max(0, index - POINTS_AROUND), index + POINTS_AROUND);
  const isCountry = around.some(({ speedMps }) => speedMps * KMH_PER_MPS > COUNTRY_KMH);
  return isCountry ? LIMITS_MPH.country : LIMITS_MPH.town;
}
