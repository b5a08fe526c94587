import { HOUR_MS, MINUTE_MS } from '@fleet/domain';
import { nothingRecorded, parkedPhone } from './language/phrases.ts';
import { START, type Scenario } from './language/scenario.ts';
import {
  happen,
  locationChange,
  look,
  shiftClock,
  startDetection,
  wait,
} from './language/verbs.ts';

const appIsWoken = look({ syncDelayMs: 0 });
const appSleeps = look({ syncDelayMs: null });
const retryWaits = look({ syncDelayMs: 15 * MINUTE_MS });
const failedUpload = [happen('syncLeavesWork'), wait({ minutes: 2 }), retryWaits];

export const closedApp: Scenario[] = [
  {
    name: 'a failed upload is tried again at a wake-up',
    steps: [...failedUpload, happen('wakeUp'), appIsWoken],
    ...nothingRecorded,
  },
  {
    name: 'a failed upload is tried again at a change of location that starts no probe',
    steps: [
      ...parkedPhone,
      ...failedUpload,
      locationChange(),
      look({ sensors: 'off', syncDelayMs: 0 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a failed upload is tried again by a new process',
    steps: [...failedUpload, happen('kill'), happen('launch'), appIsWoken],
    ...nothingRecorded,
  },
  {
    name: 'a failed upload is tried again by a check after 15 minutes',
    steps: [...failedUpload, wait({ minutes: 15 }), appIsWoken],
    ...nothingRecorded,
  },
  {
    name: 'a failed upload is not tried again within a minute',
    steps: [happen('syncLeavesWork'), wait({ seconds: 30 }), happen('wakeUp'), retryWaits],
    ...nothingRecorded,
  },
  {
    name: 'once all is sent, a wake-up leaves the app alone',
    steps: [
      ...failedUpload,
      happen('syncSucceeds'),
      wait({ hours: 2 }),
      happen('wakeUp'),
      appSleeps,
    ],
    ...nothingRecorded,
  },
  {
    name: 'the app is woken once a day, to report that recording works',
    steps: [happen('syncSucceeds'), wait({ hours: 23 }), appSleeps, wait({ hours: 2 }), appIsWoken],
    ...nothingRecorded,
  },
  {
    name: 'a clock that is set back does not put off the daily report',
    steps: [happen('syncSucceeds'), shiftClock({ hours: -240 }), happen('check'), appIsWoken],
    ...nothingRecorded,
  },
  {
    name: 'the app is woken once to report a lost permission, and once for its return',
    steps: [
      happen('revokePermission'),
      wait({ hours: 1 }),
      appIsWoken,
      happen('syncSucceeds'),
      wait({ hours: 3 }),
      appSleeps,
      happen('grantPermission'),
      wait({ hours: 1 }),
      appIsWoken,
    ],
    ...nothingRecorded,
  },
  {
    name: 'a permission that is lost during a pause is reported only when the pause ends',
    steps: [
      startDetection({ pausedUntil: START + 3 * HOUR_MS }),
      happen('revokePermission'),
      wait({ hours: 2 }),
      appSleeps,
      wait({ hours: 2 }),
      appIsWoken,
    ],
    ...nothingRecorded,
  },
];
