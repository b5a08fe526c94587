import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aFleetStory, liveThrough, tripsIn } from '../../../test/fleetStory.ts';
import { singleOut } from '../../../test/singleOut.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

/** The manager gets more than any page shows: every stored sum, and the trips that are in it. */
async function readFigures({ manager, trips }) {
  const closed = backend.db.selectFrom('closedWeeks').selectAll();
  const rows = await closed.where('companyId', '=', manager.companyId).execute();
  return rows.flatMap(({ weekStart, sums }) => {
    const ofWeek = trips.filter(({ row }) => row.weekStart === weekStart);
    return Object.entries(sums).flatMap(([topic, measures]) =>
      Object.entries(measures).map(([measure, [, weight]]) => ({
        topic,
        measure,
        trips: tripsIn(weight, ofWeek),
      })),
    );
  });
}

/** What a manager does not know of a trip, each with the times that it is in each measure. */
function unknownScores({ shown }) {
  const isShown = (score) => shown.has(score);
  if (!shown.has('combined')) {
    return ['safety', 'distraction'].filter((one) => !isShown(one)).map((one) => ({ [one]: 1 }));
  }
  // With the sum of the two known, either gives the other.
  return ['safety', 'distraction'].some(isShown) ? [] : [{ safety: 1, distraction: -1 }];
}

function driversSingledOut(figures, trips, unknownsOf) {
  const unknowns = trips
    .filter(({ isKnown }) => !isKnown)
    .flatMap((trip) => unknownsOf(trip).map((times) => ({ trip, times })));
  const rows = figures.map((figure) =>
    unknowns.map(({ trip, times }) => (figure.trips.includes(trip) && times[figure.measure]) || 0),
  );
  const owners = unknowns.map(({ trip }) => trip.user.displayName);
  return singleOut(rows, owners);
}

test('whatever a manager adds or takes away, five drivers remain, or none', async () => {
  const topicsShown = new Set();
  const leavesNobodyAlone = fc.asyncProperty(aFleetStory, async (story) => {
    const fleet = await liveThrough(backend, story);
    const figures = await readFigures(fleet);
    const ofAllDriving = figures.filter(({ topic }) => topic === 'all');
    const pry = (unknownsOf, from = figures) => driversSingledOut(from, fleet.trips, unknownsOf);
    for (const { topic } of figures) topicsShown.add(topic.replace(/challenge .*/, 'challenge'));

    expect({
      scores: pry(unknownScores),
      smooth: pry(({ shown }) => (shown.has('smooth') ? [] : [{ smooth: 1 }])),
      brakes: pry(() => [{ harsh_brake: 1 }]),
      calls: pry(() => [{ call: 1 }]),
      callers: pry(({ types }) => (types.includes('call') ? [{ call: 1 }] : []), ofAllDriving),
    }).toEqual({ scores: [], smooth: [], brakes: [], calls: [], callers: [] });
  });

  await fc.assert(leavesNobodyAlone, {
    numRuns: 20,
    endOnFailure: true,
  });

  // Hiding every figure would pass too.
  expect([...topicsShown]).toEqual(
    expect.arrayContaining(['all', 'night', 'after braking tip', 'during challenge']),
  );
});

test('that manager finds a driver who is left over from three figures', () => {
  const owners = [...'abcdefghijk'];
  const figureOf = (drivers) => owners.map((owner) => Number(drivers.includes(owner)));

  expect(singleOut(['abcdefghijk', 'abcde', 'ghijk'].map(figureOf), owners)).toEqual(['f']);
});
