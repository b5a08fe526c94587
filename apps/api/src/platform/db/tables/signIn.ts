import type { Generated } from 'kysely';
import type { AdapterPayload } from 'oidc-provider';
import type { Instant, Json } from './columns.ts';

export interface AuthTables {
  /** Sign-in attempts, grants, authorisation codes and refresh tokens. */
  oauthRecords: {
    idHash: string;
    kind: string;
    payload: Json<AdapterPayload>;
    userId: string | null;
    /** One sign-in on one phone, which all its tokens share. */
    grantId: string | null;
    /** For a refresh token: how many refreshes led to it. */
    rotations: number | null;
    /** For a grant: none of its tokens works any more. */
    isEnded: Generated<boolean>;
    createdAt: Generated<string>;
    consumedAt: Instant | null;
    expiresAt: Instant;
  };
  erasedRefreshTokens: {
    idHash: string;
    erasedUser: string;
  };
  signInCodes: {
    attemptHash: string;
    email: string;
    codeHash: string;
    tries: number;
    used: boolean;
    expiresAt: Instant;
  };
  rateLimits: {
    keyHash: string;
    hits: number;
    resetsAt: Instant;
  };
}
