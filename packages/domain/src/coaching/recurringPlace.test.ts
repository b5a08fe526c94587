import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from '../track/position.ts';
import { recurringPlace } from './recurringPlace.ts';

const at = (tripId, eastM) => ({ tripId, lat: 0, lon: eastM / METRES_PER_DEGREE });

test('three trips with an event at one junction make a place', () => {
  const junction = [at('a', 0), at('b', 60), at('c', 120)];

  expect(recurringPlace([at('a', 900), ...junction])).toEqual(junction);
});

test('many events of two trips make none', () => {
  expect(recurringPlace([at('a', 0), at('a', 5), at('a', 10), at('b', 0)])).toEqual([]);
});

test('of two places, the one on more trips is chosen', () => {
  const [onThree, onFour] = [
    [...'abc'].map((id) => at(id, 0)),
    [...'abcd'].map((id) => at(id, 900)),
  ];

  expect(recurringPlace([...onThree, ...onFour])).toEqual(onFour);
});
