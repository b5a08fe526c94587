import { KM_PER_MILE } from '@fleet/domain';

export const NO_LIMIT = Infinity;
/** No law puts a figure on "walking pace". This is the top of the range that courts have allowed. */
export const WALKING_PACE_KMH = 15;

const mph = (miles: number): number => miles * KM_PER_MILE;

interface CountryLimits {
  /** The highest limit for any vehicle on any public road. */
  top: number;
  /** What OpenStreetMap means by `DE:urban` and the like. */
  implicit: Record<string, number>;
}

/**
 * In km/h, by ISO 3166-1 code. A figure that is too low blames a driver wrongly, so where the law
 * varies by region or season, or is about to rise, this holds the highest.
 */
export const COUNTRY_LIMITS: Record<string, CountryLimits> = {
  AD: { top: 90, implicit: { urban: 50, rural: 90 } },
  AL: { top: 130, implicit: { urban: 40, rural: 80, trunk: 90, motorway: 130 } },
  AT: {
    top: 130,
    implicit: {
      living_street: WALKING_PACE_KMH,
      bicycle_road: 30,
      urban: 50,
      rural: 100,
      trunk: 100,
      motorway: 130,
    },
  },
  BA: { top: 130, implicit: { urban: 50, rural: 80, trunk: 100, motorway: 130 } },
  BE: {
    top: 120,
    implicit: {
      living_street: 20,
      cyclestreet: 30,
      urban: 50,
      rural: 90,
      trunk: 120,
      motorway: 120,
    },
  },
  BG: {
    top: 140,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 120, motorway: 140 },
  },
  BY: { top: 120, implicit: { living_street: 20, urban: 60, rural: 90, motorway: 110 } },
  CH: {
    top: 120,
    implicit: { living_street: 20, urban: 50, rural: 80, trunk: 100, motorway: 120 },
  },
  CY: { top: 100, implicit: { urban: 65, rural: 80, motorway: 100 } },
  // Variable signs allow 150 on part of the D3.
  CZ: {
    top: 150,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
  },
  DE: {
    top: NO_LIMIT,
    implicit: {
      living_street: WALKING_PACE_KMH,
      bicycle_road: 30,
      urban: 50,
      rural: 100,
      motorway: NO_LIMIT,
    },
  },
  DK: { top: 130, implicit: { urban: 50, rural: 80, motorway: 130 } },
  EE: { top: 120, implicit: { living_street: 20, urban: 50, rural: 90 } },
  ES: {
    top: 120,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 100, motorway: 120 },
  },
  FI: {
    top: 120,
    implicit: { living_street: 20, urban: 50, rural: 80, trunk: 100, motorway: 120 },
  },
  FO: { top: 80, implicit: { urban: 50, rural: 80 } },
  // Each department chooses between 80 and 90 for its rural roads.
  FR: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
  },
  GB: {
    top: mph(70),
    implicit: {
      nsl_restricted: mph(30),
      urban: mph(30),
      nsl_single: mph(60),
      rural: mph(60),
      nsl_dual: mph(70),
      motorway: mph(70),
    },
  },
  GG: { top: mph(35), implicit: {} },
  GI: { top: 50, implicit: {} },
  GR: { top: 150, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 140 } },
  HR: { top: 130, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  HU: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
  },
  // Rural roads have 60, 80 or 100, by their class.
  IE: { top: 120, implicit: { urban: 50, rural: 100, motorway: 120 } },
  IM: { top: NO_LIMIT, implicit: {} },
  IS: { top: 90, implicit: { urban: 50, rural: 90 } },
  IT: { top: 130, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  JE: { top: mph(40), implicit: {} },
  LI: { top: 80, implicit: { urban: 50, rural: 80 } },
  LT: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 120, motorway: 130 },
  },
  LU: { top: 130, implicit: { living_street: 20, urban: 50, rural: 90, motorway: 130 } },
  LV: { top: 120, implicit: { living_street: 20, urban: 50, rural: 90 } },
  MC: { top: 70, implicit: { urban: 50 } },
  MD: { top: 110, implicit: { urban: 50, rural: 90 } },
  ME: { top: 130, implicit: { urban: 50, rural: 80, trunk: 100, motorway: 130 } },
  MK: { top: 130, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  MT: { top: 80, implicit: { urban: 50, rural: 80 } },
  NL: {
    top: 130,
    implicit: { living_street: 15, urban: 50, rural: 80, trunk: 100, motorway: 130 },
  },
  NO: { top: 120, implicit: { urban: 50, rural: 80, motorway: 110 } },
  PL: {
    top: 140,
    implicit: {
      living_street: 20,
      urban: 50,
      rural: 90,
      expressway: 120,
      trunk: 120,
      motorway: 140,
    },
  },
  PT: {
    top: 120,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 100, motorway: 120 },
  },
  // Rural roads that are European routes have 100, and the others 90.
  RO: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 100, trunk: 120, motorway: 130 },
  },
  RS: { top: 130, implicit: { urban: 50, rural: 80, trunk: 100, motorway: 130 } },
  RU: { top: 130, implicit: { living_street: 20, urban: 60, rural: 90, motorway: 110 } },
  SE: { top: 120, implicit: { urban: 50, rural: 70, motorway: 110 } },
  SI: { top: 130, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  SK: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 130, motorway: 130 },
  },
  SM: { top: 110, implicit: { urban: 50 } },
  TR: { top: 140, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 140 } },
  UA: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
  },
  VA: { top: 30, implicit: {} },
  XK: { top: 130, implicit: { urban: 50, rural: 80, trunk: 110, motorway: 130 } },

  // Provinces and states set their own defaults, so few values hold for a whole country.
  CA: { top: 120, implicit: { urban: 50, rural: 100 } },
  MX: { top: 120, implicit: { motorway: 120 } },
  US: { top: mph(85), implicit: {} },
};

/** Implicit values of the regions that OpenStreetMap names by their ISO 3166-2 code. */
export const REGIONAL_IMPLICIT_LIMITS: Record<string, number> = {
  'BE-BRU:urban': 30,
  'BE-BRU:rural': 70,
  'BE-VLG:urban': 50,
  'BE-VLG:rural': 70,
  'BE-WAL:urban': 50,
  'BE-WAL:rural': 90,
  'CA-ON:urban': 50,
  'CA-ON:rural': 80,
};
