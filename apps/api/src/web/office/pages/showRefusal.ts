import { ERROR_STATUS, type ErrorCode } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { showOfficePage } from './showOfficePage.ts';

const TITLES: Partial<Record<ErrorCode, string>> = {
  not_found: 'Page not found',
  company_suspended: 'Your company is suspended',
};

/** Keeps the header around a refusal, so that there is a way on. Other errors get the plain page. */
export function showRefusal(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<string> {
  if (!(error instanceof ApiError) || !request.administrator) throw error;
  const title = TITLES[error.code] ?? 'Nothing was changed';
  return showOfficePage(reply.code(ERROR_STATUS[error.code]), 'pages/refusalPage', {
    title,
    message: error.message,
  });
}
