import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import answers from '../../../fixtures/release-1/server/answers.json' with { type: 'json' };
import names from '../../../fixtures/release-1/server/names.json' with { type: 'json' };
import { queueRescoring } from '../src/trips/scoring/queueRescoring.ts';
import { createRealContextSource } from '../src/context/realContextSource.ts';
import { apiClient } from './apiClient.ts';
import { trackAlong } from './madeUpRoads.ts';
import { refreshOverHttp } from './signInOverHttp.ts';
import { startTestBackend } from './startTestBackend.ts';
import { officeBrowser } from './useTestOffice.ts';

const { people, trips, refreshTokens } = names;
const { afterwards } = answers;

let backend, context, driver, manager;

async function startOnReleasedDatabase(releaseChanges?) {
  // oidc-provider reads the system's clock, by which the stored tokens would one day expire.
  vi.setSystemTime(names.now);
  backend = await startTestBackend({
    release: 'release-1',
    releaseChanges,
    hasWorker: false,
    contextSource: {
      roadsAlong: (...args) => context.roadsAlong(...args),
      weather: (...args) => context.weather(...args),
    },
  });
  context = createRealContextSource(backend.db);
  driver = backend.as(people.zoe);
  manager = backend.as(people.morgan);
  return () => backend.stop().finally(vi.useRealTimers);
}

const releasedReply = (path) => answers.replies.find((reply) => reply.path === path).body;

/** The last digit of a sum depends on the order in which PostgreSQL reads the rows. */
function toNineDecimals(reply) {
  return JSON.parse(JSON.stringify(reply), (_key, value) =>
    typeof value === 'number' ? expect.closeTo(value, 9) : value,
  );
}

/** A tip is stored as figures and worded when it is read, by today's name for its event. */
function inTodaysWords(reply) {
  return JSON.parse(JSON.stringify(reply).replaceAll('harsh brakes', 'hard stops'));
}

/** Closes the stored weeks. They keep no contexts, and recording health is no longer a count. */
async function expectClosedAs({ weeks, eventTypes }) {
  await backend.finishJobs();
  await backend.closeWeeks('2027-01-07T00:00:00Z');
  expect(await manager.read('/fleet/averages')).toMatchObject({ weeks, eventTypes });
}

/** What a better analysis of the same chunks would still find. */
function outline({ status, weather, distanceKm, events }) {
  return {
    status,
    weather,
    distanceKm: expect.closeTo(distanceKm, 1),
    events: events.map(({ type, limitKmh }) => ({ type, limitKmh })),
  };
}

describe('reading what the first release stored', () => {
  beforeAll(() => startOnReleasedDatabase());

  const lasting = answers.replies.filter(({ path }) => path !== '/fleet/averages');

  test.each(lasting)('$who gets every value of $path', async ({ who, path, body }) => {
    expect(await backend.as(people[who]).read(path)).toMatchObject(
      toNineDecimals(inTodaysWords(body)),
    );
  });

  test('the back office lists every row', async () => {
    const operator = officeBrowser(backend);
    await operator.signIn(names.operator);

    for (const { path, rows } of answers.pages) {
      const page = await operator.get(path);
      expect(page.rows, path).toEqual(rows.map((row) => expect.stringContaining(row)));
    }
  });

  test("the administrator finds the company's settings", async () => {
    const administrator = officeBrowser(backend);
    await administrator.signIn(names.administrator);

    const page = await administrator.get(`/admin/companies/${people.zoe.companyId}/settings`);

    expect(page.html).toMatch(/name="routeRetentionMonths"[^>]*value="18"/);
  });

  test.each(answers.limits.filter(({ limit }) => limit.source === 'road'))(
    '$road has the same limit for a $vehicleType going $going',
    async ({ spots, vehicleType, limit }) => {
      const track = trackAlong(spots, 50);

      const { speedLimits } = await context.roadsAlong(track, vehicleType);

      expect(speedLimits).toMatchObject(track.map(() => limit));
    },
  );

  test.each(answers.limits.filter(({ limit }) => limit.source === 'country'))(
    "$road going $going still has the country's highest limit for a $vehicleType",
    async ({ spots, vehicleType, limit }) => {
      const track = trackAlong(spots, 50);
      // That release gave a French truck the 130 km/h of cars.
      const highest = { kmh: vehicleType === 'truck' ? 90 : limit.kmh, source: 'highest_legal' };

      const { speedLimits } = await context.roadsAlong(track, vehicleType);

      expect(speedLimits).toEqual(track.map(() => highest));
    },
  );

  test.each(answers.weather)(
    'the weather at $at is $weather',
    async ({ at, lat, lon, weather }) => {
      expect(await context.weather({ t: Date.parse(at), lat, lon })).toBe(weather);
    },
  );
});

describe('going on from what the first release stored', () => {
  beforeEach(() => startOnReleasedDatabase());

  async function rescore() {
    await queueRescoring(backend.db);
    await backend.finishJobs();
  }

  test('a phone stays signed in', async () => {
    const { access_token } = await refreshOverHttp(backend.url, refreshTokens.zoe);

    const phone = apiClient(backend.url, async () => access_token);
    expect(await phone.read('/me')).toMatchObject({ id: people.zoe.id });
  });

  test('a phone is signed out for good by a deactivation', async () => {
    const administrator = officeBrowser(backend);
    await administrator.signIn(names.administrator);
    const page = `/admin/companies/${people.zoe.companyId}/people/${people.zoe.id}`;

    await administrator.post(`${page}/deactivate`);
    await administrator.post(`${page}/reactivate`);

    expect((await refreshOverHttp(backend.url, refreshTokens.zoe)).error).toBe('invalid_grant');
  });

  test("an erased user's phone is told of the erasure", async () => {
    expect(await refreshOverHttp(backend.url, refreshTokens.erased)).toMatchObject({
      error_description: 'account_deleted',
    });
  });

  test('an edit is not applied a second time', async () => {
    const reply = await driver.call('PATCH', '/me', { alias: 'Late' }, { 'edit-id': names.editId });

    expect(reply.body.code).toBe('already_applied');
  });

  test('a deleted trip stays deleted', async () => {
    const reply = await driver.post(`/trips/${trips.deleted}/end`, names.unfinishedTripEnd);

    expect(reply.body.code).toBe('trip_deleted');
  });

  test('the trip that waited in the queue is scored', async () => {
    await backend.finishJobs();

    const trip = await driver.read(`/trips/${trips.queued}`);
    expect(trip).toMatchObject(outline(afterwards.queuedTrip));
  });

  test('a trip takes a vehicle that a phone sends again after a restore', async () => {
    const { id: vehicleId } = await backend.addVehicle(people.zoe);

    const reply = await driver.put(`/trips/${trips.withoutChunks}/vehicle?asOf=1`, { vehicleId });

    expect(reply.body).toMatchObject({ vehicleId, vehicleRevision: 1 });
  });

  test('an unfinished upload needs only its end', async () => {
    await driver.post(`/trips/${trips.unfinished}/end`, names.unfinishedTripEnd);
    await backend.finishJobs();

    const trip = await driver.read(`/trips/${trips.unfinished}`);
    expect(trip).toMatchObject(outline(afterwards.unfinishedTrip));
  });

  test('a rescore from the stored chunks keeps each event with its dispute', async () => {
    const released = releasedReply(`/trips/${trips.disputed}`);
    // The changed weather shows that the trip really was scored again.
    context = { ...context, weather: async () => 'snow' };

    await rescore();

    expect(await driver.read(`/trips/${trips.disputed}`)).toMatchObject({
      ...outline(released),
      weather: 'snow',
      events: released.events.map(({ id, type, dispute }) => ({ id, type, dispute })),
    });
  });

  test('a rescore keeps a mark', async () => {
    await rescore();

    expect((await driver.read(`/trips/${trips.excluded}`)).excludedReason).toBe('passenger');
  });

  test('its weeks close with the figures that it showed', async () => {
    await expectClosedAs(releasedReply('/fleet/averages'));
  });

  test('accepting the waiting dispute does what it did in that release', async () => {
    const [waiting] = releasedReply('/disputes');

    await manager.put(`/disputes/${waiting.id}/decision`, { decision: 'accepted' });

    const trip = await driver.read(`/trips/${trips.disputed}`);
    expect(trip).toMatchObject(toNineDecimals(afterwards.tripOnceAccepted));
    await expectClosedAs(afterwards.fleetOnceAccepted);
  });
});

describe('a drive of which the first release stored two recordings', () => {
  const first = `id = '${trips.inTruck}'`;
  const second = `id = '${trips.duplicate}'`;
  const dropChunks = 'delete from public.trip_chunks;';

  async function secondRecordingAfter(releaseChanges) {
    onTestFinished(await startOnReleasedDatabase(releaseChanges));
    await backend.finishJobs();
    return driver.read(`/trips/${trips.duplicate}`);
  }

  test.each([
    ['kept', ''],
    ['gone', dropChunks],
  ])('counts again if the one that counted was deleted, with the chunks %s', async (_, more) => {
    const trip = await secondRecordingAfter(`delete from public.trips where ${first}; ${more}`);

    expect(trip.status).toBe('scored');
  });

  test('is marked in both if one was marked', async () => {
    const mark = `update public.trips set excluded_reason = 'passenger' where ${first}`;

    expect((await secondRecordingAfter(mark)).excludedReason).toBe('passenger');
  });

  test('goes on counting in the one that its driver chose', async () => {
    const choose = `
      update public.trips set excluded_reason = 'duplicate' where ${first};
      update public.trips set excluded_reason = null, start_at = start_at + '30 s' where ${second}`;

    expect((await secondRecordingAfter(choose)).status).toBe('scored');
    expect((await driver.read(`/trips/${trips.inTruck}`)).excludedReason).toBe('duplicate');
  });

  test('no longer counts a part beside the whole', async () => {
    const halve = `
      update public.trips set excluded_reason = null, end_at = start_at + '100 s', distance_km = 2
      where ${second}`;

    expect((await secondRecordingAfter(halve)).excludedReason).toBe('duplicate');
  });
});
