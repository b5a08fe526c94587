import { expect, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { exportedFiles } from '../../../test/exportedFiles.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';
import { FILES_PER_PAGE } from './readExportPage.ts';

const backend = await useTestBackend();

const OVER_A_PAGE = Array.from({ length: FILES_PER_PAGE + 2 }, (_item, index) => index);

async function namesIn(folder, user) {
  const files = await exportedFiles(backend.as(user));
  return files.map(({ name }) => name).filter((name) => name.startsWith(folder));
}

async function addUnfinishedUpload(user, seqs) {
  const chunk = { userId: user.id, tripId: crypto.randomUUID(), receivedAt: TEST_NOW };
  const chunks = seqs.map((seq) => ({ ...chunk, seq, packed: Buffer.of(seq) }));
  await backend.db.insertInto('tripChunks').values(chunks).execute();
  return chunk.tripId;
}

async function addOverAPageOfTrips(driver) {
  const ids = [];
  while (ids.length < OVER_A_PAGE.length) ids.push((await backend.addScoredTrip(driver)).id);
  return ids.sort();
}

test('each trip is exported once, across pages', async () => {
  const driver = await backend.addDriver();
  const ids = await addOverAPageOfTrips(driver);

  expect(await namesIn('trips/', driver)).toEqual(ids.map((id) => `trips/2027-01-06_${id}.json`));
});

test('deleting a trip during the export makes it skip no other', async () => {
  const driver = await backend.addDriver();
  const ids = await addOverAPageOfTrips(driver);
  const phone = backend.as(driver);
  const pageAfter = ({ next }) => phone.read(`/me/export?page=${next}`);
  const firstTrips = await pageAfter(await phone.read('/me/export'));

  await phone.delete(`/trips/${ids[0]}`);

  expect((await pageAfter(firstTrips)).files).toHaveLength(2);
});

test('each chunk is exported once, even of an upload that was never finished', async () => {
  const driver = await backend.addDriver();
  const tripId = await addUnfinishedUpload(driver, OVER_A_PAGE);

  expect(await namesIn('samples/', driver)).toEqual(
    OVER_A_PAGE.map((seq) => `samples/${tripId}/${seq}.json.gz`),
  );
});

test('a manager’s export has none of a driver’s trips or samples', async () => {
  const manager = await backend.addManager();
  const driver = await backend.addDriver({ companyId: manager.companyId });
  await backend.addScoredTrip(driver);
  await addUnfinishedUpload(driver, [0]);

  expect(await namesIn('', manager)).toEqual(['README.txt', 'account.json']);
});

test.each([
  ['actor', 'subject'],
  ['subject', 'actor'],
])('the %s of an audit entry does not get its %s’s address', async (mine, theirs) => {
  const driver = await backend.addDriver();
  const entry = { action: 'person_invited', [mine]: driver.email, [theirs]: 'other@fleet.example' };
  await backend.db.insertInto('auditEntries').values(entry).execute();

  const [, account] = await exportedFiles(backend.as(driver));

  expect(JSON.parse(account.bytes).auditEntries).toHaveLength(1);
  expect(String(account.bytes)).not.toContain('other@fleet.example');
});

test.each(['trips', 'trips:1:0', `samples:${crypto.randomUUID()}:99999999999`])(
  'a made-up cursor is refused (%#)',
  async (cursor) => {
    const phone = backend.as(await backend.addDriver());

    expect((await phone.get(`/me/export?page=${cursor}`)).status).toBe(400);
  },
);

test('a manager’s export holds their decision, and nothing of the driver', async () => {
  const { manager, dispute, decide } = await aDisputedDrive(backend);
  await decide('accepted');

  const files = await exportedFiles(backend.as(manager));

  const account = JSON.parse(files.find(({ name }) => name === 'account.json').bytes);
  expect(account.disputes).toEqual([
    { id: dispute.id, status: 'accepted', decidedAt: TEST_NOW, decidedBy: manager.id },
  ]);
});
