import {
  addMonths,
  CLAIMABLE_PAST_MONTHS,
  localDate,
  monthOf,
  type MileageClaim,
} from '@fleet/domain';
import type { NotificationRow } from '../../data/rows';
import type { AccountParts } from '../accountParts';

/** A claim that a restore undid is not sent again unseen, because its trips may have gone too. */
export function lostClaimNotifications(
  { t, services }: Pick<AccountParts, 't' | 'services'>,
  held: MileageClaim[],
  onServer: MileageClaim[],
): NotificationRow[] {
  const thisMonth = monthOf(localDate(services.clock.now(), services.phone.timeZone()));
  const isKept = (claim: MileageClaim): boolean =>
    onServer.some(
      ({ month, submittedAt }) => month === claim.month && submittedAt >= claim.submittedAt,
    );
  return held
    .filter(
      (claim) => !isKept(claim) && claim.month >= addMonths(thisMonth, -CLAIMABLE_PAST_MONTHS),
    )
    .map(({ id, month }) => ({
      id,
      channel: 'account',
      ...t('mileage.lost', { returnObjects: true }),
      target: { mileageMonth: month },
    }));
}
