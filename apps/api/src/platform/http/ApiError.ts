import type { ErrorCode, ErrorReply } from '@fleet/domain';

type Details = Omit<ErrorReply, 'code' | 'message'>;

/** A refusal whose message is meant for the caller. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: Details;

  constructor(code: ErrorCode, message: string, details: Details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** For a user who was erased after their request had been let in. */
export const accountDeleted = (): ApiError =>
  new ApiError('account_deleted', 'This account was deleted');
