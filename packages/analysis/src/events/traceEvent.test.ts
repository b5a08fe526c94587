import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, midDrive, onRoadsOf } from '../../test/analyseDrive.ts';

const eventIn = (steps) => analyseDrive(midDrive(steps)).events[0];

test.each(['brake', 'accelerate', 'turn'])('a trace has the peak of a %s in its middle', (verb) => {
  const { trace, peakG } = eventIn((drive) => drive[verb]({ g: 0.45 }));

  expect(Math.abs(trace.forceCentiG[10] - peakG * 100)).toBeLessThan(0.6);
  expect(Math.max(...trace.forceCentiG)).toBe(trace.forceCentiG[10]);
});

test('the trace of a brake shows the speed falling', () => {
  const { speedKmh } = eventIn((drive) => drive.brake({ g: 0.45 })).trace;

  expect(speedKmh[0]).toBeCloseTo(70, -0.5);
  expect(Math.min(...speedKmh)).toBeLessThan(45);
});

test('the trace of long speeding shows its peak, not its start', () => {
  const drive = aDrive().cruise({ kmh: 60, minutes: 2 }).cruise({ kmh: 90, minutes: 1 });

  const [{ trace }] = analyseDrive(drive, onRoadsOf(50)).events;

  expect(trace.speedKmh[5]).toBeCloseTo(90, -0.5);
});

test('a trace has no readings after the end of the trip', () => {
  const drive = aDrive().cruise({ kmh: 60, minutes: 3 }).unlockPhone({ seconds: 2 });

  const [{ trace }] = analyseDrive(drive).events;

  expect([trace.speedKmh.at(-1), trace.forceCentiG.at(-1)]).toEqual([null, null]);
});

test('a trace takes under 128 bytes as JSON', () => {
  const { trace } = eventIn((drive) => drive.brake({ g: 0.45 }));

  expect(JSON.stringify(trace).length).toBeLessThan(128);
});
