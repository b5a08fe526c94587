import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkColumn, decodeColumn, encodeColumn } from './column.ts';

test('small differences take one character each', () => {
  expect(encodeColumn([0, 1, 0, 15, -1])).toBe('?A@]^');
});

test('a larger number is written lowest digit first', () => {
  expect(encodeColumn([16])).toBe('_@');
});

test('integers far beyond 32 bits come back as they went in', async () => {
  const integers = fc.array(fc.integer({ min: -1e15, max: 1e15 }));

  await fc.assert(
    fc.property(integers, (values) => {
      expect(decodeColumn(checkColumn(encodeColumn(values)))).toEqual(values);
    }),
  );
});

test.each([
  ['a character that is no digit', '?1?'],
  ['a letter beyond ASCII', '?é?'],
  ['a number that is cut short', '?_'],
  ['a number longer than any integer', `${'~'.repeat(11)}@`],
  ['infinity', encodeColumn([Infinity])],
  ['NaN', encodeColumn([NaN])],
])('text with %s is not a column', (_name, text) => {
  expect(checkColumn(text)).toBeNull();
});

test('whatever passes the check decodes to integers', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^[?-~]*[?-^]$/), (text) => {
      const column = checkColumn(text);
      fc.pre(column !== null);

      expect(decodeColumn(column).every(Number.isInteger)).toBe(true);
    }),
  );
});
