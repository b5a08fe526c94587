import { emptySamples, MINUTE_MS } from '@fleet/domain';
import { trimChunks } from './trimChunks';

const fixAt = (t) => ({ t, lat: 52, lon: -1, speedMps: 10, headingDeg: 0, accuracyM: 5 });
const chunkWithFixes = (...times) => ({ ...emptySamples(), gps: times.map(fixAt) });

test('chunks from before and after the trip are dropped', () => {
  const chunks = [
    chunkWithFixes(0),
    chunkWithFixes(10, 15),
    chunkWithFixes(20),
    chunkWithFixes(30),
  ];

  expect(trimChunks(chunks, [{ startAt: 15, endAt: 30 }])).toEqual([chunkWithFixes(15, 20)]);
});

test('what was sensed at the stops of a round is dropped', () => {
  const hops = [
    { startAt: 0, endAt: 10 },
    { startAt: 20, endAt: 30 },
  ];

  expect(trimChunks([chunkWithFixes(5, 15), chunkWithFixes(25)], hops)).toEqual([
    chunkWithFixes(5, 25),
  ]);
});

test('a trip has a chunk for each five minutes, however many recordings it is made of', () => {
  const times = [0, 2, 4, 6].map((minute) => minute * MINUTE_MS);
  const hops = times.map((t) => ({ startAt: t, endAt: t + MINUTE_MS }));

  expect(
    trimChunks(
      times.map((t) => chunkWithFixes(t)),
      hops,
    ),
  ).toHaveLength(2);
});

test('a screen unlocked in a dropped chunk is still unlocked when the trip begins', () => {
  const unlocked = { t: 0, unlocked: true, inCall: false, audioRoute: 'unknown' };
  const chunks = [{ ...chunkWithFixes(0), screen: [unlocked] }, chunkWithFixes(15)];

  expect(trimChunks(chunks, [{ startAt: 15, endAt: 30 }])).toEqual([
    { ...chunkWithFixes(15), screen: [{ ...unlocked, t: 15 }] },
  ]);
});
