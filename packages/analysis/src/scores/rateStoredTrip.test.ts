import { aCommute, aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyseDrive, onRoadsOf } from '../../test/analyseDrive.ts';
import { rateStoredTrip } from './rateStoredTrip.ts';

const ACCEPTED = { reason: 'did_not_happen', status: 'accepted' };

/** An hour, with a call of a minute, unlocked for half of it. */
const unlockedCall = analyseDrive(
  aDrive()
    .cruise({ kmh: 60, minutes: 58 })
    .call((talking) => talking.unlockPhone({ seconds: 30 }).cruise({ kmh: 60, seconds: 30 }))
    .cruise({ kmh: 60, minutes: 1 }),
);

const commutes = ['brisk', 'distracted'].flatMap((style) =>
  [1, 2, 3].map((seed) => analyseDrive(aCommute({ style, seed }), onRoadsOf(90))),
);

function afterAccepting(trip, isAccepted) {
  const events = trip.events.map((event, index) =>
    isAccepted(event, index) ? { ...event, dispute: ACCEPTED } : event,
  );
  return rateStoredTrip({ ...trip, events });
}

test('with the handling accepted, the call costs its whole minute', () => {
  const rating = afterAccepting(unlockedCall, ({ type }) => type === 'phone_handling');

  expect(rating).toMatchObject({ distractionScore: 8, details: { phoneUseMin: 1, unlocks: 0 } });
  expect(rating.events.find(({ type }) => type === 'call').cost).toBe(2);
});

test('with the call accepted, the handling during it still counts', () => {
  expect(afterAccepting(unlockedCall, ({ type }) => type === 'call')).toMatchObject({
    distractionScore: 8.5,
    details: { phoneUseMin: 0.5, unlocks: 1, subScores: { call: 10 } },
  });
});

test('a score that was not measured stays so', () => {
  expect(afterAccepting(unlockedCall, () => true).details.subScores.speeding).toBeNull();
});

test('with no dispute, a stored trip gets exactly the results of its analysis', () => {
  for (const trip of [unlockedCall, ...commutes]) {
    expect(trip).toMatchObject(rateStoredTrip(JSON.parse(JSON.stringify(trip))));
  }
});

test('accepting disputes never lowers a score', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...commutes), fc.array(fc.boolean()), (trip, choices) => {
      const rating = afterAccepting(trip, (_event, index) => choices[index]);

      expect(rating.safetyScore).toBeGreaterThanOrEqual(trip.safetyScore);
      expect(rating.distractionScore).toBeGreaterThanOrEqual(trip.distractionScore);
    }),
  );
});
