import { beforeAll, describe, test } from 'vitest';
import { startMailbox } from '../../dev/mailbox/startMailbox.ts';
import { addCompany, addDriver } from '../people.ts';
import { beginSignIn } from '../signInOverHttp.ts';
import { startDrippingMailbox } from '../startDrippingMailbox.ts';
import { startProduction } from '../startProduction.ts';
import { officeBrowser } from '../useTestOffice.ts';

const ADMINISTRATOR = 'admin@acme.example';
const STUCK_CODE = 'stuck.code@acme.example';
const STUCK_INVITATION = 'stuck.invitation@acme.example';
const NEXT = 'next@acme.example';

/** The production server on this mail server, with an administrator who is signed in. */
async function startOn(mailbox) {
  const { url, db, worker, stop } = await startProduction({ SMTP_URL: mailbox.smtpUrl });
  const { id: companyId } = await addCompany(db);
  await db.insertInto('administrators').values({ email: ADMINISTRATOR, companyId }).execute();
  const admin = officeBrowser({ url, mailbox });
  await admin.signIn(ADMINISTRATOR);

  return {
    mailbox,
    worker,
    stop: () => stop().then(mailbox.stop),
    async invite(...emails) {
      const file = ['Email', ...emails].join('\n');
      await admin.confirm(await admin.upload(`/admin/companies/${companyId}/import`, file));
    },
    async askForCode(email) {
      await addDriver(db, { email });
      const attempt = await beginSignIn(url);
      return { ...attempt, page: await attempt.enterAddress(email) };
    },
    waiting: async () =>
      (await admin.get(`/admin/companies/${companyId}/people?status=sending`)).rows,
    invited: () => mailbox.messages.flatMap(({ to, code }) => (code ? [] : to)).toReversed(),
  };
}

describe.concurrent('a mail server that delivers some mail and never says so', () => {
  let server;
  beforeAll(async () => {
    const beforeAnswer = async (to) => to.startsWith('stuck') && new Promise(() => {});
    server = await startOn(await startMailbox(undefined, beforeAnswer));
    return server.stop;
  });

  test('a code works as soon as it arrives', async ({ expect }) => {
    const { enterCode } = await server.askForCode(STUCK_CODE);

    const redirect = await enterCode(server.mailbox.latestCode(STUCK_CODE));

    expect(redirect.url.searchParams.has('code')).toBe(true);
  });

  test('an invitation goes once, and holds up neither the next nor a stop', async ({ expect }) => {
    await server.invite(STUCK_INVITATION);
    await expect.poll(server.invited).toContain(STUCK_INVITATION);

    await server.invite(NEXT);

    await expect.poll(server.invited).toContain(NEXT);
    expect(await server.worker.stop()).toMatchObject({ exitCode: 0 });
    expect(server.invited()).toEqual([STUCK_INVITATION, NEXT]);
    expect(await server.waiting()).toEqual([]);
  });
});

describe.concurrent('a mail server that drips its answer to some recipients', () => {
  const invitationDrips = Promise.withResolvers();
  let server;
  beforeAll(async () => {
    const mailbox = await startDrippingMailbox((sent) => {
      if (sent.includes(STUCK_INVITATION)) invitationDrips.resolve();
      return sent.includes('<stuck');
    });
    server = await startOn(mailbox);
    return server.stop;
  });

  test('the sign-in page does not hang', async ({ expect }) => {
    const { page } = await server.askForCode(STUCK_CODE);

    expect(page.html).toContain('taking longer than usual');
  });

  test('an invitation does not hold up the next', async ({ expect }) => {
    await server.invite(STUCK_INVITATION);
    await invitationDrips.promise;

    await server.invite(NEXT);

    await expect.poll(server.invited).toEqual([NEXT]);
  });
});

describe('a mail server that takes 30 messages a minute', () => {
  let server;
  beforeAll(async () => {
    const takenAt = [];
    const mailbox = await startMailbox({
      disabledCommands: ['AUTH', 'STARTTLS'],
      onMailFrom(_address, _session, done) {
        if (takenAt.filter((at) => at > Date.now() - 60_000).length >= 30)
          return done(Object.assign(new Error('Rate exceeded'), { responseCode: 421 }));
        takenAt.push(Date.now());
        done();
      },
    });
    server = await startOn(mailbox);
    return server.stop;
  });

  test('twenty drivers get their codes while a hundred invitations go out', async ({ expect }) => {
    const addresses = (length, name) =>
      Array.from({ length }, (_, n) => `${name}${n}@acme.example`);
    await server.invite(...addresses(100, 'invited'));
    await expect.poll(() => server.invited().length).toBeGreaterThan(1);

    const statuses = new Set();
    for (const email of addresses(20, 'driver')) {
      statuses.add((await server.askForCode(email)).page.status);
    }

    expect([...statuses]).toEqual([200]);
  });
});
