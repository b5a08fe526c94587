import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toUpload } from '../../dev/uploadDrive.ts';
import { apiClient } from '../../test/apiClient.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { aChallengeForm, anEvent, aVehicleForm } from '../../test/factories.ts';
import { addHelpRequest } from '../../test/helpRequests.ts';
import { ANSWERS_TO_JUNK, asText, junk } from '../../test/junk.ts';
import { addTeam } from '../../test/teams.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const { chunks, end } = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());
const challengeForm = aChallengeForm('2027-01-06');
const event = anEvent();
const dispute = { eventId: event.id, reason: 'avoided_hazard' };
const helpRequest = { tipId: event.id, focus: 'braking', context: null, timeZone: 'UTC' };
const correction = { vehicleId: null, recordedKm: 0, correctionKm: 5, reason: 'Flat battery' };

const CALLERS = ['nobody', 'owner', 'colleague', 'manager', 'otherManager'];

// The status that each caller gets. TRIP, VEHICLE and TIP are the owner's, who is a driver.
// Phones make the ids of trips and vehicles, so to anyone else those ids are merely unused.
const ANYONE = [401, 200, 200, 200, 200];
const OWNER = [401, 200, 404, 404, 404];
const COMPANY = [401, 200, 200, 200, 404];
const ITS_MANAGERS = [401, 403, 403, 200, 404];
const ANY_MANAGER = [401, 403, 403, 200, 200];

const ACCESS = [
  ['GET /me', ANYONE],
  ['PATCH /me', ANYONE, { alias: 'Fox', onboardedAt: end.startAt }],
  ['PATCH /me/working-hours', [401, 409, 409, 409, 409], { startMinute: 360 }],
  ['GET /me/overview', ANYONE],
  ['GET /me/export?page=trips:00000000-0000-0000-0000-000000000000:0', ANYONE],
  ['POST /me/deletion', ANYONE],
  ['PUT /me/recording-health', ANYONE, { isHealthy: true }],
  ['GET /vehicles', ANYONE],
  ['PUT /vehicles/VEHICLE', ANYONE, aVehicleForm({ name: 'Renamed' })],
  ['PATCH /vehicles/VEHICLE', OWNER, { name: 'Renamed' }],
  ['PUT /vehicles/VEHICLE/default', OWNER],
  ['DELETE /vehicles/VEHICLE', OWNER],
  ['POST /trips/TRIP/chunks?seq=0', [401, 202, 202, 202, 202], chunks[0]],
  ['POST /trips/TRIP/end', [401, 200, 409, 409, 409], end],
  ['GET /trips?since=0', ANYONE],
  ['GET /trips/history?before=2100-01-01T00:00:00Z', ANYONE],
  ['GET /trips/summaries?from=2000-01-01T00:00:00Z', ANYONE],
  ['GET /trips/TRIP', OWNER],
  ['DELETE /trips/TRIP', ANYONE],
  ['PUT /trips/TRIP/vehicle', OWNER, (ids) => ({ vehicleId: ids.VEHICLE })],
  ['PUT /trips/TRIP/exclusion', OWNER, { reason: 'passenger' }],
  ['DELETE /trips/TRIP/exclusion', OWNER],
  ['DELETE /trips/TRIP/rides', OWNER],
  ['POST /trips/TRIP/retry', OWNER],
  ['PUT /trips/TRIP/purpose', OWNER, { purpose: 'business' }],
  ['PUT /trips/TRIP/note', OWNER, { note: 'Dentist' }],
  ['PUT /mileage/2026-12', ANYONE, { replaces: 0, lines: [correction] }],
  ['POST /trips/TRIP/disputes', OWNER, dispute],
  ['GET /me/disputes', ANYONE],
  ['GET /disputes', ANY_MANAGER],
  ['PUT /disputes/DISPUTE/decision', ITS_MANAGERS, { decision: 'accepted' }],
  ['GET /stats/weekly?until=2027-01-04', ANYONE],
  ['GET /fleet/averages', ANY_MANAGER],
  ['GET /challenges', ANYONE],
  ['GET /challenges/CHALLENGE', COMPANY],
  ['GET /challenges/CHALLENGE/leaderboard', COMPANY],
  ['PUT /challenges/CHALLENGE/entry', COMPANY],
  ['DELETE /challenges/CHALLENGE/entry', COMPANY],
  ['PUT /challenges/CHALLENGE/claim', [401, 409, 409, 409, 404]],
  ['PUT /prizes/PRIZE/given', ITS_MANAGERS],
  ['POST /challenges', ANY_MANAGER, () => ({ ...challengeForm, id: randomUUID() })],
  ['PUT /challenges/CHALLENGE', ITS_MANAGERS, challengeForm],
  ['POST /challenges/CHALLENGE/end', ITS_MANAGERS],
  ['POST /challenges/CHALLENGE/cancel', ITS_MANAGERS],
  ['DELETE /challenges/DRAFT', ITS_MANAGERS],
  ['GET /coaching/tips', ANYONE],
  ['PUT /coaching/tips/TIP/read', OWNER],
  ['PUT /help-requests/HELP', [401, 409, 409, 409, 409], helpRequest],
  ['DELETE /help-requests/HELP', ANYONE],
  ['POST /help-requests/HELP/notes', ITS_MANAGERS, { text: 'Look ahead' }],
  ['GET /maps/source', ANYONE],
  ['GET /maps/token', ANYONE],
].map(([route, statuses, body]) => ({ route, statuses, body }));

const PLACEHOLDER = /(?<=\/)[A-Z]+/;
/** These take no access token, and have tests of their own. */
const OTHER_ROUTES =
  /^\/$|^\/(auth|erasures|admin|manager|stop-weekly-mail|privacy|new-address|assets|health|\.well-known|openapi\.json)\b/;
/** Found in each of the owner's records, so a reply that holds it has leaked one. */
const SECRET = '73737.37';

const servedRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && !OTHER_ROUTES.test(url)) servedRoutes.push(`${method} ${url}`);
  });
});

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const backend = await useTestBackend({
  mapKey: { teamId: 'T', keyId: 'K', privateKey, origin: 'https://fleet.example' },
});

async function aFleet() {
  const manager = await backend.addManager();
  const { companyId } = manager;
  const owner = await backend.addDriver({
    companyId,
    displayName: SECRET,
    leaderboardOptOut: true,
  });
  const managedTeamIds = [(await addTeam(backend.db, companyId)).id];
  const phones = {
    nobody: apiClient(backend.url),
    owner: backend.as(owner),
    colleague: backend.as(await backend.addDriver({ companyId })),
    manager: backend.as(manager),
    otherManager: backend.as(await backend.addManager()),
    otherTeamsManager: backend.as(await backend.addManager({ companyId, managedTeamIds })),
  };
  for (let count = 0; count < 5; count++) await backend.addScoredTrip(owner);
  await addDisputeIn(companyId);
  const asker = await backend.addDriver({ companyId });
  const { id: challengeId } = await backend.addChallenge(manager, { startDate: '2027-01-06' });
  const prize = { id: randomUUID(), userId: manager.id, challengeId, claimedAt: end.endAt };
  await backend.db.insertInto('prizes').values(prize).execute();
  const ids = {
    TRIP: (
      await backend.addScoredTrip(owner, {
        startAt: '2026-12-01T09:00:00Z',
        distanceKm: Number(SECRET),
        events: [event],
      })
    ).id,
    VEHICLE: (await backend.addVehicle(owner, { plate: SECRET })).id,
    TIP: (await phones.owner.read('/coaching/tips'))[0].id,
    DISPUTE: (await phones.manager.read('/disputes'))[0].id,
    HELP: (await addHelpRequest(backend.db, asker, '2027-01-04')).id,
    CHALLENGE: challengeId,
    PRIZE: prize.id,
    DRAFT: (await backend.addChallenge(manager, { state: 'draft' })).id,
  };
  await phones.owner.put(`/challenges/${ids.CHALLENGE}/entry`);
  return { phones, ids };
}

/** By a third driver, since a dispute shows its driver's name. Their trip must stay hidden. */
async function addDisputeIn(companyId) {
  const driver = await backend.addDriver({ companyId });
  const trip = await backend.addScoredTrip(driver, {
    distanceKm: Number(SECRET),
    events: [{ ...event, lat: Number(SECRET) }],
  });
  await backend.as(driver).post(`/trips/${trip.id}/disputes`, dispute);
}

function requestFor({ route, body }, ids) {
  const [method, path] = route.replace(PLACEHOLDER, (name) => ids[name]).split(' ');
  return [method, path, typeof body === 'function' ? body(ids) : body];
}

test('every route is in the access table', () => {
  const listed = ACCESS.map(
    ({ route }) => route.replace(PLACEHOLDER, ':id').replace('2026-12', ':month').split('?')[0],
  );

  expect(listed.sort()).toEqual(servedRoutes.sort());
});

test.each(ACCESS)('$route gives each caller the right status', async (row) => {
  const statuses = [];
  for (const caller of CALLERS) {
    const { phones, ids } = await aFleet();
    statuses.push((await phones[caller].call(...requestFor(row, ids))).status);
  }

  expect(statuses).toEqual(row.statuses);
});

test.each(ACCESS.filter(({ statuses }) => statuses === ITS_MANAGERS))(
  '$route refuses a manager who is limited to another team',
  async (row) => {
    const { phones, ids } = await aFleet();

    const { status } = await phones.otherTeamsManager.call(...requestFor(row, ids));

    expect(status).toBeOneOf([403, 404]);
  },
);

test.each(ACCESS)('$route neither shows nor changes the records of another', async (row) => {
  const { phones, ids } = await aFleet();
  const { owner, ...others } = phones;
  const ownRecords = async () => [
    // A manager who erases their own account is no longer named there.
    { ...(await owner.read('/me')), managerNames: null, disputesGoTo: null },
    ...(await Promise.all(['/vehicles', '/trips', '/coaching/tips'].map(owner.read))),
  ];
  const before = await ownRecords();

  const replies = await Promise.all(
    Object.values(others).map((phone) => phone.call(...requestFor(row, ids))),
  );

  expect(JSON.stringify(replies)).not.toContain(SECRET);
  expect(await ownRecords()).toEqual(before);
});

test.each(ACCESS.filter(({ route, body }) => body || route.includes('?')))(
  '$route answers junk in any one field without a server error',
  async (row) => {
    const { phones, ids } = await aFleet();
    const phone = row.statuses.includes(403) ? phones.manager : phones.owner;

    const holds = fc.asyncProperty(junk, fc.nat(), async (value, choice) => {
      const [method, path, body] = requestFor(row, ids);
      const fields = Object.keys(body ?? {});
      const reply = path.includes('?')
        ? await phone.call(
            method,
            path.replace(/(?<==).*/, encodeURIComponent(asText(value))),
            body,
          )
        : await phone.call(method, path, { ...body, [fields[choice % fields.length]]: value });
      expect(reply.status).toBeOneOf(ANSWERS_TO_JUNK);
    });

    await fc.assert(holds);
  },
);
