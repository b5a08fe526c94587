import { describe, expect, test } from 'vitest';
import { aDisputedDrive } from '../../../../test/disputedDrive.ts';
import { useTestDesk } from '../../../../test/useTestDesk.ts';

const desk = await useTestDesk();

async function aWaitingDispute(locale?) {
  const disputed = await aDisputedDrive(desk);
  const browser = await desk.atDesk(disputed.manager, locale);
  const path = `/manager/disputes/${disputed.dispute.id}`;
  return { ...disputed, browser, path, press: (decision) => browser.post(path, { decision }) };
}

test('a dispute shows its driver, reason and trace, in the manager’s units', async () => {
  const { browser } = await aWaitingDispute();

  const { text } = await browser.get('/manager/disputes');

  expect(text).toContain('Sam · Harsh braking I avoided a hazard');
  expect(text).toMatch(
    /Speed, from \d+ mph .* Braking force, peak 0\.\d\d g .* Harsh from 0\.30 g/,
  );
});

test('a dispute is shown in French', async () => {
  const { browser } = await aWaitingDispute('fr-FR');

  expect((await browser.get('/manager/disputes')).text).toContain('Brusque dès 0,30 g');
});

test('the report says that a dispute waits', async () => {
  const { browser } = await aWaitingDispute();

  expect((await browser.get('/manager')).text).toContain('Waiting for you 1 dispute to decide');
});

test('a double click accepts a dispute, and says so', async () => {
  const { press, readTrip } = await aWaitingDispute();

  const [, { text }] = await Promise.all([press('accepted'), press('accepted')]);

  expect(text).toMatch(/The dispute was accepted.* No disputes are waiting/);
  expect((await readTrip()).events.map(({ dispute }) => dispute?.status)).toContain('accepted');
});

test('a manager whose decision comes second is told that it was not saved', async () => {
  const { press, decide } = await aWaitingDispute();
  await decide('declined');

  expect((await press('accepted')).text).toContain('Your decision was not saved');
});

test('opening the page again reports no decision', async () => {
  const { browser, press } = await aWaitingDispute();

  const { url } = await press('accepted');

  expect((await browser.get(url.pathname + url.search)).text).not.toContain('The dispute was');
});

test('another company’s manager decides nothing', async () => {
  const { path, readWaiting } = await aWaitingDispute();

  await (await desk.aManager()).post(path, { decision: 'accepted' });

  expect(await readWaiting()).toHaveLength(1);
});

describe('an administrator', () => {
  async function anAdministratorWithDispute() {
    const { manager, dispute } = await aDisputedDrive(desk);
    const sent = desk.db.updateTable('disputes').where('id', '=', dispute.id);
    await sent.set({ mayGoToAdministrators: true }).execute();
    const admin = await desk.anAdministrator({ companyId: manager.companyId });
    const path = `/admin/companies/${manager.companyId}`;
    const demoteManager = () => admin.post(`${path}/people/${manager.id}/role`, { role: 'driver' });
    return { admin, path, dispute, demoteManager };
  }

  test('sees nothing of a dispute that a manager may decide', async () => {
    const { admin, path } = await anAdministratorWithDispute();

    expect((await admin.get('/admin')).text).not.toContain('Disputes');
    expect((await admin.get(`${path}/disputes`)).text).toContain('No disputes are waiting');
  });

  test('gets a tab for one that no manager may decide', async () => {
    const { demoteManager } = await anAdministratorWithDispute();

    expect((await demoteManager()).text).toContain('Disputes 1');
  });

  test('decides it in the back office', async () => {
    const { admin, path, dispute, demoteManager } = await anAdministratorWithDispute();
    await demoteManager();

    const { text } = await admin.post(`${path}/disputes/${dispute.id}`, { decision: 'declined' });

    expect(text).toMatch(/Audit log .*The dispute was declined/);
  });
});
