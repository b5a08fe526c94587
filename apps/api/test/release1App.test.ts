import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import replySchemas from '../../../fixtures/release-1/app/replySchemas.json' with { type: 'json' };
import { toUpload } from '../dev/uploadDrive.ts';
import { aDisputedDrive } from './disputedDrive.ts';
import { SHORT_DRIVE } from './drives.ts';
import { aChallengeForm, anEvent, aVehicleForm } from './factories.ts';
import { addHelpRequest } from './helpRequests.ts';
import { aReportedFleet } from './reportedFleet.ts';
import { useTestBackend } from './useTestBackend.ts';
import { aWonChallenge } from './wonChallenge.ts';

const schemas = z.fromJSONSchema(replySchemas).shape;
const backend = await useTestBackend();

/** Calls as the first release's app does: with no version, and failing at a reply that it cannot read. */
function firstAppOf(user) {
  return async (route, schemaName, request?) => {
    const { status, body } = await backend.as(user).call(...route.split(' '), request);
    expect(status, `${route}: ${body.message}`).toBeLessThan(300);
    expect(schemas[schemaName].safeParse(body).error, route).toBeUndefined();
    return body;
  };
}

test('it pulls an account that uses what it lacks, without a challenge of a newer metric', async () => {
  const { manager, winner } = await aWonChallenge(backend, await backend.addManager());
  const newerPhone = backend.as(winner);
  const smooth = await backend.addChallenge(manager, { metric: 'smooth' });
  await newerPhone.put(`/challenges/${smooth.id}/entry`);
  const shift = { startMinute: 480, endMinute: 1020 };
  const byDay = [{ day: 2, startMinute: 1320, endMinute: 360 }];
  await newerPhone.patch('/me', { workingHours: { days: [1, 2], ...shift, byDay } });
  for (let count = 0; count < 5; count++)
    await backend.addScoredTrip(winner, { events: [anEvent()], purpose: 'business' });
  await addHelpRequest(backend.db, winner, '2027-01-04');
  await backend.finishJobs();
  const call = firstAppOf(winner);

  await firstAppOf(manager)('GET /me/overview', 'overviewReply');
  await call('GET /trips', 'tripPage');
  const { tips, challenges } = await call('GET /me/overview?locale=fr&region=FR', 'overviewReply');
  await call(`PUT /coaching/tips/${tips[0].id}/read`, 'coachingTip');

  expect(challenges).toMatchObject([{ metric: 'safety' }]);
});

test('it sends, edits and deletes a trip', async () => {
  const driver = await backend.addDriver();
  const { id: vehicleId } = await backend.addVehicle(driver);
  const { chunks, end } = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());
  const trip = `/trips/${randomUUID()}`;
  const call = firstAppOf(driver);

  for (const [seq, chunk] of chunks.entries())
    await call(`POST ${trip}/chunks?seq=${seq}`, 'chunkReceipt', chunk);
  await call(`POST ${trip}/end`, 'tripStatusReply', end);
  await call(`GET ${trip}`, 'trip');
  await backend.finishJobs();
  await call(`POST ${trip}/retry`, 'trip');
  await call(`PUT ${trip}/exclusion`, 'trip', { reason: 'passenger' });
  await call(`DELETE ${trip}/exclusion`, 'trip');
  await call(`PUT ${trip}/vehicle`, 'trip', { vehicleId });
  await call(`DELETE ${trip}`, 'deletedReply');
});

test('it sends and decides a dispute', async () => {
  const { manager, driver, trip, dispute } = await aDisputedDrive(backend);
  const request = { eventId: trip.events[0].id, reason: 'avoided_hazard' };
  const call = firstAppOf(manager);

  await firstAppOf(driver)(`POST /trips/${trip.id}/disputes`, 'trip', request);
  await call('GET /me/overview', 'overviewReply');
  await call(`PUT /disputes/${dispute.id}/decision`, 'decisionReply', { decision: 'accepted' });
});

test('it runs a challenge', async () => {
  const call = firstAppOf(await backend.addManager());
  const form = aChallengeForm('2027-01-06');
  const { id } = await call('POST /challenges', 'challenge', { id: randomUUID(), ...form });

  await call(`PUT /challenges/${id}`, 'challenge', { ...form, title: 'Renamed' });
  await call(`PUT /challenges/${id}/entry`, 'challenge');
  await call(`GET /challenges/${id}/leaderboard`, 'leaderboard');
  await call(`DELETE /challenges/${id}/entry`, 'challenge');
  await call(`POST /challenges/${id}/end`, 'challenge');
});

test('it reads the figures of a fleet with teams', async () => {
  const { manager } = await aReportedFleet(backend);

  const { eventTypes } = await firstAppOf(manager)('GET /fleet/averages', 'fleetAverages');

  expect(eventTypes).not.toEqual([]);
});

test('it changes, exports and erases an account', async () => {
  const call = firstAppOf(await backend.addDriver());
  const vehicle = `/vehicles/${randomUUID()}`;

  await call('PATCH /me', 'profile', { alias: 'Fox' });
  await call('PUT /me/recording-health', 'recordingHealth', { isHealthy: true });
  await call(`PUT ${vehicle}`, 'vehicle', aVehicleForm());
  await call(`PUT ${vehicle}/default`, 'vehicle');
  await call(`DELETE ${vehicle}`, 'deletedReply');
  await call('GET /me/export', 'exportPage');
  await call('POST /me/deletion', 'deletionReply');
});
