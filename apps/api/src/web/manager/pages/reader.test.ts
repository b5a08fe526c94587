import { expect, test } from 'vitest';
import { readerFor } from './reader.ts';

test.each([
  ['Europe/Paris', 'km'],
  ['Europe/Dublin', 'km'],
  ['UTC', 'km'],
  ['Europe/London', 'miles'],
  ['America/Indiana/Indianapolis', 'miles'],
])('automatic units in %s are %s, whatever the browser says', (timeZone, unit) => {
  expect(readerFor('en-US', 'automatic', timeZone).unit).toBe(unit);
});

test('the units chosen in the app come first', () => {
  expect(readerFor('en-GB', 'km', 'Europe/London').unit).toBe('km');
});

test('a German computer gets English pages and German spreadsheets', () => {
  expect(readerFor('de-DE', 'km', 'Europe/Berlin')).toMatchObject({
    locale: 'en',
    spreadsheetLocale: 'de-DE',
  });
});
