import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { countOfPeople } from '../pages/wording.ts';
import { peoplePath } from '../paths.ts';
import { queueInvitations } from './queueInvitations.ts';

const NOBODY_TO_REMIND =
  'No reminder was sent. Everyone has set the app up, or was invited or reminded minutes ago.';

export const reminderRoutes: Routes = async (app, { db, now }) => {
  app.post(`${peoplePath(':companyId')}/reminders`, async ({ administrator, company }, reply) => {
    const count = await db
      .transaction()
      .execute((trx) => remindTheRest(trx, administrator, company.id, now()));
    const notice = count > 0 ? 'The reminders are on their way.' : NOBODY_TO_REMIND;
    return redirectWithNotice(reply, peoplePath(company.id), notice);
  });
};

/** Mails all who have not set the app up, and counts them. */
async function remindTheRest(
  trx: Db,
  actor: Administrator,
  companyId: string,
  now: Date,
): Promise<number> {
  const rest = await trx
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId, status: 'active' }))
    .where('onboardedAt', 'is', null)
    // In one order, so that two requests at once cannot deadlock.
    .orderBy('id')
    .forKeyShare()
    .execute();
  const count = await queueInvitations(
    trx,
    actor,
    rest.map(({ id }) => id),
    now,
  );
  const change = { companyId, action: 'people_reminded', detail: countOfPeople(count) } as const;
  if (count > 0) await recordChange(trx, actor, change);
  return count;
}
