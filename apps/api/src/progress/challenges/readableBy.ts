import type { Challenge } from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { isFromFirstRelease } from '../../platform/http/requireServedApp.ts';

const FIRST_METRICS = ['safety', 'distraction', 'combined'];

/** The first release's app stops syncing at a metric that it does not know. */
export function readableBy(request: FastifyRequest, challenges: Challenge[]): Challenge[] {
  if (!isFromFirstRelease(request)) return challenges;
  return challenges.filter(({ metric }) => FIRST_METRICS.includes(metric));
}
