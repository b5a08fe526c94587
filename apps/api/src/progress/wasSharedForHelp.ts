import { sql } from 'kysely';

/** A condition on `driverWeeks`: whether managers were, or may yet be, shown that week. */
export const wasSharedForHelp = sql<boolean>`exists (
  select from help_requests
  where help_requests.user_id = driver_weeks.user_id
    and first_week <= driver_weeks.week_start
    and (stopped_at is null or stopped_at > driver_weeks.week_start + 7)
)`;
