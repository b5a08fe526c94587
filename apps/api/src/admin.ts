import { program } from 'commander';
import { addCheckCommand } from './app/commands/check/checkCommand.ts';
import { addContextCommands } from './app/commands/contextCommands.ts';
import { addEraseAgainCommand } from './app/commands/eraseAgainCommand.ts';
import { loadDataFolder } from './app/commands/loadDataFolder.ts';
import { addOfficeCommands } from './app/commands/officeCommands.ts';
import { addRescoreCommand } from './app/commands/rescoreCommand.ts';
import { connectDatabase } from './app/production/connectDatabase.ts';
import { readSettings } from './app/production/readSettings.ts';
import { DATABASE_SETTINGS } from './app/production/settings.ts';
import { createLog } from './platform/createLog.ts';
import type { Db } from './platform/db/database.ts';
import { migrate } from './platform/db/migrate.ts';
import { generateSigningKeyText } from './platform/signingKeys.ts';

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

addCheckCommand(program);
addOfficeCommands(program, withDatabase);
addContextCommands(program, withDatabase);
addRescoreCommand(program, withDatabase);
addEraseAgainCommand(program, withDatabase);

await program.parseAsync().catch((error: Error) => program.error(error.message));

/** Like the API and the worker, these commands first bring the schema up to date. */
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
