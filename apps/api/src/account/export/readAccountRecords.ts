import type { Db } from '../../platform/db/database.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { accountDeleted } from '../../platform/http/ApiError.ts';
import { wordTips } from '../../progress/coaching/tips.ts';

type RowsByTable = Partial<Record<keyof Tables, object[]>>;

/** Their rows are the user's alone and hold no secret, so they are exported whole. */
const OWN_TABLES = [
  'vehicles',
  'deletedTrips',
  'deletedDrives',
  'personalRecords',
  'pooledWeeks',
  'recordingHealth',
  'challengeEntries',
  'heldTrips',
  'prizes',
  'withdrawnEntries',
  'mileageClaims',
  'invitations',
  'helpRequests',
  'sharedWeeks',
] as const;

/** All that is held on a person, besides trips and samples. */
export async function readAccountRecords(db: Db, userId: string): Promise<RowsByTable> {
  const user = await db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .leftJoin('teams', 'teams.id', 'users.teamId')
    .selectAll('users')
    .select(['companies.name as companyName', 'teams.name as teamName'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted);

  // No copy of the key may outlive an erasure.
  const records: RowsByTable = { users: [{ ...user, logKey: undefined }] };
  for (const table of OWN_TABLES) {
    records[table] = await db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  }
  const tips = await db
    .selectFrom('coachingTips')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  return {
    ...records,
    coachingTips: wordTips(tips, user.units, { locale: 'en', region: '' }),
    tripChunks: await db
      .selectFrom('tripChunks')
      .select(['userId', 'tripId', 'seq', 'receivedAt', 'size'])
      .where('userId', '=', userId)
      .execute(),
    weeklyMails: await db
      .selectFrom('weeklyMails')
      .select(['userId', 'isOn', 'locale', 'mailedWeek', 'triedAt'])
      .where('userId', '=', userId)
      .execute(),
    disputes: await readDisputesMadeOrDecided(db, userId),
    helpNotes: await readNotesReceivedOrWritten(db, userId),
    challenges: await readChallengesMadeOrEntered(db, userId),
    ...(await readSignIns(db, userId, user.email)),
    ...(await readBackOfficeRecords(db, user.email)),
  };
}

/** Each side of a dispute leaves out the other person. */
async function readDisputesMadeOrDecided(db: Db, userId: string): Promise<object[]> {
  const disputes = db.selectFrom('disputes').select(['id', 'status', 'decidedAt']);
  const made = disputes
    .select(['userId', 'tripId', 'eventId', 'event', 'reason', 'createdAt'])
    .select(['mayGoToAdministrators', 'announcedTo'])
    .where('userId', '=', userId);
  const decided = disputes.select('decidedBy').where('decidedBy', '=', userId);
  return [...(await made.execute()), ...(await decided.execute())];
}

/** The same goes for a note. */
async function readNotesReceivedOrWritten(db: Db, userId: string): Promise<object[]> {
  const notes = db.selectFrom('helpNotes').select(['id', 'text', 'createdAt']);
  const requests = db.selectFrom('helpRequests').select('id').where('userId', '=', userId);
  const received = notes.select('requestId').where('requestId', 'in', requests);
  const written = notes.select('authorId').where('authorId', '=', userId);
  return [...(await received.execute()), ...(await written.execute())];
}

function readChallengesMadeOrEntered(db: Db, userId: string): Promise<object[]> {
  const entered = db
    .selectFrom('challengeEntries')
    .select('challengeId')
    .where('userId', '=', userId);
  return db
    .selectFrom('challenges')
    .select(['id', 'title', 'metric', 'startDate', 'endDate', 'minDistanceKm', 'rewardText'])
    .select(['maxSetAsideShare', 'changes'])
    .select((eb) => eb('createdBy', '=', userId).as('isMadeByYou'))
    .where((eb) => eb('createdBy', '=', userId).or('id', 'in', entered))
    .execute();
}

async function readSignIns(db: Db, userId: string, email: string): Promise<RowsByTable> {
  return {
    oauthRecords: await db
      .selectFrom('oauthRecords')
      .select(['userId', 'kind', 'rotations', 'isEnded', 'createdAt', 'consumedAt', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
    managerSessions: await db
      .selectFrom('managerSessions')
      .select(['userId', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
    signInCodes: await db
      .selectFrom('signInCodes')
      .select(['email', 'tries', 'used', 'expiresAt'])
      .where('email', '=', email)
      .execute(),
  };
}

async function readBackOfficeRecords(db: Db, email: string): Promise<RowsByTable> {
  const administrator = db.selectFrom('administrators').where('email', '=', email);
  // Each side of an entry leaves out the other person.
  const entries = db.selectFrom('auditEntries').select(['id', 'at', 'companyId', 'action']);
  const about = entries.select(['subject', 'detail']).where('subject', '=', email);
  const madeBy = entries.select('actor').where('actor', '=', email);
  return {
    administrators: await administrator.selectAll().execute(),
    officeSessions: await db
      .selectFrom('officeSessions')
      .select(['administratorId', 'expiresAt'])
      .where('administratorId', 'in', administrator.select('id'))
      .execute(),
    auditEntries: [...(await about.execute()), ...(await madeBy.execute())],
  };
}
