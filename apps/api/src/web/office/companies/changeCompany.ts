import type { CompanyStatus } from '@fleet/domain';
import type { Db } from '../../../platform/db/database.ts';
import type { Services } from '../../../platform/services.ts';
import { noteNewScoringRules } from '../../../progress/challenges/noteChanges.ts';
import { type Actor, recordChange } from '../../../people/recordChange.ts';
import {
  CHOICE_NAMES,
  type CompanySettings,
  type Registration,
  SETTING_KEYS,
  SETTING_NAMES,
} from './companyForms.ts';
import { moveComingChallenges } from './moveComingChallenges.ts';

const RULES = ['distractionRule', 'speedingRule'] as const;

/** Gives its id. */
export function registerCompany(db: Db, actor: Actor, registration: Registration): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const { id: companyId } = await trx
      .insertInto('companies')
      .values(registration)
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordChange(trx, actor, { companyId, action: 'company_registered' });
    return companyId;
  });
}

export function changeSettings(
  { db, now }: Services,
  actor: Actor,
  companyId: string,
  settings: Partial<CompanySettings>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const before = await trx
      .selectFrom('companies')
      .selectAll()
      .where('id', '=', companyId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const after = { ...before, ...settings };
    await trx.updateTable('companies').set(settings).where('id', '=', companyId).execute();
    if (after.timeZone !== before.timeZone) await moveComingChallenges(trx, after, now());
    if (RULES.some((rule) => after[rule] !== before[rule])) {
      await noteNewScoringRules(trx, companyId, now());
    }

    for (const key of SETTING_KEYS.filter((key) => after[key] !== before[key])) {
      const [from, to] = [before[key], after[key]].map(
        (value) => CHOICE_NAMES[key]?.[value] ?? value,
      );
      const detail = `${SETTING_NAMES[key]}: ${from} → ${to}`;
      await recordChange(trx, actor, { companyId, action: 'company_changed', detail });
    }
  });
}

export function setCompanyStatus(
  db: Db,
  actor: Actor,
  companyId: string,
  status: CompanyStatus,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable('companies')
      .set({ status })
      .where('id', '=', companyId)
      .where('status', '<>', status)
      .returning('id')
      .executeTakeFirst();
    const action = status === 'active' ? 'company_reactivated' : 'company_suspended';
    if (changed) await recordChange(trx, actor, { companyId, action });
  });
}
