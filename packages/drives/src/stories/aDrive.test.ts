import { cleanTrack, MINUTE_MS, trackDistanceKm } from '@fleet/domain';
import { expect, test } from 'vitest';
import { aDrive } from './aDrive.ts';

const cruising = aDrive().cruise({ kmh: 72, minutes: 1 });

test('a seed always gives the same samples, and another seed others', () => {
  const samplesOf = (seed) => aDrive({ seed }).cruise({ kmh: 50, seconds: 20 }).samples();

  expect(samplesOf(7)).toEqual(samplesOf(7));
  expect(samplesOf(7)).not.toEqual(samplesOf(8));
});

test('a cruise lasts as long as asked, gathering speed included', () => {
  expect(cruising.period().endAt - cruising.period().startAt).toBe(MINUTE_MS);
});

test('a cruise goes as far as asked', () => {
  const { gps } = aDrive().cruise({ kmh: 60, km: 10 }).samples();

  expect(trackDistanceKm(cleanTrack(gps))).toBeCloseTo(10, 1);
});

test('a step leaves the drive before it unchanged', () => {
  cruising.stop({ minutes: 5 });

  expect(cruising.samples().gps).toHaveLength(60);
});

test('a tunnel has readings but no fixes', () => {
  const { gps, accel } = cruising.tunnel({ minutes: 1 }).samples();

  expect([gps.length, accel.t.length]).toEqual([60, 1200]);
});

test("a phone lying flat feels braking with Android's signs", () => {
  const flat = aDrive({
    phoneAngle: { yawDeg: 0, pitchDeg: 0, rollDeg: 0 },
    vibrationG: 0,
    hasBends: false,
  });
  const { x, y, z } = flat.cruise({ kmh: 72, minutes: 1 }).brake({ g: 0.5 }).samples().accel;

  expect([x, y, z].map((axis) => axis[610].toFixed(1))).toEqual(['0.0', '-4.9', '9.8']);
});
