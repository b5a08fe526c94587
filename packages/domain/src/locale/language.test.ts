import { expect, test } from 'vitest';
import { languageOf, preferredLocale, writingLocale } from './language.ts';

test.each([
  ['fr', 'fr'],
  ['fr-CA', 'fr'],
  ['en-FR', 'en'],
  ['de-DE', 'en'],
  ['frr-DE', 'en'],
])('a phone set to %s is spoken to in %s', (locale, language) => {
  expect(languageOf(locale)).toBe(language);
});

test.each([
  ['fr-CA', 'fr-CA'],
  ['en-US', 'en-US'],
  ['de-DE', 'en-GB'],
  ['ar-EG', 'en-GB'],
])('a phone set to %s has its dates and numbers written as in %s', (locale, written) => {
  expect(writingLocale(locale)).toBe(written);
});

test.each([
  [['en-GB', 'fr-FR'], 'en-GB'],
  [['de-CH', 'fr-CH', 'en-GB'], 'fr-CH'],
  [['de-DE', 'en-US', 'fr-FR'], 'de-DE'],
  [['de-DE'], 'de-DE'],
])('of the locales %j, the app goes by %s', (locales, preferred) => {
  expect(preferredLocale(locales)).toBe(preferred);
});
