import { expect, test } from 'vitest';
import { aTrip, detailsWith, someTrips } from '../../test/aTrip.ts';
import { reviewDriving } from './reviewDriving.ts';

const NOW = new Date('2027-01-06T12:00:00Z');
const WEEKS_AGO = '2026-12-20T12:00:00Z';
const BRAKE = { type: 'harsh_brake' };
const CALL = { type: 'call' };

const weaknessIn = (...trips) => reviewDriving(trips.flat(), NOW).weakness;

test('four scored trips are too few to review', () => {
  expect(reviewDriving([...someTrips(4), aTrip({ status: 'excluded' })], NOW)).toBeNull();
});

test('a driver with no events has no weakness', () => {
  expect(reviewDriving(someTrips(5), NOW)).toEqual({ trips: 5, distanceKm: 100, weakness: null });
});

test('the weakness is the event type with the highest rate per 100 km', () => {
  const weakness = weaknessIn(
    someTrips(4),
    aTrip({ distanceKm: 120, events: [BRAKE, CALL, CALL] }),
  );

  expect(weakness).toMatchObject({ eventType: 'call', overall: { events: 2, per100Km: 1 } });
});

test('the worst context goes by rate, not by count', () => {
  const { worstContext } = weaknessIn(
    someTrips(3, { weather: 'clear', distanceKm: 100, events: [BRAKE, BRAKE] }),
    someTrips(3, { weather: 'rain', distanceKm: 10, events: [BRAKE] }),
  );

  expect(worstContext).toMatchObject({ context: 'rain', per100Km: 10 });
});

test('a context with two trips is not blamed', () => {
  expect(
    weaknessIn(someTrips(3), someTrips(2, { isNight: true, events: [BRAKE] })).worstContext,
  ).toBeNull();
});

test('a context that every trip shares is not blamed', () => {
  expect(weaknessIn(someTrips(5, { weather: 'rain', events: [BRAKE] })).worstContext).toBeNull();
});

test('a clearly better last week is an improvement', () => {
  const earlier = someTrips(3, { startAt: WEEKS_AGO, events: [BRAKE, BRAKE] });

  expect(weaknessIn(earlier, someTrips(3, { events: [BRAKE] })).improvement).toMatchObject({
    per100Km: 5,
  });
});

test('a week off is not an improvement', () => {
  expect(weaknessIn(someTrips(5, { startAt: WEEKS_AGO, events: [BRAKE] })).improvement).toBeNull();
});

test('a rate leaves out the trips that could not have shown the event', () => {
  const blind = someTrips(3, { details: detailsWith({ harsh_brake: null }) });

  expect(reviewDriving([...blind, ...someTrips(2, { events: [BRAKE] })], NOW)).toMatchObject({
    distanceKm: 40,
    weakness: { overall: { per100Km: 5 } },
  });
});
