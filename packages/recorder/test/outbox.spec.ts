import { describe, expect, test } from 'vitest';
import {
  collect,
  drive,
  eraseUser,
  happen,
  look,
  stand,
  startDetection,
  wait,
} from '../scenarios/language/verbs.ts';
import { park, setOff } from '../scenarios/language/phrases.ts';
import { START } from '../scenarios/language/scenario.ts';
import { CORES, outline, runSteps } from './runSteps.ts';

const trip = [...setOff, park];

const starts = ({ entries }) => entries.flatMap((entry) => entry.tripStarted ?? []);

describe.each(CORES)('$name', (core) => {
  test('a trip is stamped with its user, vehicle, time zone and device', () => {
    expect(starts(runSteps(core, trip))).toEqual([
      {
        tripId: 'trip-2',
        userId: 'ada',
        vehicleId: 'van',
        startAt: START,
        timeZone: 'Europe/London',
        deviceModel: 'Téléphone 9',
        deviceOs: 'OS 17',
      },
    ]);
  });

  test('another vehicle applies from the next trip', () => {
    const outcome = runSteps(core, [
      ...setOff,
      startDetection({ vehicleId: 'lorry' }),
      park,
      ...trip,
    ]);

    expect(starts(outcome).map(({ vehicleId }) => vehicleId)).toEqual(['van', 'lorry']);
  });

  test('a vehicle that is chosen between the wake-up and setting off applies to that trip', () => {
    const outcome = runSteps(core, [
      happen('wakeUp'),
      stand({ seconds: 30 }),
      startDetection({ vehicleId: 'lorry' }),
      drive({ kmh: 60, minutes: 4 }),
      park,
    ]);

    expect(starts(outcome)).toMatchObject([{ vehicleId: 'lorry' }]);
  });

  test("another user ends the trip, and each user's outbox holds only their own", () => {
    const { collected } = runSteps(core, [...setOff, startDetection({ userId: 'ben' }), ...trip]);
    const outboxOf = (userId) =>
      collected.filter(({ by }) => by === userId).map(({ entry }) => entry);

    expect(outline(outboxOf('ada'))).toBe('started 0 ended:1');
    expect(outline(outboxOf('ben'))).toBe('started 0 1 ended:2');
  });

  test('a trip goes on after its first events are acknowledged and the app is killed', () => {
    const steps = [
      ...setOff,
      drive({ kmh: 60, minutes: 2 }),
      collect('ada'),
      happen('kill'),
      happen('launch'),
      park,
    ];
    const { entries, tripsKm } = runSteps(core, steps);

    expect(outline(entries)).toBe('started 0 1 ended:2');
    expect(tripsKm).toEqual([6]);
  });

  test('the outbox stays in order past its ninth entry', () => {
    const { entries } = runSteps(core, [...trip, ...trip, ...trip]);

    expect(outline(entries)).toBe('started 0 1 ended:2 '.repeat(3).trim());
  });

  test('acknowledging an entry twice drops that one entry', () => {
    const acknowledge = { kind: 'acknowledge', entryId: runSteps(core, trip).entries[1].id };
    const { entries, rejections } = runSteps(core, [...trip, acknowledge, acknowledge]);

    expect(outline(entries)).toBe('started 1 ended:2');
    expect(rejections).toEqual([]);
  });

  test('acknowledging reaches no file outside the outbox', () => {
    const steps = [...setOff, { kind: 'acknowledge', entryId: 'trip' }, park];

    expect(runSteps(core, steps).tripsKm).toEqual([4]);
  });

  test('a user id that could not be part of a file name is refused', () => {
    const { rejections } = runSteps(core, [startDetection({ userId: 'a.b/c' })]);

    expect(rejections).toEqual(['The setting userId is missing or not valid']);
  });

  test('erasing a user in mid-trip leaves no file, sensor or wake-up', () => {
    const { looks } = runSteps(core, [...trip, ...setOff, eraseUser('ada'), park, look({})]);

    expect(looks).toMatchObject([{ files: 0, journalBytes: 0, sensors: 'off', hasWakeUps: false }]);
  });

  test("erasing a user leaves another's trip running", () => {
    const steps = [...trip, startDetection({ userId: 'ben' }), ...setOff, eraseUser('ada'), park];
    const outcome = runSteps(core, steps);

    expect(starts(outcome)).toMatchObject([{ userId: 'ben' }]);
    expect(outcome.tripsKm).toEqual([4]);
  });

  test.each([
    ['the key is locked', 'lockKey', 'unlockKey'],
    ['the disk is full', 'fillDisk', 'freeDisk'],
  ])('detection can be switched off while %s, and the trip is kept', (_name, fault, repair) => {
    const stop = [happen('kill'), happen(fault), happen('stopDetection'), happen(repair)];
    const { looks, rejections, tripsKm } = runSteps(core, [
      ...setOff,
      ...stop,
      wait({ hours: 1 }),
      look({}),
    ]);

    expect(rejections).toEqual([]);
    expect(looks).toMatchObject([{ state: 'off', sensors: 'off', hasWakeUps: false }]);
    expect(tripsKm).toEqual([3.9]);
  });

  test('reading the outbox with a locked key fails and drops nothing', () => {
    const steps = [...trip, happen('lockKey'), collect('ada'), happen('unlockKey')];
    const { rejections, tripsKm } = runSteps(core, steps);

    expect(rejections).toEqual(["The journal's key cannot be read yet"]);
    expect(tripsKm).toEqual([4]);
  });

  test('a disk that stays full is told to the driver once', () => {
    const { looks } = runSteps(core, [
      ...setOff,
      happen('fillDisk'),
      park,
      wait({ hours: 1 }),
      look({}),
    ]);

    expect(looks).toMatchObject([{ problem: 'storage_full', storageNotices: 1 }]);
  });

  test('a locked key is tried again with nothing to prompt it', () => {
    const lockedLaunch = [happen('kill'), happen('lockKey'), happen('launch'), happen('unlockKey')];
    const { looks } = runSteps(core, [...lockedLaunch, wait({ minutes: 10 }), look({})]);

    expect(looks).toMatchObject([{ state: 'idle', problem: 'none' }]);
  });

  test('the outbox can be emptied on a full disk', () => {
    const { looks, tripsKm } = runSteps(core, [
      ...trip,
      happen('fillDisk'),
      collect('ada'),
      look({}),
    ]);

    expect(tripsKm).toEqual([4]);
    expect(looks).toMatchObject([{ journalBytes: 0 }]);
  });

  test('files whose key is gone block neither the outbox nor the next trip', () => {
    const loseKey = [happen('kill'), happen('replaceKey'), stand({ minutes: 1 }), startDetection()];
    const { entries } = runSteps(core, [...trip, ...setOff, ...loseKey, ...trip]);

    expect(outline(entries)).toBe('started 0 1 ended:2');
  });
});
