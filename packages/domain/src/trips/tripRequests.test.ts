import { expect, test } from 'vitest';
import { tripEndSchema } from './tripRequests.ts';

const sixHours = {
  chunkCount: 72,
  startAt: '2027-01-05T06:00:00Z',
  endAt: '2027-01-05T12:00:00Z',
  timeZone: 'Europe/London',
  distanceKm: 480,
  vehicleId: null,
  deviceModel: 'Pixel 9',
  deviceOs: 'Android 16',
};

test('a trip may last six hours', () => {
  expect(tripEndSchema.parse(sixHours)).toEqual(sixHours);
});

test.each([
  ['endAt', '2027-01-05T12:00:01Z'],
  ['endAt', sixHours.startAt],
  ['timeZone', 'Mars/Olympus'],
  ['chunkCount', 0],
])('an end whose %s is %s is refused', (field, value) => {
  const { error } = tripEndSchema.safeParse({ ...sixHours, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});

const minutes = (from, to) => ({
  startAt: Date.parse(sixHours.startAt) + from * 60_000,
  endAt: Date.parse(sixHours.startAt) + to * 60_000,
});
const oneKm = { from: { lat: 52, lon: 0 }, to: { lat: 52.009, lon: 0 } };

test.each([
  ['a stop before the trip', [minutes(-1, 5)], []],
  ['a stop after the trip', [minutes(355, 361)], []],
  ['a stop that ends before it starts', [minutes(9, 5)], []],
  ['a leg during a stop', [minutes(5, 9)], [{ ...minutes(8, 10), ...oneKm }]],
  ['a leg of over six minutes', [], [{ ...minutes(0, 7), ...oneKm }]],
  ['a leg at 120 km/h', [], [{ ...minutes(0, 0.5), ...oneKm }]],
])('an end with %s is refused', (_name, stops, estimatedLegs) => {
  const { error } = tripEndSchema.safeParse({ ...sixHours, unmeasured: { stops, estimatedLegs } });

  expect(error.issues[0].path[0]).toBe('unmeasured');
});
