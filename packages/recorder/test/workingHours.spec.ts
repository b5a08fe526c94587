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
import { launchOnFixture } from './launchOnFixture.ts';
import { CORES, inputsOf, runAll, runSteps } from './runSteps.ts';

const tuesdayUntil1104 = { days: [2], startMinute: 9 * 60, endMinute: 11 * 60 + 4 };
const setOff = [happen('wakeUp'), drive({ kmh: 60, minutes: 8 })];

describe.each(CORES)('$name', (core) => {
  test('no reading from after the shift is in the journal', () => {
    const { recordings } = runSteps(core, [
      startDetection({ shifts: [tuesdayUntil1104] }),
      ...setOff,
    ]);
    const [{ gps, accel }] = recordings;

    expect(Math.max(gps.at(-1).t, accel.t.at(-1))).toBeLessThan(START + 4 * MINUTE_MS);
  });

  test.each([
    ['days', []],
    ['days', [0]],
    ['startMinute', 24 * 60],
    ['endMinute', -1],
  ])('working hours are refused when %s is %j', (name, value) => {
    const shifts = [{ ...tuesdayUntil1104, [name]: value }];
    const { rejections } = runSteps(core, [startDetection({ shifts })]);

    expect(rejections).toEqual([`The setting ${name} is missing or not valid`]);
  });

  test('hours that differ by day are read from the state that the second release saved', () => {
    const pauseOn = (day) =>
      launchOnFixture(core, 'release-2/shifts', [look({})], Date.parse(day)).looks[0].pause;

    expect(pauseOn('2027-01-05').resumesAt).toBe(Date.parse('2027-01-05T09:00Z'));
    expect(pauseOn('2027-01-08').resumesAt).toBe(Date.parse('2027-01-08T22:00Z'));
  });

  test('it agrees with the replay recorder on when any hours resume', async () => {
    const minute = fc.integer({ min: 0, max: 24 * 60 - 1 });
    const days = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
    const shift = fc.record({ days, startMinute: minute, endMinute: minute });
    const situation = fc.record({
      shifts: fc.array(shift, { minLength: 1, maxLength: 3 }),
      zone: fc.constantFrom('UTC', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Auckland'),
      waitMs: fc.integer({ min: 0, max: 7 * DAY_MS }),
    });
    const situations = await fc.sample(situation, 100);
    const runs = situations.map(({ shifts, zone, waitMs }) => ({
      inputs: inputsOf([
        changeZone(zone),
        { kind: 'wait', durationMs: waitMs },
        startDetection({ shifts }),
        look({}),
      ]),
    }));

    expect(runAll(core, runs).map(({ looks }) => looks[0].pause)).toEqual(
      situations.map(({ shifts, zone, waitMs }) =>
        pauseAt(START + waitMs, { shifts, pausedUntil: 0 }, zone),
      ),
    );
  });
});

describe('on Android, where only a wake-up may start the sensors', () => {
  test('a probe that is refused as the shift starts asks for a wake-up outside the fence', () => {
    const { looks } = runSteps(kotlinCore, [
      ...setOff,
      startDetection({ shifts: [{ days: [2], startMinute: 12 * 60, endMinute: 17 * 60 }] }),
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
