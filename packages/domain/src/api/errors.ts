import { z } from 'zod';

/** Answers that end the session, from any call or from a refresh. */
const ACCOUNT_REFUSALS = ['company_suspended', 'account_inactive', 'account_deleted'] as const;
export type AccountRefusal = (typeof ACCOUNT_REFUSALS)[number];

/** Holds a UUID. Once its request has succeeded, a copy is answered with `already_applied`. */
export const EDIT_ID_HEADER = 'edit-id';

export function accountRefusal(code: string | undefined): AccountRefusal | undefined {
  return ACCOUNT_REFUSALS.find((refusal) => refusal === code);
}

/** Every error code of the Fleet API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_chunk: 400,
  unauthorized: 401,
  forbidden: 403,
  company_suspended: 403,
  account_inactive: 403,
  not_found: 404,
  map_unavailable: 404,
  conflict: 409,
  already_applied: 409,
  missing_chunks: 409,
  vehicle_limit: 409,
  name_taken: 409,
  account_deleted: 410,
  trip_deleted: 410,
  too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  quota_exceeded: 429,
  server_error: 500,
  // Not 4xx, after which an app marks its trip failed or drops its edit.
  update_required: 501,
  chunk_too_new: 501,
  not_scored_yet: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  // A plain string, so that an installed app can read the codes of a newer server.
  code: z.string(),
  message: z.string(),
  /** Names the cause where the code is too broad for the app to word it. */
  reason: z.string().optional(),
  /** With `missing_chunks`: the `seq` of each chunk to send again. */
  missing: z.array(z.int()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
