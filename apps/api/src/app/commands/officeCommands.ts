import type { Command } from 'commander';
import { wordFor } from '../../account/accessLog.ts';
import { forgetEverywhere } from '../../account/forgetAddress.ts';
import { findAdministrator, listAdministrators } from '../../people/administrators.ts';
import type { Db } from '../../platform/db/database.ts';
import {
  addOperator,
  removeAdministrator,
} from '../../web/office/administrators/changeAdministrators.ts';
import { COMMAND_LINE } from '../../people/recordChange.ts';
import { OFFICE_PATH } from '../../web/office/paths.ts';
import { parseEmail } from './parseEmail.ts';

export function addOfficeCommands(
  program: Command,
  withDatabase: (work: (db: Db) => Promise<void>) => Promise<void>,
): void {
  program
    .command('add-admin')
    .description('make an operator, who can register companies in the back office')
    .argument('<email>', 'their address', parseEmail)
    .action((email: string) => withDatabase((db) => add(db, email)));

  program
    .command('list-admins')
    .description('list the operators')
    .action(() => withDatabase(list));

  program
    .command('remove-admin')
    .description('end the access of an operator or of a company’s administrator')
    .argument('<email>', 'their address', parseEmail)
    .option('--erase', 'also erase the address from the audit log', false)
    .action((email: string, options: { erase: boolean }) =>
      withDatabase((db) => remove(db, email, options)),
    );
}

async function add(db: Db, email: string): Promise<void> {
  await addOperator(db, email);
  console.log(`${email} is an operator, and can sign in at ${OFFICE_PATH}.`);
}

async function list(db: Db): Promise<void> {
  for (const { email } of await listAdministrators(db, null)) console.log(email);
}

async function remove(db: Db, email: string, { erase }: { erase: boolean }): Promise<void> {
  const administrator = await findAdministrator(db, email);
  if (!administrator && !erase) throw new Error(`${email} is no operator or administrator.`);
  if (administrator) await removeAdministrator(db, COMMAND_LINE, administrator);
  if (erase) await db.transaction().execute((trx) => forgetEverywhere(trx, email));
  console.log(`${email} has no access to the back office.`);
  if (!administrator) return;
  const word = wordFor({ kind: erase ? 'admin-erased' : 'admin-removed', id: administrator.id });
  console.log(`Keep this line with the API’s logs, for erase-again: ${word}`);
}
