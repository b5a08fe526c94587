import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toldApart } from './toldApart.ts';

test.each([
  [8.44, [9], { value: 8.4, decimals: 1 }],
  [8.44, [8.44], { value: 8.4, decimals: 1 }],
  [8.44, [9, 8.41], { value: 8.44, decimals: 2 }],
  [9.9996, [10], { value: 9.9996, decimals: 4 }],
])('%d beside %j is shown as %j', (value, others, shown) => {
  expect(toldApart(value, others, 1)).toEqual(shown);
});

test('of any two scores, the higher is shown higher', async () => {
  const millionths = fc.integer({ min: 0, max: 9_000_000 });
  const property = fc.property(millionths, fc.integer({ min: 1, max: 99_999 }), (low, gap) => {
    const [behind, ahead] = [low / 1e6, (low + gap) / 1e6];

    expect(toldApart(ahead, [behind], 1).value).toBeGreaterThan(
      toldApart(behind, [ahead], 1).value,
    );
  });
  await fc.assert(property);
});
