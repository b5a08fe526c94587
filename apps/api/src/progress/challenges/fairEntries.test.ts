import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { aContest, AFTER_THE_END, UPLOAD_DEADLINE } from '../../../test/aContest.ts';
import { startTestBackend } from '../../../test/startTestBackend.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { applyRetention } from '../../account/applyRetention.ts';

const backend = await useTestBackend();

const on = (day) => `2027-01-${String(day).padStart(2, '0')}T08:00:00Z`;
const BOTH_TRIPS = { score: 8, distanceKm: 100, setAsideShare: 0 };

/** 80 faultless kilometres, and 20 bad ones. */
async function withABadTrip(fields = {}, day = 3) {
  const contest = await aContest(backend, fields);
  const good = await contest.drive({ startAt: on(2), distanceKm: 80 });
  const bad = await contest.drive({ startAt: on(day), distanceKm: 20, safetyScore: 0 });
  return { ...contest, good, bad };
}

function heldTripsOf({ driver }) {
  return backend.db.selectFrom('heldTrips').selectAll().where('userId', '=', driver.id).execute();
}

describe('a deleted trip', () => {
  test('changes nothing, in any order of deleting, marking, leaving and joining', async () => {
    const trips = [0, 4, 10].map((safetyScore, day) => ({ safetyScore, startAt: on(day + 2) }));
    const action = fc.constantFrom('delete', 'mark', 'unmark', 'leave', 'join');
    const steps = fc.array(fc.tuple(action, fc.nat(trips.length - 1)), { minLength: 6 });

    const property = fc.asyncProperty(steps, async (taken) => {
      const contest = await aContest(backend);
      const stored = await Array.fromAsync(trips, (trip) => contest.drive(trip));
      const counting = new Set(stored);
      for (const [step, index] of taken) {
        const { status } = await contest[step](stored[index]);
        if (status === 200 && step === 'mark') counting.delete(stored[index]);
        if (status === 200 && step === 'unmark') counting.add(stored[index]);
      }
      await contest.join();

      const total = [...counting].reduce((sum, trip) => sum + trip.safetyScore, 0);
      expect(await contest.entry()).toMatchObject({
        score: counting.size > 0 ? expect.closeTo(total / counting.size) : null,
        setAsideShare: expect.closeTo(1 - counting.size / trips.length),
      });
    });
    await fc.assert(property, { numRuns: 15 });
  });

  test('counts for a driver who joins afterwards', async () => {
    const contest = await withABadTrip();
    await contest.leave();

    await contest.delete(contest.bad);
    await contest.join();

    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });

  test('counts in a challenge that is published later that day', async () => {
    const contest = await aContest(backend, { state: 'draft' });
    await contest.delete(await contest.drive({ safetyScore: 2 }));
    await contest.freeze('2027-01-06T23:00:00Z');

    const { id } = await backend.addChallenge(contest.manager, { startDate: '2027-01-06' });

    expect((await contest.phone.put(`/challenges/${id}/entry`)).body.entry.score).toBe(2);
  });

  test('that never left its phone is set aside, once however often that is said', async () => {
    const contest = await withABadTrip();
    const unsent = { startAt: on(4), endAt: '2027-01-04T09:00:00Z', distanceKm: 25 };

    for (const id of [randomUUID(), randomUUID()]) {
      await contest.phone.call('DELETE', `/trips/${id}`, unsent);
    }

    expect(await contest.entry()).toMatchObject({ score: 8, setAsideShare: 0.2 });
  });

  test('counts beyond the period for which routes are kept', async () => {
    const contest = await withABadTrip({ endDate: '2027-03-20' });
    await backend.changeCompany(contest.driver, { routeRetentionMonths: 1 });
    await contest.delete(contest.bad);

    await contest.freeze('2027-03-15T00:00:00Z');
    await applyRetention(backend.services, {}, { abortSignal: new AbortController().signal });
    await contest.join();

    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });

  test('counts once when a restore undoes the deletion and the phone repeats it', async () => {
    const contest = await withABadTrip();
    const dump = await backend.dump();
    await contest.delete(contest.bad);

    await dump.restore();
    await contest.delete(contest.bad);

    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });

  test('leaves no scores if no challenge can cover it', async () => {
    const contest = await aContest(backend);

    await contest.delete(await contest.drive({ startAt: '2026-12-31T08:00:00Z' }));

    expect(await heldTripsOf(contest)).toEqual([]);
  });

  test('is forgotten once the results are final, and they stay as they were', async () => {
    const contest = await withABadTrip();
    await contest.delete(contest.bad);

    await contest.freeze();
    await contest.drive();

    expect(await heldTripsOf(contest)).toEqual([]);
    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });
});

describe('setting distance aside', () => {
  test('shows on the leaderboard', async () => {
    const { manager, path, mark, bad } = await withABadTrip();

    await mark(bad);

    const { rows } = await backend.as(manager).read(`${path}/leaderboard`);
    expect(rows).toMatchObject([{ score: 10, distanceKm: 80, setAsideShare: 0.2 }]);
  });

  test.each([
    [null, 1],
    [0.2, 1],
    [0.19, null],
  ])('by a fifth, with a limit of %s, gives the rank %s', async (maxSetAsideShare, rank) => {
    const contest = await withABadTrip({ maxSetAsideShare });

    await contest.mark(contest.bad);

    expect((await contest.entry()).rank).toBe(rank);
  });

  test('does not include a train ride that the analysis found', async () => {
    const contest = await withABadTrip();

    await contest.drive({ excludedReason: 'transit', foundTransit: 'train' });

    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });
});

test('an entry that the first release stored shows its share set aside', async () => {
  const releaseChanges = `update public.trips set excluded_reason = 'passenger'`;
  const upgraded = await startTestBackend({
    release: 'release-1',
    releaseChanges,
    hasWorker: false,
  });
  onTestFinished(upgraded.stop);

  const shares = await upgraded.db
    .selectFrom('challengeEntries')
    .select('setAsideShare')
    .where('rank', 'is', null)
    .distinct()
    .execute();

  expect(shares).toEqual([{ setAsideShare: 1 }]);
});

describe('after the end', () => {
  test.each([
    [8, 8],
    [9, 10],
  ])('marking a bad trip of %i January leaves the score at %i', async (day, score) => {
    const contest = await withABadTrip({}, day);
    backend.setClock(AFTER_THE_END);

    const { body } = await contest.mark(contest.bad);

    expect(body.status).toBe('excluded');
    expect((await contest.entry()).score).toBe(score);
  });

  test('that a manager called, marking and then deleting an older trip moves nothing', async () => {
    const contest = await withABadTrip();
    await backend.as(contest.manager).post(`${contest.path}/end`);

    await contest.mark(contest.bad);
    await contest.delete(contest.bad);

    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });

  test('undoing an older mark does not bring an entry under the limit', async () => {
    const contest = await withABadTrip({ maxSetAsideShare: 0.1 });
    await contest.mark(contest.bad);
    backend.setClock(AFTER_THE_END);

    await contest.unmark(contest.bad);

    expect(await contest.entry()).toMatchObject({ setAsideShare: 0.2, rank: null });
  });

  test('a mark still moves an entry in a challenge that goes on', async () => {
    const { manager, phone, mark, bad } = await withABadTrip();
    const { id } = await backend.addChallenge(manager, { startDate: '2027-01-01' });
    await phone.put(`/challenges/${id}/entry`);
    backend.setClock(AFTER_THE_END);

    await mark(bad);

    expect((await phone.read(`/challenges/${id}`)).entry.score).toBe(10);
  });

  test('and the deadline for uploads, no mark moves an entry', async () => {
    const contest = await withABadTrip({}, 10);
    backend.setClock(UPLOAD_DEADLINE);

    await contest.mark(contest.bad);

    expect(await contest.entry()).toMatchObject(BOTH_TRIPS);
  });
});
