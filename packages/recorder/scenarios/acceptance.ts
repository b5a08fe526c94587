import type { Scenario } from './language/scenario.ts';
import { drive, happen, look, stand } from './language/verbs.ts';

export const acceptance3: Scenario = {
  name: 'acceptance 3: 15 minutes above 30 km/h, then a stop of 4 minutes, is one trip',
  steps: [
    happen('wakeUp'),
    drive({ kmh: 50, minutes: 15 }),
    look({ state: 'recording' }),
    stand({ minutes: 4 }),
    look({ state: 'idle', sensors: 'watching' }),
  ],
  recordings: [{ from: '0:00', noticed: '1:05', to: '18:13' }],
  tripsKm: [12.5],
};

export const acceptance4: Scenario = {
  name: 'acceptance 4: a drive of 2 minutes is recorded, and the app keeps no trip of it',
  steps: [happen('wakeUp'), drive({ kmh: 50, minutes: 2 }), stand({ minutes: 4 })],
  recordings: [{ from: '0:00', noticed: '1:05', to: '5:13' }],
  tripsKm: [],
};
