import { aDriverReadyToDrive, backend, expireRoutes } from '../../../test/backend';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';

test('a new phone, and one that has been away, get every page of trips', async () => {
  const driver = await aDriverReadyToDrive();
  const away = await aPhoneSignedInAs(driver);
  for (let count = 0; count < 110; count += 1) await backend.addScoredTrip(driver);

  const newPhone = await aPhoneSignedInAs(driver);
  await away.sync();

  expect((await backend.as(driver).read('/trips')).hasMore).toBe(true);
  expect([await newPhone.db.trips.count(), await away.db.trips.count()]).toEqual([110, 110]);
});

test('a trip deleted elsewhere goes, with its route and chunks', async () => {
  const { driver, phone, tripId } = await aPhoneWithAnUnsentTrip();
  await phone.goOnline();
  await backend.as(driver).delete(`/trips/${tripId}`);

  await phone.sync();

  const { trips, routes, chunks } = phone.db;
  expect(await Promise.all([trips.count(), routes.count(), chunks.count()])).toEqual([0, 0, 0]);
});

test('a trip’s chunks stay as long as its route, and no longer', async () => {
  const { phone, driver } = await aPhoneWithAnUnsentTrip();
  await phone.goOnline();
  await phone.settle();
  expect(await phone.db.chunks.count()).toBe(2);
  await expireRoutes(driver);

  await phone.sync();

  expect(await phone.db.chunks.count()).toBe(0);
  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('a challenge that is no longer listed takes its leaderboard with it', async () => {
  const manager = await backend.addManager();
  const { id } = await backend.addChallenge(manager);
  const phone = await aPhoneSignedInAs(await backend.addDriver({ companyId: manager.companyId }));
  await phone.account.challenges.pullLeaderboard(id);
  await backend.as(manager).post(`/challenges/${id}/cancel`);

  await phone.sync();

  expect(await phone.db.leaderboards.count()).toBe(0);
});

test('a page that a full disk could not store is pulled again', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  phone.storage.disk.isFull = true;
  await backend.addScoredTrip(driver);
  await phone.sync();

  phone.storage.disk.isFull = false;
  await phone.sync();

  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('a sync with nothing new is one request, answered with no body', async () => {
  const driver = await aDriverReadyToDrive();
  await backend.addScoredTrip(driver);
  const phone = await aPhoneSignedInAs(driver);
  const statuses = [];
  phone.network.meddle(/./, async (send) => {
    const reply = await send();
    statuses.push(reply.status);
    return reply;
  });

  await phone.sync();

  expect(statuses).toEqual([304]);
});
