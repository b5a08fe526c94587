import { KM_PER_MILE } from '@fleet/domain';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { aClaimant } from '../../../../test/claimant.ts';
import { addTeam } from '../../../../test/teams.ts';
import { useTestDesk } from '../../../../test/useTestDesk.ts';

const desk = await useTestDesk();
const FILE = '/manager/payroll/2026-12.csv';

const rowsFor = async (manager, delimiter = ',') =>
  parse((await manager.get(FILE)).html, { columns: true, delimiter });

async function aDriverWhoClaimed({ companyId }, fields = {}, line = {}) {
  const driver = await aClaimant(desk, { companyId, ...fields });
  const trip = await driver.drive({ distanceKm: 100, note: 'Mrs Smith’s boiler' });
  await driver.submit({ recordedKm: 100, ...line });
  return { ...driver, trip };
}

test('the file has totals only, with a correction and its reason apart', async () => {
  const manager = await desk.aManager();
  const correction = { correctionKm: 10 * KM_PER_MILE, reason: '=flat battery' };
  const { user } = await aDriverWhoClaimed(manager, { employeeNumber: 'E1042' }, correction);

  expect(await rowsFor(manager)).toEqual([
    {
      Month: '2026-12',
      'Employee number': 'E1042',
      Name: user.displayName,
      'E-mail': user.email,
      Vehicle: 'White van',
      Plate: 'AB12 CDE',
      'Recorded (km)': '100.0',
      'Correction (km)': '16.1',
      'Total (km)': '116.1',
      'Recorded (miles)': '62.1',
      'Correction (miles)': '10.0',
      'Total (miles)': '72.1',
      'Reason for the correction': "'=flat battery",
      Submission: '1',
      'Submitted on': '2027-01-06',
      Account: 'Active',
    },
  ]);
});

test('the file stays the same when the trip and its vehicle change or go', async () => {
  const manager = await desk.aManager();
  const { phone, trip, van } = await aDriverWhoClaimed(manager);
  const before = await rowsFor(manager);

  await phone.delete(`/trips/${trip.id}`);
  await phone.patch(`/vehicles/${van.id}`, { name: 'Sold', plate: null });
  await phone.delete(`/vehicles/${van.id}`);

  expect(await rowsFor(manager)).toEqual(before);
});

test('a second submission replaces the first, also for a vehicle that fell to nothing', async () => {
  const manager = await desk.aManager();
  const { user, phone, trip, submit } = await aDriverWhoClaimed(manager);
  const car = await desk.addVehicle(user, { name: 'Car' });
  await phone.put(`/trips/${trip.id}/vehicle`, { vehicleId: car.id });

  await submit({ vehicleId: car.id, recordedKm: 100 }, { replaces: 1 });

  expect(await rowsFor(manager)).toMatchObject([
    { Vehicle: 'White van', 'Total (km)': '0.0', Submission: '2' },
    { Vehicle: 'Car', 'Total (km)': '100.0', Submission: '2' },
  ]);
  expect((await manager.get('/manager/payroll')).rows).toEqual([
    expect.stringMatching(/^December 2026 1 1 /),
  ]);
});

test('a leaver stays in the file, and says so', async () => {
  const manager = await desk.aManager();
  const { user } = await aDriverWhoClaimed(manager);

  await desk.db
    .updateTable('users')
    .set({ status: 'deactivated' })
    .where('id', '=', user.id)
    .execute();

  expect(await rowsFor(manager)).toMatchObject([{ 'Total (km)': '100.0', Account: 'Deactivated' }]);
});

test('an erased driver leaves it', async () => {
  const manager = await desk.aManager();
  const { phone } = await aDriverWhoClaimed(manager);

  await phone.post('/me/deletion');

  expect(await rowsFor(manager)).toEqual([]);
});

test('nothing shows of a month that was not submitted, or of another company', async () => {
  const manager = await desk.aManager();
  await (await aClaimant(desk, { companyId: manager.companyId })).drive();
  await aDriverWhoClaimed(await desk.addManager());

  expect(await rowsFor(manager)).toEqual([]);
  expect((await manager.get('/manager/payroll')).text).toContain('Nobody has submitted');
});

test('a limited manager gets their own teams only', async () => {
  const { companyId } = await desk.addManager();
  const north = await addTeam(desk.db, companyId, 'North');
  const manager = await desk.aManager({ companyId, managedTeamIds: [north.id] });
  await aDriverWhoClaimed(manager, { teamId: north.id, displayName: 'Nora' });
  await aDriverWhoClaimed(manager);

  expect(await rowsFor(manager)).toMatchObject([{ Name: 'Nora' }]);
  expect((await manager.get('/manager/payroll')).rows).toEqual([
    expect.stringMatching(/^December 2026 1 0 /),
  ]);
});

test('an administrator who is no manager gets no file', async () => {
  const { admin, companyId } = await desk.aCompany();
  await aDriverWhoClaimed({ companyId });

  expect((await admin.get(FILE)).url.pathname).toMatch(/^\/admin/);
});

test('a French manager gets French headings and decimal commas', async () => {
  const manager = await desk.aManager({}, 'fr-FR');
  await aDriverWhoClaimed(manager);

  expect(await rowsFor(manager, ';')).toMatchObject([{ 'Enregistré (km)': '100,0' }]);
});

test('a month that does not exist is not found', async () => {
  const manager = await desk.aManager();

  expect((await manager.get('/manager/payroll/2026-13.csv')).status).toBe(404);
});
