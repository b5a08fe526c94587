import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../test/createTestDatabase.ts';
import { freePort } from '../../../../test/freePort.ts';
import { aRoad, eastward, extractOf } from '../../../../test/madeUpRoads.ts';
import { importMetarFile, metarCsv } from '../../../../test/madeUpWeather.ts';
import { runEntry } from '../../../../test/runEntry.ts';
import { scratchFile } from '../../../../test/scratchFile.ts';
import { startProduction } from '../../../../test/startProduction.ts';
import { importRoads } from '../../../context/roadImport/importRoads.ts';
import { requireCurrentSchema } from './requireCurrentSchema.ts';

const production = await startProduction();
afterAll(production.stop);
const { db, url, settings, mailbox } = production;

const check = (changes, ...args) =>
  runEntry('admin', { ...settings, ...changes }, ['check', ...args]).ended;

async function aDatabase(options) {
  const database = await createTestDatabase(options);
  onTestFinished(database.drop);
  return database;
}

test('a whole deployment passes, and its test message arrives', async () => {
  await importRoads(db, scratchFile('city.pbf', extractOf([aRoad('primary', '50', eastward())])));
  await importMetarFile(db, metarCsv([{ observation_time: new Date().toISOString() }]));
  const links = { IOS_APP_URL: `${url}/privacy`, ANDROID_APP_URL: `${url}/privacy` };

  const { exitCode, output } = await check(links, '--mail-to', 'ada@test.example');

  expect(exitCode, output).toBe(0);
  expect(mailbox.messages).toMatchObject([{ to: 'ada@test.example' }]);
});

describe('a half-finished deployment', async () => {
  const database = await createTestDatabase();
  await importMetarFile(database.db, metarCsv([{ observation_time: '2020-01-01T00:00:00Z' }]));
  const { exitCode, output } = await check({
    DATABASE_URL: database.url,
    SMTP_URL: settings.SMTP_URL.replace('mail-password', 'wrong'),
    PUBLIC_URL: `https://127.0.0.1:${await freePort()}`,
    IOS_APP_URL: `${url}/no-such-app`,
  }).finally(database.drop);

  test('fails the command', () => {
    expect(exitCode).toBe(1);
  });

  test.each([
    ['no worker', /FIX Worker: .*npm run worker/],
    ['no roads', /FIX Roads: .*import-roads/],
    ['only old weather', /FIX Weather: .*Set WEATHER_FEED_URL/],
    ['a wrong mail password', /FIX Mail: .*user and password in SMTP_URL/],
    ['no API at its address', /FIX Links: PUBLIC_URL cannot be reached.*ECONNREFUSED/],
    ['a dead link to the app', /FIX Links: IOS_APP_URL answers with status 404/],
    ['no link to the app', /FIX Links: Set ANDROID_APP_URL/],
  ])('is told what to do about %s', (_fault, advice) => {
    expect(output).toMatch(advice);
  });
});

test('with no database, mail is still checked', async () => {
  const { output } = await check({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/a` });

  expect(output).toMatch(/FIX Database: .*correct DATABASE_URL.*\nok {2}Mail/);
});

test('an empty database needs `migrate`', async () => {
  const empty = await aDatabase({ migrated: false });

  await expect(requireCurrentSchema(empty.db)).rejects.toThrow('npm run admin -- migrate');
});

test('a database of a newer version needs that version', async () => {
  const newer = await aDatabase();
  await sql`insert into kysely_migration values ('999-later', '')`.execute(newer.db);

  await expect(requireCurrentSchema(newer.db)).rejects.toThrow('install that version');
});
