import { nothingRecorded, park } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import { activity, drive, happen, look, stand, startDetection, wait } from './language/verbs.ts';

const hopToNextJunction = [drive({ kmh: 36, seconds: 30 }), stand({ seconds: 30 })];
const rareBurst = [drive({ kmh: 36, seconds: 20 }), stand({ seconds: 80 })];

export const starting: Scenario[] = [
  {
    name: 'driving at 70% confidence starts a trip at once, and the probe is its opening',
    steps: [
      happen('wakeUp'),
      drive({ kmh: 60, seconds: 20 }),
      look({ state: 'probing', sensors: 'probing' }),
      activity('driving', 70),
      look({ state: 'recording', sensors: 'recording' }),
      drive({ kmh: 60, minutes: 3, seconds: 40 }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '0:20', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'driving at low confidence starts no trip',
    steps: [happen('wakeUp'), activity('driving', 30), drive({ kmh: 15, minutes: 4 })],
    ...nothingRecorded,
  },
  {
    name: 'the minute above 20 km/h may be broken by junctions',
    steps: [
      happen('wakeUp'),
      ...hopToNextJunction,
      ...hopToNextJunction,
      ...hopToNextJunction,
      ...hopToNextJunction,
      stand({ minutes: 3 }),
    ],
    recordings: [{ from: '0:00', noticed: '2:07', to: '6:39' }],
    tripsKm: [1.2],
  },
  {
    name: 'a minute of speed spread over more than three starts no trip, and the probe ends at five',
    steps: [
      happen('wakeUp'),
      ...rareBurst,
      ...rareBurst,
      look({ state: 'probing' }),
      ...rareBurst,
      look({ state: 'idle', sensors: 'off' }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a probe at rest ends after two minutes, moves the geofence and leaves only the settings',
    steps: [
      drive({ kmh: 6, minutes: 2 }),
      happen('wakeUp'),
      stand({ minutes: 2 }),
      look({ state: 'idle', sensors: 'off', fenceKm: 0.2, files: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: "a car that sets off in a probe's last seconds is recorded from its first metre",
    steps: [
      happen('wakeUp'),
      stand({ minutes: 1, seconds: 50 }),
      drive({ kmh: 60, minutes: 4 }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '2:55', to: '9:06' }],
    tripsKm: [4],
  },
  {
    name: 'a wake-up that arrives hours late starts a probe now, and no trip in the past',
    steps: [
      drive({ kmh: 60, minutes: 5 }),
      stand({ minutes: 1 }),
      wait({ hours: 3 }),
      happen('wakeUp'),
      look({ state: 'probing' }),
      stand({ minutes: 2 }),
      look({ state: 'idle', fenceKm: 5 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'detection that is switched on in a moving car records the rest of the drive',
    steps: [
      happen('stopDetection'),
      drive({ kmh: 60, minutes: 1 }),
      startDetection(),
      drive({ kmh: 60, minutes: 4 }),
      park,
    ],
    recordings: [{ from: '1:00', noticed: '2:01', to: '8:16' }],
    tripsKm: [4.1],
  },
];
