import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

/** Gives a function that asks for the overview again, as a sync does. */
async function withOverviewSynced(user) {
  const phone = backend.as(user);
  const etag = (await phone.get('/me/overview')).headers.get('etag');
  return () => phone.call('GET', '/me/overview', undefined, { 'if-none-match': etag });
}

test('the profile names the user and their company', async () => {
  const driver = await backend.addDriver({ onboardedAt: null });

  expect(await backend.as(driver).read('/me')).toMatchObject({
    email: driver.email,
    onboardedAt: null,
    company: { id: driver.companyId, name: 'Acme Deliveries', timeZone: 'Europe/London' },
  });
});

test.each([{}, { alias: null }, { leaderboardOptOut: true, autoDetect: false }])(
  'the change %j leaves the rest of the profile alone',
  async (changes) => {
    const phone = backend.as(await backend.addDriver({ alias: 'Fox' }));
    const before = await phone.read('/me');

    expect((await phone.patch('/me', changes)).body).toEqual({
      ...before,
      ...changes,
      settingRevisions: expect.any(Object),
    });
  },
);

test('a driver cannot change their own role, company or address', async () => {
  const phone = backend.as(await backend.addDriver());
  const before = await phone.read('/me');
  const { id: companyId } = await backend.addCompany();

  await phone.patch('/me', { role: 'manager', companyId, email: 'boss@acme.example' });

  expect(await phone.read('/me')).toEqual(before);
});

test('an overview that has not changed is a 304', async () => {
  const manager = await backend.addManager();
  await backend.addChallenge(manager);
  const syncAgain = await withOverviewSynced(manager);
  backend.setClock('2027-01-06T18:00:00Z');

  expect(await syncAgain()).toMatchObject({ status: 304, body: '' });
});

test('the overview tells of a vehicle deleted on another phone', async () => {
  const driver = await backend.addDriver();
  const { id } = await backend.addVehicle(driver);
  const syncAgain = await withOverviewSynced(driver);

  await backend.as(driver).delete(`/vehicles/${id}`);

  expect((await syncAgain()).body.vehicles).toMatchObject([{ id, deletedAt: expect.any(String) }]);
});

test('the overview changes when a challenge starts by the clock alone', async () => {
  const manager = await backend.addManager();
  await backend.addChallenge(manager, { startDate: '2027-01-07' });
  const syncAgain = await withOverviewSynced(manager);

  backend.setClock('2027-01-07T00:00:00Z');

  expect((await syncAgain()).body.challenges).toMatchObject([{ status: 'active' }]);
});
