import { emptySamples } from '@fleet/domain';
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

  expect(trimChunks(chunks, { startAt: 15, endAt: 30 })).toEqual([
    chunkWithFixes(15),
    chunkWithFixes(20),
  ]);
});

test('a screen unlocked in a dropped chunk is still unlocked when the trip begins', () => {
  const unlocked = { t: 0, unlocked: true, inCall: false, audioRoute: 'unknown' };
  const chunks = [{ ...chunkWithFixes(0), screen: [unlocked] }, chunkWithFixes(15)];

  expect(trimChunks(chunks, { startAt: 15, endAt: 30 })).toEqual([
    { ...chunkWithFixes(15), screen: [{ ...unlocked, t: 15 }] },
  ]);
});
