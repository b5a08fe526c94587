import { MINUTE_MS } from '@fleet/domain';
import { describe, expect, test } from 'vitest';
import { park, parkedPhone, setOff } from '../scenarios/language/phrases.ts';
import { START } from '../scenarios/language/scenario.ts';
import {
  drive,
  happen,
  look,
  stand,
  startDetection,
  wait,
  wakeLateBy,
} from '../scenarios/language/verbs.ts';
import { CORES, runSteps } from './runSteps.ts';

// These are no scenarios, because a scenario's kills would register the geofence afresh each second.

const watched = [...parkedPhone, wakeLateBy({ seconds: 30 })];
const leaveFence = [drive({ kmh: 36, seconds: 25 }), stand({ seconds: 15 })];
const driveHome = [drive({ kmh: 60, minutes: 10 }), park];

describe.each(CORES)('$name, with its fence where the phone no longer is', (core) => {
  test('records the drive that follows a probe with no fix, from where it is seen', () => {
    const steps = [...watched, ...leaveFence, wait({ minutes: 3 }), ...driveHome];

    expect(runSteps(core, steps).tripsKm).toEqual([9.5]);
  });

  test('records the drive that follows a pause which ended indoors', () => {
    const pause = startDetection({ pausedUntil: START + 10 * MINUTE_MS });
    const steps = [...watched, pause, ...leaveFence, wait({ minutes: 9.5 }), ...driveHome];

    expect(runSteps(core, steps).tripsKm).toEqual([expect.closeTo(10, 0)]);
  });

  test('records the rest of a drive that a long tunnel has ended', () => {
    const tunnel = drive({ kmh: 60, minutes: 11, gps: 'missing' });

    expect(runSteps(core, [...watched, ...setOff, tunnel, ...driveHome]).tripsKm).toHaveLength(2);
  });

  test('records the rest of a drive in which the system suspended the app', () => {
    const asleep = [happen('suspend'), drive({ kmh: 60, minutes: 20 }), happen('resume')];

    expect(runSteps(core, [...watched, ...setOff, ...asleep, ...driveHome]).tripsKm).toHaveLength(
      2,
    );
  });

  test('probes ever less often in a cellar', () => {
    const { looks } = runSteps(core, [...watched, ...leaveFence, wait({ hours: 3 }), look({})]);

    expect(looks[0].outcomes.filter((outcome) => outcome === 'no_fix')).toHaveLength(8);
  });
});
