import { randomUUID } from 'node:crypto';
import { newAddressPath } from '@fleet/domain';
import { beforeEach, expect, test } from 'vitest';
import { runEntry } from '../../../test/runEntry.ts';
import { scratchFile } from '../../../test/scratchFile.ts';
import { newAddress, officeBrowser, useTestOffice } from '../../../test/useTestOffice.ts';
import { eraseOwnAccount } from '../../account/eraseUser.ts';
import { findAdministrator } from '../../people/administrators.ts';
import { createLog } from '../../platform/createLog.ts';
import { addOperator } from '../../web/office/administrators/changeAdministrators.ts';

let lines = [];
beforeEach(() => void (lines = []));

const office = await useTestOffice({
  log: createLog('error', { write: (line) => lines.push(line) }),
});

async function eraseAgain() {
  const words = ['erase-again', scratchFile('api.log', lines.join(''))];
  return (await runEntry('admin', { DATABASE_URL: office.databaseUrl }, words).ended).output;
}

const canSignIn = async (email) => 'access_token' in (await office.signIn(email));
const change = ({ id }, fields) =>
  office.db.updateTable('users').set(fields).where('id', '=', id).execute();

async function confirmNewAddress(driver, email = newAddress()) {
  const [browser, newEmailToken] = [officeBrowser(office), randomUUID()];
  await change(driver, { newEmail: email, newEmailToken });
  const link = newAddressPath(newEmailToken);
  await browser.post(link, { email });
  await browser.post(`${link}/code`, { code: office.mailbox.latestCode(email) });
  return email;
}

test('after a restore, the new mailbox opens the account again, and the old one does not', async () => {
  const driver = await office.addDriver();
  const dump = await office.dump();
  const email = await confirmNewAddress(driver);
  await dump.restore();

  await eraseAgain();

  expect([await canSignIn(email), await canSignIn(driver.email)]).toEqual([true, false]);
});

test('a later change of status does not hide the new address, in any order of the logs', async () => {
  const { admin, companyId, path } = await office.aCompany();
  const driver = await office.addDriver({ companyId });
  const dump = await office.dump();
  const email = await confirmNewAddress(driver);
  await admin.post(`${path}/people/${driver.id}/deactivate`);
  await admin.post(`${path}/people/${driver.id}/reactivate`);
  await dump.restore();
  lines.reverse();

  await eraseAgain();

  expect(await canSignIn(email)).toBe(true);
});

test('if the restore gave the new address to someone else, the old mailbox still stays out', async () => {
  const [driver, other] = [await office.addDriver(), await office.addDriver()];
  const dump = await office.dump();
  await change(other, { email: newAddress() });
  await confirmNewAddress(driver, other.email);
  await dump.restore();

  expect(await eraseAgain()).toContain(`${driver.email} is deactivated`);
  expect(await canSignIn(driver.email)).toBe(false);
});

test('a later reactivation does not let the old mailbox in either', async () => {
  const { admin, companyId, path } = await office.aCompany();
  const [driver, other] = [await office.addDriver({ companyId }), await office.addDriver()];
  const dump = await office.dump();
  await change(other, { email: newAddress() });
  await confirmNewAddress(driver, other.email);
  await admin.post(`${path}/people/${driver.id}/deactivate`);
  await admin.post(`${path}/people/${driver.id}/reactivate`);
  await dump.restore();

  await eraseAgain();

  expect(await canSignIn(driver.email)).toBe(false);
});

test('an address that an erasure freed goes to its new owner again', async () => {
  const [driver, leaver] = [await office.addDriver(), await office.addDriver()];
  const dump = await office.dump();
  await eraseOwnAccount(office.services, leaver, new Date());
  await confirmNewAddress(driver, leaver.email);
  await dump.restore();
  lines.reverse();

  await eraseAgain();

  expect(await canSignIn(leaver.email)).toBe(true);
});

test('an erasure forgets the address that the person had by then, not their old one', async () => {
  const [driver, email] = [await office.addDriver(), newAddress()];
  for (const address of [driver.email, email]) await addOperator(office.db, address);
  const dump = await office.dump();
  await confirmNewAddress(driver, email);
  await eraseOwnAccount(office.services, { ...driver, email }, new Date());
  await dump.restore();

  await eraseAgain();

  expect(await findAdministrator(office.db, email)).toBeUndefined();
  expect(await findAdministrator(office.db, driver.email)).toBeDefined();
});

test('a change that no restore undid is not made again', async () => {
  await confirmNewAddress(await office.addDriver());

  expect(await eraseAgain()).toBe('Changes in the logs: 1. Made again: 0.\n');
});
