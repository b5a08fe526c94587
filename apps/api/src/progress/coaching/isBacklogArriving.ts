import { DAY_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';

/** A phone that has sent nothing for this long may never send the rest. */
const LONGEST_WAIT_MS = DAY_MS;

/** Whether a trip since `from` awaits its scores, has more behind it on its phone, or is half sent. */
export async function isBacklogArriving(
  db: Db,
  userId: string,
  from: string,
  now: Date,
): Promise<boolean> {
  const lately = new Date(now.getTime() - LONGEST_WAIT_MS);
  const { rows } = await sql`
    with recent as (
      select status, has_trips_behind, received_at, first_revision
      from trips where user_id = ${userId} and start_at >= ${from}
    )
    select
    where exists (select from recent where status = 'analysing')
      or (select has_trips_behind and received_at > ${lately}
          from recent order by first_revision desc limit 1)
      or exists (
        select from trip_chunks
        where user_id = ${userId} and received_at > ${lately}
          and not exists (select from trips where user_id = ${userId} and id = trip_id)
      )
  `.execute(db);
  return rows.length > 0;
}
