import { expect, test } from 'vitest';
import { languageOf } from './language.ts';

test.each([
  ['fr', 'fr'],
  ['fr-CA', 'fr'],
  ['en-FR', 'en'],
  ['de-DE', 'en'],
  ['frr-DE', 'en'],
])('a phone set to %s is spoken to in %s', (locale, language) => {
  expect(languageOf(locale)).toBe(language);
});
