import type { Shift } from '@fleet/domain';
import type { Pause } from '../src/index.ts';
import { nothingRecorded, park, setOff } from './language/phrases.ts';
import { START, type Scenario } from './language/scenario.ts';
import type { Step } from './language/step.ts';
import { changeZone, drive, happen, look, startDetection, wait } from './language/verbs.ts';

const [MONDAY, TUESDAY, WEDNESDAY, SATURDAY, SUNDAY] = [1, 2, 3, 6, 7];
const WEEKDAYS = [1, 2, 3, 4, 5];

const pauseUntilMidnight = startDetection({ pausedUntil: Date.parse('2027-01-06T00:00Z') });

export const workingHours: Scenario[] = [
  {
    name: 'a drive within working hours is recorded',
    steps: [work(WEEKDAYS, '9:00', '17:00'), ...setOff, park],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'a drive outside working hours starts no sensor and leaves no file but the settings',
    steps: [
      work(WEEKDAYS, '6:00', '10:00'),
      ...setOff,
      look({ state: 'off', problem: 'none', sensors: 'off', fenceKm: null, files: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'the end of the shift ends the trip and keeps it',
    steps: [
      work(WEEKDAYS, '9:00', '11:04'),
      ...setOff,
      ...setOff,
      look({ sensors: 'off', syncDelayMs: 0 }),
      offDutyUntil('2027-01-06T09:00Z'),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '3:59' }],
    tripsKm: [3.8],
  },
  {
    name: 'a trip whose app was killed is not resumed after the shift',
    steps: [
      work(WEEKDAYS, '9:00', '11:05'),
      ...setOff,
      happen('reboot'),
      drive({ kmh: 60, minutes: 2 }),
      happen('launch'),
      look({ sensors: 'off' }),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'a shift that starts mid-drive records from its first minute',
    steps: [
      work(WEEKDAYS, '11:06', '17:00'),
      ...setOff,
      happen('kill'),
      drive({ kmh: 60, minutes: 6 }),
      park,
    ],
    recordings: [{ from: '6:00', noticed: '7:00', to: '13:16' }],
    tripsKm: [4.1],
  },
  {
    name: 'an overnight shift belongs to the day on which it starts',
    steps: [
      work([MONDAY], '22:00', '12:00'),
      look({ state: 'idle' }),
      work([TUESDAY], '22:00', '12:00'),
      offDutyUntil('2027-01-05T22:00Z'),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a shift that ends at its starting time lasts a whole day',
    steps: [
      work([MONDAY], '11:30', '11:30'),
      look({ state: 'idle' }),
      wait({ hours: 1 }),
      offDutyUntil('2027-01-11T11:30Z'),
    ],
    ...nothingRecorded,
  },
  {
    name: 'each day keeps to its own hours, also after a kill',
    steps: [
      startDetection({
        shifts: [shift([WEDNESDAY], '6:30', '17:00'), shift([TUESDAY], '9:00', '11:04')],
      }),
      happen('kill'),
      ...setOff,
      ...setOff,
      offDutyUntil('2027-01-06T06:30Z'),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '3:59' }],
    tripsKm: [3.8],
  },
  {
    name: "a trip goes on where a night shift meets the next day's shift",
    steps: [
      startDetection({
        shifts: [shift([MONDAY], '22:00', '11:02'), shift([TUESDAY], '11:02', '17:00')],
      }),
      ...setOff,
      park,
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '7:16' }],
    tripsKm: [4],
  },
  {
    name: 'a shift starts an hour sooner once summer time has begun',
    steps: [
      ...switchedOffUntil('2027-03-27T12:00Z'),
      work(WEEKDAYS, '9:00', '17:00'),
      offDutyUntil('2027-03-29T08:00Z'),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a shift whose first minutes the clocks skip starts as they change',
    steps: [
      ...switchedOffUntil('2027-03-27T12:00Z'),
      work([SUNDAY], '1:30', '9:00'),
      offDutyUntil('2027-03-28T01:00Z'),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a night shift is an hour longer when summer time ends',
    steps: [
      ...switchedOffUntil('2027-10-31T05:30Z'),
      work([SATURDAY], '22:00', '6:00'),
      look({ state: 'probing' }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'working hours follow the phone into another time zone',
    steps: [
      work(WEEKDAYS, '9:00', '12:00'),
      ...setOff,
      changeZone('Europe/Paris'),
      ...setOff,
      offDutyUntil('2027-01-06T08:00Z'),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'location that is off on days off brings no reminder',
    steps: [
      work([SUNDAY], '9:00', '17:00'),
      happen('revokePermission'),
      wait({ hours: 72 }),
      look({ problem: 'permission_missing', reminders: 0 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'location that is still off brings its reminder five minutes into the shift',
    steps: [
      work(WEEKDAYS, '14:00', '22:00'),
      happen('revokePermission'),
      wait({ hours: 3, minutes: 4 }),
      look({ reminders: 0 }),
      wait({ minutes: 1 }),
      look({ reminders: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'the reminder at the start of a shift needs no check to run on time',
    steps: [
      happen('revokePermission'),
      work(WEEKDAYS, '14:00', '22:00'),
      happen('reboot'),
      wait({ hours: 3, minutes: 5 }),
      happen('launch'),
      look({ reminders: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a pause until tomorrow puts off a reminder that was due today',
    steps: [
      happen('revokePermission'),
      startDetection(),
      pauseUntilMidnight,
      wait({ hours: 13 }),
      look({ reminders: 0 }),
      wait({ minutes: 5 }),
      look({ reminders: 1 }),
    ],
    ...nothingRecorded,
  },
  {
    name: 'a pause until tomorrow ends the trip and keeps it',
    steps: [
      ...setOff,
      pauseUntilMidnight,
      ...setOff,
      look({ sensors: 'off' }),
      offDutyUntil('2027-01-06T00:00Z', 'until_tomorrow'),
    ],
    recordings: [{ from: '0:00', noticed: '1:05', to: '4:00' }],
    tripsKm: [3.9],
  },
  {
    name: 'a pause until tomorrow ends by itself',
    steps: [pauseUntilMidnight, happen('kill'), wait({ hours: 20 }), ...setOff, park],
    recordings: [{ from: '1200:00', noticed: '1201:05', to: '1207:16' }],
    tripsKm: [4],
  },
  {
    name: 'a pause that ends outside working hours lasts until the next shift',
    steps: [
      work(WEEKDAYS, '9:00', '17:00', Date.parse('2027-01-06T00:00Z')),
      offDutyUntil('2027-01-06T09:00Z', 'until_tomorrow'),
    ],
    ...nothingRecorded,
  },
  {
    name: 'resuming mid-drive records at once',
    steps: [pauseUntilMidnight, ...setOff, startDetection(), drive({ kmh: 60, minutes: 4 }), park],
    recordings: [{ from: '4:00', noticed: '5:01', to: '11:16' }],
    tripsKm: [4.1],
  },
];

function work(days: number[], start: string, end: string, pausedUntil = 0): Step {
  return startDetection({ shifts: [shift(days, start, end)], pausedUntil });
}

function shift(days: number[], start: string, end: string): Shift {
  return { days, startMinute: minuteOf(start), endMinute: minuteOf(end) };
}

function minuteOf(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

function offDutyUntil(instant: string, reason: Pause['reason'] = 'outside_working_hours'): Step {
  return look({ state: 'off', pause: { reason, resumesAt: Date.parse(instant) } });
}

/** Skips months, which would otherwise be simulated check by check. */
function switchedOffUntil(instant: string): Step[] {
  return [happen('stopDetection'), { kind: 'wait', durationMs: Date.parse(instant) - START }];
}
