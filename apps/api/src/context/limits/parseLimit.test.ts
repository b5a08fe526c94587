import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLimit } from './parseLimit.ts';

const IN_KMH = { isSignedInMph: false, implicitKmh: () => null };

test.each([
  ['50', 50],
  ['50 km/h', 50],
  ['30 mph', 48.28],
  ['30mph', 48.28],
  ['walk', 15],
  ['DE:zone30', 30],
  ['DE:zone:20', 20],
  ['FR:30', 30],
  ['50;70', 70],
  ['120|100|80', 120],
])('%s is %d km/h', (value, kmh) => {
  expect(parseLimit(value, IN_KMH)).toBeCloseTo(kmh, 1);
});

test('none is no limit', () => {
  expect(parseLimit('none', IN_KMH)).toBe(Infinity);
});

test.each(['signals', '', '5', '-30', '500', '10 knots', '50;signals', 'constructor'])(
  '"%s" is unknown',
  (value) => {
    expect(parseLimit(value, IN_KMH)).toBeNull();
  },
);

test.each(['20', 'GB:zone20'])('where signs are in mph, %s is in mph', (value) => {
  expect(parseLimit(value, { ...IN_KMH, isSignedInMph: true })).toBeCloseTo(32.19, 1);
});

test('a stated unit holds where signs are in mph', () => {
  expect(parseLimit('20 km/h', { ...IN_KMH, isSignedInMph: true })).toBe(20);
});

test('any text gives a limit that a sign could show, or unknown', async () => {
  const part = fc.oneof(fc.string(), fc.nat(999), fc.constantFrom(' mph', ';', 'DE:', 'zone', '.'));
  await fc.assert(
    fc.property(fc.array(part, { maxLength: 4 }), (parts) => {
      expect(parseLimit(parts.join(''), IN_KMH)).toSatisfy(
        (kmh) => kmh === null || (kmh >= 10 && kmh <= 200),
      );
    }),
  );
});
