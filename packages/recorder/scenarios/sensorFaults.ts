import { park, setOff } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import type { Step } from './language/step.ts';
import { drive, happen, look, shiftClock, stand, strayFix } from './language/verbs.ts';

const GPS_WEEK_ROLLOVER = { hours: 1024 * 7 * 24 };

/** A fault in the middle of a four-minute drive, which must come out as if there had been none. */
function harmless(name: string, fault: Step): Scenario {
  const half = drive({ kmh: 60, minutes: 2 });
  return {
    name,
    steps: [happen('wakeUp'), half, fault, half, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  };
}

export const sensorFaults: Scenario[] = [
  harmless('a cell-tower fix far away changes nothing', strayFix({ kmAway: 3, accuracyM: 2000 })),
  harmless(
    'a far fix that claims to be accurate changes nothing',
    strayFix({ kmAway: 3, accuracyM: 5 }),
  ),
  harmless(
    'fixes are still accepted after one from the future',
    strayFix({ kmAway: 0, accuracyM: 5, age: { hours: -24 } }),
  ),
  harmless(
    "a fix from 1,024 weeks back leaves the trip's date right",
    strayFix({ kmAway: 0, accuracyM: 5, age: GPS_WEEK_ROLLOVER }),
  ),
  harmless("setting the phone's clock back changes nothing", shiftClock({ hours: -1 })),
  harmless("setting the phone's clock forward changes nothing", shiftClock({ minutes: 5 })),
  {
    name: 'a first fix that is old and from elsewhere is ignored',
    steps: [
      happen('wakeUp'),
      strayFix({ kmAway: 20, accuracyM: 5, age: { minutes: 40 } }),
      drive({ kmh: 60, minutes: 4 }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'a five-minute tunnel leaves one trip, with the tunnel in its distance',
    steps: [
      happen('wakeUp'),
      drive({ kmh: 60, minutes: 2 }),
      drive({ kmh: 60, minutes: 5, gps: 'missing' }),
      drive({ kmh: 60, minutes: 1 }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '11:16' }],
    tripsKm: [8],
  },
  {
    name: 'a tunnel with a queue at each end is not a stop',
    steps: [
      happen('wakeUp'),
      drive({ kmh: 60, minutes: 2 }),
      drive({ kmh: 3, minutes: 1 }),
      drive({ kmh: 60, minutes: 4, gps: 'missing' }),
      drive({ kmh: 3, seconds: 30, gps: 'missing' }),
      drive({ kmh: 3, seconds: 30 }),
      drive({ kmh: 60, minutes: 1 }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '12:16' }],
    tripsKm: [7.1],
  },
  {
    name: 'with no speed in any fix, a trip starts and ends by its positions',
    steps: [
      happen('wakeUp'),
      drive({ kmh: 60, minutes: 4, gps: 'without speed' }),
      stand({ minutes: 4, gps: 'without speed' }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:15' }],
    tripsKm: [4],
  },
  {
    name: 'a speed of zero while the positions move does not end the trip',
    steps: [
      happen('wakeUp'),
      drive({ kmh: 60, minutes: 2 }),
      drive({ kmh: 60, minutes: 4, gps: 'zero speed' }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '9:16' }],
    tripsKm: [6],
  },
  {
    name: 'the same fix again and again is stored once, and the trip still ends',
    steps: [...setOff, stand({ minutes: 11, gps: 'repeated' })],
    recordings: [{ from: '0:00', noticed: '1:05', to: '14:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'the same fast fix with ever newer times does not keep the trip alive',
    steps: [...setOff, stand({ minutes: 11, gps: 'restamped' })],
    recordings: [{ from: '0:00', noticed: '1:05', to: '14:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'accelerometer readings that arrive after the end leave GPS off',
    steps: [
      ...setOff,
      stand({ minutes: 3 }),
      stand({ minutes: 1, accel: 'late' }),
      look({ state: 'idle', sensors: 'watching' }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
];
