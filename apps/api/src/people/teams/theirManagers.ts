import { MOST_NAMED_MANAGERS, type DisputeDeciders } from '@fleet/domain';
import { sql } from 'kysely';
import { isDeactivated } from '../administrators.ts';

// Select these from `users`. Nobody is their own manager here, nor decides their own dispute.

const fromTheirManagers = sql`
  from users as managers
  where managers.company_id = users.company_id and managers.id <> users.id
    and managers.role = 'manager' and managers.status = 'active'
    and (managers.managed_team_ids is null or users.team_id = any(managers.managed_team_ids))`;

const fromOtherAdministrators = sql`from administrators where administrators.email <> users.email`;

export const managerNames = sql<string[]>`array(
  select managers.display_name ${fromTheirManagers} order by 1 limit ${MOST_NAMED_MANAGERS}
)`;

/** Worked out when it is read, so a waiting dispute follows every change of team, role or access. */
export const disputeDeciders = sql<DisputeDeciders>`case
  when exists (select ${fromTheirManagers}) then 'managers'
  when exists (
    select ${fromOtherAdministrators}
    and administrators.company_id = users.company_id and not ${isDeactivated}
  ) then 'administrators'
  when exists (
    select ${fromOtherAdministrators} and administrators.company_id is null
  ) then 'operators'
  else 'nobody'
end`;
