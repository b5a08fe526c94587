import type { VehicleForm, WorkingHours } from '@fleet/domain';
import type { UserRow } from '../../src/platform/db/tables/people.ts';

export const DEMO_COMPANY = {
  id: '0de30de3-0000-4000-8000-000000000001',
  name: 'Larkfield Deliveries',
  timeZone: 'Europe/London',
};

const COVENTRY = { id: '0de30de3-0000-4000-8000-000000000011', name: 'Coventry depot', care: -0.5 };
const LEICESTER = {
  id: '0de30de3-0000-4000-8000-000000000012',
  name: 'Leicester depot',
  care: -1.5,
};
const RUGBY = { id: '0de30de3-0000-4000-8000-000000000013', name: 'Rugby depot', care: 0.25 };
export const DEMO_TEAMS = [COVENTRY, LEICESTER, RUGBY];

export const DEMO_EMAILS = {
  driver: 'driver@demo.example',
  manager: 'manager@demo.example',
  teamManager: 'depot@demo.example',
  newcomer: 'new@demo.example',
  askedForHelp: 'ellie@demo.example',
  unmeasured: 'tomasz@demo.example',
  oftenPassenger: 'hugo@demo.example',
  administrator: 'admin@demo.example',
  operator: 'operator@demo.example',
};

export interface DemoPerson {
  user: Pick<UserRow, 'email' | 'displayName'> & Partial<UserRow>;
  /** The first is the default. */
  vehicles: VehicleForm[];
  /** Their drives are uploaded and scored one by one. */
  records?: { weeks: number; tripsAWeek: number; seesScreen: boolean };
  /** Their trips are copies of another's. With more care they get more of the calm ones. */
  copies?: { of: string; care: number };
}

export type AddedPerson = DemoPerson & { user: UserRow };

const CAR: VehicleForm = { name: 'Pool car', type: 'car', fuel: 'electric', plate: 'DE25 MOC' };
const VAN: VehicleForm = { name: 'Delivery van', type: 'van', fuel: 'diesel', plate: 'DE24 MOV' };
const TRUCK: VehicleForm = { name: 'Box truck', type: 'truck', fuel: 'diesel', plate: 'DE22 MOT' };

export const USUAL_HOURS: WorkingHours = {
  days: [1, 2, 3, 4, 5],
  startMinute: 8 * 60,
  endMinute: 17 * 60,
  recordsAnyTime: true,
};
const EARLY_MONDAY = { day: 1, startMinute: 3 * 60, endMinute: 12 * 60 };

/** With some twenty drivers a team, five are left behind each of the report's figures. */
const CROWD = 57;
const FIRST_NAMES =
  'Priya Owen Amara Callum Mei Idris Freya Luca Zara Rhys Nadia Ewan Leila Kofi Orla Anil Greta Yusuf Bethan Marek';
const LAST_NAMES =
  'Nair Pryce Bello Reid Chen Khan Moss Ricci Doyle Evans Petrov Baird Aziz Mensah Quinn Shah Novak Demir Lloyd Sousa Frost Adeyemi Walsh';

export const DEMO_PEOPLE: DemoPerson[] = [
  {
    user: {
      email: DEMO_EMAILS.driver,
      displayName: 'Sam Okafor',
      teamId: COVENTRY.id,
      workingHours: { ...USUAL_HOURS, byDay: [EARLY_MONDAY] },
    },
    vehicles: [VAN, TRUCK],
    records: { weeks: 12, tripsAWeek: 7, seesScreen: true },
  },
  {
    user: { email: DEMO_EMAILS.unmeasured, displayName: 'Tomasz Wójcik', teamId: RUGBY.id },
    vehicles: [VAN],
    records: { weeks: 4, tripsAWeek: 3, seesScreen: false },
  },
  {
    user: { email: DEMO_EMAILS.manager, displayName: 'Maria Lindqvist', role: 'manager' },
    vehicles: [CAR],
    copies: { of: DEMO_EMAILS.driver, care: 1 },
  },
  {
    user: {
      email: DEMO_EMAILS.teamManager,
      displayName: 'Dev Sandhu',
      role: 'manager',
      managedTeamIds: [COVENTRY.id],
    },
    vehicles: [],
  },
  {
    user: {
      email: DEMO_EMAILS.newcomer,
      displayName: 'Noor Haddad',
      teamId: COVENTRY.id,
      onboardedAt: null,
      workingHours: null,
    },
    vehicles: [],
  },
  colleague(-1, {
    email: DEMO_EMAILS.askedForHelp,
    displayName: 'Ellie Hart',
    teamId: COVENTRY.id,
  }),
  colleague(0, {
    email: DEMO_EMAILS.oftenPassenger,
    displayName: 'Hugo Marchand',
    teamId: LEICESTER.id,
    leaderboardOptOut: true,
    alias: 'Night Owl',
  }),
  ...Array.from({ length: CROWD }, (_, number) => oneOfTheCrowd(number)),
];

function colleague(care: number, user: DemoPerson['user']): DemoPerson {
  return { user, vehicles: [VAN], copies: { of: DEMO_EMAILS.driver, care } };
}

function oneOfTheCrowd(number: number): DemoPerson {
  const inTurn = <Item>(items: Item[]): Item => items[number % items.length];
  const [first, last] = [FIRST_NAMES, LAST_NAMES].map((names) => inTurn(names.split(' ')));
  const team = inTurn(DEMO_TEAMS);
  return {
    user: {
      email: `${first}.${last}@demo.example`.toLowerCase(),
      displayName: `${first} ${last}`,
      teamId: team.id,
      leaderboardOptOut: number % 8 === 7,
    },
    vehicles: [{ ...VAN, plate: `DE${inTurn([21, 22, 23, 24])} M${first[0]}${last[0]}` }],
    copies: {
      of: number % 19 === 18 ? DEMO_EMAILS.unmeasured : DEMO_EMAILS.driver,
      care: team.care + inTurn([-1.5, -0.5, 0, 0.5, 1.5]),
    },
  };
}

export function userOf(people: AddedPerson[], who: keyof typeof DEMO_EMAILS): UserRow {
  const [{ user }] = people.filter((person) => person.user.email === DEMO_EMAILS[who]);
  return user;
}
