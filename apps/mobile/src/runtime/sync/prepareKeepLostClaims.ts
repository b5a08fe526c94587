import {
  addMonths,
  CLAIMABLE_PAST_MONTHS,
  localDate,
  monthOf,
  type MileageClaim,
} from '@fleet/domain';
import type { NotificationRow } from '../../data/rows';
import type { Change } from '../../data/Table';
import type { AccountParts } from '../accountParts';

/**
 * Keeps each claim that a restore undid, until its driver has submitted that month again. It is not
 * sent again unseen, because its trips may have gone too.
 */
export async function prepareKeepLostClaims(
  { db, t, services }: AccountParts,
  onServer: MileageClaim[],
): Promise<Change[]> {
  const thisMonth = monthOf(localDate(services.clock.now(), services.phone.timeZone()));
  const firstMonth = addMonths(thisMonth, -CLAIMABLE_PAST_MONTHS);
  const isLost = ({ month, submittedAt }: MileageClaim): boolean =>
    month >= firstMonth &&
    !onServer.some((kept) => kept.month === month && kept.submittedAt >= submittedAt);

  const stillLost = (await db.lostClaims.list()).filter(isLost);
  const newlyLost = (await db.mileageClaims.list()).filter(isLost);
  const notifications = newlyLost.map(({ id, month }): NotificationRow => ({
    id,
    channel: 'account',
    ...t('mileage.lost.notification', { returnObjects: true }),
    target: { mileageMonth: month },
  }));
  return [
    await db.lostClaims.prepareReplace([...stillLost, ...newlyLost]),
    db.notifications.prepareSave(notifications),
  ];
}
