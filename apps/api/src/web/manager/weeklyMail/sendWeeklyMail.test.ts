import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startMailbox } from '../../../../dev/mailbox/startMailbox.ts';
import { aReportedFleet } from '../../../../test/reportedFleet.ts';
import { useTestDesk } from '../../../../test/useTestDesk.ts';
import { newAddress, officeBrowser } from '../../../../test/useTestOffice.ts';
import { addJob } from '../../../platform/jobs/addJob.ts';
import { smtpSender } from '../../../platform/mail/smtpSender.ts';
import { SEND_WEEKLY_MAIL, sendWeeklyMail } from './sendWeeklyMail.ts';

const THURSDAY = '2027-01-07T00:00:00Z';
const AN_HOUR_LATER = '2027-01-07T01:00:00Z';
const NEXT_THURSDAY = '2027-01-14T00:00:00Z';

let refusalCode = null;
const mailbox = await startMailbox({
  disabledCommands: ['AUTH', 'STARTTLS'],
  onRcptTo(_address, _session, done) {
    done(refusalCode && Object.assign(new Error('No'), { responseCode: refusalCode }));
  },
});
afterAll(mailbox.stop);

const desk = await useTestDesk();
const worker = {
  ...desk.services,
  sendMail: smtpSender({ url: mailbox.smtpUrl, from: 'fleet@test.example', requireTls: false }),
};

beforeEach(async () => {
  refusalCode = null;
  mailbox.messages.length = 0;
  await desk.db.deleteFrom('weeklyMails').execute();
  await desk.db.deleteFrom('rateLimits').execute();
});

async function aSubscriber(fields = {}, locale?) {
  const manager = await desk.aManager(fields, locale);
  await manager.post('/manager/weekly-mail/start');
  return manager;
}

async function runScheduleAt(instant) {
  desk.setClock(instant);
  await desk.closeWeeks();
  await sendWeeklyMail(worker);
}

describe('what it says', () => {
  async function mailOfLastWeek(fieldsIn = () => ({}), locale?) {
    const fleet = await aReportedFleet(desk);
    await aSubscriber({ companyId: fleet.manager.companyId, ...fieldsIn(fleet) }, locale);
    await desk.db.updateTable('weeklyMails').set({ mailedWeek: null }).execute();
    await sendWeeklyMail(worker);
    return mailbox.messages[0];
  }

  test('is the week’s scores, and where to look', async () => {
    expect(await mailOfLastWeek()).toMatchObject({
      subject: 'Acme Deliveries: driving in the week of 28 Dec 2026',
      text: expect.stringMatching(/Safety: 7.5 out of 10.*=South\. .*Harsh braking\./s),
    });
  });

  test('is in the language in which it was chosen', async () => {
    expect((await mailOfLastWeek(undefined, 'fr-FR')).text).toMatch(/Sécurité\s: 7,5 sur 10/);
  });

  test('is only of a limited manager’s own teams', async () => {
    const { text } = await mailOfLastWeek(({ north }) => ({ managedTeamIds: [north.id] }));

    expect(text).toContain('Safety: 9.0');
    expect(text).not.toContain('South');
  });
});

test('it is off until it is chosen', async () => {
  const manager = await desk.aManager();
  expect((await manager.get('/manager/weekly-mail')).text).toContain('It is off');

  await runScheduleAt(THURSDAY);

  expect(mailbox.messages).toEqual([]);
});

test('nothing comes until another week has closed', async () => {
  const manager = await desk.aManager();
  await desk.closeWeeks();
  await manager.post('/manager/weekly-mail/start');

  await runScheduleAt('2027-01-06T23:59:00Z');

  expect(mailbox.messages).toEqual([]);
});

test('each week comes once', async () => {
  await aSubscriber();

  for (const instant of [THURSDAY, AN_HOUR_LATER, NEXT_THURSDAY]) await runScheduleAt(instant);

  expect(mailbox.messages.map(({ subject }) => subject.split('week of ')[1])).toEqual([
    '4 Jan 2027',
    '28 Dec 2026',
  ]);
});

test('one job reaches every manager who chose it', async () => {
  const [one, other] = [await aSubscriber(), await aSubscriber()];
  await desk.closeWeeks(THURSDAY);

  await addJob(desk.db, SEND_WEEKLY_MAIL, {});

  expect(await desk.mailTo(one.email)).toHaveLength(1);
  expect(await desk.mailTo(other.email)).toHaveLength(1);
});

test('two workers at once send one copy', async () => {
  await aSubscriber();
  desk.setClock(THURSDAY);
  await desk.closeWeeks();

  await Promise.all([sendWeeklyMail(worker), sendWeeklyMail(worker)]);

  expect(mailbox.messages).toHaveLength(1);
});

test.each([
  [451, 1],
  [550, 0],
])('after the mail server answers %i, %i is sent later', async (code, copies) => {
  await aSubscriber();
  refusalCode = code;
  await runScheduleAt(THURSDAY);

  refusalCode = null;
  await runScheduleAt(AN_HOUR_LATER);

  expect(mailbox.messages).toHaveLength(copies);
});

test('it waits while sign-in codes use up the minute', async () => {
  await aSubscriber();
  const slowWorker = { ...worker, invitationsPerMinute: 1 };
  desk.setClock(THURSDAY);
  await desk.closeWeeks();
  await officeBrowser(desk).post('/admin/sign-in', { email: newAddress() });

  await sendWeeklyMail(slowWorker);
  expect(mailbox.messages).toHaveLength(0);

  desk.setClock('2027-01-07T00:01:00Z');
  await sendWeeklyMail(slowWorker);
  expect(mailbox.messages).toHaveLength(1);
});

const change = ({ id }, fields) =>
  desk.db.updateTable('users').set(fields).where('id', '=', id).execute();

test.each([
  ['stopped it', (manager) => manager.post('/manager/weekly-mail/stop')],
  ['was demoted', (manager) => change(manager, { role: 'driver' })],
  ['was deactivated', (manager) => change(manager, { status: 'deactivated' })],
  ['is suspended', (manager) => desk.changeCompany(manager, { status: 'suspended' })],
])('a manager who %s gets none', async (_name, end) => {
  await end(await aSubscriber());

  await runScheduleAt(THURSDAY);

  expect(mailbox.messages).toEqual([]);
});

describe('the link to stop it', () => {
  async function aStopLink() {
    await aSubscriber();
    await runScheduleAt(THURSDAY);
    return mailbox.messages[0].text.trim().split('\n').at(-1);
  }

  test('stops nothing by being opened, as a virus scanner does', async () => {
    await fetch(await aStopLink());

    await runScheduleAt(NEXT_THURSDAY);

    expect(mailbox.messages).toHaveLength(2);
  });

  test.each([URLSearchParams, FormData])(
    'stops it with no sign-in, given a $name',
    async (Body) => {
      const body = new Body();
      body.set('List-Unsubscribe', 'One-Click');
      await fetch(await aStopLink(), { method: 'POST', body });

      await runScheduleAt(NEXT_THURSDAY);

      expect(mailbox.messages).toHaveLength(1);
    },
  );
});
