import { program } from 'commander';
import { generateSigningKeyText } from './auth/signingKeys.ts';
import { addContextCommands } from './context/contextCommands.ts';
import { loadDataFolder } from './context/loadDataFolder.ts';
import type { Db } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { addOfficeCommands } from './office/officeCommands.ts';
import { connectDatabase } from './production/connectDatabase.ts';
import { createLog } from './production/createLog.ts';
import { readSettings } from './production/readSettings.ts';
import { DATABASE_SETTINGS } from './production/settings.ts';

program.name('npm run admin --').description('The operator’s tool. It works on DATABASE_URL.');

program
  .command('migrate')
  .description('bring the database up to date, and load the data folder')
  .action(() =>
    withDatabase(async (db) => {
      await loadDataFolder(db, { log: console.log });
      console.log('The database is up to date.');
    }),
  );

program
  .command('make-key')
  .description('print a new key for SIGNING_KEYS')
  .action(() => console.log(generateSigningKeyText()));

addOfficeCommands(program, withDatabase);
addContextCommands(program, withDatabase);

await program.parseAsync().catch((error: Error) => program.error(error.message));

/** Like the API and the worker, each command first brings the schema up to date. */
async function withDatabase(work: (db: Db) => Promise<void>): Promise<void> {
  const settings = readSettings(DATABASE_SETTINGS);
  const database = await connectDatabase(settings.database, createLog('warn'));
  try {
    await migrate(database);
    await work(database.db);
  } finally {
    await database.pool.end();
  }
}
