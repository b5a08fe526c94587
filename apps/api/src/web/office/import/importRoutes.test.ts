import { expect, test } from 'vitest';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';
import { MAX_FILE_BYTES } from './limits.ts';

const office = await useTestOffice();

async function anImporter() {
  const { admin, companyId, path } = await office.aCompany();
  const upload = (content) => admin.upload(`${path}/import`, content);
  return {
    companyId,
    upload,
    preview: (...emails) =>
      upload(['Name,Email', ...emails.map((email) => `Sam <&> O'Neil,${email}`)].join('\n')),
    confirm: admin.confirm,
    people: async () => (await admin.get(`${path}/people`)).rows,
  };
}

test('a preview adds nobody and mails nothing', async () => {
  const { preview, people } = await anImporter();
  const email = newAddress();

  expect((await preview(email)).text).toContain('Invite 1 person');
  expect([await people(), await office.mailTo(email)]).toEqual([[], []]);
});

test('confirming adds the people whom the preview showed', async () => {
  const { preview, confirm, people } = await anImporter();
  const email = newAddress();

  await confirm(await preview(email, 'not an address'));

  expect(await people()).toEqual([`Sam <&> O'Neil ${email} Driver Sending invitation`]);
});

test('the preview names each line that is left out, in order', async () => {
  const { preview, companyId } = await anImporter();
  const stranger = await office.addDriver();
  const leaver = await office.addDriver({ companyId, status: 'deactivated' });

  expect((await preview(stranger.email, 'sam@', leaver.email)).rows).toEqual([
    `Line 2 ${stranger.email}: This address is in use outside this company, so it cannot be added. Ask an operator, listed under Administrators, to release it.`,
    'Line 3 “sam@” is not one e-mail address.',
    expect.stringContaining(`Line 4 ${leaver.email}: This person is deactivated.`),
  ]);
});

test('a file that is sent again invites only those who are new in it', async () => {
  const { preview, confirm } = await anImporter();
  const [first, second] = [newAddress(), newAddress()];
  await confirm(await preview(first));
  await office.finishJobs();
  office.setClock('2027-01-06T18:00:00Z');

  const again = await preview(first, second);
  await confirm(again);

  expect(again.text).toContain('To invite 1 Already here 1 Left out 0');
  expect(await office.mailTo(first)).toHaveLength(1);
  expect(await office.mailTo(second)).toHaveLength(1);
});

test('a button that is pressed twice mails once', async () => {
  const { preview, confirm } = await anImporter();
  const email = newAddress();
  const page = await preview(email);

  const answers = await Promise.all([confirm(page), confirm(page)]);

  expect(answers).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await office.mailTo(email)).toHaveLength(1);
});

test('an address that was taken since the preview stops the whole import', async () => {
  const { preview, confirm, people } = await anImporter();
  const email = newAddress();
  const page = await preview(newAddress(), email, newAddress());
  await office.addDriver({ email });

  expect((await confirm(page)).text).toContain('so nobody was invited');
  expect(await people()).toEqual([]);
});

test('a file that cannot be read gets its cause on the upload form', async () => {
  const { upload } = await anImporter();

  expect(await upload('PK\x03\x04')).toMatchObject({
    status: 400,
    text: expect.stringMatching(/Import a CSV.*This is a workbook/),
  });
});

test.each([1, 1_000_000])('a file that is %i bytes too large is refused', async (excess) => {
  const { upload } = await anImporter();

  const { text } = await upload(Buffer.alloc(MAX_FILE_BYTES + excess, 'a'));

  expect(text).toContain('The file is larger than 5 MB.');
});
