import { sql } from 'kysely';
import type { Services } from '../../platform/services.ts';
import { hashGuessable } from './hashes.ts';

/** Counted in PostgreSQL, so that a limit holds across all API processes. */
export interface RateLimit {
  /** What is counted, and for whom. */
  subject: string;
  max: number;
  windowMs: number;
}

/** Counts a request against each limit in turn. The first that refuses says how long to wait. */
export async function countRequest(
  services: Services,
  limits: RateLimit[],
): Promise<{ waitMs: number } | undefined> {
  const now = services.now();
  const windowIsOver = sql`rate_limits.resets_at <= ${now}`;
  for (const limit of limits) {
    const resetsAt = new Date(now.getTime() + limit.windowMs);
    const count = await services.db
      .insertInto('rateLimits')
      .values({ keyHash: keyHash(services, limit), hits: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          hits: sql`case when ${windowIsOver} then 1 else rate_limits.hits + 1 end`,
          resetsAt: sql`case when ${windowIsOver} then ${resetsAt} else rate_limits.resets_at end`,
        }),
      )
      .returning(['hits', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (count.hits > limit.max) return { waitMs: Date.parse(count.resetsAt) - now.getTime() };
  }
  return undefined;
}

export async function uncountRequest(services: Services, limits: RateLimit[]): Promise<void> {
  const keyHashes = limits.map((limit) => keyHash(services, limit));
  await services.db
    .updateTable('rateLimits')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('keyHash', 'in', keyHashes)
    .where('hits', '>', 0)
    .execute();
}

function keyHash({ signingKeys: [key] }: Services, { subject, windowMs }: RateLimit): string {
  return hashGuessable(key, `${subject} in ${windowMs}`);
}
