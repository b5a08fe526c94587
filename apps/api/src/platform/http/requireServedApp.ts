import { APP_VERSION_HEADER, FIRST_APP_VERSION } from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './ApiError.ts';

/** Raising it stops the sync of every older phone until its driver updates the app. */
const OLDEST_SERVED_APP_VERSION = FIRST_APP_VERSION;

export async function requireServedApp(request: FastifyRequest): Promise<void> {
  const version = appVersionOf(request);
  if (!Number.isInteger(version)) {
    throw new ApiError('invalid_request', `${APP_VERSION_HEADER} must be a whole number`);
  }
  if (version < OLDEST_SERVED_APP_VERSION) {
    throw new ApiError('update_required', 'This version of the app is no longer served');
  }
}

export function isFromFirstRelease(request: Pick<FastifyRequest, 'headers'>): boolean {
  return appVersionOf(request) === FIRST_APP_VERSION;
}

function appVersionOf({ headers }: Pick<FastifyRequest, 'headers'>): number {
  return Number(headers[APP_VERSION_HEADER] ?? FIRST_APP_VERSION);
}
