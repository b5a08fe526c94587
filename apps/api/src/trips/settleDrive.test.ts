import { SECOND_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  aDriverWhoRecorded,
  aDriverWithTwoPhones,
  aSteadyDrive,
  ELSEWHERE,
  FIRST_HALF,
  NOON,
  SECOND_HALF,
  WHOLE,
} from '../../test/twoPhones.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();
const { db } = backend;

const aDriver = () => aDriverWithTwoPhones(backend);
const aDriverWith = (...recordings) => aDriverWhoRecorded(backend, recordings);
const failAnalyses = () => backend.setContext({ weather: () => Promise.reject(new Error('Down')) });

describe('counting', () => {
  test('the second recording of a drive is analysed, and set aside', async () => {
    const [driver, first, second] = await aDriverWith(WHOLE, WHOLE);

    expect(await driver.standing(first, second)).toEqual(['scored', 'duplicate']);
    expect((await driver.read(second)).distanceKm).toBeCloseTo(12, 0);
  });

  test('a whole recording takes the place of its parts', async () => {
    const [driver, ...ids] = await aDriverWith([0, 4], [6, 12], WHOLE);

    expect(await driver.standing(...ids)).toEqual(['duplicate', 'duplicate', 'scored']);
  });

  test('a recording that goes on after another counts for the rest', async () => {
    const [driver, , late] = await aDriverWith([0, 8], [4, 12]);

    expect(await driver.read(late)).toMatchObject({
      status: 'scored',
      distanceKm: expect.closeTo(4, 1),
      details: { leftOut: [{ reason: 'other_phone', distanceKm: expect.closeTo(4, 1) }] },
    });
  });

  test('a hard stop that both phones felt counts once', async () => {
    const leg = { kmh: 60, minutes: 6 };
    const drive = aDrive({ startAt: NOON }).cruise(leg).brake({ g: 0.45 }).cruise(leg).samples();
    const driver = await aDriver();

    await driver.record([0, 8], drive);
    await driver.record([4, 12], drive);

    const { trips } = await driver.phone.read('/trips');
    expect(trips.flatMap(({ events }) => events)).toMatchObject([{ type: 'harsh_brake' }]);
  });

  test('a challenge entry has each stretch once', async () => {
    const driver = await aDriver();
    const manager = await backend.addManager({ companyId: driver.user.companyId });
    const path = `/challenges/${(await backend.addChallenge(manager)).id}`;
    await driver.phone.put(`${path}/entry`);

    for (const minutes of [[0, 3], [0, 8], SECOND_HALF]) await driver.record(minutes);

    expect((await driver.phone.read(path)).entry.distanceKm).toBeCloseTo(12, 0);
  });

  test('an unread tip is written anew once a whole replaces its parts', async () => {
    const [driver] = await aDriverWith(FIRST_HALF, SECOND_HALF);
    for (let count = 0; count < 4; count++) await backend.addScoredTrip(driver.user);

    await driver.record(WHOLE);

    const tips = db
      .selectFrom('coachingTips')
      .select('review')
      .where('userId', '=', driver.user.id);
    expect(await tips.execute()).toMatchObject([
      { review: { trips: 5, distanceKm: expect.closeTo(4 * 20 + 12, 0) } },
    ]);
  });

  test('two workers that score copies at once count the drive once', async () => {
    const driver = await aDriver();
    const ids = [await driver.send([0, 8]), await driver.send([4, 12])];

    await Promise.all(ids.map(driver.score));
    await backend.finishJobs();

    expect(await driver.weekKm()).toBe(12);
  });

  test('any recordings, arriving and scored in any order, count each minute once', async () => {
    const minute = fc.integer({ min: 0, max: 12 });
    const recording = fc
      .uniqueArray(minute, { minLength: 2, maxLength: 2 })
      .map((ends) => ends.sort((first, second) => first - second));
    const recordings = fc.array(recording, { minLength: 4, maxLength: 4 });
    const scoringOrder = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

    const property = fc.asyncProperty(recordings, scoringOrder, async (sent, order) => {
      const driver = await aDriver();
      const isRecorded = (at) => sent.some(([from, to]) => from <= at && at < to);
      const recordedKm = [...Array(12).keys()].filter(isRecorded).length;
      const ids = await Array.fromAsync(sent, (minutes) => driver.send(minutes));

      for (const index of order) {
        await driver.score(ids[index]);
        expect(await driver.weekKm()).toBeLessThanOrEqual(recordedKm);
      }
      await backend.finishJobs();

      expect(await driver.weekKm()).toBe(recordedKm);
    });
    await fc.assert(property, { numRuns: 8 });
  });

  test('a recording whose analysis failed leaves the drive to its copy', async () => {
    failAnalyses();
    const [driver, failed] = await aDriverWith(WHOLE);
    backend.setContext({});

    const copy = await driver.record(WHOLE);

    expect(await driver.standing(failed, copy)).toEqual(['duplicate', 'scored']);
  });

  test('a whole recording that failed takes over from a part only once it is scored', async () => {
    const [driver, part] = await aDriverWith(FIRST_HALF);
    failAnalyses();
    const whole = await driver.record(WHOLE);
    expect(await driver.standing(part, whole)).toEqual(['scored', 'failed']);
    backend.setContext({});

    await driver.phone.post(`/trips/${whole}/retry`);
    await backend.finishJobs();

    expect(await driver.standing(part, whole)).toEqual(['duplicate', 'scored']);
  });

  test('a phone whose clock is 40 seconds fast still makes a copy', async () => {
    const [driver] = await aDriverWith(WHOLE);
    const fast = aSteadyDrive({ startAt: NOON - 20 * SECOND_MS });

    const copy = await driver.record([1, 12.5], fast);

    expect(await driver.standing(copy)).toEqual(['duplicate']);
  });

  test('a trip with the times and distance of another, but elsewhere, counts', async () => {
    const [driver] = await aDriverWith(WHOLE);

    await driver.record(WHOLE, ELSEWHERE);

    expect(await driver.weekKm()).toBe(24);
  });

  test('a duplicate whose original the first release erased counts once it is scored again', async () => {
    const [driver, original, copy] = await aDriverWith(WHOLE, WHOLE);
    await db.deleteFrom('trips').where('id', '=', original).execute();

    await driver.score(copy);

    expect(await driver.standing(copy)).toEqual(['scored']);
  });

  test('two drivers in convoy each keep their trip', async () => {
    await aDriverWith(WHOLE);

    const [follower] = await aDriverWith(WHOLE);

    expect(await follower.weekKm()).toBe(12);
  });
});

describe('choosing the recording that counts', () => {
  test('sets the other aside, even a longer one, and a rescore keeps it so', async () => {
    const [driver, first, second] = await aDriverWith(WHOLE, [2, 12]);

    await driver.undo(second);
    await driver.score(second);
    await driver.score(first);

    expect(await driver.standing(first, second)).toEqual(['duplicate', 'scored']);
  });

  test('can be taken back', async () => {
    const [driver, first, second] = await aDriverWith(WHOLE, WHOLE);
    await driver.undo(second);

    await driver.undo(first);

    expect(await driver.standing(first, second)).toEqual(['scored', 'duplicate']);
  });

  test('one part brings in the other', async () => {
    const [driver, whole, ...halves] = await aDriverWith(WHOLE, FIRST_HALF, SECOND_HALF);

    await driver.undo(halves[0]);

    expect(await driver.standing(whole, ...halves)).toEqual(['duplicate', 'scored', 'scored']);
  });

  test('a lone part loses none of the drive', async () => {
    const [driver, , part] = await aDriverWith(WHOLE, [4, 7]);

    await driver.undo(part);

    expect(await driver.weekKm()).toBe(12);
  });

  test('a part sets aside a whole that has no samples left to cut', async () => {
    const [driver, whole, part] = await aDriverWith(WHOLE, FIRST_HALF);
    await driver.dropChunks();

    await driver.undo(part);

    expect(await driver.standing(whole, part)).toEqual(['duplicate', 'scored']);
  });
});

describe('a mark', () => {
  test('applies to every copy and part', async () => {
    const [driver, ...ids] = await aDriverWith(WHOLE, WHOLE, FIRST_HALF);

    await driver.mark(ids[1]);

    expect(await driver.standing(...ids)).toEqual(['passenger', 'passenger', 'passenger']);
    expect(await driver.weekKm()).toBe(0);
  });

  test('applies to a slightly longer copy that arrives later', async () => {
    const [driver, first] = await aDriverWith([2, 12]);
    await driver.mark(first);

    const late = await driver.record(WHOLE);

    expect(await driver.read(late)).toMatchObject({ excludedReason: 'passenger', isCopy: true });
  });

  test('is undone from any copy', async () => {
    const [driver, first, second] = await aDriverWith(WHOLE, WHOLE);
    await driver.mark(first);

    await driver.undo(second);

    expect(await driver.standing(first, second)).toEqual(['duplicate', 'scored']);
  });

  test('on a short part takes only that stretch from the whole', async () => {
    const [driver, , part] = await aDriverWith(WHOLE, [0, 3]);

    await driver.mark(part);

    expect(await driver.weekKm()).toBe(9);
  });

  test('that is undone after the samples have gone loses nothing', async () => {
    const [driver, , late] = await aDriverWith([0, 8], [4, 12]);
    await driver.dropChunks();
    await driver.mark(late);

    await driver.undo(late);

    expect(await driver.weekKm()).toBe(12);
  });
});
