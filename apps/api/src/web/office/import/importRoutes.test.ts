import { expect, onTestFinished, test } from 'vitest';
import { anImporter } from '../../../../test/staffFiles.ts';
import { addTeam } from '../../../../test/teams.ts';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';
import { ADDRESS_IS_TAKEN } from '../takenAddresses.ts';
import { MAX_FILE_BYTES } from './limits.ts';

const office = await useTestOffice();

test('a preview adds nobody and mails nothing', async () => {
  const { preview, people, domain } = await anImporter(office, 'Email');

  expect((await preview('sam@')).text).toContain('Invite 1 person');
  expect([await people(), await office.mailTo(`sam${domain}`)]).toEqual([[], []]);
});

test('confirming adds the people whom the preview showed, and no leaver', async () => {
  const { importLines, people } = await anImporter(office, 'Name,Email,Staff no,Language,Status');

  const page = await importLines(
    "Sam <&> O'Neil,sam@,007,fr,Active",
    'Otto,otto@,8,,Left',
    'Kim,kim',
  );

  expect(page.text).toContain('The import is done: 1 invited.');
  expect(await people()).toMatchObject([
    { displayName: "Sam <&> O'Neil", employeeNumber: '007', language: 'fr', role: 'driver' },
  ]);
});

test('with no name, the start of the address serves', async () => {
  const { importLines, people } = await anImporter(office, 'Email');

  await importLines('sam@');

  expect(await people()).toMatchObject([{ displayName: 'sam' }]);
});

test('the preview names each line that is left out, in order', async () => {
  const { preview, domain } = await anImporter(office, 'Email,Staff no');
  const stranger = await office.addDriver();

  const { rows } = await preview(stranger.email, 'sam', 'kim@,7', 'KIM@,8', 'lee@,007');

  expect(rows.slice(0, 4)).toEqual([
    `Line 2 ${stranger.email}: ${ADDRESS_IS_TAKEN}`,
    'Line 3 “sam” is not one e-mail address.',
    `Line 5 kim${domain} is already on line 4.`,
    'Line 6 The employee number “007” is already on line 4.',
  ]);
});

test('a team is found however the file spells it, and one that is new is made', async () => {
  const { importLines, people, companyId } = await anImporter(office, 'Email,Depot');
  await addTeam(office.db, companyId, 'Saint-Étienne');

  await importLines('a@,SAINT ETIENNE', 'b@,Leeds', 'c@,leeds', 'd@,');

  expect((await people()).map(({ team }) => team)).toEqual([
    'Saint-Étienne',
    'Leeds',
    'Leeds',
    null,
  ]);
});

test('a column that would make too many teams imports nobody', async () => {
  const { importLines, people } = await anImporter(office, 'Email,Location');

  const page = await importLines(...Array.from({ length: 201 }, (_, n) => `${n}@,Place ${n}`));

  expect(page.text).toContain('That would make 201 teams');
  expect(await people()).toEqual([]);
});

test('a preview lists a thousand of those who change, and all of them are changed', async () => {
  const { preview, confirm, importLines } = await anImporter(office, 'Email,Depot');
  const allIn = (depot) => Array.from({ length: 1001 }, (_, n) => `${n}@,${depot}`);
  // Other tests would wait for their invitations to be mailed.
  onTestFinished(() => office.db.deleteFrom('invitations').execute());
  await importLines(...allIn('Leeds'));

  const page = await preview(...allIn('York'));

  expect(page.rows).toHaveLength(1000);
  expect(page.text).toContain('These are the first 1,000 of 1,001 people.');
  expect((await confirm(page)).text).toContain('1,001 updated');
});

test('a ticked title makes managers, who can be limited to their own team', async () => {
  const { preview, confirm, people } = await anImporter(office, 'Email,Job title,Depot');
  const page = await preview('a@,Depot lead,Leeds', 'b@,Account manager,Leeds');

  await confirm(page, { 'title:0': 'on', limitManagers: 'on' });

  const [lead, other] = await people();
  expect(lead).toMatchObject({ role: 'manager', managedTeamIds: [lead.teamId] });
  expect(other).toMatchObject({ role: 'driver', managedTeamIds: null });
});

test('a column that was chosen by hand is shown with its samples, and then read', async () => {
  const { admin, preview, confirm, people } = await anImporter(office, 'Email,Known as');

  const page = await admin.updatePreview(await preview('sam@,Sam Roy'), { 'column:fullName': '1' });
  await confirm(page);

  expect(page.text).toContain('“Sam Roy”');
  expect(await people()).toMatchObject([{ displayName: 'Sam Roy' }]);
});

test('a choice that changes who is invited is shown before it is applied', async () => {
  const { preview, confirm, people } = await anImporter(office, 'Name,Email,Status');

  const again = await confirm(await preview('Edda,a@,S1', 'Otto,b@,S9'), { 'status:1': 'on' });
  expect(again.text).toContain('Nothing was imported');
  await confirm(again);

  expect(await people()).toMatchObject([{ displayName: 'Edda' }]);
});

test('the administrator can say how dates are written', async () => {
  const { admin, preview } = await anImporter(office, 'Email,Leaving date');

  const page = await admin.updatePreview(await preview('a@,04/01/2027'), {
    dateOrder: 'month_first',
  });

  expect(page.text).toContain('Invite 1 person');
});

test.each([
  ['Email 1,Email 2', '“Email 2” could mean the same'],
  ['Manager email,Home email', 'choose the one that holds people’s own e-mail addresses'],
])('with the columns %s, the preview asks', async (header, question) => {
  const { preview } = await anImporter(office, header);

  expect((await preview('a@,b@')).text).toContain(question);
});

test('a button that is pressed twice mails once, and says that it worked', async () => {
  const { preview, confirm, domain } = await anImporter(office, 'Email');
  const page = await preview('sam@');

  const answers = await Promise.all([confirm(page), confirm(page)]);

  expect(answers).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await office.mailTo(`sam${domain}`)).toHaveLength(1);
});

test('of two administrators who import at once, the second gets a new preview', async () => {
  const { admin, companyId, path, people } = await anImporter(office, 'Email');
  const both = [admin, await office.anAdministrator({ companyId })];
  const file = `Email\n${newAddress()}`;
  const pages = await Promise.all(both.map((each) => each.upload(`${path}/import`, file)));

  const answers = await Promise.all(both.map((each, n) => each.confirm(pages[n])));

  expect(answers.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  expect(await people()).toHaveLength(1);
});

test('an address that was taken since the preview stops the whole import', async () => {
  const { preview, confirm, people } = await anImporter(office, 'Email');
  const email = newAddress();
  const page = await preview('a@', email, 'b@');
  await office.addDriver({ email });

  expect((await confirm(page)).text).toMatch(/Nothing was imported.*Left out 1/);
  expect(await people()).toEqual([]);
});

test('a file that cannot be read gets its cause on the upload form', async () => {
  const { admin, path } = await office.aCompany();

  expect(await admin.upload(`${path}/import`, 'PK\x03\x04\x14\0')).toMatchObject({
    status: 400,
    text: expect.stringMatching(/Import a CSV.*If it is a workbook/),
  });
});

test.each([1, 1_000_000])('a file that is %i bytes too large is refused', async (excess) => {
  const { admin, path } = await office.aCompany();

  const { text } = await admin.upload(`${path}/import`, Buffer.alloc(MAX_FILE_BYTES + excess, 'a'));

  expect(text).toContain('The file is larger than 5 MB.');
});
