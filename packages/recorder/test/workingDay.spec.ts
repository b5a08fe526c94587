import { HOUR_MS, MINUTE_MS, totalMs, tripsInRecordings } from '@fleet/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { parkedPhone } from '../scenarios/language/phrases.ts';
import { START } from '../scenarios/language/scenario.ts';
import { activity, drive, stand, wakeLateBy } from '../scenarios/language/verbs.ts';
import { CORES, inputsOf, runAll } from './runSteps.ts';

const DROPS = 20;
const KMH = 30;

const seated = (minutes) => [activity('still', 100), stand({ minutes })];
const onFoot = (minutes) => [
  activity('walking', 100),
  drive({ kmh: 4, seconds: 15 }),
  stand({ minutes, seconds: -15 }),
];

function run(core, wakeDelaySec, steps) {
  const inputs = inputsOf([...parkedPhone, wakeLateBy({ seconds: wakeDelaySec }), ...steps]);
  const [{ recordings, gpsOn }] = runAll(core, [
    { inputs: inputs.filter(({ input }) => input.kind !== 'accel') },
  ]);
  return {
    km: tripsInRecordings(recordings).reduce((sum, trip) => sum + trip.distanceKm, 0),
    gpsMs: totalMs(gpsOn.filter(({ startAt }) => startAt > START)),
  };
}

describe.each(CORES)('$name', (core) => {
  describe.each([
    { name: 'brief drops on foot', hopMin: 1, drop: onFoot(1.5), mostGpsMin: 30 },
    { name: 'long drops on foot', hopMin: 1.5, drop: onFoot(5), mostGpsMin: 40 },
    { name: 'long drops from the seat', hopMin: 2, drop: seated(5), mostGpsMin: 105 },
  ])('woken two minutes late on a round with $name', ({ hopMin, drop, mostGpsMin }) => {
    const hop = [
      activity('driving', 100),
      drive({ kmh: KMH, minutes: hopMin }),
      stand({ seconds: 15 }),
    ];
    let round;

    beforeAll(() => {
      const steps = Array.from({ length: DROPS }, () => [...hop, ...drop]).flat();
      round = run(core, 120, [...steps, stand({ minutes: 5 })]);
    });

    test('logs 90 to 105% of the distance', () => {
      const share = round.km / ((DROPS * KMH * hopMin) / 60);

      expect(share).toBeGreaterThanOrEqual(0.9);
      expect(share).toBeLessThan(1.05);
    });

    test(`runs GPS for under ${mostGpsMin} minutes`, () => {
      expect(round.gpsMs / MINUTE_MS).toBeLessThan(mostGpsMin);
    });
  });

  test('runs GPS for under a twentieth of a walk, though every fence wakes it at once', () => {
    const { gpsMs } = run(core, 0, [activity('walking', 100), drive({ kmh: 5, hours: 1 })]);

    expect(gpsMs).toBeGreaterThan(0);
    expect(gpsMs).toBeLessThan(HOUR_MS / 20);
  });
});
