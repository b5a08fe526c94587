import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { crowdedChunk } from '../../../test/crowdedChunks.ts';
import { restoreReleasedDatabase } from '../../../test/restoreReleasedDatabase.ts';
import { tipWriter } from '../../progress/coaching/tipWriter.ts';
import { BULK_PRIORITY } from '../../trips/scoring/queueScoring.ts';
import { storeChunk } from '../../trips/upload/storeChunk.ts';
import { readMigrations } from './migrate.ts';

async function migratedFromRelease1(changes) {
  const { db, drop } = await restoreReleasedDatabase('release-1', changes);
  onTestFinished(drop);
  return db;
}

test('no migration of the first release has been edited', async () => {
  const released = (await readMigrations()).filter(({ name }) => name <= '090-limit-rules');

  const words = released.flatMap(({ name, script }) => [name, ...script.split(/\s+/)]);

  expect(hash('sha256', words.join(' '))).toBe(
    'd584b511408ae7d2138fc3a8cfc6f676fcde1ac4c38865d3cb997d20ae759911',
  );
});

test.each([
  [{ eventType: 'harsh_brake' }, 0, 'count to three before you pass it too'],
  [{ eventType: 'speeding' }, 1, 'Set the speed limiter'],
  [{ eventType: 'call' }, 2, 'Set an automatic reply'],
  [null, 1, 'take a fifteen-minute break'],
])('a tip about %j with advice number %i keeps its words', async (weakness, number, words) => {
  const overall = { events: 2, trips: 5, per100Km: 2 };
  const review = { trips: 5, distanceKm: 100, weakness: weakness && { ...weakness, overall } };
  const db = await migratedFromRelease1(
    `update public.coaching_tips set review = '${JSON.stringify(review)}', general_advice = ${number}`,
  );

  const tip = await db.selectFrom('coachingTips').selectAll().executeTakeFirstOrThrow();

  expect(tipWriter({ locale: 'en', unit: 'km' })(tip)).toContain(words);
});

test.each([
  ['a new trip', 0, 0],
  ['a bulk rescore', 10, BULK_PRIORITY],
])('%s that was waiting keeps its rank in the queue', async (_name, before, priority) => {
  const db = await migratedFromRelease1(
    `update graphile_worker._private_jobs set priority = ${before}`,
  );

  const { rows } = await sql`select priority from graphile_worker.jobs order by id`.execute(db);

  expect(rows[0]).toEqual({ priority });
});

test('a chunk that the first release stored can be repeated, and not changed', async () => {
  const db = await migratedFromRelease1();
  const chunk = await db
    .selectFrom('tripChunks')
    .selectAll()
    .where('tripId', 'in', db.selectFrom('trips').select('id'))
    .executeTakeFirstOrThrow();

  await expect(storeChunk(db, chunk)).resolves.toBeUndefined();
  await expect(storeChunk(db, { ...chunk, packed: crowdedChunk({}) })).rejects.toThrow('has ended');
});

test('no stored event keeps a copy of its dispute', async () => {
  const db = await migratedFromRelease1();

  const trips = await db.selectFrom('trips').select('events').execute();

  const fields = trips.flatMap(({ events }) => events.flatMap(Object.keys));
  expect(fields).toContain('trace');
  expect(fields).not.toContain('dispute');
});

test.each([
  ['after', '2100-01-01', ['zoe@acme.example']],
  ['before', '2000-01-01', []],
])('a past deactivation %s a sign-in decides whether it has ended', async (_when, at, emails) => {
  const db = await migratedFromRelease1(
    `update public.audit_entries set subject = 'zoe@acme.example', at = '${at}'
     where action = 'person_deactivated'`,
  );

  const ended = await db
    .selectFrom('oauthRecords')
    .innerJoin('users', 'users.id', 'userId')
    .select('email')
    .distinct()
    .where('isEnded', '=', true)
    .execute();

  expect(ended.map(({ email }) => email)).toEqual(emails);
});

test.each([
  ['right', '2026-03-01T09:00:00.000Z', '2026-03-01T09:00:00.000Z'],
  ['years slow', '2019-03-01T09:00:00.000Z', '2026-03-05T00:00:00.000Z'],
  ['years fast', '2040-03-01T09:00:00.000Z', '2026-03-05T00:00:00.000Z'],
])(
  'a stored trip from a clock that was %s gets its time of arrival',
  async (_clock, endAt, withoutChunks) => {
    const chunksAt = '2026-03-02T00:00:00.000Z';
    const db = await migratedFromRelease1(
      `update public.users set created_at = '2026-01-01Z';
     update public.trip_chunks set received_at = '${chunksAt}';
     update public.trips set end_at = '${endAt}', revision = ${Date.parse('2026-03-05')}`,
    );

    const arrivals = await db
      .selectFrom('trips')
      .leftJoin('tripChunks', 'tripId', 'id')
      .select((eb) => [eb('seq', 'is not', null).as('hasChunks'), 'trips.receivedAt'])
      .distinct()
      .orderBy('hasChunks')
      .execute();

    expect(arrivals).toEqual([
      { hasChunks: false, receivedAt: withoutChunks },
      { hasChunks: true, receivedAt: chunksAt },
    ]);
  },
);
