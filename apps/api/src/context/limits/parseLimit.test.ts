import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLimit } from './parseLimit.ts';

const TWO_WAY = { isSignedInMph: false, mayBeDual: false };

test.each([
  ['50', 50],
  ['50 km/h', 50],
  ['30 mph', 48.28],
  ['30mph', 48.28],
  ['walk', 15],
  ['DE:urban', 50],
  ['de:rural', 100],
  ['GB:nsl_single', 96.56],
  ['UK:nsl_dual', 112.65],
  ['BE-VLG:rural', 70],
  ['CA-QC:rural', 90],
  ['US-CA:urban', 40.23],
  ['MX:rural', 110],
  ['JE:rural', 64.37],
  ['DE:zone30', 30],
  ['DE:zone:20', 20],
  ['FR:30', 30],
  ['50;70', 70],
  ['120|100|80', 120],
])('%s is %d km/h', (value, kmh) => {
  expect(parseLimit(value, TWO_WAY)).toBeCloseTo(kmh, 1);
});

test.each(['none', 'DE:motorway'])('%s is no limit', (value) => {
  expect(parseLimit(value, TWO_WAY)).toBe(Infinity);
});

test.each(['signals', '', '5', '-30', '500', '10 knots', 'AU:urban', '50;signals', 'constructor'])(
  '"%s" is unknown',
  (value) => {
    expect(parseLimit(value, TWO_WAY)).toBeNull();
  },
);

test("a state with no default does not take its country's", () => {
  expect(parseLimit('US-NV:rural', TWO_WAY)).toBeNull();
});

test.each(['20', 'GB:zone20'])('where signs are in mph, %s is in mph', (value) => {
  expect(parseLimit(value, { ...TWO_WAY, isSignedInMph: true })).toBeCloseTo(32.19, 1);
});

test('a stated unit holds where signs are in mph', () => {
  expect(parseLimit('20 km/h', { ...TWO_WAY, isSignedInMph: true })).toBe(20);
});

test.each(['DE:rural', 'GB:nsl_single'])(
  '%s is not trusted on what may be a dual carriageway',
  (value) => {
    expect(parseLimit(value, { ...TWO_WAY, mayBeDual: true })).toBeNull();
  },
);

test('any text gives a limit that a sign could show, or unknown', async () => {
  const part = fc.oneof(fc.string(), fc.nat(999), fc.constantFrom(' mph', ';', 'DE:', 'zone', '.'));
  await fc.assert(
    fc.property(fc.array(part, { maxLength: 4 }), (parts) => {
      expect(parseLimit(parts.join(''), TWO_WAY)).toSatisfy(
        (kmh) => kmh === null || (kmh >= 10 && kmh <= 200),
      );
    }),
  );
});
