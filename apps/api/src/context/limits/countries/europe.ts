import { mph, NO_LIMIT, WALKING_PACE_KMH, type CountryLimits } from '../countryLimits.ts';

/** With the countries on its edge: Cyprus, Turkey, Kazakhstan and those of the Caucasus. */
export const EUROPE: Record<string, CountryLimits> = {
  AD: { top: 90, implicit: { urban: 50, rural: 90 } },
  AL: { top: 130, implicit: { urban: 40, rural: 80, trunk: 110, motorway: 130 } },
  AM: { top: 120, implicit: { living_street: 20, urban: 60, rural: 90, motorway: 110 } },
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
  AX: { top: 90, implicit: { urban: 50, rural: 70 } },
  AZ: { top: 130, implicit: { living_street: 20, urban: 60, rural: 90, motorway: 130 } },
  BA: { top: 130, implicit: { urban: 50, rural: 80, trunk: 100, motorway: 130 } },
  BE: {
    top: 120,
    implicit: {
      living_street: 20,
      cyclestreet: 30,
      school: 30,
      urban: 50,
      rural: 90,
      trunk: 120,
      motorway: 120,
    },
    regions: {
      BRU: { urban: 30, rural: 70 },
      VLG: { urban: 50, rural: 70 },
      WAL: { urban: 50, rural: 90 },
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
    implicit: {
      living_street: 20,
      pedestrian_zone: 20,
      urban: 50,
      urban_trunk: 80,
      urban_motorway: 80,
      rural: 90,
      trunk: 110,
      motorway: 130,
    },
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
    regions: { WLS: { nsl_restricted: mph(20) } },
  },
  GE: { top: 120, implicit: { living_street: 20, urban: 60, rural: 90, motorway: 110 } },
  GG: { top: mph(35), implicit: { urban: mph(35), rural: mph(35) } },
  GI: { top: 50, implicit: { urban: 50, rural: 50 } },
  GR: { top: 150, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 140 } },
  HR: { top: 130, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  HU: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
  },
  // Rural roads have 60, 80 or 100, by their class.
  IE: { top: 120, implicit: { urban: 50, rural: 100, motorway: 120 } },
  IM: { top: NO_LIMIT, implicit: { urban: mph(30), rural: NO_LIMIT } },
  // The law allows signs of 110, though 90 is the usual highest.
  IS: { top: 110, implicit: { urban: 50, rural: 90 } },
  // The law allows signs of 150 on motorways with three lanes each way.
  IT: { top: 150, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  JE: { top: mph(40), implicit: { urban: mph(40), rural: mph(40) } },
  KZ: { top: 140, implicit: { living_street: 20, urban: 60, rural: 100, motorway: 140 } },
  LI: { top: 80, implicit: { urban: 50, rural: 80 } },
  LT: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 120, motorway: 130 },
  },
  LU: { top: 130, implicit: { living_street: 20, urban: 50, rural: 90, motorway: 130 } },
  LV: { top: 120, implicit: { living_street: 20, urban: 50, rural: 90 } },
  MC: { top: 70, implicit: { urban: 50, rural: 50 } },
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
  // Northern Cyprus, by its id in Wikidata and in our borders. With no ISO code, it has no implicit values.
  Q23681: { top: 100 },
  // Rural roads that are European routes have 100, and the others 90.
  RO: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 100, trunk: 120, motorway: 130 },
  },
  RS: {
    top: 130,
    implicit: { living_street: 30, urban: 50, rural: 80, trunk: 100, motorway: 130 },
  },
  RU: { top: 130, implicit: { living_street: 20, urban: 60, rural: 90, motorway: 110 } },
  SE: { top: 120, implicit: { urban: 50, rural: 70, motorway: 110 } },
  SI: { top: 130, implicit: { urban: 50, rural: 90, trunk: 110, motorway: 130 } },
  SJ: { top: 80, implicit: { urban: 50, rural: 80 } },
  SK: {
    top: 130,
    implicit: {
      living_street: 20,
      urban: 50,
      motorway_urban: 90,
      rural: 90,
      trunk: 130,
      motorway: 130,
    },
  },
  SM: { top: 110, implicit: { urban: 50, rural: 90 } },
  TR: {
    top: 140,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 140 },
  },
  UA: {
    top: 130,
    implicit: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
  },
  VA: { top: 30, implicit: { urban: 30, rural: 30 } },
  XK: { top: 130, implicit: { urban: 50, rural: 80, trunk: 110, motorway: 130 } },
};
