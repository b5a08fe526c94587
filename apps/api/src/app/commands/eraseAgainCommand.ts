import { readFile, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import { eraseAgain } from '../../account/eraseUser.ts';
import { ERASURE_PREFIX, erasuresIn, type Erasure } from '../../account/erasureLog.ts';
import { DataFileError } from '../../context/DataFileError.ts';
import type { Db } from '../../platform/db/database.ts';

const MAX_MEGABYTES = 32;

export function addEraseAgainCommand(
  program: Command,
  withDatabase: (work: (db: Db) => Promise<void>) => Promise<void>,
): void {
  program
    .command('erase-again')
    .description('after a restore, erase whoever has been erased since the backup')
    .argument('<logs...>', 'the output of every API process, from the backup on')
    .action(async (files: string[]) => {
      const erasures = (await Array.fromAsync(files, readErasures)).flat();
      await withDatabase((db) => eraseAll(db, erasures));
    });
}

async function eraseAll(db: Db, erasures: Erasure[]): Promise<void> {
  let count = 0;
  for (const erasure of erasures) if (await eraseAgain(db, erasure, new Date())) count += 1;
  console.log(`Erasures in the logs: ${erasures.length}. People erased again: ${count}.`);
}

async function readErasures(file: string): Promise<Erasure[]> {
  if ((await stat(file)).size > MAX_MEGABYTES * 1024 * 1024) {
    const remedy = `keep only what "grep ${ERASURE_PREFIX}" finds`;
    throw new DataFileError(file, `It has more than ${MAX_MEGABYTES} MB: ${remedy}.`);
  }
  const text = await readFile(file, 'utf8');
  if (text.includes('\0')) {
    throw new DataFileError(file, 'It is not plain text. Unpack it, or save it as UTF-8.');
  }
  return text.split('\n').flatMap((line, index) =>
    erasuresIn(line).map((erasure) => {
      if (erasure) return erasure;
      throw new DataFileError(file, `Line ${index + 1} has an erasure that is cut short.`);
    }),
  );
}
