import { expect, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const disputesOf = async (user) => (await backend.as(user).read('/me/disputes')).disputes;

test('a driver’s dispute is listed with its event and its outcome', async () => {
  const { driver, trip, decide } = await aDisputedDrive(backend);

  await decide('declined');

  expect(await disputesOf(driver)).toMatchObject([
    {
      id: trip.events[0].id,
      tripId: trip.id,
      type: 'harsh_brake',
      dispute: { status: 'declined' },
    },
  ]);
});

test('a manager’s own list holds none of their drivers’ disputes', async () => {
  const { manager } = await aDisputedDrive(backend);

  expect(await disputesOf(manager)).toEqual([]);
});
