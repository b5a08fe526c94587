import { limitAt } from '../src/context/limits/limitAt.ts';
import type { LimitedVehicle } from '../src/context/limits/road.ts';
import { roadFromTags } from '../src/context/limits/roadFromTags.ts';
import type { Tags } from '../src/context/limits/tags.ts';

/** Each is far from any border. */
const PLACES = {
  Australia: { lat: -35, lon: 147 },
  Belgium: { lat: 50.85, lon: 4.55 },
  Brazil: { lat: -15.8, lon: -47.9 },
  England: { lat: 52.4, lon: -1.5 },
  Finland: { lat: 62.2, lon: 25.7 },
  France: { lat: 47, lon: 2 },
  Germany: { lat: 51, lon: 10 },
  Iran: { lat: 32.6, lon: 51.7 },
  Ireland: { lat: 53, lon: -8 },
  Japan: { lat: 36.2, lon: 138.3 },
  Kansas: { lat: 38.5, lon: -98 },
  Kenya: { lat: -1.3, lon: 36.8 },
  Netherlands: { lat: 52.1, lon: 5.1 },
  Poland: { lat: 52, lon: 19 },
  Spain: { lat: 40.4, lon: -3.7 },
  Texas: { lat: 31, lon: -99 },
  Utah: { lat: 39.5, lon: -111.5 },
};

interface Circumstances {
  place?: keyof typeof PLACES;
  vehicle?: LimitedVehicle;
  at?: string;
}

/** The limit on a made-up road, which is a primary one unless its tags say otherwise. */
export function limitOn(tags: Tags, circumstances: Circumstances = {}) {
  const { place = 'France', vehicle = 'car', at = '2027-01-06T12:00+01:00' } = circumstances;
  const road = roadFromTags({ highway: 'primary', ...tags }, PLACES[place]);
  return limitAt({ ...PLACES[place], t: Date.parse(at) }, road?.forward ?? undefined, vehicle);
}
