import { park, setOff } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import { activity, drive, happen, look, stand, wait } from './language/verbs.ts';

export const ending: Scenario[] = [
  {
    name: 'the end of a trip puts the geofence round the parking place and asks for a sync',
    steps: [
      ...setOff,
      look({ syncDelayMs: null }),
      park,
      look({ state: 'idle', sensors: 'watching', fenceKm: 4, syncDelayMs: 0 }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'a stop of just under three minutes leaves one trip',
    steps: [...setOff, stand({ minutes: 3, seconds: 10 }), drive({ kmh: 60, minutes: 1 }), park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '11:26' }],
    tripsKm: [5],
  },
  {
    name: 'a longer stop makes two trips',
    steps: [...setOff, park, ...setOff, park],
    recordings: [
      { from: '0:00', noticed: '1:05', to: '7:16' },
      { from: '8:00', noticed: '8:15', to: '15:16' },
    ],
    tripsKm: [4, 4],
  },
  {
    name: 'a crawl at 6 km/h is not a stop',
    steps: [...setOff, drive({ kmh: 6, minutes: 4 }), drive({ kmh: 60, minutes: 1 }), park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '12:16' }],
    tripsKm: [5.4],
  },
  {
    name: 'a low-confidence "still" while moving leaves one trip',
    steps: [...setOff, activity('still', 30), drive({ kmh: 60, minutes: 4 }), park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '11:16' }],
    tripsKm: [8],
  },
  {
    name: '"walking" at 60 km/h is not believed',
    steps: [...setOff, activity('walking', 100), drive({ kmh: 60, minutes: 3 }), park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '10:16' }],
    tripsKm: [7],
  },
  {
    name: 'two minutes of walking end a trip, though the system is unsure in between',
    steps: [
      ...setOff,
      stand({ seconds: 30 }),
      activity('walking', 70),
      drive({ kmh: 6, minutes: 1 }),
      activity('unknown', 100),
      drive({ kmh: 6, minutes: 2 }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '6:30' }],
    tripsKm: [4],
  },
  {
    name: 'a short walk to a door and a wait there leave one trip',
    steps: [
      ...setOff,
      stand({ seconds: 20 }),
      activity('walking', 100),
      stand({ seconds: 30 }),
      activity('still', 100),
      stand({ minutes: 2 }),
      drive({ kmh: 60, minutes: 1 }),
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '11:06' }],
    tripsKm: [5],
  },
  {
    name: 'in an underground car park, ten minutes with no sign of driving end the trip',
    steps: [...setOff, wait({ minutes: 11 }), look({ state: 'idle', sensors: 'watching' })],
    recordings: [{ from: '0:00', noticed: '1:05', to: '14:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'switching detection off ends the trip, keeps it, and stops every sensor and wake-up',
    steps: [
      ...setOff,
      happen('stopDetection'),
      look({ state: 'off', problem: 'none', sensors: 'off', hasWakeUps: false }),
      ...setOff,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
];
