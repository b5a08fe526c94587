import { HOUR_MS } from '@fleet/domain';
import { nothingRecorded, park, parkedPhone, setOff } from './language/phrases.ts';
import { START, type Scenario } from './language/scenario.ts';
import {
  activity,
  collect,
  drive,
  happen,
  locationChange,
  look,
  screen,
  stand,
  startDetection,
  wait,
  wakeLateBy,
} from './language/verbs.ts';

const wakesLate = wakeLateBy({ minutes: 2 });
const fourKm = drive({ kmh: 60, minutes: 4 });
const hop = (seconds: number) => [activity('driving', 100), drive({ kmh: 36, seconds })];
const drop = [
  stand({ seconds: 20 }),
  activity('walking', 100),
  screen({ unlocked: true }),
  drive({ kmh: 4, seconds: 15 }),
  stand({ minutes: 3, seconds: 25 }),
  screen({}),
];

export const deliveryRound: Scenario = {
  name: 'a round of short hops is one trip from the depot, though the phone wakes late',
  steps: [
    ...parkedPhone,
    wakeLateBy({ minutes: 1 }),
    ...[120, 70, 50, 90].flatMap((sec) => [...hop(sec), ...drop]),
  ],
  recordings: [
    { parked: '1:59', from: '4:21', noticed: '4:21', to: '7:20' },
    { parked: '5:23', from: '9:00', noticed: '9:00', to: '12:30' },
    { parked: '10:33', from: '14:10', noticed: '14:10', to: '17:20' },
    { parked: '15:23', from: '19:00', noticed: '19:00', to: '22:50' },
  ],
  tripsKm: [3.5],
};

export const lateWakeUps: Scenario[] = [
  deliveryRound,
  {
    name: 'a trip that is noticed late begins at the parking place, with a quarter more for bends',
    steps: [...parkedPhone, wakesLate, fourKm, park],
    recordings: [{ parked: '1:59', from: '5:18', noticed: '6:18', to: '10:16' }],
    tripsKm: [4.5],
  },
  {
    name: 'a trip does not reach back before the start of the shift',
    steps: [
      ...parkedPhone,
      startDetection({ shifts: [{ days: [2], startMinute: 11 * 60 + 4, endMinute: 17 * 60 }] }),
      drive({ kmh: 60, minutes: 5 }),
      park,
    ],
    recordings: [{ parked: null, from: '4:00', noticed: '5:00', to: '11:16' }],
    tripsKm: [4.1],
  },
  {
    name: 'a trip does not reach back into a pause that the driver ends early',
    steps: [
      ...parkedPhone,
      startDetection({ pausedUntil: START + HOUR_MS }),
      drive({ kmh: 60, minutes: 1 }),
      startDetection(),
      fourKm,
      park,
    ],
    recordings: [{ parked: null, from: '4:00', noticed: '5:01', to: '11:16' }],
    tripsKm: [4.1],
  },
  {
    name: 'a trip does not reach back across a pause that is long over',
    steps: [
      ...parkedPhone,
      startDetection({ pausedUntil: START + HOUR_MS }),
      wait({ hours: 2 }),
      ...setOff,
      park,
    ],
    recordings: [{ parked: null, from: '123:00', noticed: '124:05', to: '130:16' }],
    tripsKm: [4],
  },
  {
    name: 'a trip does not reach back to where the phone was before it lost its geofence',
    steps: [...parkedPhone, drive({ kmh: 60, minutes: 1 }), happen('loseWakeUps'), fourKm, park],
    recordings: [{ parked: null, from: '4:00', noticed: '5:01', to: '11:16' }],
    tripsKm: [4.1],
  },
  {
    name: 'a trip does not reach back across a probe with no fix, as on an underground ride',
    steps: [
      ...parkedPhone,
      happen('wakeUp'),
      drive({ kmh: 40, minutes: 2, gps: 'missing' }),
      stand({ minutes: 3, gps: 'missing' }),
      ...setOff,
      park,
    ],
    recordings: [{ parked: null, from: '8:00', noticed: '9:05', to: '15:16' }],
    tripsKm: [4],
  },
  {
    name: 'a trip does not reach back to a probe that ended on foot',
    steps: [
      happen('wakeUp'),
      drive({ kmh: 5, minutes: 7 }),
      stand({ minutes: 1 }),
      ...setOff,
      park,
    ],
    recordings: [{ parked: '0:09', from: '8:00', noticed: '9:05', to: '15:16' }],
    tripsKm: [4],
  },
  {
    name: 'a trip does reach back to a probe that gave up as the vehicle crept away',
    steps: [
      happen('wakeUp'),
      stand({ minutes: 1, seconds: 57 }),
      drive({ kmh: 60, seconds: 63 }),
      ...setOff,
      park,
    ],
    recordings: [{ parked: '1:59', from: '3:00', noticed: '4:01', to: '10:16' }],
    tripsKm: [5.3],
  },
  {
    name: 'the phone stays watchful for 15 minutes after a trip, and then asks for a sync',
    steps: [
      ...setOff,
      park,
      collect('ada'),
      wait({ minutes: 14 }),
      look({ state: 'idle', sensors: 'watching', syncDelayMs: null }),
      wait({ minutes: 5 }),
      look({ state: 'idle', sensors: 'off', syncDelayMs: 0 }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'a watchful phone probes at a doubtful reading, and starts a trip after ten fast seconds',
    steps: [...setOff, park, activity('cycling', 30), fourKm, park],
    recordings: [
      { from: '0:00', noticed: '1:05', to: '7:16' },
      { from: '8:00', noticed: '8:15', to: '15:16' },
    ],
    tripsKm: [4, 4],
  },
  {
    name: 'a phone that slept through a whole hop stays watchful for the next',
    steps: [
      ...parkedPhone,
      wakesLate,
      drive({ kmh: 36, minutes: 1 }),
      stand({ minutes: 5 }),
      look({ state: 'idle', sensors: 'watching' }),
    ],
    ...nothingRecorded,
  },
  {
    name: "a wake-up in a probe's last seconds is followed by another probe",
    steps: [happen('wakeUp'), stand({ minutes: 1, seconds: 58 }), ...setOff, park],
    recordings: [{ from: '2:00', noticed: '3:03', to: '9:14' }],
    tripsKm: [4],
  },
  {
    name: 'a second wake-up just after the first costs no second probe',
    steps: [
      happen('wakeUp'),
      stand({ seconds: 5 }),
      happen('wakeUp'),
      stand({ minutes: 2 }),
      look({ sensors: 'off' }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'the position that iOS repeats at a launch starts no sensor',
    steps: [...parkedPhone, happen('kill'), locationChange(), look({ sensors: 'off' })],
    ...nothingRecorded,
  },
  {
    name: 'a position outside the fence is a wake-up',
    steps: [
      ...parkedPhone,
      drive({ kmh: 60, seconds: 30 }),
      locationChange(),
      look({ sensors: 'probing' }),
    ],
    ...nothingRecorded,
  },
];
