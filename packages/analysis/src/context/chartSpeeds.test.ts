import { decodeSpeedChart, MINUTE_MS } from '@fleet/domain';
import { aCommute, aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, midDrive, onRoadsOf } from '../../test/analyseDrive.ts';

const steady = aDrive().cruise({ kmh: 70, minutes: 4 });
const stepsOf = (...drive) => decodeSpeedChart(analyseDrive(...drive).speedChart);
const middleOf = (steps) => steps[Math.floor(steps.length / 2)];

test('a step has the speed and the limit', () => {
  expect(middleOf(stepsOf(steady, onRoadsOf(80)))).toEqual({
    speedKmh: expect.closeTo(70, -0.5),
    limitKmh: 80,
  });
});

test('a tunnel is a gap', () => {
  const drive = midDrive((open) => open.tunnel());

  expect(middleOf(stepsOf(drive, onRoadsOf(80)))).toEqual({ speedKmh: null, limitKmh: null });
});

test.each([
  ['is unknown', null],
  ['is only the highest that the law allows', { kmh: 130, source: 'highest_legal' }],
  ['does not exist', { kmh: Infinity, source: 'road' }],
])('a limit that %s is a gap', (_what, limit) => {
  expect(middleOf(stepsOf(steady, { limitAt: () => limit })).limitKmh).toBeNull();
});

test('nothing is kept of a stretch that the driver deleted', () => {
  const { startAt, endAt } = steady.period();
  const deleted = { reason: 'deleted', startAt: startAt + MINUTE_MS, endAt: endAt - MINUTE_MS };

  expect(middleOf(stepsOf(steady, { leftOut: [deleted] })).speedKmh).toBeNull();
});

test('a driver who keeps to each limit is never drawn above one', () => {
  const limitAt = ({ speedMps }) => ({ kmh: speedMps * 3.6 > 30 ? 130 : 30, source: 'road' });

  const steps = stepsOf(aCommute({ minutes: 30 }), { limitAt });

  expect(steps.filter(({ speedKmh, limitKmh }) => speedKmh > limitKmh)).toEqual([]);
});

test('an hour’s chart takes under 500 bytes', () => {
  const { speedChart } = analyseDrive(aCommute({ minutes: 60 }), onRoadsOf(90));

  expect(JSON.stringify(speedChart).length).toBeLessThan(500);
});

test('a trip with no GPS has no chart', () => {
  expect(analyseDrive(steady, { gps: [] }).speedChart).toBeNull();
});
