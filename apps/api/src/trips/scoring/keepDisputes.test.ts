import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { changeTrip } from '../changeTrip.ts';
import { queueScoring } from './queueScoring.ts';

const backend = await useTestBackend();

async function rescore({ driver, trip }) {
  await queueScoring(backend.db, { userId: driver.id, tripId: trip.id });
  await backend.finishJobs();
}

function setLimit(kmh) {
  backend.setContext({ speedLimits: async (track) => track.map(() => ({ kmh, source: 'road' })) });
}

function disputedSpeeding() {
  setLimit(50);
  const drive = aDrive().cruise({ kmh: 70, minutes: 4 }).stop();
  return aDisputedDrive(backend, { drive, type: 'speeding' });
}

test.each(['accepted', 'declined'])('a rescore leaves a dispute %s', async (decision) => {
  const disputed = await aDisputedDrive(backend);
  await disputed.decide(decision);
  const before = await disputed.readTrip();

  await rescore(disputed);

  expect(await disputed.readTrip()).toEqual({ ...before, revision: expect.any(Number) });
});

test('a dispute can be accepted after a rescore', async () => {
  const disputed = await aDisputedDrive(backend);
  await rescore(disputed);

  await disputed.decide('accepted');

  expect((await disputed.readTrip()).safetyScore).toBe(10);
});

test('an acceptance follows an event that a new analysis moves by two seconds', async () => {
  const disputed = await aDisputedDrive(backend);
  await disputed.decide('accepted');
  const [event] = (await disputed.readTrip()).events;
  const asOlderAnalysisHadIt = { ...event, at: new Date(Date.parse(event.at) - 2000) };
  const key = { userId: disputed.driver.id, tripId: disputed.trip.id };
  await changeTrip(backend.db, key, { events: JSON.stringify([asOlderAnalysisHadIt]) });

  await rescore(disputed);

  expect(await disputed.readTrip()).toMatchObject({ safetyScore: 10, events: [event] });
});

test('a dispute stops waiting when a rescore no longer finds its event', async () => {
  const disputed = await disputedSpeeding();
  setLimit(70);

  await rescore(disputed);

  expect(await disputed.readWaiting()).toEqual([]);
});

test('an accepted event that one rescore loses and the next finds is still accepted', async () => {
  const disputed = await disputedSpeeding();
  await disputed.decide('accepted');
  setLimit(70);
  await rescore(disputed);
  setLimit(50);

  await rescore(disputed);

  expect(await disputed.readTrip()).toMatchObject({
    safetyScore: 10,
    events: [{ type: 'speeding', dispute: { status: 'accepted' } }],
  });
});
