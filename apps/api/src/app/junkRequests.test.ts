import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toUpload } from '../../dev/uploadDrive.ts';
import { apiClient } from '../../test/apiClient.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { anEvent } from '../../test/factories.ts';
import { addHelpRequest } from '../../test/helpRequests.ts';
import { allowedBy, ANSWERS_TO_JUNK, asText, junk } from '../../test/junk.ts';
import { aSigningKey } from '../../test/signInStandIn.ts';
import { addTeam } from '../../test/teams.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const LAST_MOMENTS = ['2199-12-31T23:59:59.999999Z', '2199-12-31T23:59:59.999999999Z'];

const { chunks, end } = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());
const event = anEvent();
const { privateKey } = aSigningKey();
const backend = await useTestBackend({
  mapKey: { teamId: 'T', keyId: 'K', privateKey, origin: 'https://fleet.example' },
});

const { paths } = await apiClient(backend.url).read('/openapi.json');
// A deletion takes no input, and its caller can ask nothing afterwards.
delete paths['/me/deletion'];
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, rest]) => ({
    method: method.toUpperCase(),
    path,
    ...rest,
  })),
);

/** A manager, who may call every route, with one record of each kind. */
async function aCallerWithRecords({ path }) {
  const manager = await backend.addManager({
    workingHours: { days: [1], startMinute: 0, endMinute: 60 },
  });
  const phone = backend.as(manager);
  const trips = await Array.fromAsync({ length: 5 }, () =>
    backend.addScoredTrip(manager, { events: [event] }),
  );
  const upload = { id: randomUUID() };
  await phone.post(`/trips/${upload.id}/chunks?seq=0`, chunks[0]);
  const vehicle = await backend.addVehicle(manager);
  const prize = await aPrizeWonBy(manager);
  const asker = await backend.addDriver({ companyId: manager.companyId });
  const recordsByPath = {
    trips: [trips[0], upload],
    vehicles: [vehicle],
    disputes: await disputesBefore(manager),
    challenges: [
      await backend.addChallenge(manager),
      await backend.addChallenge(manager, { state: 'draft' }),
      ...(path.endsWith('/claim') ? [{ id: prize.challengeId }] : []),
    ],
    prizes: [prize],
    'help-requests': [await addHelpRequest(backend.db, asker, '2027-01-04')],
    coaching: await phone.read('/coaching/tips'),
  };
  const records = recordsByPath[path.split('/')[1]] ?? [];
  const known = {
    uuid: [...records.map(({ id }) => id), randomUUID()],
    vehicleId: [vehicle.id, randomUUID()],
    eventId: [event.id],
    date: ['1970-01-01', '2027-01-06', '2027-01-20', '2199-12-30', '2199-12-31'],
    'date-time': ['1970-01-01T00:00:00Z', end.startAt, ...LAST_MOMENTS],
    binary: chunks,
    startAt: [end.startAt, '2199-12-31T23:00:00Z'],
    endAt: [end.endAt, ...LAST_MOMENTS],
    timeZone: ['UTC', 'Pacific/Kiritimati', 'europe/london'],
    chunkCount: [1, 2],
    teamId: [(await addTeam(backend.db, manager.companyId)).id, randomUUID()],
    teamIds: [null, null, null, [randomUUID()]],
    revision: [1],
    month: ['2000-01', '2027-01', '2199-12'],
    replaces: [0, 1],
    lines: [[], [{ vehicleId: null, recordedKm: 0, correctionKm: 5, reason: 'Flat battery' }]],
    before: [end.endAt, `${end.endAt}_${trips[0].id}`],
    page: [`trips:${trips[0].id}:0`],
  };
  return { phone, known };
}

async function aPrizeWonBy(user) {
  const { id } = await backend.addChallenge(user, { startDate: '2026-12-01', isFinal: true });
  const key = { userId: user.id, challengeId: id };
  const entry = { ...key, driverNumber: 1, qualified: true, rank: 1 };
  await backend.db.insertInto('challengeEntries').values(entry).execute();
  const prize = { ...key, claimedAt: end.endAt };
  return backend.db.insertInto('prizes').values(prize).returningAll().executeTakeFirst();
}

async function disputesBefore(manager) {
  const driver = await backend.addDriver({ companyId: manager.companyId });
  const trip = await backend.addScoredTrip(driver, { events: [event] });
  const dispute = { eventId: event.id, reason: 'avoided_hazard' };
  await backend.as(driver).post(`/trips/${trip.id}/disputes`, dispute);
  return backend.as(manager).read('/disputes');
}

/** Requests that fit the operation's schemas, in all but one place at most. */
function requestsFor({ method, path, parameters = [], requestBody }, known) {
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  const places = [
    ...parameters.map(({ name }) => ['parameters', name]),
    ...Object.keys(bodySchema?.properties ?? {}).map((field) => ['body', field]),
    method === 'GET' ? ['parameters', 'unknown'] : ['body'],
  ];
  const values = parameters.map(({ name, schema }) => [name, allowedBy(schema, known, name)]);
  const fitting = fc.record({
    parameters: fc.record(Object.fromEntries(values)),
    body: bodySchema ? allowedBy(bodySchema, known) : fc.constant(undefined),
  });
  const spoilt = fc
    .tuple(fitting, fc.constantFrom(...places), junk)
    .map(([request, [part, name], value]) => ({
      ...request,
      [part]: name ? { ...request[part], [name]: value } : value,
    }));
  return fc
    .oneof(fitting, spoilt)
    .map(({ parameters, body }) => [method, addressOf(path, parameters), body]);
}

function addressOf(path, parameters) {
  const spelt = (name) => encodeURIComponent(asText(parameters[name]));
  const query = Object.keys(parameters)
    .filter((name) => !path.includes(`{${name}}`))
    .map((name) => `${name}=${spelt(name)}`);
  return `${path.replace(/{(\w+)}/g, (_match, name) => spelt(name))}?${query.join('&')}`;
}

test.each(operations)('$method $path answers junk without a server error', async (operation) => {
  const { phone, known } = await aCallerWithRecords(operation);
  const statuses = [];

  const holds = fc.asyncProperty(requestsFor(operation, known), async (request) => {
    const { status } = await phone.call(...request);
    statuses.push(status);
    expect(status).toBeOneOf(ANSWERS_TO_JUNK);
  });

  await fc.assert(holds, { numRuns: operation.requestBody ? 200 : 40 });
  expect(Math.min(...statuses), 'Some request must get past every check').toBeLessThan(300);
  // What was accepted must not break the caller's next sync either.
  await backend.finishJobs();
  expect((await phone.get('/me/overview')).status).toBe(200);
  expect((await phone.get('/trips')).status).toBe(200);
});
