import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@fleet/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { accountDeleted, ApiError } from './ApiError.ts';

/** For the refusals of Fastify and its plugins. */
const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toApiError(error);
  if (code === 'server_error') request.log.error({ err: error }, 'Request failed');
  reply.code(ERROR_STATUS[code]).send({ code, message, ...details } satisfies ErrorReply);
}

function toApiError(error: FastifyError): ApiError {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError) return error;
  if (refersToMissingUser(error)) return accountDeleted();
  if (status >= 500) return new ApiError('server_error', 'The server failed. Try again later.');
  return new ApiError(CODE_BY_STATUS[status] ?? 'invalid_request', error.message);
}

function refersToMissingUser(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.constraint === `${error.table}_user_id_fkey`;
}
