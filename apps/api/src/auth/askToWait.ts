import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import type { FastifyReply } from 'fastify';

const relativeTime = new Intl.RelativeTimeFormat('en');

/** Makes the reply a 429, and returns the sentence that tells a person how long to wait. */
export function askToWait(reply: FastifyReply, waitMs: number): string {
  reply.code(429).header('retry-after', Math.ceil(waitMs / SECOND_MS));
  const when =
    waitMs < HOUR_MS
      ? relativeTime.format(Math.ceil(waitMs / MINUTE_MS), 'minute')
      : relativeTime.format(Math.ceil(waitMs / HOUR_MS), 'hour');
  return `Try again ${when}.`;
}
