import type { HelpNote, SharedWeek } from '@fleet/domain';
import { sql } from 'kysely';

// Select these from `helpRequests`. Each gives the latest ones, oldest first.

const MOST_NOTES = 20;
const MOST_WEEKS = 12;

export const latestNotes = sql<HelpNote[]>`(
  select coalesce(json_agg(note order by "createdAt"), '[]') from (
    select help_notes.id, text, authors.display_name as "authorName",
      to_char(help_notes.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
    from help_notes join users as authors on authors.id = author_id
    where request_id = help_requests.id
    order by help_notes.created_at desc limit ${MOST_NOTES}
  ) as note
)`.as('notes');

export const latestWeeks = sql<SharedWeek[]>`(
  select coalesce(json_agg(week order by "weekStart"), '[]') from (
    select week_start as "weekStart", safety_score as "safetyScore",
      distraction_score as "distractionScore", smooth_share as "smoothShare",
      events_per100_km as "eventsPer100Km"
    from shared_weeks
    where shared_weeks.user_id = help_requests.user_id and help_requests.stopped_at is null
    order by week_start desc limit ${MOST_WEEKS}
  ) as week
)`.as('weeks');
