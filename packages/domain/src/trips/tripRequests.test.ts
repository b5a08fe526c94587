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
