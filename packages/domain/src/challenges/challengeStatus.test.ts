import { expect, test } from 'vitest';
import { challengePeriod, challengeStatus, uploadDeadline } from './challengeStatus.ts';

const march = challengePeriod({ startDate: '2027-03-01', endDate: '2027-03-31' }, 'Europe/Paris');
const published = { ...march, state: 'published' };

test('a challenge runs from local midnight to local midnight, across a clock change', () => {
  expect(march).toEqual({
    startsAt: '2027-02-28T23:00:00.000Z',
    endsAt: '2027-03-31T22:00:00.000Z',
  });
});

test.each([
  ['2027-02-28T22:59:59Z', 'upcoming'],
  ['2027-02-28T23:00:00Z', 'active'],
  ['2027-03-31T21:59:59Z', 'active'],
  ['2027-03-31T22:00:00Z', 'finished'],
])('at %s it is %s', (now, status) => {
  expect(challengeStatus(published, new Date(now))).toBe(status);
});

test.each(['draft', 'cancelled'])('the clock does not move a %s challenge', (state) => {
  expect(challengeStatus({ ...march, state }, new Date('2027-03-15'))).toBe(state);
});

test('uploads count until 72 hours after the end', () => {
  expect(uploadDeadline(march)).toEqual(new Date('2027-04-03T22:00:00Z'));
});
