import { nothingRecorded, park, parkedPhone, setOff } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import { collect, drive, happen, look, stand, startDetection, wait } from './language/verbs.ts';

const halfKm = drive({ kmh: 60, seconds: 30 });
const oneKm = drive({ kmh: 60, minutes: 1 });
const loseKey = [happen('kill'), happen('replaceKey')];

export const systemFaults: Scenario[] = [
  {
    name: 'a trip resumes when the killed app is woken',
    steps: [...setOff, happen('kill'), halfKm, happen('wakeUp'), halfKm, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '8:16' }],
    tripsKm: [5],
  },
  {
    name: 'a trip resumes at the scheduled check when nothing wakes the killed app',
    steps: [...setOff, oneKm, happen('kill'), drive({ kmh: 60, minutes: 6 }), park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '14:16' }],
    tripsKm: [11],
  },
  {
    name: 'the check that resumes a trip comes as soon on a phone that refuses wake-ups',
    steps: [
      happen('reboot'),
      happen('refuseWakeUps'),
      happen('launch'),
      wait({ minutes: 70 }),
      happen('startRecording'),
      drive({ kmh: 60, minutes: 5 }),
      happen('kill'),
      drive({ kmh: 60, minutes: 6 }),
      park,
    ],
    recordings: [{ from: '70:00', noticed: '70:00', to: '84:16' }],
    tripsKm: [11],
  },
  {
    name: 'a trip resumes after a reboot',
    steps: [...setOff, happen('reboot'), oneKm, oneKm, happen('launch'), oneKm, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '10:16' }],
    tripsKm: [7],
  },
  {
    name: 'a trip closes at its last sample when the battery was flat for hours',
    steps: [
      ...setOff,
      happen('reboot'),
      wait({ hours: 5 }),
      happen('launch'),
      look({ state: 'idle', sensors: 'off', hasWakeUps: true, syncDelayMs: 0 }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'a trip is kept when the system refuses to restart the sensors',
    steps: [
      ...setOff,
      happen('kill'),
      happen('refuseSensors'),
      oneKm,
      look({ state: 'idle', sensors: 'off' }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'wake-ups that fail after a reboot are retried, and the status never claims idle meanwhile',
    steps: [
      happen('reboot'),
      happen('refuseWakeUps'),
      happen('launch'),
      look({ state: 'off', problem: 'wake_up_failed' }),
      wait({ minutes: 1 }),
      look({ state: 'off', problem: 'wake_up_failed' }),
      happen('allowWakeUps'),
      wait({ minutes: 1 }),
      look({ state: 'idle', problem: 'none', hasWakeUps: true }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a geofence that the system drops is put back in its place',
    steps: [
      drive({ kmh: 6, minutes: 2 }),
      ...parkedPhone,
      happen('loseWakeUps'),
      look({ fenceKm: 0.2 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a key that is locked at launch is tried again, and settings, wake-ups and trip survive',
    steps: [
      ...setOff,
      happen('kill'),
      happen('lockKey'),
      happen('wakeUp'),
      look({ state: 'off', problem: 'wake_up_failed', hasWakeUps: true }),
      oneKm,
      happen('unlockKey'),
      happen('check'),
      oneKm,
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '9:16' }],
    tripsKm: [6],
  },
  {
    name: 'a wake-up that found the key locked is made up for',
    steps: [
      happen('kill'),
      happen('lockKey'),
      happen('wakeUp'),
      stand({ minutes: 1 }),
      happen('unlockKey'),
      happen('check'),
      drive({ kmh: 60, minutes: 4 }),
      park,
    ],
    recordings: [{ from: '1:00', noticed: '2:05', to: '8:16' }],
    tripsKm: [4],
  },
  {
    name: 'a lost key is noticed with the app closed, and the app is started to deal with it',
    steps: [
      ...loseKey,
      wait({ hours: 1 }),
      look({ state: 'off', problem: 'wake_up_failed', syncDelayMs: 0 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'after a lost key, an app that is still signed in gets the rest of the drive',
    steps: [...loseKey, ...setOff, startDetection(), drive({ kmh: 60, minutes: 4 }), park],
    recordings: [{ from: '4:00', noticed: '5:01', to: '11:16' }],
    tripsKm: [4.1],
  },
  {
    name: 'after a lost key, switching detection off leaves no problem and no file',
    steps: [
      ...loseKey,
      happen('stopDetection'),
      look({ state: 'off', problem: 'none', hasWakeUps: false, files: 0 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a full disk pauses the trip, and room resumes it',
    steps: [
      ...setOff,
      happen('fillDisk'),
      oneKm,
      look({ state: 'off', problem: 'storage_full', sensors: 'off' }),
      happen('freeDisk'),
      happen('wakeUp'),
      oneKm,
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '9:16' }],
    tripsKm: [6],
  },
  {
    name: 'at the storage limit nothing is dropped, and recording pauses until the app collects',
    steps: [
      ...setOff,
      park,
      startDetection({ journalLimitBytes: 160_000 }),
      ...setOff,
      look({ state: 'off', problem: 'storage_full', sensors: 'off', storageNotices: 1 }),
      collect('ada'),
      look({ state: 'probing', problem: 'none', journalBytes: 0 }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
];
