import { expect, test } from 'vitest';
import { readerFor } from '../pages/reader.ts';
import { areWeSafer, whatToWorkOn, whereToGain } from './answers.ts';
import { styleFor } from './style.ts';

const style = styleFor(readerFor('en-GB', 'km', 'UTC'));

const rates = (byName) => ({
  rows: Object.entries(byName).map(([name, eventsPer100Hours]) => ({ name, eventsPer100Hours })),
});

function aPeriod({ scores = [7, 7], teams = {}, contexts = {}, events = {} } = {}) {
  return {
    weeks: Array(4),
    safetyScore: scores[0],
    distractionScore: scores[1],
    teams: {
      rows: Object.entries(teams).map(([name, safetyScore]) => ({ id: name, name, safetyScore })),
    },
    contexts: rates(contexts),
    eventTypes: rates(events),
  };
}

const ask = (question, period, before) =>
  question({ period: aPeriod(period), before: aPeriod(before) }, style);

test.each([
  [[7.2, 7], 'Yes'],
  [[7, 7.2], 'Yes'],
  [[8, 6], 'In part'],
  [[6.8, 7], 'No'],
  [[7.1, 6.9], 'Holding steady'],
  [[7.5, null], 'Yes'],
])('scores of %j, after 7.0 for both, give “%s”', (scores, headline) => {
  expect(ask(areWeSafer, { scores }).headline).toBe(headline);
});

test('with no period before it is too early to say', () => {
  expect(ask(areWeSafer, {}, { scores: [null, null] }).headline).toBe('Too early to say');
});

test('teams that are equally far behind are both named', () => {
  const teams = { East: 6, North: 9, South: 6, West: null };

  expect(ask(whereToGain, { teams }).headline).toBe('East and South');
});

test('a gap that rounding could make singles out no team or condition', () => {
  const period = { teams: { North: 7.1, South: 7 }, contexts: { night: 4, day: 3 } };

  expect(ask(whereToGain, period).headline).toBe('Nothing stands out');
});

test('without teams, the worst condition is named', () => {
  expect(ask(whereToGain, { contexts: { rain: 60, day: 40 } })).toMatchObject({
    headline: 'Rain',
    sentences: ['Events are most frequent in the rain, at 60 per 100\u00A0hours.'],
  });
});

test('an event that is rising is named beside the commonest', () => {
  const period = { events: { harsh_brake: 40, speeding: 20 } };
  const before = { events: { harsh_brake: 50, speeding: 10 } };

  expect(ask(whatToWorkOn, period, before).sentences).toContain(
    'Speeding rose most, from 10 to 20.',
  );
});
