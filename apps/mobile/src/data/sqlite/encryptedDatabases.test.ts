import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip, TestPhone } from '../../../test/TestPhone';
import { migrate } from './migrate';

const SOME_KEY = `x'${'0'.repeat(64)}'`;

test('the database file holds no plain text', async () => {
  const { driver, phone, tripId } = await aPhoneWithAnUnsentTrip();
  await phone.goOnline();
  const { polyline } = await phone.db.routes.find(tripId);

  const [file] = readdirSync(phone.folder).map((name) => readFileSync(join(phone.folder, name)));

  const stored = ['SQLite format', 'startAt', driver.email, tripId, polyline.slice(0, 8)];
  expect(stored.filter((text) => file.includes(text))).toEqual([]);
});

test('the file does not open with another key', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  const [fileName] = readdirSync(phone.folder);

  const connection = phone.storage.sqlCipher.open(fileName, SOME_KEY);

  await expect(connection.all('select * from trips', [])).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
});

test('a file whose key is gone for good is replaced from the server', async () => {
  const driver = await aDriverReadyToDrive();
  await backend.addScoredTrip(driver);
  const phone = await aPhoneSignedInAs(driver);

  await phone.relaunch(async () => phone.secrets.values.clear());
  await phone.signIn(driver);

  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('writes that overlap are stored while Android has stopped the timers', async () => {
  const { db } = await aPhoneSignedInAs(await aDriverReadyToDrive());
  const save = (id) => db.write(() => [db.lostTrips.prepareSave([{ id }])]);
  const stoppedTimers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue({ unref() {} });

  await Promise.all([save('first'), save('second')]).finally(() => stoppedTimers.mockRestore());

  expect(await db.lostTrips.count()).toBe(2);
});

describe('a database of another version', () => {
  const text = { name: 'text', type: 'string' };
  const colour = { name: 'colour', type: 'string' };
  const schemaOf = (version, columns) =>
    appSchema({ version, tables: [tableSchema({ name: 'notes', columns })] });
  const noMigrations = schemaMigrations({ migrations: [] });

  async function aDatabaseWithANote(version) {
    const connection = new TestPhone().storage.sqlCipher.open('notes.db', SOME_KEY);
    await migrate(connection, schemaOf(version, [text]), noMigrations);
    await connection.transaction([['insert into notes (id, text) values (1, ?)', ['kept']]]);
    return connection;
  }

  test('keeps its rows through a migration', async () => {
    const connection = await aDatabaseWithANote(1);
    const steps = [addColumns({ table: 'notes', columns: [colour] })];

    await migrate(
      connection,
      schemaOf(2, [text, colour]),
      schemaMigrations({ migrations: [{ toVersion: 2, steps }] }),
    );

    expect(await connection.all('select text, colour from notes', [])).toEqual([
      { text: 'kept', colour: '' },
    ]);
  });

  test.each([
    ['older', 1],
    ['newer', 3],
  ])('is refused, not emptied, when it is %s and no migration fits', async (_name, version) => {
    const connection = await aDatabaseWithANote(version);

    await expect(migrate(connection, schemaOf(2, [text]), noMigrations)).rejects.toThrow(
      'No migration',
    );

    expect(await connection.all('select text from notes', [])).toEqual([{ text: 'kept' }]);
  });
});
