import { type Law } from '../countryLimits.ts';

export const AFRICA: Record<string, Law> = {
  AO: {
    name: 'Angola',
    car: { urban: 60, rural: 90, motorroad: 100, motorway: 120 },
    truck: { urban: 50, rural: 80, motorroad: 80, motorway: 90 },
  },
  BF: { name: 'Burkina Faso', car: { urban: 50, rural: 90 } },
  BI: { name: 'Burundi', car: { urban: 50, rural: 80, dual: 100 } },
  BJ: { name: 'Benin', car: { urban: 50, rural: 90, motorway: 110 } },
  BW: {
    name: 'Botswana',
    car: { livingStreet: 30, urban: 60, rural: 100 },
    truck: { urban: 80, rural: 80 },
  },
  CD: {
    name: 'Democratic Republic of the Congo',
    car: { urban: 60, rural: 90, dual: 120, motorway: 120 },
  },
  CF: {
    name: 'Central African Republic',
    car: { urban: 60, rural: 110 },
    truck: { urban: 40, rural: 90 },
  },
  CG: {
    name: 'Republic of the Congo',
    car: { urban: 60, rural: 110 },
    truck: { urban: 40, rural: 90 },
  },
  CI: {
    name: "Côte d'Ivoire",
    car: { urban: 70, rural: 110, motorway: 120 },
    truck: { urban: 50, rural: 90, motorway: 90 },
  },
  CM: { name: 'Cameroon', car: { urban: 60, rural: 110 }, truck: { urban: 40, rural: 90 } },
  CV: {
    name: 'Cape Verde',
    car: { urban: 50, rural: 90, motorroad: 100, motorway: 120 },
    truck: { urban: 50, rural: 80, motorroad: 80, motorway: 90 },
  },
  EG: {
    name: 'Egypt',
    car: { urban: 60, rural: 90, ruralMain: 100 },
    truck: { rural: 70, ruralMain: 80 },
  },
  GA: { name: 'Gabon', car: { urban: 60, rural: 110 }, truck: { urban: 40, rural: 90 } },
  GH: {
    name: 'Ghana',
    car: { urban: 50, rural: 90, motorway: 100 },
    truck: { rural: 75, motorway: 75 },
  },
  GQ: {
    name: 'Equatorial Guinea',
    car: { urban: 60, rural: 110 },
    truck: { urban: 40, rural: 90 },
  },
  KE: {
    name: 'Kenya',
    car: { urban: 50, rural: 100, dual: 110 },
    truck: { urban: 80, rural: 80, dual: 80 },
  },
  LR: { name: 'Liberia', unit: 'mph', car: { urban: 25, rural: 45 } },
  LS: { name: 'Lesotho', car: { urban: 60, rural: 100, motorway: 120 } },
  MU: {
    name: 'Mauritius',
    car: { rural: 60, ruralMain: 80, motorway: 110 },
    truck: { ruralMain: 60, motorway: 70 },
  },
  MW: { name: 'Malawi', car: { urban: 50, rural: 100 } },
  MZ: { name: 'Mozambique', car: { urban: 60, rural: 120 }, truck: { rural: 100 } },
  NA: { name: 'Namibia', car: { urban: 60, rural: 120, motorway: 120 } },
  NE: { name: 'Niger', car: { urban: 50, rural: 90, motorway: 110 } },
  NG: {
    name: 'Nigeria',
    car: { urban: 50, rural: 80, motorway: 100 },
    truck: { urban: 45, rural: 50, motorway: 60 },
  },
  RW: { name: 'Rwanda', car: { urban: 40, rural: 80 }, truck: { rural: 60 } },
  SD: { name: 'Sudan', car: { urban: 50 } },
  SH: { name: 'Saint Helena, Ascension and Tristan da Cunha', unit: 'mph', car: { rural: 30 } },
  SN: {
    name: 'Senegal',
    car: { rural: 90, ruralMain: 110, motorway: 110 },
    truck: { rural: 85, ruralMain: 85, motorway: 85 },
  },
  SS: { name: 'South Sudan', car: { urban: 45 } },
  TD: { name: 'Chad', car: { urban: 60, rural: 110 }, truck: { urban: 40, rural: 90 } },
  TN: {
    name: 'Tunisia',
    car: { urban: 50, rural: 90, motorway: 110 },
    truck: { rural: 80, motorway: 100 },
  },
  TZ: { name: 'Tanzania', car: { urban: 50, rural: 110 }, truck: { rural: 80 } },
  UG: { name: 'Uganda', car: { urban: 50, rural: 100 }, truck: { urban: 60, rural: 80 } },
  ZA: { name: 'South Africa', car: { urban: 60, rural: 100, motorway: 120 } },
  ZM: { name: 'Zambia', car: { urban: 40, rural: 100 }, truck: { rural: 80 } },
};
