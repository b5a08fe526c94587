import { groupByDay } from './groupByDay';

const aTrip = (id, startAt, timeZone = 'Europe/London') => ({ id, startAt, timeZone });
const outline = (trips) => groupByDay(trips).map((item) => item.date ?? item.trip.id);

test('each day’s trips follow one heading', () => {
  const trips = [
    aTrip('c', '2027-01-06T08:00:00Z'),
    aTrip('b', '2027-01-05T17:00:00Z'),
    aTrip('a', '2027-01-05T08:00:00Z'),
  ];

  expect(outline(trips)).toEqual(['2027-01-06', 'c', '2027-01-05', 'b', 'a']);
});

test('a trip belongs to the day of its own time zone', () => {
  expect(outline([aTrip('a', '2027-01-05T23:30:00Z', 'Europe/Paris')])).toEqual([
    '2027-01-06',
    'a',
  ]);
});
