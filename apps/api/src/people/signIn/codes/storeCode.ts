import type { Db } from '../../../platform/db/database.ts';

interface NewCode {
  attemptHash: string;
  email: string;
  codeHash: string;
  expiresAt: Date;
}

interface StoredCode {
  /** Puts the earlier code back. False if this one was tried meanwhile, since no guess is free. */
  withdraw: () => Promise<boolean>;
}

/** Stores a code in place of its attempt's earlier one. */
export async function storeCode(db: Db, code: NewCode): Promise<StoredCode> {
  const fresh = { ...code, tries: 0, used: false };
  const deleteOfAttempt = db
    .deleteFrom('signInCodes')
    .where('attemptHash', '=', code.attemptHash)
    .returningAll();

  const earlier = await deleteOfAttempt.executeTakeFirst();
  await db
    .insertInto('signInCodes')
    .values(fresh)
    .onConflict((conflict) => conflict.column('attemptHash').doUpdateSet(fresh))
    .execute();

  async function withdraw(): Promise<boolean> {
    const untried = await deleteOfAttempt
      .where((eb) => eb.and({ codeHash: code.codeHash, tries: 0, used: false }))
      .executeTakeFirst();
    // Another address may have been deactivated or erased meanwhile.
    if (untried && earlier?.email === code.email) {
      const restoring = db.insertInto('signInCodes').values(earlier);
      await restoring.onConflict((conflict) => conflict.doNothing()).execute();
    }
    return untried !== undefined;
  }
  return { withdraw };
}
