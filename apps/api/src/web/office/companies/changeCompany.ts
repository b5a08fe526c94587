import type { CompanyStatus } from '@fleet/domain';
import type { Db } from '../../../platform/db/database.ts';
import type { Services } from '../../../platform/services.ts';
import { noteNewScoringRules } from '../../../progress/challenges/noteChanges.ts';
import { type Actor, recordChange } from '../../../people/recordChange.ts';
import { checkEdit } from '../pages/edits.ts';
import type { FormState } from '../pages/forms.ts';
import { storedZoneName } from '../timeZones.ts';
import {
  CHOICE_NAMES,
  type CompanySettings,
  type Registration,
  SETTING_KEYS,
  SETTING_NAMES,
  settingsOf,
} from './companyForms.ts';
import { moveComingChallenges } from './moveComingChallenges.ts';

const RULES = ['distractionRule', 'speedingRule'] as const;

interface SettingsForm {
  wanted: Partial<CompanySettings>;
  shown?: string;
  mayEraseRoutes: boolean;
}

type SettingsOutcome =
  | { saved: Partial<CompanySettings> }
  | { unconfirmed: Partial<CompanySettings> & { routeRetentionMonths: number } }
  | { conflict: FormState };

/** Gives its id. */
export function registerCompany(db: Db, actor: Actor, registration: Registration): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const { id: companyId } = await trx
      .insertInto('companies')
      .values({ ...registration, timeZone: storedZoneName(registration.timeZone) })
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
  { wanted, shown, mayEraseRoutes }: SettingsForm,
): Promise<SettingsOutcome> {
  return db.transaction().execute(async (trx) => {
    const company = trx.selectFrom('companies').selectAll().where('id', '=', companyId);
    const before = settingsOf(await company.forNoKeyUpdate().executeTakeFirstOrThrow());
    const { changes, conflict } = checkEdit(before, wanted, shown);
    if (conflict) return { conflict };
    const after = { ...before, ...changes };
    const { routeRetentionMonths } = after;
    if (routeRetentionMonths < before.routeRetentionMonths && !mayEraseRoutes) {
      return { unconfirmed: { ...changes, routeRetentionMonths } };
    }

    const timeZone = storedZoneName(after.timeZone);
    await trx
      .updateTable('companies')
      .set({ ...after, timeZone })
      .where('id', '=', companyId)
      .execute();
    if (changes.timeZone) await moveComingChallenges(trx, { id: companyId, timeZone }, now());
    if (RULES.some((rule) => rule in changes)) await noteNewScoringRules(trx, companyId, now());

    for (const key of SETTING_KEYS.filter((key) => key in changes)) {
      const [from, to] = [before[key], after[key]].map(
        (value) => CHOICE_NAMES[key]?.[String(value)] ?? value,
      );
      const detail = `${SETTING_NAMES[key]}: ${from} → ${to}`;
      await recordChange(trx, actor, { companyId, action: 'company_changed', detail });
    }
    return { saved: changes };
  });
}

/** False if it had that status already. */
export function setCompanyStatus(
  db: Db,
  actor: Actor,
  companyId: string,
  status: CompanyStatus,
): Promise<boolean> {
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
    return changed !== undefined;
  });
}
