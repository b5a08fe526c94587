import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  activity,
  collect,
  drive,
  happen,
  screen,
  shiftClock,
  stand,
  startDetection,
  strayFix,
  wait,
  look,
} from '../scenarios/language/verbs.ts';
import { CORES, inputsOf, outline, runAll } from './runSteps.ts';

const dieAfter = (diskChanges) => ({ kind: 'dieAfter', diskChanges });
const driving = (seconds) => drive({ kmh: 60, seconds });

describe.each(CORES)('$name, dying between any two changes of the disk', (core) => {
  test.each([
    ['as the trip starts', (death) => [driving(64), death, driving(296), stand({ minutes: 4 })]],
    ['as a chunk is cut', (death) => [driving(300), death, driving(60), stand({ minutes: 4 })]],
    [
      'as the trip ends',
      (death) => [driving(360), stand({ seconds: 195 }), death, stand({ seconds: 45 })],
    ],
  ])('%s, leaves one whole trip', (_name, stepsAround) => {
    const runs = Array.from({ length: 10 }, (_run, changes) => ({
      inputs: inputsOf([happen('wakeUp'), ...stepsAround(dieAfter(changes)), dieAfter(null)]),
    }));

    const results = runAll(core, runs).map(({ entries, tripsKm }) => [outline(entries), tripsKm]);

    expect(results).toEqual(runs.map(() => ['started 0 1 ended:2', [6]]));
  });
});

describe('on days of random driving and random faults', () => {
  const travel = fc.record({
    kmh: fc.constantFrom(0, 4, 15, 30, 110),
    seconds: fc.integer({ min: 1, max: 240 }),
    gps: fc.option(
      fc.constantFrom('missing', 'without speed', 'zero speed', 'repeated', 'restamped'),
      { nil: undefined, freq: 2 },
    ),
  });
  const happening = fc.constantFrom(
    ...['kill', 'reboot', 'launch', 'check', 'refuseSensors', 'loseWakeUps', 'stopDetection'].map(
      happen,
    ),
    ...['driving', 'walking', 'still'].map((type) => activity(type, 100)),
    startDetection(),
    startDetection({ userId: 'ben' }),
    startDetection({ journalLimitBytes: 200_000 }),
    collect('ada'),
    screen({ unlocked: true }),
    shiftClock({ minutes: -7 }),
    strayFix({ kmAway: 2, accuracyM: 10 }),
    wait({ minutes: 12 }),
    dieAfter(2),
    { kind: 'damageJournal', how: 'cut', bytesFromEnd: 500 },
  );
  const passingFault = fc.constantFrom(
    ['suspend', 'resume'],
    ['fillDisk', 'freeDisk'],
    ['lockKey', 'unlockKey'],
    ['refuseWakeUps', 'allowWakeUps'],
    ['revokePermission', 'grantPermission'],
  );
  const episode = fc.oneof(
    travel.map((leg) => [happen('wakeUp'), drive(leg)]),
    fc.tuple(happening, travel).map(([step, leg]) => [step, drive(leg)]),
    fc
      .tuple(passingFault, happening, travel)
      .map(([[fault, repair], step, leg]) => [
        happen(fault),
        step,
        drive(leg),
        happen(repair),
        happen('check'),
      ]),
  );
  const morning = [happen('wakeUp'), activity('driving', 100)];
  const evening = [dieAfter(null), happen('launch'), wait({ hours: 2 }), look({})];

  let kotlin, swift;

  beforeAll(async () => {
    const days = await fc.sample(fc.array(episode, { minLength: 8, maxLength: 16 }), 60);
    const runs = days.map((day) => ({ inputs: inputsOf([...morning, ...day.flat(), ...evening]) }));
    [kotlin, swift] = CORES.map((core) => runAll(core, runs));
  });

  test('both cores give the same events, bytes and errors', () => {
    const told = ({ events, collected, errors, rejections }) => ({
      events,
      collected,
      errors,
      rejections,
    });

    swift.forEach((outcome, day) => expect(told(outcome), `day ${day}`).toEqual(told(kotlin[day])));
  });

  test('both cores run their sensors at the same times', () => {
    const periods = ({ gpsOn, watching }) => ({ gpsOn, watching });

    expect(swift.map(periods)).toEqual(kotlin.map(periods));
  });

  test('every trip that starts has all its chunks, in order, and ends', () => {
    const tripIdOf = (entry) => (entry.tripStarted ?? entry.chunkReady ?? entry.tripEnded).tripId;
    // An app that dies before it acknowledges an entry reads that entry again.
    const once = (entries) => new Map(entries.map((entry) => [entry.id, entry])).values();
    const trips = kotlin.flatMap(({ entries }) => [
      ...Map.groupBy(once(entries), tripIdOf).values(),
    ]);
    const whole = (count) => ['started', ...Array(count).keys(), `ended:${count}`].join(' ');

    expect(trips.length).toBeGreaterThan(kotlin.length);
    expect(trips.map(outline)).toEqual(trips.map((entries) => whole(entries.length - 2)));
  });

  test('the sensors are off in the end', () => {
    expect(new Set(kotlin.map(({ looks }) => looks[0].sensors))).toEqual(new Set(['off']));
  });
});
