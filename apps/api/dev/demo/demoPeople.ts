import type { VehicleForm } from '@fleet/domain';
import type { DrivingStyle } from '@fleet/drives';
import type { UserRow } from '../../src/platform/db/tables/people.ts';

export const DEMO_COMPANY = {
  id: '0de30de3-0000-4000-8000-000000000001',
  name: 'Larkfield Deliveries',
  timeZone: 'Europe/London',
};

export const DEMO_EMAILS = {
  driver: 'driver@demo.example',
  manager: 'manager@demo.example',
  newcomer: 'new@demo.example',
  administrator: 'admin@demo.example',
  operator: 'operator@demo.example',
};

export interface DemoDriver {
  user: Pick<UserRow, 'email' | 'displayName'> & Partial<UserRow>;
  /** The first is the default. */
  vehicles: VehicleForm[];
  tripsAWeek: number;
  /** How they drove in the first week. Everyone grows calmer. */
  style: DrivingStyle;
}

const VAN: VehicleForm = { name: 'Delivery van', type: 'van', fuel: 'diesel', plate: 'DE24 MOV' };
const CAR: VehicleForm = { name: 'Pool car', type: 'car', fuel: 'electric', plate: 'DE25 MOC' };

export const DEMO_DRIVERS: DemoDriver[] = [
  {
    user: { email: DEMO_EMAILS.driver, displayName: 'Sam Okafor' },
    vehicles: [VAN, CAR],
    tripsAWeek: 8,
    style: 'brisk',
  },
  {
    user: { email: DEMO_EMAILS.manager, displayName: 'Maria Lindqvist', role: 'manager' },
    vehicles: [CAR],
    tripsAWeek: 2,
    style: 'average',
  },
  colleague('calm', { email: 'priya@demo.example', displayName: 'Priya Nair' }),
  colleague('average', { email: 'tomasz@demo.example', displayName: 'Tomasz Wójcik' }),
  colleague('distracted', { email: 'ellie@demo.example', displayName: 'Ellie Hart' }),
  colleague('average', {
    email: 'hugo@demo.example',
    displayName: 'Hugo Marchand',
    leaderboardOptOut: true,
    alias: 'Night Owl',
    workingHours: { days: [1, 2, 3, 4, 5], startMinute: 6 * 60, endMinute: 22 * 60 },
  }),
  colleague('brisk', {
    email: 'ines@demo.example',
    displayName: 'Inês Duarte',
    leaderboardOptOut: true,
  }),
];

function colleague(style: DrivingStyle, user: DemoDriver['user']): DemoDriver {
  return { user, vehicles: [VAN], tripsAWeek: 2, style };
}
