import { readFile, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import { accessChangesIn, CHANGE_PREFIX, type AccessChange } from '../../account/accessLog.ts';
import { DataFileError } from '../../context/DataFileError.ts';
import type { Db } from '../../platform/db/database.ts';
import { blankLostWeeks } from '../../progress/fleet/blankLostWeeks.ts';
import { repeatAccessChanges } from './repeatAccessChanges.ts';

const MAX_MEGABYTES = 32;

export function addEraseAgainCommand(
  program: Command,
  withDatabase: (work: (db: Db) => Promise<void>) => Promise<void>,
): void {
  program
    .command('erase-again')
    .description('after a restore, repeat the erasures and changes of access that it undid')
    .argument('<logs...>', 'the output of every API process, from the backup on')
    .action(async (files: string[]) => {
      const changes = (await Array.fromAsync(files, readChanges)).flat();
      await withDatabase((db) => repeatAll(db, changes));
    });
}

async function repeatAll(db: Db, changes: AccessChange[]): Promise<void> {
  const lostWeeks = await blankLostWeeks(db, new Date());
  const count = await repeatAccessChanges(db, changes);
  console.log(`Changes in the logs: ${changes.length}. Made again: ${count}.`);
  if (lostWeeks > 0) console.log(`Weeks of fleet figures that stay blank: ${lostWeeks}.`);
}

async function readChanges(file: string): Promise<AccessChange[]> {
  if ((await stat(file)).size > MAX_MEGABYTES * 1024 * 1024) {
    const remedy = `keep only what "grep ${CHANGE_PREFIX}" finds`;
    throw new DataFileError(file, `It has more than ${MAX_MEGABYTES} MB: ${remedy}.`);
  }
  const text = await readFile(file, 'utf8');
  if (text.includes('\0')) {
    throw new DataFileError(file, 'It is not plain text. Unpack it, or save it as UTF-8.');
  }
  return text.split('\n').flatMap((line, index) =>
    accessChangesIn(line).map((change) => {
      if (change) return change;
      throw new DataFileError(file, `Line ${index + 1} has a change that is cut short.`);
    }),
  );
}
