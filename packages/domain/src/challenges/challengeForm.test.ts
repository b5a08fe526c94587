import { expect, test } from 'vitest';
import { challengeDateProblems } from './challengeForm.ts';

const TODAY = '2027-01-01';
const RUNNING = { status: 'active', startDate: '2026-12-01' };

test.each([
  ['starting today', TODAY, '2027-01-02', []],
  ['starting yesterday', '2026-12-31', '2027-01-02', ['start_in_past']],
  ['ending on its first day', TODAY, TODAY, ['end_not_after_start']],
  ['ending before it starts', '2027-01-05', '2027-01-02', ['end_not_after_start']],
  ['of 90 days, both ends counted', TODAY, '2027-03-31', []],
  ['of 91 days', TODAY, '2027-04-01', ['too_many_days']],
])('a challenge %s (%s to %s) has the problems %j', (_name, startDate, endDate, codes) => {
  expect(challengeDateProblems({ startDate, endDate }, TODAY).map(({ code }) => code)).toEqual(
    codes,
  );
});

test('a running challenge may keep a start that has passed', () => {
  expect(challengeDateProblems({ ...RUNNING, endDate: '2027-01-02' }, TODAY, RUNNING)).toEqual([]);
});

test('a running challenge may not end in the past', () => {
  expect(challengeDateProblems({ ...RUNNING, endDate: '2026-12-31' }, TODAY, RUNNING)).toEqual([
    { field: 'endDate', code: 'end_in_past' },
  ]);
});
