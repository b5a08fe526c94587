import { expect, test } from 'vitest';
import { anEvent } from '../../../test/factories.ts';
import { addTeam } from '../../../test/teams.ts';
import { TEST_NOW } from '../../../test/useTestBackend.ts';
import { useTestOffice } from '../../../test/useTestOffice.ts';
import { addJob } from '../../platform/jobs/addJob.ts';
import { decideDispute } from './decideDispute.ts';
import { listWaitingDisputes } from './listWaitingDisputes.ts';

const office = await useTestOffice();
const { db } = office;

/** A driver of the north depot has disputed an event. The company has no manager yet. */
async function aDispute(request = { mayGoToAdministrators: true }) {
  const { companyId, admin, path } = await office.aCompany();
  const north = await addTeam(db, companyId);
  const driver = await office.addDriver({ companyId, teamId: north.id });
  const phone = office.as(driver);
  const trip = await office.addScoredTrip(driver, { events: [anEvent()] });
  const send = (fields) =>
    phone.post(`/trips/${trip.id}/disputes`, {
      eventId: trip.events[0].id,
      reason: 'avoided_hazard',
      ...fields,
    });
  await send(request);
  const { id } = await db
    .selectFrom('disputes')
    .select('id')
    .where('tripId', '=', trip.id)
    .executeTakeFirst();

  async function addManager(managedTeamIds = [north.id]) {
    const user = await office.addManager({ companyId, managedTeamIds });
    return {
      readWaiting: () => office.as(user).read('/disputes'),
      accept: () => office.as(user).put(`/disputes/${id}/decision`, { decision: 'accepted' }),
      deactivate: () => admin.post(`${path}/people/${user.id}/deactivate`),
    };
  }
  return {
    companyId,
    admin,
    path,
    driver,
    phone,
    trip,
    send,
    addManager,
    waitingFor: (administrator) => listWaitingDisputes(db, { administrator, companyId }),
    acceptAs: (administrator) =>
      decideDispute(
        db,
        { administrator, companyId },
        { id, decision: 'accepted' },
        new Date(TEST_NOW),
      ),
  };
}

function makeOnlyAdministrator({ email, companyId }) {
  return db
    .updateTable('administrators')
    .set({ email })
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirst();
}

async function announcementsTo({ email }) {
  await addJob(db, 'announce_disputes', {});
  return office.mailTo(email);
}

test('the manager of the driver’s team decides, and administrators see nothing', async () => {
  const { addManager, admin, waitingFor } = await aDispute();
  const manager = await addManager();

  expect(await waitingFor(admin)).toEqual([]);
  expect((await manager.accept()).status).toBe(200);
});

test('the manager of another team neither sees nor decides it', async () => {
  const { addManager, companyId } = await aDispute();
  const manager = await addManager([(await addTeam(db, companyId, 'South depot')).id]);

  expect(await manager.readWaiting()).toEqual([]);
  expect((await manager.accept()).status).toBe(404);
});

test('an administrator cannot decide what a manager may', async () => {
  const { addManager, admin, acceptAs } = await aDispute();
  await addManager();

  await expect(acceptAs(admin)).rejects.toMatchObject({ code: 'not_found' });
});

test('with no manager, an administrator decides, which the audit log shows once and without the driver', async () => {
  const { admin, path, phone, trip, acceptAs } = await aDispute();

  await Promise.all([acceptAs(admin), acceptAs(admin)]);

  expect((await phone.read(`/trips/${trip.id}`)).events[0].dispute.status).toBe('accepted');
  expect((await admin.get(`${path}/audit`)).rows).toEqual([
    expect.stringContaining(`Decided a dispute ${admin.email}`),
  ]);
});

test('it goes to the administrators when the last manager leaves while it waits', async () => {
  const { addManager, admin, phone, waitingFor } = await aDispute();

  await (await addManager()).deactivate();

  expect(await waitingFor(admin)).toHaveLength(1);
  expect((await phone.read('/me')).disputesGoTo).toBe('administrators');
});

test('administrators see it only once its sender has been told that they might', async () => {
  const { admin, send, waitingFor } = await aDispute({});
  expect(await waitingFor(admin)).toEqual([]);

  await send({ mayGoToAdministrators: true });
  await send({});

  expect(await waitingFor(admin)).toHaveLength(1);
});

test('an operator sees nothing that the company’s administrator can decide', async () => {
  const { waitingFor } = await aDispute();

  expect(await waitingFor(await office.anOperator())).toEqual([]);
});

test('the only administrator’s own dispute goes to an operator', async () => {
  const { driver, waitingFor, acceptAs } = await aDispute();
  const themselves = await makeOnlyAdministrator(driver);

  expect(await waitingFor(await office.anOperator())).toHaveLength(1);
  expect(await waitingFor(themselves)).toEqual([]);
  await expect(acceptAs(themselves)).rejects.toMatchObject({ code: 'forbidden' });
});

test('administrators are mailed once, when a dispute becomes theirs, without the driver’s name', async () => {
  const { addManager, admin, path, driver } = await aDispute();
  const manager = await addManager();
  expect(await announcementsTo(admin)).toEqual([]);

  await manager.deactivate();
  await announcementsTo(admin);

  const mails = await announcementsTo(admin);
  expect(mails).toMatchObject([{ text: expect.stringContaining(`${path}/disputes`) }]);
  expect(mails[0].text).not.toContain(driver.displayName);
});

test('a dispute stops waiting when its trip is set aside', async () => {
  const { addManager, phone, trip } = await aDispute();
  const manager = await addManager();

  await phone.put(`/trips/${trip.id}/exclusion`, { reason: 'passenger' });

  expect(await manager.readWaiting()).toEqual([]);
  expect((await manager.accept()).status).toBe(409);
});

test('it waits again when the trip counts again', async () => {
  const { addManager, phone, trip } = await aDispute();
  await phone.put(`/trips/${trip.id}/exclusion`, { reason: 'passenger' });

  await phone.delete(`/trips/${trip.id}/exclusion`);

  expect(await (await addManager()).readWaiting()).toHaveLength(1);
});

test('a dispute does not wait while its driver is deactivated', async () => {
  const { addManager, admin, path, driver } = await aDispute();
  const manager = await addManager();

  await admin.post(`${path}/people/${driver.id}/deactivate`);
  expect(await manager.readWaiting()).toEqual([]);
  expect((await manager.accept()).status).toBe(409);

  await admin.post(`${path}/people/${driver.id}/reactivate`);
  expect(await manager.readWaiting()).toHaveLength(1);
});
