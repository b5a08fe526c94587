import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { runEntry } from '../../../test/runEntry.ts';
import { hugeScratchFile, scratchFile } from '../../../test/scratchFile.ts';
import { addTeam } from '../../../test/teams.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { findAdministrator } from '../../people/administrators.ts';
import { createLog } from '../../platform/createLog.ts';
import { addOperator } from '../../web/office/administrators/changeAdministrators.ts';
import { erasePerson, setPlacement, setStatus } from '../../web/office/people/changePerson.ts';

let log = '';
beforeEach(() => void (log = ''));

// The quietest level that an operator can set.
const backend = await useTestBackend({
  log: createLog('error', { write: (line) => (log += line) }),
});

const admin = (...words: string[]) =>
  runEntry('admin', { DATABASE_URL: backend.databaseUrl }, words).ended;
const eraseAgain = (content: string | Uint8Array = log) =>
  admin('erase-again', scratchFile('api.log', content));

const statusFor = async (user) => (await backend.as(user).get('/me')).status;
const byThemselves = (user) => backend.as(user).post('/me/deletion');

async function anOperator(email = 'ada@operator.example') {
  await addOperator(backend.db, email);
  return findAdministrator(backend.db, email);
}

async function byTheirCompany({ id, companyId }) {
  await erasePerson(backend.services, await anOperator(), { companyId, personId: id });
}

async function giveStatus({ id, companyId }, status) {
  await setStatus(backend.services, await anOperator(), { companyId, personId: id }, status);
}

async function giveRole({ id, companyId }, placement) {
  await setPlacement(backend.services, await anOperator(), { companyId, personId: id }, placement);
}

/** They are an operator too. */
async function aDriverWhoCameBack(erase = byThemselves) {
  const driver = await backend.addDriver();
  await backend.addScoredTrip(driver);
  await addOperator(backend.db, driver.email);
  const dump = await backend.dump();
  await erase(driver);
  await dump.restore();
  return driver;
}

test('whoever erased themselves is erased again, from the back office too', async () => {
  const driver = await aDriverWhoCameBack();

  const { output } = await eraseAgain();

  expect(output).toBe('Changes in the logs: 1. Made again: 1.\n');
  expect(await statusFor(driver)).toBe(410);
  expect(await findAdministrator(backend.db, driver.email)).toBeUndefined();
});

test('a company’s erasure reaches no further the second time', async () => {
  const driver = await aDriverWhoCameBack(byTheirCompany);

  await eraseAgain();

  expect(await statusFor(driver)).toBe(410);
  expect(await findAdministrator(backend.db, driver.email)).toBeDefined();
});

test('the log holds nothing of them but their random id', async () => {
  const driver = await backend.addDriver();

  await byThemselves(driver);

  const line = JSON.parse(log);
  expect(Object.keys(line)).toEqual(['level', 'time', 'pid', 'hostname', 'msg']);
  expect(line.msg).toBe(`access-change:erased-by-self:0:${driver.id}`);
});

test('a repeat spares the new account of someone who has joined again', async () => {
  const { email, companyId } = await aDriverWhoCameBack();
  await eraseAgain();
  const newAccount = await backend.addDriver({ email, companyId });

  const { output } = await eraseAgain();

  expect(output).toBe('Changes in the logs: 1. Made again: 0.\n');
  expect(await statusFor(newAccount)).toBe(200);
});

test('the phone of someone who both joined and left after the dump is told to wipe itself', async () => {
  const dump = await backend.dump();
  const driver = await backend.addDriver();
  await byTheirCompany(driver);
  await dump.restore();

  await eraseAgain();

  expect(await statusFor(driver)).toBe(410);
});

test.each([byThemselves, byTheirCompany])(
  'an erasure whose commit failed is not carried out later (%#)',
  async (erase) => {
    const driver = await backend.addDriver();
    await sql`create table pins (user_id uuid references users initially deferred)`.execute(
      backend.db,
    );
    await sql`insert into pins values (${driver.id})`.execute(backend.db);
    await Promise.allSettled([erase(driver)]);
    await sql`drop table pins`.execute(backend.db);

    await eraseAgain();

    expect(await statusFor(driver)).toBe(200);
  },
);

test('weeks that closed since the backup are left blank', async () => {
  const { companyId } = await backend.addDriver();
  const closedWeek = { companyId, weekStart: '2024-01-01', sums: '{}' };
  await backend.db.insertInto('closedWeeks').values(closedWeek).execute();
  onTestFinished(() => backend.db.deleteFrom('closedWeeks').execute());

  expect((await eraseAgain()).output).toContain('Weeks of fleet figures that stay blank');
});

test('a leaver is deactivated again', async () => {
  const driver = await aDriverWhoCameBack((leaver) => giveStatus(leaver, 'deactivated'));

  await eraseAgain();

  expect((await backend.as(driver).get('/me')).body.code).toBe('account_inactive');
});

test('a lost phone is signed out again and its owner stays active, in any order of the logs', async () => {
  const driver = await backend.addDriver();
  await backend.signIn(driver.email);
  const dump = await backend.dump();
  await giveStatus(driver, 'deactivated');
  await giveStatus(driver, 'active');
  await dump.restore();

  await eraseAgain(log.split('\n').reverse().join('\n'));

  const { rows } = await sql`
    select status, sign_in_generation, is_ended from users join oauth_records on user_id = users.id
    where users.id = ${driver.id} and kind = 'Grant'`.execute(backend.db);
  expect(rows).toEqual([{ status: 'active', signInGeneration: 2, isEnded: true }]);
});

test('a demoted manager is demoted again', async () => {
  const manager = await backend.addManager();
  const dump = await backend.dump();
  await giveRole(manager, { role: 'driver' });
  await dump.restore();

  await eraseAgain();

  expect((await backend.as(manager).read('/me')).role).toBe('driver');
});

test('a manager gets their latest limit again, in any order of the logs', async () => {
  const manager = await backend.addManager();
  const north = await addTeam(backend.db, manager.companyId);
  const south = await addTeam(backend.db, manager.companyId, 'South depot');
  const dump = await backend.dump();
  await giveRole(manager, { managedTeamIds: [north.id, south.id] });
  await giveRole(manager, { managedTeamIds: [south.id] });
  await dump.restore();

  await eraseAgain(log.split('\n').reverse().join('\n'));

  expect((await backend.as(manager).read('/me')).managedTeams).toEqual([south]);
});

test('what remove-admin --erase prints has it done again', async () => {
  const { email } = await anOperator('leaver@operator.example');
  const dump = await backend.dump();
  const { output } = await admin('remove-admin', '--erase', email);
  await dump.restore();

  await eraseAgain(output);

  const entries = backend.db.selectFrom('auditEntries').selectAll().where('subject', '=', email);
  expect(await entries.execute()).toEqual([]);
  expect(await findAdministrator(backend.db, email)).toBeUndefined();
});

test.each([
  ['journalctl', (line) => `Jan 06 12:00:00 host node[7]: ${line}`],
  ['Docker', (line) => JSON.stringify({ log: line, stream: 'stdout' })],
  ['a spreadsheet', (line) => `\uFEFFtime;message\r\n1;"${line.trim().replaceAll('"', '""')}"\r\n`],
])('a log is read as %s keeps it', async (_keeper, wrap) => {
  const driver = await aDriverWhoCameBack();

  await eraseAgain(wrap(log));

  expect(await statusFor(driver)).toBe(410);
});

test.each([
  ['gzipped', (text) => gzipSync(text), /api\.log.*Unpack it, or save it as UTF-8/],
  ['in UTF-16', (text) => Buffer.from(text, 'utf16le'), /api\.log.*save it as UTF-8/],
  ['cut short in an id', (text) => text + text.slice(0, -20), /api\.log.*Line 2 .* cut short/],
])('a log that is %s is refused, and nobody is erased', async (_fault, spoil, message) => {
  const driver = await aDriverWhoCameBack();

  const ended = await eraseAgain(spoil(log));

  expect(ended).toEqual({ exitCode: 1, output: expect.stringMatching(message) });
  expect(await statusFor(driver)).toBe(200);
});

test('a huge log is refused, with the way to shorten it', async () => {
  const ended = await admin('erase-again', await hugeScratchFile('api.log'));

  expect(ended).toEqual({ exitCode: 1, output: expect.stringContaining('grep access-change:') });
});
