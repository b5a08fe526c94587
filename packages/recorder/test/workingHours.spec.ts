import { DAY_MS, MINUTE_MS } from '@fleet/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pauseAt } from '../dev/privateTime.ts';
import { START } from '../scenarios/language/scenario.ts';
import {
  changeZone,
  drive,
  happen,
  look,
  stand,
  startDetection,
  wait,
} from '../scenarios/language/verbs.ts';
import { kotlinCore } from '../simulator/cores.ts';
import { CORES, inputsOf, runAll, runSteps } from './runSteps.ts';

const tuesdayUntil1104 = { days: [2], startMinute: 9 * 60, endMinute: 11 * 60 + 4 };
const setOff = [happen('wakeUp'), drive({ kmh: 60, minutes: 8 })];

describe.each(CORES)('$name', (core) => {
  test('no reading from after the shift is in the journal', () => {
    const { recordings } = runSteps(core, [startDetection(tuesdayUntil1104), ...setOff]);
    const [{ gps, accel }] = recordings;

    expect(Math.max(gps.at(-1).t, accel.t.at(-1))).toBeLessThan(START + 4 * MINUTE_MS);
  });

  test.each([
    ['days', []],
    ['days', [0]],
    ['startMinute', 24 * 60],
    ['endMinute', -1],
  ])('working hours are refused when %s is %j', (name, value) => {
    const { rejections } = runSteps(core, [startDetection({ ...tuesdayUntil1104, [name]: value })]);

    expect(rejections).toEqual([`The setting ${name} is missing or not valid`]);
  });

  test('it agrees with the replay recorder on when any hours resume', async () => {
    const minute = fc.integer({ min: 0, max: 24 * 60 - 1 });
    const situation = fc.record({
      workingHours: fc.record({
        days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        startMinute: minute,
        endMinute: minute,
      }),
      zone: fc.constantFrom('UTC', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Auckland'),
      waitMs: fc.integer({ min: 0, max: 7 * DAY_MS }),
    });
    const situations = await fc.sample(situation, 100);
    const runs = situations.map(({ workingHours, zone, waitMs }) => ({
      inputs: inputsOf([
        changeZone(zone),
        { kind: 'wait', durationMs: waitMs },
        startDetection(workingHours),
        look({}),
      ]),
    }));

    expect(runAll(core, runs).map(({ looks }) => looks[0].pause)).toEqual(
      situations.map(({ workingHours, zone, waitMs }) =>
        pauseAt(START + waitMs, { workingHours, pausedUntil: 0 }, zone),
      ),
    );
  });
});

describe('on Android, where only a wake-up may start the sensors', () => {
  test('a probe that is refused as the shift starts asks for a wake-up outside the fence', () => {
    const { looks } = runSteps(kotlinCore, [
      ...setOff,
      startDetection({ days: [2], startMinute: 12 * 60, endMinute: 17 * 60 }),
      wait({ minutes: 52 }),
      happen('refuseSensors'),
      wait({ seconds: 30 }),
      look({}),
    ]);

    expect(looks).toMatchObject([{ state: 'idle', wakesIfOutsideFence: true }]);
  });

  test('the fence that follows a trip cannot set off the next probe by itself', () => {
    const { looks } = runSteps(kotlinCore, [...setOff, stand({ minutes: 4 }), look({})]);

    expect(looks).toMatchObject([{ state: 'idle', wakesIfOutsideFence: false }]);
  });
});
