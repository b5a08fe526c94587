import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { exportedFiles } from '../../../test/exportedFiles.ts';
import { addHelpRequest } from '../../../test/helpRequests.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';

const NOBODYS = 'Holds nothing on any person';
const SECRET = 'A secret of signing in, or its hash';

/** Every table or column that is not exported, with the reason. */
const NOT_EXPORTED = {
  companies: 'The company’s own settings. Its name is exported with the user',
  teams: 'The company’s own. The name of the user’s team is exported with the user',
  closedWeeks: NOBODYS,
  firstReleaseWeeks: NOBODYS,
  kyselyMigration: NOBODYS,
  kyselyMigrationLock: NOBODYS,
  loadedDataFiles: NOBODYS,
  roadRegions: NOBODYS,
  roadTiles: NOBODYS,
  weatherObservations: NOBODYS,
  weatherStations: NOBODYS,
  erasedUsers: 'Has a row only once the account is gone',
  erasedRefreshTokens: 'Has a row only once the account is gone',
  rateLimits: 'Short-lived counts under a keyed hash',
  sentForms: 'The short-lived answer to a form, under the hash of a session',
  notices: NOBODYS,
  'challenges.companyId': NOBODYS,
  'challenges.startsAt': NOBODYS,
  'challenges.endsAt': NOBODYS,
  'challenges.state': NOBODYS,
  'challenges.participants': NOBODYS,
  'challenges.isFinal': NOBODYS,
  'challenges.teamIds': NOBODYS,
  'challenges.revision': NOBODYS,
  'challenges.createdBy': 'Exported as isMadeByYou, since it may name someone else',
  'challenges.numberSeed': 'Would help to unmask “Driver #n”',
  'managerSessions.idHash': SECRET,
  'oauthRecords.idHash': SECRET,
  'oauthRecords.grantId': SECRET,
  'oauthRecords.payload': SECRET,
  'officeSessions.idHash': SECRET,
  'signInCodes.attemptHash': SECRET,
  'signInCodes.codeHash': SECRET,
  'users.logKey': 'A copy would outlive the erasure that must destroy it',
  'weeklyMails.stopToken': 'The secret of the link that stops the mail',
};

const backend = await useTestBackend();

/** Has a row in each table that is exported. */
async function aPersonWithEverything() {
  const { manager: user, decide } = await aDisputedDrive(backend);
  const { id: userId, email, companyId } = user;
  const phone = backend.as(user);
  const insert = (table, row) =>
    backend.db.insertInto(table).values(row).returningAll().executeTakeFirst();

  await decide('declined');
  await backend.signIn(email);
  await backend.addVehicle(user);
  const trip = await backend.addDrive(user, SHORT_DRIVE);
  const dispute = { eventId: trip.events[0].id, reason: 'avoided_hazard' };
  await phone.post(`/trips/${trip.id}/disputes`, dispute);
  for (let count = 0; count < 5; count++) await backend.addScoredTrip(user);
  await phone.delete(`/trips/${(await backend.addScoredTrip(user)).id}`);
  const { id: challengeId } = await backend.addChallenge(user);
  await phone.put(`/challenges/${challengeId}/entry`);
  await insert('prizes', { userId, challengeId, claimedAt: TEST_NOW });
  await insert('withdrawnEntries', { userId, challengeId, withdrawnAt: TEST_NOW });
  await insert('pooledWeeks', { userId, weekStart: '2027-01-04', lastTripAt: TEST_NOW });
  await phone.put('/me/recording-health', { isHealthy: true });
  const { id: requestId } = await addHelpRequest(backend.db, user, '2027-01-04');
  await insert('helpNotes', { requestId, authorId: userId, text: 'Hello', createdAt: TEST_NOW });
  await insert('sharedWeeks', { userId, weekStart: '2027-01-04' });
  await insert('mileageClaims', {
    userId,
    month: '2026-12',
    number: 1,
    submittedAt: TEST_NOW,
    lines: '[]',
  });
  await insert('invitations', { userId, state: 'sent', requestedAt: TEST_NOW });
  await insert('auditEntries', {
    companyId,
    actor: email,
    action: 'person_invited',
    subject: email,
  });
  const { id: administratorId } = await insert('administrators', { email, companyId });
  await insert('officeSessions', { idHash: userId, administratorId, expiresAt: TEST_NOW });
  await insert('weeklyMails', { userId, isOn: true, locale: 'en' });
  await insert('managerSessions', { idHash: userId, userId, expiresAt: TEST_NOW });
  return phone;
}

async function columnsInExport(phone) {
  const files = await exportedFiles(phone);
  const fileIn = (place) => files.find(({ name }) => name.startsWith(place));
  const rowsByTable = {
    ...JSON.parse(fileIn('account.json').bytes),
    trips: [JSON.parse(fileIn('trips/').bytes)],
  };
  const columns = Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.flatMap(Object.keys).map((column) => `${table}.${column}`),
  );
  return fileIn('samples/') ? [...columns, 'tripChunks.packed'] : columns;
}

async function columnsInDatabase() {
  const { rows } = await sql`
    select table_name || '.' || column_name as name
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE'`.execute(backend.db);
  return rows.map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
}

const hasReason = (column) => column in NOT_EXPORTED || column.split('.')[0] in NOT_EXPORTED;

test('every column in the database is exported, or listed with a reason', async () => {
  const exported = await columnsInExport(await aPersonWithEverything());

  const leftOut = (await columnsInDatabase()).filter((column) => !exported.includes(column));

  expect(leftOut.filter((column) => !hasReason(column))).toEqual([]);
});

test('nothing that is listed as left out is exported', async () => {
  const exported = await columnsInExport(await aPersonWithEverything());

  expect(exported.filter(hasReason)).toEqual([]);
});
