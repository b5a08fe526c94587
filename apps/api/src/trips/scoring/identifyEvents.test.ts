import { describe, expect, test } from 'vitest';
import { anEvent } from '../../../test/factories.ts';
import { identifyEvents } from './identifyEvents.ts';

const earlier = anEvent({ id: 'known', at: '2027-01-05T11:05:00.000Z' });

function keepsId(...found) {
  return identifyEvents(found.map(anEvent), [earlier]).map(({ id }) => id === 'known');
}

test('an event found a moment later keeps its id', () => {
  expect(keepsId({ at: '2027-01-05T11:05:00.700Z' })).toEqual([true]);
});

test('an event found two seconds earlier keeps its id', () => {
  expect(keepsId({ at: '2027-01-05T11:04:58.000Z' })).toEqual([true]);
});

test('an event that now begins long before, and runs into the earlier one, keeps its id', () => {
  expect(keepsId({ at: '2027-01-05T11:04:30.000Z', durationSec: 40 })).toEqual([true]);
});

test('an event at another time is a new one', () => {
  expect(keepsId({ at: '2027-01-05T11:05:03.000Z' })).toEqual([false]);
});

test('an event of another type is a new one', () => {
  expect(keepsId({ at: earlier.at, type: 'harsh_turn' })).toEqual([false]);
});

test('two events never share an id', () => {
  expect(keepsId({ at: '2027-01-05T11:04:59.000Z' }, { at: '2027-01-05T11:05:01.000Z' })).toEqual([
    true,
    false,
  ]);
});

describe('when lower limits join an accepted event to one that counts', () => {
  const speeding = (time, durationSec, fields) =>
    anEvent({ type: 'speeding', at: `2027-01-05T${time}.000Z`, durationSec, ...fields });
  const accepted = speeding('11:05:00', 10, { dispute: { status: 'accepted' } });
  const counted = speeding('11:06:00', 60);
  const joined = speeding('11:05:00', 120);

  test('the joined event counts', () => {
    expect(identifyEvents([joined], [accepted, counted])).toMatchObject([{ dispute: null }]);
  });

  test('the acceptance returns once they are apart again', () => {
    expect(identifyEvents([accepted, counted], [joined, accepted])).toMatchObject([
      { dispute: { status: 'accepted' } },
      { dispute: null },
    ]);
  });
});
