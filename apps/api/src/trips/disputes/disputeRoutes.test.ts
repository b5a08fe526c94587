import { randomUUID } from 'node:crypto';
import { MOST_LISTED_EVENTS } from '@fleet/analysis';
import { expect, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { anEvent } from '../../../test/factories.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

async function disputeFirstOf(user, events, fields = {}) {
  const trip = await backend.addScoredTrip(user, { events });
  const body = { eventId: events[0].id, reason: 'avoided_hazard', ...fields };
  return backend.as(user).post(`/trips/${trip.id}/disputes`, body);
}

const storedDispute = ({ id }) =>
  backend.db.selectFrom('disputes').selectAll().where('id', '=', id).executeTakeFirst();

test('a manager is given the driver’s name, the reason and the event, and nothing else', async () => {
  const { dispute, trip } = await aDisputedDrive(backend);

  const { type, at, speedKmh, intensity, durationSec, peakG, limitKmh, trace } = trip.events[0];
  expect(dispute).toEqual({
    id: expect.any(String),
    createdAt: expect.any(String),
    driverName: 'Sam',
    reason: 'avoided_hazard',
    event: { type, at, speedKmh, intensity, durationSec, peakG, limitKmh, trace },
  });
});

test('a colleague’s overview holds no dispute', async () => {
  const { driver } = await aDisputedDrive(backend);
  const colleague = await backend.addDriver({ companyId: driver.companyId });

  expect((await backend.as(colleague).read('/me/overview')).disputes).toEqual([]);
});

test('the manager of another company is not given the dispute', async () => {
  await aDisputedDrive(backend);

  expect(await backend.as(await backend.addManager()).read('/disputes')).toEqual([]);
});

test('an event counts while its dispute waits', async () => {
  const { trip, readTrip } = await aDisputedDrive(backend);

  expect(await readTrip()).toMatchObject({
    safetyScore: 0,
    events: [{ cost: trip.events[0].cost, dispute: { status: 'waiting' } }],
  });
});

test('a dispute sent twice is one dispute', async () => {
  const { send, readWaiting } = await aDisputedDrive(backend);

  expect((await send()).status).toBe(200);
  expect(await readWaiting()).toHaveLength(1);
});

test('a declined dispute cannot be opened again', async () => {
  const { decide, send, readWaiting } = await aDisputedDrive(backend);
  await decide('declined');

  expect((await send()).body.events).toMatchObject([{ dispute: { status: 'declined' } }]);
  expect(await readWaiting()).toEqual([]);
});

test('a reason must fit the type of event', async () => {
  const reply = await disputeFirstOf(await backend.addDriver(), [anEvent()], {
    reason: 'wrong_limit',
  });

  expect(reply.body).toEqual({
    code: 'invalid_request',
    message: 'reason must be one of avoided_hazard, did_not_happen',
  });
});

test('an event that the trip does not have is not found', async () => {
  const reply = await disputeFirstOf(await backend.addDriver(), [anEvent()], {
    eventId: randomUUID(),
  });

  expect(reply.status).toBe(404);
});

test('a trip that lists only some of its events takes no dispute', async () => {
  const events = Array.from({ length: MOST_LISTED_EVENTS }, () => anEvent());

  expect((await disputeFirstOf(await backend.addDriver(), events)).status).toBe(409);
});

test('accepting rescores a trip whose chunks are gone', async () => {
  const { driver, decide, readTrip } = await aDisputedDrive(backend);
  await backend.db.deleteFrom('tripChunks').where('userId', '=', driver.id).execute();

  await decide('accepted');

  expect(await readTrip()).toMatchObject({
    safetyScore: 10,
    details: { subScores: { harsh_brake: 10, speeding: null }, weightedEventsPer100Km: 0 },
    events: [{ cost: 0, dispute: { status: 'accepted' } }],
  });
});

test('accepting rewrites an unread tip that blamed the event', async () => {
  const { driver, decide } = await aDisputedDrive(backend);
  for (let count = 0; count < 4; count++) await backend.addScoredTrip(driver);
  const readTips = () => backend.as(driver).read('/coaching/tips');
  expect(await readTips()).toMatchObject([{ focus: 'braking' }]);

  await decide('accepted');

  expect(await readTips()).toMatchObject([{ focus: null }]);
});

test('the manager who decided first is recorded', async () => {
  const { manager, dispute, decide } = await aDisputedDrive(backend);
  await decide('accepted');

  await decide('accepted', await backend.addManager({ companyId: manager.companyId }));

  expect(await storedDispute(dispute)).toMatchObject({ decidedBy: manager.id });
});

test('a decision outlives the data of its manager', async () => {
  const { manager, dispute, decide } = await aDisputedDrive(backend);
  await decide('accepted');

  await backend.as(manager).post('/me/deletion');

  expect(await storedDispute(dispute)).toMatchObject({ status: 'accepted', decidedBy: null });
});

test('a decision can be repeated', async () => {
  const { decide } = await aDisputedDrive(backend);
  await decide('accepted');

  expect((await decide('accepted')).status).toBe(200);
});

test('of two opposite decisions at once, one stands and the other is refused', async () => {
  const { manager, decide, readTrip } = await aDisputedDrive(backend);
  const second = await backend.addManager({ companyId: manager.companyId });

  const replies = await Promise.all([decide('accepted'), decide('declined', second)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await readTrip()).safetyScore).toBe(replies[0].status === 200 ? 10 : 0);
});

test('a driver who becomes a manager cannot decide their own dispute', async () => {
  const { driver, decide } = await aDisputedDrive(backend);
  await backend.db
    .updateTable('users')
    .set('role', 'manager')
    .where('id', '=', driver.id)
    .execute();

  expect((await decide('accepted', driver)).body).toEqual({
    code: 'forbidden',
    message: 'Someone else must decide your own dispute',
  });
});

test('deleting the trip removes its dispute', async () => {
  const { driver, trip, readWaiting } = await aDisputedDrive(backend);

  await backend.as(driver).delete(`/trips/${trip.id}`);

  expect(await readWaiting()).toEqual([]);
});

test('the dispute of a driver who has deleted their data is not found', async () => {
  const { driver, decide } = await aDisputedDrive(backend);

  await backend.as(driver).post('/me/deletion');

  expect((await decide('accepted')).body.code).toBe('not_found');
});
