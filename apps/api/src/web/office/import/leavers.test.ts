import { addDays } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readStaffFile } from '../../../../test/staffFiles.ts';
import { readDays } from './dates.ts';

/** For each cell: "left", "here", or why its line is left out. */
function verdicts(heading, ...cells) {
  const lines = cells.map((cell, n) => `${n}@acme.example;${cell}`);
  const rows = readStaffFile([`Email;${heading}`, ...lines].join('\n'));
  return rows.map(({ left, problem }) => problem ?? (left ? 'left' : 'here'));
}

test.each(['Terminated', 'LEAVER', 'Not active', 'Ex-employee', 'Démissionnaire', 'T'])(
  'someone with the status “%s” has left',
  (status) => expect(verdicts('Status', status)).toEqual(['left']),
);

test.each([
  'Active',
  'On leave',
  'Inactive (maternity)',
  'Temps partiel',
  'En préavis',
  'Suspended',
  '',
])('someone with the status “%s” is still here', (status) =>
  expect(verdicts('Status', status)).toEqual(['here']),
);

test.each([
  '2027-01-06',
  '20260331',
  '31.3.26',
  'March 31st, 2026',
  '31MAR2026',
  '46112',
  '3/31/2026 12:00 AM',
  '01/02/2026',
])('someone with the leaving date %s has left', (date) =>
  expect(verdicts('Leaving date', date)).toEqual(['left']),
);

test.each(['2027-01-07', '03/04/2027', '31/12/9999', '0000-00-00', '01/01/1900', '-', 'NULL'])(
  'someone with the leaving date %s is still here',
  (date) => expect(verdicts('Leaving date', date)).toEqual(['here']),
);

test.each([
  ['04/01/2027', 'may be past or to come'],
  ['31/02/2026', 'is not a date'],
  ['soon', 'is not a date'],
])('the leaving date %s is not guessed at', (date, cause) => {
  expect(verdicts('Leaving date', date)).toEqual([expect.stringContaining(cause)]);
});

test.each([
  ['31/03/2026', 'left'],
  ['03/31/2026', 'here'],
])('%s settles how the other dates of its column are read', (other, verdict) => {
  expect(verdicts('Leaving date', '04/01/2027', other)).toEqual([verdict, 'left']);
});

test.each([
  ['Lifecycle stage', 'Terminated', 'left'],
  ['Fuel card', 'Inactive', 'here'],
])('under the unknown heading “%s”, “%s” counts as %s', (heading, status, verdict) => {
  expect(verdicts(heading, 'Active', status)).toEqual(['here', verdict]);
});

test('under “Active”, a database’s “t” is true, and not “terminated”', () => {
  expect(verdicts('is_active', 't', 'f')).toEqual(['here', 'left']);
});

test.each([
  ['01-Mar-98', 'left'],
  ['01-Feb-27', 'here'],
])('someone who left last November, with the start date %s, counts as %s', (start, verdict) => {
  expect(verdicts('Start date;Leaving date', `${start};30-Nov-26`)).toEqual([verdict]);
});

test.each([
  ['Lifecycle stage', 'Active', 'Terminated'],
  ['Contract end date;Leaving date', '31/12/2030;', '31/12/2030;30/11/2026'],
])('under “%s”, a leaver is found at the end of a long file', (heading, others, leaver) => {
  expect(verdicts(heading, ...Array(1000).fill(others), leaver).at(-1)).toBe('left');
});

test('any day is among the readings of each way to write it', async () => {
  const day = fc.nat(20_000).map((days) => addDays('2000-01-01', days));
  const locale = fc.constantFrom('en-GB', 'en-US', 'fr-FR', 'fr-CA', 'de-DE');
  const style = fc.constantFrom('short', 'medium', 'long', 'full');

  const holds = fc.property(day, locale, style, (date, tag, dateStyle) => {
    const text = new Date(date).toLocaleDateString(tag, { dateStyle, timeZone: 'UTC' });
    expect(readDays(text), text).toContain(date);
  });
  await fc.assert(holds, { numRuns: 500 });
});
