import { expect, test } from 'vitest';
import { anEvent } from '../../../test/factories.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const AN_HOUR_LAST_WEEK = { startAt: '2026-12-30T10:00:00Z', durationMin: 60 };
const BRAKE = anEvent({ type: 'harsh_brake' });
const CALL = anEvent({ type: 'call' });

const times = (count, trip) => Array(count).fill(trip);

/** Each trip is made by a different driver of one company. */
async function aFleetThatDrove(...trips) {
  const manager = await backend.addManager();
  const drivers = [];
  for (const fields of trips) {
    const user = await backend.addDriver({ companyId: manager.companyId });
    const trip = await backend.addScoredTrip(user, { ...AN_HOUR_LAST_WEEK, ...fields });
    drivers.push({ user, trip });
  }
  return { manager, drivers, read: () => backend.as(manager).read('/fleet/averages') };
}

test('event types are rated over everyone’s driving time, commonest first', async () => {
  const fleet = await aFleetThatDrove(
    ...times(5, { events: [BRAKE, CALL, CALL] }),
    ...times(5, {}),
  );

  expect((await fleet.read()).eventTypes).toEqual([
    { name: 'call', eventsPer100Hours: 100 },
    { name: 'harsh_brake', eventsPer100Hours: 50 },
  ]);
});

test('a context is rated over the time driven in it', async () => {
  const wet = { weather: 'rain', durationMin: 30, events: [BRAKE] };
  const fleet = await aFleetThatDrove(...times(5, wet), ...times(5, { durationMin: 90 }));

  expect((await fleet.read()).contexts).toEqual([
    { name: 'rain', eventsPer100Hours: 200 },
    { name: 'day', eventsPer100Hours: 50 },
    { name: 'weekday', eventsPer100Hours: 50 },
  ]);
});

test('a driver who has an event in two weeks is still one of the five', async () => {
  const fleet = await aFleetThatDrove(...times(4, { events: [CALL] }), {});
  for (const { user, trip } of fleet.drivers) {
    await backend.addScoredTrip(user, { startAt: '2026-12-23T10:00:00Z', events: trip.events });
  }

  expect((await fleet.read()).eventTypes).toEqual([]);
});

test('a week in which only four drove moves no rate', async () => {
  const fleet = await aFleetThatDrove(...times(5, { events: [BRAKE] }));
  const before = await fleet.read();

  for (const { user } of fleet.drivers.slice(1)) {
    await backend.addScoredTrip(user, { startAt: '2026-12-23T10:00:00Z' });
  }

  expect(await fleet.read()).toEqual(before);
});

test('the manager who looks does not make up the five of a week', async () => {
  const fleet = await aFleetThatDrove(...times(4, { events: [BRAKE] }));
  const before = await fleet.read();

  await backend.addScoredTrip(fleet.manager, { ...AN_HOUR_LAST_WEEK, events: [BRAKE] });

  expect(await fleet.read()).toEqual(before);
});

test('the manager who looks does not make up the five of an event type or a context', async () => {
  const wetCall = { events: [CALL], weather: 'rain' };
  const fleet = await aFleetThatDrove(...times(4, wetCall), ...times(5, {}));

  await backend.addScoredTrip(fleet.manager, { ...AN_HOUR_LAST_WEEK, ...wetCall });

  expect(await fleet.read()).toMatchObject({
    eventTypes: [],
    contexts: [{ name: 'day' }, { name: 'weekday' }],
  });
});

test('the day is hidden where comparing it with all driving would show the one night driver', async () => {
  const fleet = await aFleetThatDrove(...times(5, {}), { isNight: true, events: times(6, CALL) });

  expect((await fleet.read()).contexts).toEqual([{ name: 'weekday', eventsPer100Hours: 100 }]);
});

test('a week in which one driver met rain does not move the rate of rain', async () => {
  const fleet = await aFleetThatDrove(...times(6, { weather: 'rain', events: [BRAKE] }));
  const startAt = '2026-12-23T10:00:00Z';
  const [wet, ...dry] = fleet.drivers;

  await backend.addScoredTrip(wet.user, { startAt, weather: 'rain', events: times(9, BRAKE) });
  for (const { user } of dry) await backend.addScoredTrip(user, { startAt });

  expect((await fleet.read()).contexts).toContainEqual({ name: 'rain', eventsPer100Hours: 100 });
});

test('the unfinished week moves no rate', async () => {
  const fleet = await aFleetThatDrove(...times(5, { events: [BRAKE] }));
  const before = await fleet.read();

  for (const { user } of fleet.drivers) await backend.addScoredTrip(user, { startAt: TEST_NOW });

  expect(await fleet.read()).toEqual(before);
});

test('a trip marked as a passenger’s stops counting', async () => {
  const fleet = await aFleetThatDrove(
    { events: times(9, BRAKE) },
    ...times(5, { events: [BRAKE] }),
  );
  const [{ user, trip }] = fleet.drivers;

  await backend.as(user).put(`/trips/${trip.id}/exclusion`, { reason: 'passenger' });

  expect((await fleet.read()).eventTypes).toEqual([
    { name: 'harsh_brake', eventsPer100Hours: 100 },
  ]);
});

test.each([
  ['accepted', 100],
  ['declined', 200],
])('with one of two brakes disputed and %s, the rate is %i', async (decision, rate) => {
  const disputed = anEvent({ type: 'harsh_brake' });
  const fleet = await aFleetThatDrove(...times(5, { events: [BRAKE, disputed] }));
  const manager = backend.as(fleet.manager);

  for (const { user, trip } of fleet.drivers) {
    const dispute = { eventId: disputed.id, reason: 'did_not_happen' };
    await backend.as(user).post(`/trips/${trip.id}/disputes`, dispute);
    const [{ id }] = await manager.read('/disputes');
    await manager.put(`/disputes/${id}/decision`, { decision });
  }

  expect((await fleet.read()).eventTypes).toEqual([
    { name: 'harsh_brake', eventsPer100Hours: rate },
  ]);
});

test('a week that was stored before a kind existed counts as having none of it', async () => {
  const fleet = await aFleetThatDrove(...times(5, { events: [CALL] }), ...times(5, {}));
  const earlier = fleet.drivers.slice(5).map(({ user }) => user.id);

  await backend.db
    .updateTable('driverWeeks')
    .set({ eventsByType: { harsh_brake: 0 } })
    .where('userId', 'in', earlier)
    .execute();

  expect((await fleet.read()).eventTypes).toEqual([{ name: 'call', eventsPer100Hours: 50 }]);
});
