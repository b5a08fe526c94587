import * as fc from 'fast-check';
import '../../../../../tools/seedPropertyTests';
import { formatScore } from '../../strings/formatScore';
import { scoreBand } from './scoreBand';

test.each([
  [7.95, 'good'],
  [7.94, 'fair'],
  [5, 'fair'],
  [4.9, 'poor'],
  [null, 'neutral'],
])('%s is %s', (score, band) => {
  expect(scoreBand(score)).toBe(band);
});

test('a score has the band of the figure that is shown for it', async () => {
  const scores = fc.nat(1000).map((hundredths) => hundredths / 100);
  await fc.assert(
    fc.property(scores, (score) => {
      expect(scoreBand(score)).toBe(scoreBand(Number(formatScore(score, 'en'))));
    }),
  );
});
