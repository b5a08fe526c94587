import { cleanTrack, isWithin, metresBetween, MINUTE_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';
import { analyseDrive } from '../test/analyseDrive.ts';
import { rateStoredTrip } from './scores/rateStoredTrip.ts';

describe('a leg that the phone slept through', () => {
  const drive = aDrive()
    .cruise({ kmh: 60, minutes: 12 })
    .brake({ g: 0.45 })
    .unlockPhone({ seconds: 10 })
    .cruise({ kmh: 60, minutes: 10 });
  const { startAt } = drive.period();
  const endAt = startAt + 2 * MINUTE_MS;
  const gps = drive.samples().gps.filter(({ t }) => t >= endAt);
  const leg = { startAt, endAt, from: cleanTrack(drive.samples().gps)[0], to: gps[0] };
  const legKm = (1.25 * metresBetween(leg.from, leg.to)) / 1000;

  const without = analyseDrive(drive, { gps, unmeasured: { stops: [leg], estimatedLegs: [] } });
  const trip = analyseDrive(drive, { gps, unmeasured: { stops: [], estimatedLegs: [leg] } });

  test('counts as distance and as driving time', () => {
    expect(trip.distanceKm - without.distanceKm).toBeCloseTo(legKm);
    expect(trip.durationMin - without.durationMin).toBeCloseTo(2);
  });

  test('changes neither score', () => {
    expect(trip.safetyScore).toBe(without.safetyScore);
    expect(trip.distractionScore).toBe(without.distractionScore);
  });

  test('adds no smooth distance', () => {
    expect(trip).toMatchObject({ smoothKm: without.smoothKm, measuredKm: without.measuredKm });
  });

  test('changes neither when the trip is rated again after a dispute', () => {
    expect(rateStoredTrip(trip)).toMatchObject({
      safetyScore: expect.closeTo(trip.safetyScore),
      distractionScore: expect.closeTo(trip.distractionScore),
    });
  });

  test('counts for nothing if the phone woke on a ferry', () => {
    const leftOut = [{ reason: 'ferry', startAt: endAt, endAt: endAt + MINUTE_MS }];
    const unmeasured = { stops: [], estimatedLegs: [leg] };

    expect(analyseDrive(drive, { gps, leftOut, unmeasured }).details.estimated).toBeUndefined();
  });

  test('opens the route, and is marked there', () => {
    const [[lat, lon]] = polyline.decode(trip.routePolyline);

    expect(metresBetween({ lat, lon }, leg.from)).toBeLessThan(2);
    expect(trip.details.estimated.routeSegments).toEqual([0]);
  });
});

test('a phone that is unlocked at a drop is not in use on the leg that follows', () => {
  const drive = aDrive()
    .cruise({ kmh: 50, minutes: 2 })
    .stop({ seconds: 5 })
    .unlockPhone((parked) => parked.stop({ seconds: 10 }).cruise({ kmh: 70, seconds: 30 }))
    .cruise({ kmh: 70, minutes: 3 });
  const startAt = drive.period().startAt + 2.4 * MINUTE_MS;
  const asleep = { startAt, endAt: startAt + MINUTE_MS };
  const gps = drive.samples().gps.filter(({ t }) => !isWithin(asleep, t));
  const [from, to] = [gps.findLast(({ t }) => t < startAt), gps.find(({ t }) => t > startAt)];
  const unmeasured = { stops: [], estimatedLegs: [{ ...asleep, from, to }] };

  expect(analyseDrive(drive, { gps, unmeasured }).events).toEqual([]);
});
