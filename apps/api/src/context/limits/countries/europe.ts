import { NO_LIMIT, WALKING_PACE_KMH, type Law } from '../countryLimits.ts';

export const EUROPE: Record<string, Law> = {
  AD: {
    name: 'Andorra',
    car: { livingStreet: 20, urban: 50, rural: 60, ruralMain: 90, motorroad: 120, motorway: 120 },
  },
  AL: {
    name: 'Albania',
    car: { urban: 40, rural: 80, dual: 90, motorway: 110 },
    truck: { rural: 70, dual: 70, motorway: 90 },
  },
  AT: {
    name: 'Austria',
    car: {
      livingStreet: WALKING_PACE_KMH,
      cycleStreet: 30,
      urban: 50,
      rural: 100,
      motorroad: 100,
      motorway: 130,
    },
    truck: { urban: 70, rural: 70, motorroad: 80, motorway: 80 },
  },
  BA: {
    name: 'Bosnia and Herzegovina',
    car: { livingStreet: WALKING_PACE_KMH, urban: 50, rural: 80, motorroad: 100, motorway: 130 },
    truck: { urban: 80, rural: 80, motorroad: 80, motorway: 80 },
  },
  'BE-BRU': {
    name: 'Brussels Hoofdstedelijk Gewest',
    car: { livingStreet: 20, cycleStreet: 30, urban: 30, rural: 70, dual: 120, motorway: 120 },
    truck: { dual: 90, motorway: 90 },
  },
  'BE-VLG': {
    name: 'Vlaams Gewest',
    car: { livingStreet: 20, cycleStreet: 30, urban: 50, rural: 70, dual: 120, motorway: 120 },
    truck: { dual: 90, motorway: 90 },
  },
  'BE-WAL': {
    name: 'wallonne, Région',
    car: { livingStreet: 20, cycleStreet: 30, urban: 50, rural: 90, dual: 120, motorway: 120 },
    truck: { dual: 90, motorway: 90 },
  },
  BG: {
    name: 'Bulgaria',
    car: { livingStreet: 20, urban: 50, rural: 90, motorroad: 120, motorway: 140 },
    truck: { urban: 50, rural: 80, motorroad: 90, motorway: 100 },
  },
  BY: {
    name: 'Belarus',
    car: { livingStreet: 20, urban: 60, rural: 90, motorway: 110 },
    truck: { rural: 70, motorway: 90 },
  },
  CH: {
    name: 'Switzerland',
    car: { livingStreet: 20, urban: 50, rural: 80, motorroad: 100, motorway: 120 },
    truck: { urban: 80, rural: 80, motorroad: 80, motorway: 80 },
  },
  CZ: {
    name: 'Czechia',
    car: { livingStreet: 20, cycleStreet: 30, urban: 50, rural: 90, motorroad: 110, motorway: 130 },
    truck: { rural: 80, motorroad: 90, motorway: 80 },
  },
  DE: {
    name: 'Germany',
    car: {
      livingStreet: WALKING_PACE_KMH,
      cycleStreet: 30,
      urban: 50,
      rural: 100,
      dual: NO_LIMIT,
      motorway: NO_LIMIT,
    },
    truck: { rural: 80, dual: 80, motorway: 80 },
  },
  DK: {
    name: 'Kingdom of Denmark',
    car: { livingStreet: 15, cycleStreet: 30, urban: 50, rural: 80, motorroad: 80, motorway: 130 },
    truck: { urban: 80, rural: 80, motorroad: 80, motorway: 80 },
  },
  EE: { name: 'Estonia', car: { livingStreet: 20, urban: 50, rural: 90 } },
  ES: {
    name: 'Spain',
    car: { livingStreet: 20, urban: 30, urbanMain: 50, rural: 90, motorway: 120 },
    truck: { rural: 80, motorway: 90 },
  },
  FI: {
    name: 'Finland',
    car: { livingStreet: 20, urban: 50, rural: 80 },
    truck: { urban: 80, rural: 80 },
  },
  FR: {
    name: 'France',
    car: { livingStreet: 20, urban: 50, rural: 80, wide: 90, dual: 110, motorway: 130 },
    truck: { urban: 70, rural: 90, wide: 90, dual: 90, motorway: 90 },
  },
  GB: {
    name: 'United Kingdom',
    unit: 'mph',
    car: { urban: 30, rural: 60, dual: 70, motorway: 70 },
    van: { rural: 50, dual: 60 },
    truck: { urban: 50, rural: 50, dual: 60, motorway: 70 },
  },
  'GB-SCT': {
    name: 'Scotland',
    unit: 'mph',
    car: { urban: 30, rural: 60, dual: 70, motorway: 70 },
    van: { rural: 50, dual: 60 },
    truck: { urban: 50, rural: 50, dual: 60, motorway: 70 },
  },
  GG: { name: 'Bailiwick of Guernsey', unit: 'mph', car: { rural: 35 } },
  GR: {
    name: 'Greece',
    car: { livingStreet: 20, urban: 50, rural: 90, motorroad: 110, motorway: 130 },
    truck: { rural: 80, motorroad: 80, motorway: 85 },
  },
  HR: {
    name: 'Croatia',
    car: { livingStreet: WALKING_PACE_KMH, urban: 50, rural: 90, motorroad: 110, motorway: 130 },
    truck: { rural: 80, motorroad: 80, motorway: 90 },
  },
  HU: {
    name: 'Hungary',
    car: { livingStreet: 20, cycleStreet: 30, urban: 50, rural: 90, motorroad: 110, motorway: 130 },
    truck: { urban: 70, rural: 70, motorroad: 70, motorway: 80 },
  },
  IE: {
    name: 'Republic of Ireland',
    car: { urban: 50, rural: 80, ruralMain: 100, motorway: 120 },
    truck: { urban: 80, rural: 80, ruralMain: 80, motorway: 90 },
  },
  // The source's 60 mph outside towns is left out: it is in doubt whether those roads have a limit.
  IM: {
    name: 'Isle of Man',
    unit: 'mph',
    car: { livingStreet: 20, urban: 30 },
    truck: { urban: 50 },
  },
  IS: { name: 'Iceland', car: { livingStreet: 10, urban: 50, rural: 90 } },
  IT: {
    name: 'Italy',
    car: { urban: 50, rural: 90, dual: 110, motorway: 130 },
    truck: { rural: 80, dual: 80, motorway: 100 },
  },
  JE: { name: 'Bailiwick of Jersey', unit: 'mph', car: { rural: 40 }, truck: { rural: 30 } },
  LI: { name: 'Liechtenstein', car: { urban: 50, rural: 80 } },
  LT: {
    name: 'Lithuania',
    car: { livingStreet: 20, urban: 50, rural: 90, motorroad: 120, motorway: 130 },
    truck: { rural: 80, motorroad: 90, motorway: 90 },
  },
  LU: {
    name: 'Luxembourg',
    car: { livingStreet: 20, cycleStreet: 30, urban: 50, rural: 90, motorway: 130 },
  },
  LV: {
    name: 'Latvia',
    car: { livingStreet: 20, urban: 50, rural: 90, motorroad: 110 },
    truck: { motorroad: 110 },
  },
  MC: { name: 'Monaco', car: { rural: 50 } },
  MD: {
    name: 'Moldova',
    car: { livingStreet: 20, urban: 50, rural: 90, motorroad: 110 },
    truck: { rural: 70, motorroad: 90 },
  },
  MK: {
    name: 'North Macedonia',
    car: { urban: 50, rural: 90, motorroad: 110, motorway: 130 },
    truck: { rural: 80, motorroad: 80, motorway: 90 },
  },
  MT: { name: 'Malta', car: { urban: 50, rural: 80 }, truck: { urban: 30, rural: 40 } },
  NL: {
    name: 'Kingdom of the Netherlands',
    car: { livingStreet: 15, urban: 50, rural: 80, motorroad: 100, motorway: 130 },
    truck: { urban: 80, rural: 80, motorroad: 80, motorway: 80 },
  },
  'NL-BQ1': { name: 'Bonaire', car: { urban: 40, rural: 60 } },
  'NL-BQ2': { name: 'Saba', car: { urban: 20, rural: 40 } },
  'NL-BQ3': { name: 'Sint Eustatius', car: { urban: 30, rural: 50 } },
  NO: {
    name: 'Norway',
    car: { livingStreet: WALKING_PACE_KMH, urban: 50, rural: 80, motorway: 110 },
    truck: { urban: 80, rural: 80, motorway: 80 },
  },
  PL: {
    name: 'Poland',
    car: { livingStreet: 20, urban: 50, rural: 90, dual: 100, motorroad: 120, motorway: 140 },
    truck: { rural: 70, dual: 80, motorroad: 80, motorway: 80 },
  },
  PT: {
    name: 'Portugal',
    car: { livingStreet: 20, urban: 50, rural: 90, motorroad: 100, motorway: 120 },
    truck: { rural: 80, motorroad: 80, motorway: 90 },
  },
  RO: {
    name: 'Romania',
    car: { livingStreet: 20, urban: 50, rural: 90, ruralMain: 100, motorway: 130 },
    truck: { rural: 80, ruralMain: 90, motorway: 110 },
  },
  RS: {
    name: 'Serbia',
    car: { livingStreet: 10, urban: 50, rural: 80, motorroad: 100, motorway: 120 },
    truck: { urban: 80, rural: 80, motorroad: 80, motorway: 100 },
  },
  RU: {
    name: 'Russia',
    car: { livingStreet: 20, cycleStreet: 20, urban: 60, rural: 90, motorway: 110 },
    truck: { rural: 70, motorway: 90 },
  },
  SE: {
    name: 'Sweden',
    car: { livingStreet: WALKING_PACE_KMH, cycleStreet: 30, urban: 50, rural: 70, motorway: 110 },
    truck: { urban: 90, rural: 90, motorway: 90 },
  },
  SI: {
    name: 'Slovenia',
    car: { livingStreet: 10, urban: 50, rural: 90, motorroad: 110, motorway: 130 },
    truck: { urban: 80, rural: 80, motorroad: 90, motorway: 90 },
  },
  SK: {
    name: 'Slovakia',
    car: { livingStreet: 20, cycleStreet: 30, urban: 50, rural: 90, motorroad: 130, motorway: 130 },
    truck: { motorroad: 90, motorway: 90 },
  },
  UA: {
    name: 'Ukraine',
    car: { livingStreet: 20, urban: 50, rural: 90, dual: 110, motorway: 130 },
  },
  XK: {
    name: 'Kosovo',
    car: { urban: 50, rural: 80, dual: 100, motorroad: 110, motorway: 130 },
    truck: { urban: 80, rural: 80, dual: 80, motorroad: 85, motorway: 85 },
  },
};
