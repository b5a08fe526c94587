import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { timeline } from '../scenarios/language/timeline.ts';
import {
  activity,
  drive,
  happen,
  look,
  screen,
  shiftClock,
  stand,
  startDetection,
} from '../scenarios/language/verbs.ts';
import { kotlinCore, swiftCore } from '../simulator/cores.ts';
import { decodeJournalChunk } from '../src/index.ts';
import { START } from '../scenarios/language/scenario.ts';
import { CORES, runAll, runSteps } from './runSteps.ts';

const recorded = (...steps) => [
  happen('wakeUp'),
  activity('driving', 100),
  ...steps,
  happen('stopDetection'),
];
const chunksOf = ({ collected }) => collected.flatMap(({ chunk }) => chunk ?? []);
const every20Ms = (count) => Array.from({ length: count }, (_t, index) => START + 20 * index);

describe.each(CORES)('$name', (core) => {
  test("it writes the very chunk that the decoder's own tests read", async () => {
    const steps = recorded(
      drive({ kmh: 60, seconds: 2 }),
      screen({ unlocked: true, inCall: true, audioRoute: 'hands_free' }),
      stand({ seconds: 1, gps: 'without speed' }),
    );

    await expect(chunksOf(runSteps(core, steps))[0]).toMatchFileSnapshot('nativeChunk.base64');
  });

  test('a chunk holds exactly five minutes of accelerometer readings', () => {
    const [first] = chunksOf(runSteps(core, recorded(drive({ kmh: 60, minutes: 6 }))));

    expect(decodeJournalChunk(first).accel.t).toEqual(every20Ms(15_000));
  });

  test('chunks are cut on whole seconds, whenever the phone woke', () => {
    const steps = [shiftClock({ seconds: 0.4 }), ...recorded(drive({ kmh: 60, minutes: 6 }))];
    const [, second] = chunksOf(runSteps(core, steps));

    expect(decodeJournalChunk(second).accel.t[0]).toBe(START + 5 * MINUTE_MS);
  });

  test('accelerometer readings that arrive late, after a cut, keep their own times', () => {
    const steps = recorded(
      drive({ kmh: 60, minutes: 4 }),
      drive({ kmh: 60, minutes: 2, accel: 'late' }),
    );

    expect(runSteps(core, steps).recordings[0].accel.t).toEqual(every20Ms(18_000));
  });

  test('a faster accelerometer is thinned to 50 Hz', () => {
    const steps = recorded(drive({ kmh: 60, minutes: 1, accel: '200 Hz' }));

    expect(runSteps(core, steps).recordings[0].accel.t.length / 60).toBeCloseTo(50, 1);
  });

  test('the screen is recorded when it changes, and again in each chunk', () => {
    const steps = recorded(
      drive({ kmh: 60, minutes: 1 }),
      screen({ unlocked: true }),
      drive({ kmh: 60, minutes: 5 }),
    );

    const [first, second] = chunksOf(runSteps(core, steps)).map(decodeJournalChunk);

    expect(first.screen).toMatchObject([
      { t: START + SECOND_MS, unlocked: false },
      { t: START + MINUTE_MS + SECOND_MS, unlocked: true },
    ]);
    expect(second.screen).toMatchObject([{ unlocked: true }]);
  });

  test('an hour of driving takes less than a thirtieth of 50 MB', () => {
    const tenSeconds = [activity('driving', 100), drive({ kmh: 60, seconds: 10 })];
    const { looks } = runSteps(core, [
      ...recorded(...Array(360).fill(tenSeconds).flat()),
      look({}),
    ]);

    expect(looks[0].journalBytes * 30).toBeLessThan(50_000_000);
  });

  test('a trip that reaches the storage limit ends within it, and is kept', () => {
    const steps = [
      startDetection({ journalLimitBytes: 300_000 }),
      happen('wakeUp'),
      drive({ kmh: 60, minutes: 20 }),
      look({}),
    ];
    const { looks, tripsKm } = runSteps(core, steps);

    expect(looks).toMatchObject([{ problem: 'storage_full', sensors: 'off', storageNotices: 1 }]);
    expect(looks[0].journalBytes).toBeLessThan(300_000);
    expect(tripsKm).toEqual([9.9]);
  });
});

test('the same drive gives the same bytes on iOS and Android, despite opposite signs and units', () => {
  const steps = [happen('wakeUp'), drive({ kmh: 50, minutes: 6 }), stand({ minutes: 4 })];

  expect(runSteps(swiftCore, steps).collected).toEqual(runSteps(kotlinCore, steps).collected);
});

test('an iPhone with no passcode records the lock state as unknown', () => {
  const steps = [screen({ unlocked: null }), ...recorded(drive({ kmh: 60, seconds: 5 }))];

  expect(runSteps(swiftCore, steps).recordings[0].screen).toMatchObject([{ unlocked: null }]);
});

test.each([
  ["is held from a probe's first moment", [], true],
  ['is let go when a probe gives up', [stand({ minutes: 2 })], false],
  ['is held through a long trip', [drive({ kmh: 60, minutes: 30 })], true],
  ['is let go when a trip ends', [drive({ kmh: 60, minutes: 2 }), stand({ minutes: 4 })], false],
])("Android's wake lock %s", (_name, steps, hasWakeLock) => {
  const { looks } = runSteps(kotlinCore, [happen('wakeUp'), ...steps, look({})]);

  expect(looks).toMatchObject([{ hasWakeLock }]);
});

test.each(CORES)('no file of the $name journal shows a position or a setting', (core) => {
  const folder = mkdtempSync(join(tmpdir(), 'journal-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const driving = drive({ kmh: 60, minutes: 2 });
  const steps = [startDetection(), driving, stand({ minutes: 4 }), happen('wakeUp'), driving];
  const longitude = Buffer.alloc(4);
  longitude.writeInt32BE(-15_000_000);

  runAll(core, [{ inputs: timeline(steps, START), folder }]);

  const files = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
  expect(files).toHaveLength(7);
  expect(files.filter((file) => file.includes(longitude) || file.includes('OS 17'))).toEqual([]);
});
