import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import type { FastifyReply } from 'fastify';

/** Makes the reply a 429, and returns when to try again: "in 5 minutes". */
export function askToWait(reply: FastifyReply, waitMs: number, language: string): string {
  reply.code(429).header('retry-after', Math.ceil(waitMs / SECOND_MS));
  const relativeTime = new Intl.RelativeTimeFormat(language);
  return waitMs < HOUR_MS
    ? relativeTime.format(Math.ceil(waitMs / MINUTE_MS), 'minute')
    : relativeTime.format(Math.ceil(waitMs / HOUR_MS), 'hour');
}
