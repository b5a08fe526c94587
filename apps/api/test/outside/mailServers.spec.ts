import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../dev/mailbox/startMailbox.ts';
import { addCompany, addDriver } from '../people.ts';
import { beginSignIn } from '../signInOverHttp.ts';
import { startDrippingMailbox } from '../startDrippingMailbox.ts';
import { startProduction } from '../startProduction.ts';
import { officeBrowser } from '../useTestOffice.ts';

const ADMINISTRATOR = 'admin@acme.example';
const STUCK = 'stuck@acme.example';

/** The production server on this mail server, with an administrator who is signed in. */
async function startOn(mailbox) {
  onTestFinished(mailbox.stop);
  const { url, db, stop, ...processes } = await startProduction({ SMTP_URL: mailbox.smtpUrl });
  onTestFinished(stop);
  const { id: companyId } = await addCompany(db);
  await db.insertInto('administrators').values({ email: ADMINISTRATOR, companyId }).execute();
  const admin = officeBrowser({ url, mailbox });
  await admin.signIn(ADMINISTRATOR);

  return {
    worker: processes.worker,
    async invite(...emails) {
      const file = ['Email', ...emails].join('\n');
      await admin.confirm(await admin.upload(`/admin/companies/${companyId}/import`, file));
    },
    async askForCode(email) {
      await addDriver(db, { email });
      const attempt = await beginSignIn(url);
      return { ...attempt, page: await attempt.enterAddress(email) };
    },
    invited: () => mailbox.messages.flatMap(({ to, code }) => (code ? [] : to)).toReversed(),
  };
}

/** It delivers the mail to `STUCK` at once, and never says so. */
function startSlowMailbox() {
  return startMailbox(undefined, async (to) => to === STUCK && new Promise(() => {}));
}

test('a slow mail server’s code works as soon as it arrives', async () => {
  const mailbox = await startSlowMailbox();
  const server = await startOn(mailbox);
  const { enterCode } = await server.askForCode(STUCK);

  const redirect = await enterCode(mailbox.latestCode(STUCK));

  expect(redirect.url.searchParams.has('code')).toBe(true);
});

test('a slow mail server gets each invitation once, and holds up no other', async () => {
  const server = await startOn(await startSlowMailbox());
  await server.invite(STUCK);
  await expect.poll(server.invited).toContain(STUCK);

  await server.invite('next@acme.example');

  await expect.poll(server.invited).toContain('next@acme.example');
  await server.invite('last@acme.example');
  await expect.poll(server.invited).toContain('last@acme.example');
  expect(await server.worker.stop()).toMatchObject({ exitCode: 0 });
  expect(server.invited()).toEqual([STUCK, 'next@acme.example', 'last@acme.example']);
});

test('a mail server that drips does not hang the sign-in page', async () => {
  const server = await startOn(await startDrippingMailbox((sent) => sent.includes(STUCK)));

  const { page } = await server.askForCode(STUCK);

  expect(page.html).toContain('taking longer than usual');
});

test('a mail server that drips on one invitation holds up no other', async () => {
  let isDripping = false;
  const dripsAfter = (sent) => sent.includes(STUCK) && (isDripping = true);
  const server = await startOn(await startDrippingMailbox(dripsAfter));
  await server.invite(STUCK);
  await expect.poll(() => isDripping).toBe(true);

  await server.invite('next@acme.example');

  await expect.poll(server.invited).toEqual(['next@acme.example']);
});

test('a mail server that takes 30 messages a minute has room for codes during an import', async () => {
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
  const server = await startOn(mailbox);
  await server.invite(...Array.from({ length: 100 }, (_, n) => `invited.${n}@acme.example`));
  await expect.poll(() => server.invited().length).toBeGreaterThan(1);

  const statuses = new Set();
  for (let n = 0; n < 20; n++) {
    statuses.add((await server.askForCode(`driver.${n}@acme.example`)).page.status);
  }

  expect([...statuses]).toEqual([200]);
});
