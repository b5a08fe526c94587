import { nothingRecorded, park, setOff } from './language/phrases.ts';
import type { Scenario } from './language/scenario.ts';
import { happen, look, startDetection, wait } from './language/verbs.ts';

const revoke = [happen('revokePermission'), happen('check')];
const grant = [happen('grantPermission'), happen('check')];

export const permissions: Scenario[] = [
  {
    name: 'losing a permission ends the trip and keeps it',
    steps: [
      ...setOff,
      ...revoke,
      look({ state: 'off', problem: 'permission_missing', sensors: 'off' }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'a permission that comes back unnoticed costs no trip',
    steps: [...revoke, happen('kill'), happen('grantPermission'), ...setOff, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'a missing permission is noticed without the app being opened',
    steps: [happen('revokePermission'), happen('kill'), wait({ hours: 2 }), look({ reminders: 1 })],
    ...nothingRecorded,
  },
  {
    name: 'the reminder comes once a day',
    steps: [
      ...revoke,
      wait({ hours: 23 }),
      look({ reminders: 1 }),
      wait({ hours: 48 }),
      look({ reminders: 3 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a permission that is lost twice in a day brings one reminder',
    steps: [
      ...revoke,
      wait({ hours: 1 }),
      ...grant,
      ...revoke,
      wait({ hours: 22 }),
      look({ reminders: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'granting the permission brings the wake-ups back and ends the reminders',
    steps: [
      ...revoke,
      ...grant,
      wait({ hours: 48 }),
      look({ state: 'idle', hasWakeUps: true, reminders: 0 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'there is no reminder while notifications are switched off',
    steps: [
      ...revoke,
      startDetection({ remindersOn: false }),
      wait({ hours: 48 }),
      look({ reminders: 0 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'there is no reminder once detection is switched off',
    steps: [
      ...revoke,
      happen('stopDetection'),
      wait({ hours: 48 }),
      look({ problem: 'none', reminders: 0 }),
    ],
    ...nothingRecorded,
  },
];
