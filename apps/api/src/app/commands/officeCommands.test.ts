import { Command } from 'commander';
import { afterAll, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { addOfficeCommands } from './officeCommands.ts';

const { db, drop } = await createTestDatabase();
afterAll(drop);

/** Gives the lines that it printed. */
async function admin(...args: string[]) {
  using printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  addOfficeCommands(program, (work) => work(db));
  await program.parseAsync(args, { from: 'user' });
  return printed.mock.calls.flat();
}

function entriesAbout(email: string) {
  return db.selectFrom('auditEntries').select('action').where('subject', '=', email).execute();
}

test('list-admins shows who was added and not removed', async () => {
  await admin('add-admin', 'Ada@operator.example');
  await admin('add-admin', 'bo@operator.example');
  await admin('remove-admin', 'bo@operator.example');

  const operators = await admin('list-admins');

  expect(operators).toContain('ada@operator.example');
  expect(operators).not.toContain('bo@operator.example');
});

test('an operator is one person, however their domain is spelt', async () => {
  await admin('add-admin', 'jo@müller.example');

  await admin('remove-admin', 'jo@xn--mller-kva.example');

  expect(await entriesAbout('jo@xn--mller-kva.example')).toHaveLength(2);
});

test('add-admin can be repeated, and is logged once', async () => {
  await admin('add-admin', 'cy@operator.example');
  await admin('add-admin', 'cy@operator.example');

  expect(await entriesAbout('cy@operator.example')).toEqual([{ action: 'operator_added' }]);
});

test('add-admin refuses what is not an address', async () => {
  await expect(admin('add-admin', 'ada')).rejects.toThrow('not an e-mail address');
});

test('remove-admin refuses a mistyped address', async () => {
  await expect(admin('remove-admin', 'nobody@operator.example')).rejects.toThrow('is no operator');
});

test('remove-admin --erase takes the address out of the audit log', async () => {
  await admin('add-admin', 'di@operator.example');

  await admin('remove-admin', '--erase', 'di@operator.example');

  expect(await entriesAbout('di@operator.example')).toEqual([]);
});
