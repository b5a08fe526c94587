import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../../../dev/mailbox/startMailbox.ts';
import { SHORT_DRIVE } from '../../../../test/drives.ts';
import { beginSignIn } from '../../../../test/signInOverHttp.ts';
import { useTestBackend } from '../../../../test/useTestBackend.ts';
import { startWorker } from '../../../app/jobs/startWorker.ts';
import { smtpSender } from '../../../platform/mail/smtpSender.ts';
import { readPerson } from '../people/readPeople.ts';
import { queueInvitations, queueSending } from './queueInvitations.ts';
import { sendInvitation } from './sendInvitation.ts';

const HEALTHY = {
  isDown: false,
  refused: null,
  refusalCode: 550,
  beforeGreeting: async () => {},
  beforeAnswer: async () => {},
};
let smtp = HEALTHY;

const anAnswer = (responseCode) => Object.assign(new Error('No'), { responseCode });

const mailbox = await startMailbox(
  {
    disabledCommands: ['AUTH', 'STARTTLS'],
    async onConnect(_session, done) {
      await smtp.beforeGreeting();
      done(smtp.isDown ? anAnswer(421) : null);
    },
    onRcptTo({ address }, _session, done) {
      done(address === smtp.refused ? anAnswer(smtp.refusalCode) : null);
    },
  },
  () => smtp.beforeAnswer(),
);
afterAll(mailbox.stop);

const backend = await useTestBackend({
  sendMail: smtpSender({ url: mailbox.smtpUrl, from: 'fleet@test.example', requireTls: false }),
});
const { db, services } = backend;
const operator = await db
  .insertInto('administrators')
  .values({ email: 'operator@test.example' })
  .returning('id')
  .executeTakeFirstOrThrow();

beforeEach(async () => {
  smtp = { ...HEALTHY };
  mailbox.messages.length = 0;
  await db.deleteFrom('invitations').execute();
  await db.deleteFrom('rateLimits').execute();
});

async function invite(fields = {}) {
  const user = await backend.addDriver({ onboardedAt: null, ...fields });
  await queueInvitations(db, operator, [user.id], services.now());
  return user;
}

/** What the schedule does each minute. */
async function sendWhatIsDue() {
  await queueSending(db);
  await backend.finishJobs();
}

const recipients = () => mailbox.messages.map(({ to }) => to).toReversed();

test('an invitation outlasts an outage of a week', async () => {
  smtp.isDown = true;
  const { email } = await invite();
  backend.setClock('2027-01-13T12:00:00Z');
  await sendWhatIsDue();

  smtp.isDown = false;
  backend.setClock('2027-01-13T12:01:00Z');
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

test('a deferred address waits its turn behind the others, and is tried a minute later', async () => {
  const deferred = await invite();
  Object.assign(smtp, { refused: deferred.email, refusalCode: 451 });
  await sendWhatIsDue();
  const colleague = await invite();

  smtp.refused = null;
  backend.setClock('2027-01-06T12:01:00Z');
  await sendWhatIsDue();

  expect(recipients()).toEqual([colleague.email, deferred.email]);
});

test('an address that is still deferred after an hour is marked as refused', async () => {
  const { id: personId, companyId, email } = await invite();
  Object.assign(smtp, { refused: email, refusalCode: 451 });

  backend.setClock('2027-01-06T13:00:00Z');
  await sendWhatIsDue();

  expect((await readPerson(db, { companyId, personId })).standing).toBe('refused');
});

/** Three workers each take a job at this time of day. */
function sendAt(time, invitationsPerMinute) {
  backend.setClock(`2027-01-06T${time}Z`);
  return Promise.all([1, 2, 3].map(() => sendInvitation({ ...services, invitationsPerMinute })));
}

test('at fifteen a minute, all workers together mail one invitation in four seconds', async () => {
  for (let count = 0; count < 5; count++) await invite();

  for (const time of ['12:00:00', '12:00:03', '12:00:04', '12:00:07']) await sendAt(time, 15);

  expect(recipients()).toHaveLength(2);
});

test('workers that find the same invitation mail it once', async () => {
  const { email } = await invite();

  await sendAt('12:00:00', 600);

  expect(recipients()).toEqual([email]);
});

test('a sign-in code takes the place of an invitation', async () => {
  for (let count = 0; count < 2; count++) await invite();

  await (await beginSignIn(backend.url)).enterAddress('dana@acme.example');
  for (const time of ['12:00:00', '12:00:30']) await sendAt(time, 2);

  expect(mailbox.messages.filter(({ code }) => !code)).toHaveLength(1);
});

test('invitations stop for the day after five hours’ worth', async () => {
  for (let count = 0; count < 2; count++) await invite();
  await sendAt('12:00:00', 15);
  await db.updateTable('rateLimits').set({ hits: 4500 }).execute();

  await sendAt('18:00:00', 15);

  expect(recipients()).toHaveLength(1);
});

/** Resolves when the mail server has an invitation and has not answered. */
async function handOverInvitation() {
  const [handedOver, answer] = [Promise.withResolvers(), Promise.withResolvers()];
  smtp.beforeAnswer = () => {
    smtp.beforeAnswer = HEALTHY.beforeAnswer;
    handedOver.resolve();
    return answer.promise;
  };
  const { id: personId, companyId } = await invite();
  const job = sendInvitation(services);
  onTestFinished(() => Promise.all([answer.resolve(), job]));
  const standing = async () => (await readPerson(db, { companyId, personId })).standing;
  await handedOver.promise;
  await expect.poll(standing, { timeout: 30_000 }).toBe('sent');
  return { answer, standing };
}

test('an invitation that the mail server has is not sent again, however late its answer', async () => {
  await handOverInvitation();

  backend.setClock('2027-01-07T12:00:00Z');
  await sendWhatIsDue();

  expect(recipients()).toHaveLength(1);
});

test('a late refusal is still marked', async () => {
  const { answer, standing } = await handOverInvitation();

  answer.reject(anAnswer(554));

  await expect.poll(standing, { timeout: 30_000 }).toBe('refused');
});

test('no transaction is open while the mail server is awaited', async () => {
  await handOverInvitation();

  const { rows } = await sql`
    select query from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction'`.execute(db);

  expect(rows).toEqual([]);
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
