import { isWithin, METRES_PER_DEGREE, MINUTE_MS } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideDrive } from './divideDrive.ts';
import { periodOf } from './waypoints.ts';

const DRIVE_MINUTES = 40;
const MIDDLES_OF_MINUTES = Array.from({ length: DRIVE_MINUTES }, (_, at) => (at + 0.5) * MINUTE_MS);

const DUPLICATE = { kind: 'copy', excludedReason: 'duplicate' };

/** Of a drive due north, at a kilometre a minute. */
function aRecording(from, to, fields = {}) {
  const waypoints = Array.from({ length: to - from + 1 }, (_, index) => ({
    t: (from + index) * MINUTE_MS,
    metres: index * 1000,
    place: { lat: ((from + index) * 1000) / METRES_PER_DEGREE, lon: 0 },
  }));
  return { id: `${from}-${to}`, waypoints, choice: null, choiceRank: 0, canCount: true, ...fields };
}

/** A phone starts and stops at any minute, and cuts the drive into up to three parts. */
const partsOfOnePhone = fc
  .uniqueArray(fc.nat(DRIVE_MINUTES), { minLength: 2, maxLength: 4 })
  .map((cuts) => cuts.sort((first, second) => first - second))
  .map((cuts) => cuts.slice(1).map((to, index) => [cuts[index], to]));

/** The recordings of two or three phones in any order, each with some such fields. */
function anyRecordings(fields = {}) {
  return fc
    .array(partsOfOnePhone, { minLength: 2, maxLength: 3 })
    .map((phones) => phones.flat())
    .chain((parts) => fc.shuffledSubarray(parts, { minLength: parts.length }))
    .chain((parts) =>
      fc.tuple(
        ...parts.map(([from, to], id) =>
          fc.record(fields).map((chosen) => aRecording(from, to, { ...chosen, id })),
        ),
      ),
    );
}

const ANY_CHOICES = {
  choice: fc.constantFrom(null, null, 'driving', 'passenger', 'deleted'),
  choiceRank: fc.nat(9),
};

const recordedAt = (t, recordings) =>
  recordings.filter(({ waypoints }) => isWithin(periodOf(waypoints), t));

/** How many of the recordings count each minute of the drive. */
function timesCounted(recordings) {
  const verdicts = divideDrive(recordings);
  return MIDDLES_OF_MINUTES.map((t) => {
    const counting = recordedAt(t, recordings).filter(({ id, canCount }) => {
      const { kind, excludedReason, leftOut } = verdicts[id];
      const counts = canCount && kind === 'original' && !excludedReason;
      return counts && !leftOut.some((stretch) => isWithin(stretch, t));
    });
    return counting.length;
  });
}

test('each minute that was analysed counts exactly once', async () => {
  const someFailed = { canCount: fc.constantFrom(true, true, false) };
  await fc.assert(
    fc.property(anyRecordings(someFailed), (recordings) => {
      const analysed = recordings.filter(({ canCount }) => canCount);

      expect(timesCounted(recordings)).toEqual(
        MIDDLES_OF_MINUTES.map((t) => Math.min(1, recordedAt(t, analysed).length)),
      );
    }),
  );
});

test('no minute counts twice, whatever the driver chose and whichever samples are gone', async () => {
  const fixedLeftOut = fc.constantFrom(undefined, []);
  await fc.assert(
    fc.property(anyRecordings({ ...ANY_CHOICES, fixedLeftOut }), (recordings) => {
      expect(Math.max(...timesCounted(recordings))).toBeLessThanOrEqual(1);
    }),
  );
});

test.each(['passenger', 'deleted'])(
  'no minute of a %s recording counts in another',
  async (choice) => {
    await fc.assert(
      fc.property(anyRecordings(), ([first, ...others]) => {
        const counts = timesCounted([...others, { ...first, choice }]);

        const counted = MIDDLES_OF_MINUTES.filter((_t, minute) => counts[minute] > 0);
        expect(counted.flatMap((t) => recordedAt(t, [first]))).toEqual([]);
      }),
    );
  },
);

test('a newcomer never has an earlier recording scored again', async () => {
  await fc.assert(
    fc.property(anyRecordings(), (recordings) => {
      const earlier = recordings.slice(0, -1);

      const [before, after] = [divideDrive(earlier), divideDrive(recordings)];

      for (const { id } of earlier) expect(after[id]).toBeOneOf([before[id], DUPLICATE]);
    }),
  );
});

test('a deletion takes a recording with four kilometres more', () => {
  const deleted = aRecording(4, 100, { choice: 'deleted' });

  expect(divideDrive([deleted, aRecording(0, 100)])['0-100'].kind).toBe('deleted');
});

test('a deletion spares a recording with six kilometres more, however long the drive', () => {
  const deleted = aRecording(6, 100, { choice: 'deleted' });

  expect(divideDrive([deleted, aRecording(0, 100)])['0-100']).toMatchObject({
    excludedReason: null,
    leftOut: [{ reason: 'deleted', ...periodOf(deleted.waypoints) }],
  });
});
