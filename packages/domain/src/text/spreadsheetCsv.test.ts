import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { spreadsheetCsv } from './spreadsheetCsv.ts';

function written(text, locale = 'en-GB') {
  const delimiter = locale === 'fr-FR' ? ';' : ',';
  return Papa.parse(spreadsheetCsv([[text, 'next']], locale), { delimiter }).data[0][0];
}

test('the file begins with the mark that tells Excel it is UTF-8', () => {
  expect(spreadsheetCsv([['Date', null]], 'en-GB')).toBe('\ufeff"Date",""');
});

test('a locale with a decimal comma gets semicolons between its columns', () => {
  const row = [{ dateOrTime: '2027-01-31' }, { number: -1234.5, decimals: 2 }];

  expect(spreadsheetCsv([row], 'fr-FR')).toBe('\ufeff"2027-01-31";"-1234,50"');
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', ' =A1', '\t=A1'])(
  'the formula “%s” is marked as text',
  (text) => {
    expect(written(text)).toBe(`'${text}`);
  },
);

test.each([
  ...['007', '12E3', '1.50', '(12)', '123456789012', 'True'],
  ...['12-03', '9:5', '1 PM', 'MAR 24', '1 DEC', 'March 2024'],
])('“%s”, which a spreadsheet would change, is marked as text', (text) => {
  expect(written(text)).toBe(`'${text}`);
});

test.each([
  ...['208', '3008', 'E', 'e-208', '500e', 'E 220', 'May', 'Mars 3', 'Marco 2'],
  ...['EE-123-EE', '12-EE-34', 'AB12 CDE', '1234 BCD', 'AB-123-CD'],
])('“%s” is left as it is', (text) => {
  expect(written(text)).toBe(text);
});

test("a month's name in the spreadsheet's own language makes a date too", () => {
  expect(written('Mars 3', 'fr-FR')).toBe("'Mars 3");
});

test('any text stays whole in its own cell, and never begins a formula', async () => {
  const texts = fc.string({ unit: fc.constantFrom(...'=+-@",;\n aé1') });

  await fc.assert(
    fc.property(texts, (text) => {
      expect([text, `'${text}`]).toContain(written(text));
      expect(written(text)).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});
