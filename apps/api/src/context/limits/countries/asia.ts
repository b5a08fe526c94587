import { type Law } from '../countryLimits.ts';

export const ASIA: Record<string, Law> = {
  AE: {
    name: 'United Arab Emirates',
    car: { urban: 40, urbanMain: 60, rural: 100, motorway: 120 },
    truck: { urbanMain: 80, rural: 80, motorway: 80 },
  },
  AF: { name: 'Afghanistan', car: { rural: 90 } },
  AM: {
    name: 'Armenia',
    car: { livingStreet: 20, urban: 60, rural: 90, motorway: 110 },
    truck: { urban: 70, rural: 70, motorway: 90 },
  },
  AZ: {
    name: 'Azerbaijan',
    car: { livingStreet: 20, urban: 60, rural: 90, motorway: 110 },
    truck: { rural: 70, motorway: 90 },
  },
  BH: { name: 'Bahrain', car: { urban: 60, rural: 100 }, truck: { urban: 50, rural: 80 } },
  BN: { name: 'Brunei', car: { urban: 60 } },
  BT: { name: 'Bhutan', car: { urban: 30, rural: 50 }, truck: { rural: 35 } },
  CN: {
    name: "People's Republic of China",
    car: { urban: 50, rural: 70, motorway: 120 },
    truck: { motorway: 100 },
  },
  CY: {
    name: 'Republic of Cyprus',
    car: { urban: 50, rural: 80, motorway: 100 },
    truck: { urban: 50, rural: 64, motorway: 80 },
  },
  GE: {
    name: 'Georgia',
    car: { livingStreet: 20, urban: 60, rural: 90, motorway: 110 },
    truck: { urban: 70, rural: 70, motorway: 80 },
  },
  HK: { name: 'Hong Kong', car: { rural: 50 } },
  ID: { name: 'Indonesia', car: { urban: 50, rural: 80, motorway: 100 } },
  IL: { name: 'Israel', car: { livingStreet: 30, urban: 50, rural: 80, dual: 90, motorway: 110 } },
  IN: {
    name: 'India',
    car: { urban: 70, rural: 70, dual: 100, motorway: 120 },
    truck: { urban: 60, rural: 60, dual: 80, motorway: 80 },
  },
  JP: { name: 'Japan', car: { rural: 60, motorway: 100 }, truck: { rural: 80, motorway: 80 } },
  KG: {
    name: 'Kyrgyzstan',
    car: { urban: 60, rural: 90, motorway: 110 },
    truck: { rural: 70, motorway: 90 },
  },
  KH: { name: 'Cambodia', car: { urban: 60, rural: 100 }, truck: { rural: 80 } },
  KR: {
    name: 'South Korea',
    car: { urban: 50, rural: 60, wide: 80, motorroad: 100, motorway: 100 },
  },
  KZ: {
    name: 'Kazakhstan',
    car: { livingStreet: 20, urban: 60, rural: 110, motorway: 140 },
    truck: { rural: 70, motorway: 90 },
  },
  MM: { name: 'Myanmar', unit: 'mph', car: { urban: 30, rural: 50 } },
  MN: { name: 'Mongolia', car: { livingStreet: 20, urban: 60, rural: 80, ruralMain: 100 } },
  MO: { name: 'Macau', car: { rural: 60 }, truck: { rural: 50 } },
  NP: { name: 'Nepal', car: { urban: 40, rural: 80 }, truck: { rural: 70 } },
  PH: {
    name: 'Philippines',
    car: { urban: 30, urbanMain: 40, rural: 40, ruralMain: 80, motorway: 100 },
    truck: { urbanMain: 30, rural: 30, ruralMain: 50 },
  },
  PK: {
    name: 'Pakistan',
    car: { urban: 55, urbanMain: 90, rural: 70, wide: 110, motorway: 130 },
    truck: { urban: 50, urbanMain: 50, rural: 50, wide: 50, motorway: 50 },
  },
  PS: { name: 'Palestine', car: { urban: 50, rural: 80, motorway: 110 } },
  SA: { name: 'Saudi Arabia', car: { urban: 50, rural: 120 }, truck: { urban: 30, rural: 70 } },
  SG: { name: 'Singapore', car: { rural: 50 } },
  TH: {
    name: 'Thailand',
    car: { urban: 80, rural: 90, dual: 100, motorway: 120 },
    truck: { urban: 60, rural: 80, dual: 90, motorway: 90 },
  },
  TL: {
    name: 'East Timor',
    car: { urban: 50, rural: 90, motorroad: 100, motorway: 120 },
    truck: { rural: 80, motorroad: 80, motorway: 90 },
  },
  TR: {
    name: 'Turkey',
    car: { urban: 50, rural: 90, dual: 110, motorway: 120 },
    truck: { rural: 80, dual: 85, motorway: 90 },
  },
  TW: { name: 'Taiwan', car: { rural: 50 } },
  UZ: { name: 'Uzbekistan', car: { urban: 70, rural: 100 }, truck: { rural: 80 } },
  VN: {
    name: 'Vietnam',
    car: { urban: 50, urbanMain: 60, rural: 80, dual: 90, motorway: 120 },
    truck: { rural: 80, dual: 90 },
  },
};
