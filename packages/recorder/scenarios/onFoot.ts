import { nothingRecorded, park, setOff } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import { activity, drive, happen, look, stand } from './language/verbs.ts';

const walk = (seconds: number) => drive({ kmh: 5, seconds });
const getOut = [stand({ seconds: 30 }), activity('walking', 100), walk(10)];
const oneKm = drive({ kmh: 60, minutes: 1 });

export const onFoot: Scenario[] = [
  {
    name: 'a probe ends within seconds when the system says "walking" and GPS agrees',
    steps: [activity('walking', 100), happen('wakeUp'), walk(3), look({ sensors: 'off' })],
    ...nothingRecorded,
  },
  {
    name: "a probe ends after eight seconds at a walker's pace, whatever the system says",
    steps: [
      happen('wakeUp'),
      walk(8),
      look({ sensors: 'probing' }),
      walk(1),
      look({ sensors: 'off', outcomes: ['on_foot'], files: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'GPS goes off as the driver walks away, before the trip has ended',
    steps: [
      ...setOff,
      ...getOut,
      look({ state: 'recording', sensors: 'watching', fenceKm: 4 }),
      walk(120),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '6:30' }],
    tripsKm: [4],
  },
  {
    name: 'GPS comes back, in the same trip, when the driver drives on',
    steps: [...setOff, ...getOut, stand({ seconds: 20 }), activity('driving', 30), oneKm, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '9:16' }],
    tripsKm: [5],
  },
  {
    name: 'the first fix on walking out of an underground car park does not undo the walking',
    steps: [
      ...setOff,
      drive({ kmh: 60, minutes: 2, gps: 'missing' }),
      stand({ seconds: 30, gps: 'missing' }),
      activity('walking', 100),
      walk(150),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '8:30' }],
    tripsKm: [6],
  },
  {
    name: '"walking" at a red light leaves GPS on',
    steps: [
      ...setOff,
      stand({ seconds: 30 }),
      activity('walking', 100),
      stand({ seconds: 30 }),
      oneKm,
      look({ sensors: 'recording' }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '9:16' }],
    tripsKm: [5],
  },
];
