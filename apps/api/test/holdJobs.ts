import { sql } from 'kysely';
import type { Db } from '../src/platform/db/database.ts';

/** As if one worker had taken every queued job so long ago, and had not been heard from since. */
export async function holdJobs(db: Db, { minutes }: { minutes: number }) {
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'a worker', locked_at = now() - make_interval(mins => ${minutes})
  `.execute(db);
}
