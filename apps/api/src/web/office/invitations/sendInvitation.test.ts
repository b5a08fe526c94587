import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../../../dev/mailbox/startMailbox.ts';
import { SHORT_DRIVE } from '../../../../test/drives.ts';
import { useTestBackend } from '../../../../test/useTestBackend.ts';
import { runDueJobs, startWorker } from '../../../app/jobs/startWorker.ts';
import { smtpSender } from '../../../platform/mail/smtpSender.ts';
import { readPerson } from '../people/readPeople.ts';
import { queueInvitations, queueSending } from './queueInvitations.ts';

const HEALTHY = { isDown: false, refused: null, beforeGreeting: async () => {} };
let smtp = HEALTHY;

const mailbox = await startMailbox({
  disabledCommands: ['AUTH', 'STARTTLS'],
  async onConnect(_session, done) {
    await smtp.beforeGreeting();
    done(smtp.isDown ? Object.assign(new Error('Try later'), { responseCode: 421 }) : null);
  },
  onRcptTo({ address }, _session, done) {
    done(address === smtp.refused ? new Error(`<${address}> is unknown`) : null);
  },
});
afterAll(mailbox.stop);

const backend = await useTestBackend({
  sendMail: smtpSender({ url: mailbox.smtpUrl, from: 'fleet@test.example', requireTls: false }),
});
const { db, services } = backend;

beforeEach(async () => {
  smtp = { ...HEALTHY };
  mailbox.messages.length = 0;
  await db.deleteFrom('invitations').execute();
});

async function invite(fields = {}) {
  const user = await backend.addDriver({ onboardedAt: null, ...fields });
  await queueInvitations(db, [user.id], services.now());
  return user;
}

/** What the schedule does each minute. */
async function sendWhatIsDue() {
  await queueSending(db);
  await runDueJobs(services);
}

const recipients = () => mailbox.messages.map(({ to }) => to).toReversed();

test('an invitation outlasts an outage of a week', async () => {
  smtp.isDown = true;
  const { email } = await invite();
  backend.setClock('2027-01-13T12:00:00Z');
  await sendWhatIsDue();

  smtp.isDown = false;
  await sendWhatIsDue();

  expect(recipients()).toEqual([email]);
});

test('a refused address is marked, and holds up nobody else', async () => {
  const colleague = await invite();
  backend.setClock('2027-01-06T12:01:00Z');
  const { id: personId, companyId, email } = await invite();
  smtp.refused = email;

  await sendWhatIsDue();

  expect((await readPerson(db, { companyId, personId })).standing).toBe('refused');
  expect(recipients()).toEqual([colleague.email]);
});

test('a refused address is tried again after an hour', async () => {
  const { email } = await invite();
  smtp.refused = email;
  await sendWhatIsDue();

  smtp.refused = null;
  backend.setClock('2027-01-06T13:00:00Z');
  await sendWhatIsDue();

  expect(recipients()).toEqual([email]);
});

test('an address that is still refused after three days is given up', async () => {
  smtp.refused = (await invite()).email;
  backend.setClock('2027-01-09T12:00:00Z');
  await sendWhatIsDue();

  smtp.refused = null;
  backend.setClock('2027-01-10T12:00:00Z');
  await sendWhatIsDue();

  expect(recipients()).toEqual([]);
});

test('nobody is invited while they, or their company, have no access', async () => {
  await invite({ status: 'deactivated' });
  await invite({ companyId: (await backend.addCompany({ status: 'suspended' })).id });

  await sendWhatIsDue();

  expect(recipients()).toEqual([]);
});

test('a new invitation goes ahead of a backlog', async () => {
  const earlier = await invite();
  backend.setClock('2027-01-06T12:01:00Z');
  const later = await invite();

  await sendWhatIsDue();

  expect(recipients()).toEqual([later.email, earlier.email]);
});

test('a company’s name cannot add a header to the mail', async () => {
  const company = await backend.addCompany({ name: 'Acme\r\nBcc: other@acme.example' });
  const { email } = await invite({ companyId: company.id });

  await sendWhatIsDue();

  expect(mailbox.messages).toMatchObject([
    { to: email, subject: 'Acme Bcc: other@acme.example invites you to Fleet Driving Analysis' },
  ]);
});

test('a trip is scored while invitations wait on a mail server that hangs', async () => {
  const greeting = Promise.withResolvers();
  let connections = 0;
  smtp.beforeGreeting = () => {
    connections++;
    return greeting.promise;
  };
  const worker = await startWorker(services);
  onTestFinished(() => Promise.all([greeting.resolve(), worker.stop()]));
  for (let count = 0; count < 10; count++) await invite();
  await expect.poll(() => connections, { timeout: 30_000 }).toBeGreaterThan(0);

  const driver = await backend.addDriver();
  const tripId = await backend.sendDrive(driver, SHORT_DRIVE);

  const trip = () => backend.as(driver).read(`/trips/${tripId}`);
  await expect.poll(trip, { timeout: 30_000 }).toMatchObject({ status: 'scored' });
  expect(connections).toBe(1);
});
