import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, onRoadsOf } from '../../test/analyseDrive.ts';

const tenMinutesCrawlingFor = (minutes) =>
  aDrive()
    .cruise({ kmh: 15, minutes })
    .cruise({ kmh: 48, minutes: 10 - minutes });

test('traffic is dense when over a third of the moving time is under 40% of the limit', () => {
  expect(analyseDrive(tenMinutesCrawlingFor(4), onRoadsOf(50)).traffic).toBe('dense');
});

test('traffic is fluid when less than a third is', () => {
  expect(analyseDrive(tenMinutesCrawlingFor(3), onRoadsOf(50)).traffic).toBe('fluid');
});

test('time standing is not moving time', () => {
  const drive = aDrive().cruise({ kmh: 48, minutes: 3 }).stop({ minutes: 3 });

  expect(analyseDrive(drive, onRoadsOf(50)).traffic).toBe('fluid');
});

test.each([
  [120, 'fluid'],
  [30, 'dense'],
])('%s km/h on a road with no limit is %s', (kmh, traffic) => {
  expect(analyseDrive(aDrive().cruise({ kmh, minutes: 5 }), onRoadsOf(Infinity)).traffic).toBe(
    traffic,
  );
});

test('traffic is unknown when limits cover less than half the distance', () => {
  const limitAt = (_point, second) => (second < 360 ? { kmh: 50, source: 'road' } : null);
  const { traffic, details } = analyseDrive(tenMinutesCrawlingFor(6), { limitAt });

  expect(traffic).toBe('unknown');
  expect(details.knownLimitShare).toBeCloseTo(1.5 / (1.5 + 3.2), 1);
});
