import { nothingRecorded, park, parkedPhone, setOff } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import { drive, happen, look, stand, startDetection, wait } from './language/verbs.ts';

const startByHand = happen('startRecording');
const pause = startDetection({ pausedUntil: Date.parse('2027-01-06T00:00Z') });

export const selfHelp: Scenario[] = [
  {
    name: 'a trip that is started by hand needs no start rule, and ends like any other',
    steps: [startByHand, look({ state: 'recording' }), drive({ kmh: 18, minutes: 5 }), park],
    recordings: [{ from: '0:00', noticed: '0:00', to: '8:04' }],
    tripsKm: [1.5],
  },
  {
    name: 'starting by hand during a trip changes nothing',
    steps: [...setOff, startByHand, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'starting by hand does not break a pause',
    steps: [pause, startByHand, look({ state: 'off', sensors: 'off' })],
    ...nothingRecorded,
  },
  {
    name: 'the log tells what came of each probe',
    steps: [
      ...parkedPhone,
      happen('wakeUp'),
      stand({ minutes: 3, gps: 'missing' }),
      ...setOff,
      park,
      look({ outcomes: ['no_drive', 'no_fix', 'recorded'] }),
    ],
    recordings: [{ from: '6:00', noticed: '7:05', to: '13:16' }],
    tripsKm: [4],
  },
  {
    name: 'the log tells why a wake-up was not followed',
    steps: [
      happen('wakeUp'),
      happen('refuseSensors'),
      pause,
      happen('wakeUp'),
      startDetection({ journalLimitBytes: 0 }),
      happen('wakeUp'),
      happen('revokePermission'),
      happen('wakeUp'),
      look({ outcomes: ['refused', 'paused', 'storage_full', 'permission_missing'] }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'the log keeps the last 30 notes',
    steps: [
      startDetection({ pausedUntil: Date.parse('2027-01-09T00:00Z') }),
      ...Array.from({ length: 35 }, () => [wait({ hours: 1 }), happen('wakeUp')]).flat(),
      look({ outcomes: Array(30).fill('paused') }),
    ],
    ...nothingRecorded,
  },
  {
    name: "another driver does not see the last one's wake-ups",
    steps: [...parkedPhone, startDetection({ userId: 'ben' }), look({ outcomes: [] })],
    ...nothingRecorded,
  },
];
