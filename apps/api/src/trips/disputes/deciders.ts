import { sql, type RawBuilder } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import { isOperator } from '../../people/administrators.ts';
import { isManagedBy } from '../../people/teams/management.ts';
import { disputeDeciders } from '../../people/teams/theirManagers.ts';
import type { Administrator } from '../../platform/db/tables/office.ts';

// The conditions here are on `disputes`, joined to their senders in `users`.

export type Decider = { manager: Account } | { administrator: Administrator; companyId: string };

export function mayBeDecidedBy(decider: Decider): RawBuilder<boolean> {
  if ('manager' in decider) {
    return sql`(${isManagedBy(decider.manager)} and users.id <> ${decider.manager.id})`;
  }
  const { administrator, companyId } = decider;
  return sql`(
    users.company_id = ${companyId} and users.email <> ${administrator.email}
    and disputes.may_go_to_administrators
    and ${disputeDeciders} = ${isOperator(administrator) ? 'operators' : 'administrators'}
  )`;
}

/** An undecided dispute is on hold while its trip is set aside or its driver is deactivated. */
export const isWaiting = sql<boolean>`(
  disputes.status = 'waiting' and users.status = 'active' and exists (
    select from trips
    where (trips.user_id, trips.id) = (disputes.user_id, disputes.trip_id)
      and trips.status <> 'excluded'
  )
)`;
