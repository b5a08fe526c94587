import { expect, test } from 'vitest';
import { lineOfText } from './lineOfText.ts';

const label = lineOfText({ min: 1, max: 10 });

test('text in any script is kept, without the spaces around it', () => {
  expect(label.parse('  Żuk 货车 🚚 ')).toBe('Żuk 货车 🚚');
});

test.each([
  ['   ', 'too_short'],
  ['\u200B\u2060', 'too_short'],
  ['\u3164 \u2800\uFE0F', 'too_short'],
  ['eleven long', 'too_long'],
  ['two\nlines', 'not_printable'],
  ['nul\0', 'not_printable'],
  ['half\ud83d', 'not_printable'],
])('%j is refused as %s', (text, message) => {
  expect(label.safeParse(text).error.issues).toMatchObject([{ message }]);
});
