import type { AccountRefusal, ErrorReply } from '@fleet/domain';

/** No reply of ours came: no network, a timeout, or something else answered, like a captive portal. */
export class UnreachableError extends Error {
  override name = 'UnreachableError';
}

/** Something answered, such as a proxy or a firewall, which may still let other requests through. */
export class ForeignReplyError extends UnreachableError {
  override name = 'ForeignReplyError';
}

/** Why the server ended a session. */
export type SessionEnd = AccountRefusal | 'session_expired';

/** The session is over, and the app is already on its way to the sign-in screen. */
export class SessionEndedError extends Error {
  override name = 'SessionEndedError';
}

const STATUSES_WORTH_REPEATING = [401, 408, 429];

/** The Fleet API itself answered with an error. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(status: number, reply: ErrorReply) {
    super(`The Fleet API answered ${status} ${reply.code}`);
    this.status = status;
    this.reply = reply;
  }
}

export function isUpdateRequired(error: unknown): boolean {
  return error instanceof ApiError && error.reply.code === 'update_required';
}

export function isQuotaExceeded(error: unknown): boolean {
  return error instanceof ApiError && error.reply.code === 'quota_exceeded';
}

/** Whether sending the same request again would get the same answer. */
export function isLastingRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !STATUSES_WORTH_REPEATING.includes(error.status)
  );
}
